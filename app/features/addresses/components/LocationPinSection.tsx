import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@app/components/Banner';
import { TextButton } from '@app/components/Button';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { Text } from '@app/components/Text';
import {
  getDistanceKm,
  LocationFailureBanner,
  useArea,
  useDeviceLocation,
} from '@app/features/areas';
import { useLocalizedName } from '@app/i18n';
import type { Coordinates } from '@app/services';
import { tileColors, useTheme } from '@app/theme';
import { formatQuantity } from '@app/utils/numberFormats';

import type { AddressFormValues } from '../addressForm';

/** Its banners precede the row, because on a small screen the row ends the visible form. */
export function LocationPinSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { requestPosition, isLocating, failure } = useDeviceLocation();
  const { value: coordinates, onChange } = useController<
    AddressFormValues,
    'coordinates'
  >({ name: 'coordinates' }).field;

  async function addPin(): Promise<void> {
    const position = await requestPosition();
    if (position) {
      onChange(position);
    }
  }

  if (coordinates) {
    return (
      <>
        <OutsideAreaWarning coordinates={coordinates} />
        <ListSection>
          <ListRow
            title={t('addresses.pinned')}
            subtitle={t('addresses.pin.pinnedHint')}
            leading={
              <IconTile icon="map-marker-check" color={tileColors.green} />
            }
            trailing={
              <TextButton
                label={t('addresses.pin.remove')}
                onPress={() => onChange(null)}
              />
            }
          />
        </ListSection>
      </>
    );
  }
  return (
    <>
      {failure && (
        <LocationFailureBanner
          failure={failure}
          advice={t('addresses.pin.advice')}
        />
      )}
      <ListSection>
        <ListRow
          title={t('addresses.pin.title')}
          subtitle={
            isLocating ? t('addresses.pin.locating') : t('addresses.pin.hint')
          }
          leading={<IconTile icon="crosshairs-gps" color={tileColors.blue} />}
          trailing={
            isLocating ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Text variant="bodyStrong" color="primary">
                {t('addresses.pin.add')}
              </Text>
            )
          }
          disabled={isLocating}
          onPress={addPin}
        />
      </ListSection>
    </>
  );
}

function OutsideAreaWarning({
  coordinates,
}: {
  coordinates: Coordinates;
}): ReactElement | null {
  const { t } = useTranslation();
  const getName = useLocalizedName();
  const area = useArea(
    useWatch<AddressFormValues, 'areaId'>({ name: 'areaId' }),
  );
  if (!area) {
    return null;
  }
  const distanceKm = getDistanceKm(coordinates, area);
  return distanceKm > area.radiusKm ? (
    <Banner
      tone="warning"
      icon="map-marker-alert-outline"
      message={t('addresses.pin.outsideArea', {
        distance: formatQuantity(Math.ceil(distanceKm)),
        area: getName(area),
      })}
    />
  ) : null;
}
