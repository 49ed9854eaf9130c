import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Slot } from '@app/api';
import { Badge } from '@app/components/Badge';
import { ListRow, RadioIndicator } from '@app/components/ListRow';
import { Text } from '@app/components/Text';
import { useDateFormats } from '@app/i18n';
import { useServices } from '@app/services';
import { createStylesHook } from '@app/theme';

import { getAvailability, getRemainingCount } from '../availability';

interface Props {
  slot: Slot;
  isSelected: boolean;
  onSelect: (slot: Slot) => void;
}

export function SlotRow({ slot, isSelected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { formatTimeRange } = useDateFormats();
  const availability = getAvailability(slot);
  const bookableColor = isSelected ? 'success' : 'text';

  const trailing =
    availability === 'full' || availability === 'past' ? (
      <Text variant="callout" color="secondaryText">
        {t(`slots.${availability}`)}
      </Text>
    ) : (
      <>
        {availability === 'low' && (
          <Badge
            tone="warning"
            label={t('slots.remaining', { count: getRemainingCount(slot) })}
          />
        )}
        <RadioIndicator isSelected={isSelected} />
      </>
    );

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      disabled={!slot.isBookable}
      title={formatTimeRange(slot.slotStart, slot.slotEnd)}
      titleColor={slot.isBookable ? bookableColor : 'secondaryText'}
      trailing={trailing}
      onPress={() => {
        haptics.playSelection();
        onSelect(slot);
      }}
      style={isSelected && styles.selected}
      testID={`slot-time-${slot.start}`}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  selected: { backgroundColor: colors.successContainer },
}));
