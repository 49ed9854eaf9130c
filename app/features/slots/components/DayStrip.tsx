import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native-gesture-handler';

import type { Slot } from '@app/api';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useToday } from '@app/hooks/useServerTime';
import { useDateFormats } from '@app/i18n';
import { useServices } from '@app/services';
import { createStylesHook, radii, spacing } from '@app/theme';

// Seven days fit at 320 dp. With larger text the strip scrolls.
const MIN_DAY_WIDTH = 37;

interface DayProps {
  date: string;
  hasFreeSlot: boolean;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

function Day({
  date,
  hasFreeSlot,
  isSelected,
  onSelect,
}: DayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { formatWithTemplate } = useDateFormats();
  const { fontScale } = useWindowDimensions();
  const isToday = useToday() === date;
  const day = formatWithTemplate(date, t('slots.dayTemplate'));
  const weekday = isToday ? t('time.today') : formatWithTemplate(date, 'ddd');
  const unselectedColor = hasFreeSlot ? 'text' : 'secondaryText';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={hasFreeSlot ? day : t('slots.dayWithoutSlots', { day })}
      onPress={() => {
        haptics.playSelection();
        onSelect(date);
      }}
      style={[
        styles.day,
        { minWidth: MIN_DAY_WIDTH * fontScale },
        !hasFreeSlot && styles.unavailableDay,
        isSelected && styles.selectedDay,
      ]}
      testID={`slot-day-${date}`}
    >
      <Text
        variant="caption"
        color={color}
        align="center"
        style={styles.weekday}
      >
        {weekday}
      </Text>
      <Text variant="sectionTitle" color={color} align="center">
        {formatWithTemplate(date, 'D')}
      </Text>
    </Touchable>
  );
}

interface Props {
  slots: Slot[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DayStrip({
  slots,
  selectedDate,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = [...new Set(slots.map(slot => slot.date))];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('slots.days')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {dates.map(date => (
        <Day
          key={date}
          date={date}
          hasFreeSlot={slots.some(
            slot => slot.date === date && slot.isBookable,
          )}
          isSelected={date === selectedDate}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  strip: { flexGrow: 1, gap: spacing.xs },
  day: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  unavailableDay: { backgroundColor: colors.background },
  selectedDay: { backgroundColor: colors.primary },
  weekday: { minWidth: MIN_DAY_WIDTH },
}));
