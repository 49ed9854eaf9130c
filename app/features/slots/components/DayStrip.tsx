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

const DAY_COUNT = 7;
// Below `sizes.touchTarget`, so that seven days fit at 320 dp.
const MIN_DAY_WIDTH = 44;
const MIN_LABEL_WIDTH = 37;
// Borders in the sheet's color separate the days, so the gaps are touchable too.
const BORDER_WIDTH = spacing.xxs;

/** The days align with the sheet's content. If they are too wide, they use its margins, and then scroll. */
function useDayWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(
    (width - 2 * (spacing.lg - BORDER_WIDTH)) / DAY_COUNT,
    MIN_LABEL_WIDTH * fontScale + 2 * BORDER_WIDTH,
    MIN_DAY_WIDTH,
  );
}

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
  const minWidth = useDayWidth();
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
        { minWidth },
        !hasFreeSlot && styles.unavailableDay,
        isSelected && styles.selectedDay,
      ]}
      testID={`slot-day-${date}`}
    >
      <Text variant="caption" color={color} align="center">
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
      style={styles.scrollView}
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
  scrollView: { marginHorizontal: -spacing.lg, marginVertical: -BORDER_WIDTH },
  strip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  day: {
    paddingVertical: spacing.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.background,
    borderRadius: radii.small + BORDER_WIDTH,
    backgroundColor: colors.surface,
  },
  unavailableDay: { backgroundColor: colors.background },
  selectedDay: { backgroundColor: colors.primary },
}));
