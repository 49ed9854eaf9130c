import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Area } from '@app/api';
import { Icon } from '@app/components/Icon';
import { ListRow, RadioIndicator } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useLanguage, useLocalizedName } from '@app/i18n';
import { sizes, useTheme } from '@app/theme';

interface Props {
  areas: Area[];
  /** With a selection the rows are radio buttons. Without one they are buttons. */
  selectedAreaId?: string | null;
  savingAreaId?: string;
  onSelect: (area: Area) => void;
}

export function AreaList({
  areas,
  selectedAreaId,
  savingAreaId,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const getName = useLocalizedName();
  const { compare } = new Intl.Collator(language);
  const sortedAreas = [...areas].sort((first, second) =>
    compare(getName(first), getName(second)),
  );

  function renderIndicator({ id }: Area): ReactElement {
    if (id === savingAreaId) {
      return <ActivityIndicator aria-hidden color={colors.primary} />;
    }
    return selectedAreaId ? (
      <RadioIndicator isSelected={id === selectedAreaId} />
    ) : (
      <Icon name="chevron-right" />
    );
  }

  return (
    <ListSection
      header={t('areas.listHeader')}
      role={selectedAreaId ? 'radiogroup' : undefined}
    >
      {sortedAreas.map(area => (
        <ListRow
          key={area.id}
          title={getName(area)}
          aria-label={getName(area)}
          role={selectedAreaId ? 'radio' : 'button'}
          aria-checked={selectedAreaId ? area.id === selectedAreaId : undefined}
          disabled={savingAreaId !== undefined}
          leading={<Icon name="map-marker-outline" size={sizes.largeIcon} />}
          trailing={renderIndicator(area)}
          onPress={() => onSelect(area)}
        />
      ))}
    </ListSection>
  );
}
