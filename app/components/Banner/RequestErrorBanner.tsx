import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toRequestError } from '@app/api';
import { useErrorMessage } from '@app/i18n';

import { Banner } from './Banner';

interface Props {
  error: unknown;
  onRetry?: () => void;
}

/** Explains a failed request beside the content or form that it left intact. */
export function RequestErrorBanner({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = toRequestError(error).code === 'offline';
  return (
    <Banner
      message={getErrorMessage(error)}
      tone={isOffline ? 'warning' : 'error'}
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
