import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@app/components/Banner';
import { type LocationFailure, useServices } from '@app/services';

interface Props {
  failure: LocationFailure;
  /** A sentence on how to continue without a position. */
  advice: string;
}

export function LocationFailureBanner({
  failure,
  advice,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { location, system } = useServices();
  const label = t('common.openSettings');
  const actions = {
    permissionDenied: { label, onPress: () => system.openAppSettings() },
    servicesDisabled: { label, onPress: () => location.openLocationSettings() },
    unavailable: undefined,
  };
  return (
    <Banner
      tone="warning"
      icon="map-marker-off-outline"
      message={t(`areas.location.${failure}`, { advice })}
      action={actions[failure]}
    />
  );
}
