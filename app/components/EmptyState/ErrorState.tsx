import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toRequestError } from '@app/api';
import { IconIllustration } from '@app/components/Illustration';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useErrorMessage } from '@app/i18n';

import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that failed to load and is not cached. */
export function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = toRequestError(error).code === 'offline';
  const title = isOffline ? t('common.offlineTitle') : t('common.loadFailed');
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={
        <IconIllustration
          icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
          tone="warning"
        />
      }
      title={title}
      message={isOffline ? t('common.offlineMessage') : getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
