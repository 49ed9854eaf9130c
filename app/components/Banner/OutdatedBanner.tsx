import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsOffline, useAppSelector } from '@app/redux';

import { Banner } from './Banner';

interface Props {
  subject: 'orders' | 'rates';
  hasReadFailed: boolean;
  onRetry: () => void;
}

/** Accompanies cached content. It renders only while offline or after a failed read. */
export function OutdatedBanner({
  subject,
  hasReadFailed,
  onRetry,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);

  if (isOffline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={t(`${subject}.outdated.offline`)}
      />
    );
  }
  if (hasReadFailed) {
    return (
      <Banner
        tone="warning"
        icon="alert-outline"
        message={t(`${subject}.outdated.failed`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return null;
}
