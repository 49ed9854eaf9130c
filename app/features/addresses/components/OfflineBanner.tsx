import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@app/components/Banner';
import { selectIsOffline, useAppSelector } from '@app/redux';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t('addresses.offline')}
    />
  ) : null;
}
