import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Area } from '@app/api';
import { Button } from '@app/components/Button';
import { Card } from '@app/components/Card';
import { Text } from '@app/components/Text';
import { SearchField } from '@app/components/TextInput';

import { findNearestArea } from '../distance';
import { useDeviceLocation } from '../hooks/useDeviceLocation';
import { searchAreas } from '../searchAreas';
import { AreaList } from './AreaList';
import { LocationFailureBanner } from './LocationFailureBanner';
import { NotServedCard } from './NotServedCard';

/** Finds an area by GPS, by search or in the list. */
export function AreaFinder({
  areas,
  onSelect,
  ...listProps
}: ComponentProps<typeof AreaList>): ReactElement {
  const { t } = useTranslation();
  const { requestPosition, cancelRequest, isLocating, failure } =
    useDeviceLocation();
  const [isOutOfRange, setIsOutOfRange] = useState(false);
  const [query, setQuery] = useState('');
  const matchingAreas = searchAreas(areas, query);

  async function selectNearestArea(): Promise<void> {
    setIsOutOfRange(false);
    const position = await requestPosition();
    if (!position) {
      return;
    }
    const nearestArea = findNearestArea(areas, position);
    if (nearestArea) {
      onSelect(nearestArea);
    } else {
      setIsOutOfRange(true);
    }
  }

  function selectListedArea(area: Area): void {
    // A position that arrives later must not replace the seller's own choice.
    cancelRequest();
    onSelect(area);
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="crosshairs-gps"
        label={isLocating ? t('areas.locating') : t('areas.locate')}
        isBusy={isLocating}
        onPress={selectNearestArea}
      />
      {failure && (
        <LocationFailureBanner failure={failure} advice={t('areas.advice')} />
      )}
      {isOutOfRange && <NotServedCard />}
      <SearchField
        label={t('areas.search')}
        value={query}
        onChangeText={setQuery}
      />
      {matchingAreas.length > 0 ? (
        <AreaList
          areas={matchingAreas}
          onSelect={selectListedArea}
          {...listProps}
        />
      ) : (
        <Card aria-live="polite">
          <Text variant="bodyStrong" align="center">
            {t('areas.noMatch.title')}
          </Text>
          <Text variant="callout" color="secondaryText" align="center">
            {t('areas.noMatch.message')}
          </Text>
        </Card>
      )}
    </>
  );
}
