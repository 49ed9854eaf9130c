import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@app/components/Banner';
import { selectIsOffline, useAppSelector } from '@app/redux';

interface Props {
  hasReadFailed: boolean;
  onRetry: () => void;
}

/** Renders only while cached orders are shown offline or after a failed read. */
export function OutdatedOrdersBanner({
  hasReadFailed,
  onRetry,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline && !hasReadFailed) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
      message={t(
        isOffline ? 'orders.outdated.offline' : 'orders.outdated.failed',
      )}
      action={
        isOffline ? undefined : { label: t('common.retry'), onPress: onRetry }
      }
    />
  );
}
