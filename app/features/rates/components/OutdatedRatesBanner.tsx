import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@app/components/Banner';
import { selectIsOffline, useAppSelector } from '@app/redux';

import { useCatalog } from '../hooks/useCatalog';

/** Renders only while cached rates are shown offline or after a failed read. */
export function OutdatedRatesBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { catalog, error, refetch } = useCatalog();

  if (catalog && isOffline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={t('rates.outdated.offline')}
      />
    );
  }
  if (catalog && error) {
    return (
      <Banner
        tone="warning"
        icon="alert-outline"
        message={t('rates.outdated.failed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return null;
}
