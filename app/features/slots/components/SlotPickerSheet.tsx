import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Slot } from '@app/api';
import { Banner, RequestErrorBanner } from '@app/components/Banner';
import { Button, IconButton } from '@app/components/Button';
import { ErrorState } from '@app/components/EmptyState';
import { ListSection } from '@app/components/ListSection';
import { Sheet } from '@app/components/Sheet';
import { SkeletonList } from '@app/components/Skeleton';
import { useDateFormats, useLanguage } from '@app/i18n';
import { useServices } from '@app/services';

import { useFreshSlots } from '../hooks/useFreshSlots';
import { useSlotSelection } from '../hooks/useSlotSelection';
import { DayStrip } from './DayStrip';
import { SlotRow } from './SlotRow';

const SLOTS_PER_DAY = 5;

interface Props {
  isVisible: boolean;
  title?: string;
  /** Shown above the days, such as the consequences of rescheduling. */
  notice?: string;
  selectedSlotStart?: string;
  isBusy?: boolean;
  /** The request error with which a chosen slot was refused. A new one refetches the slots. */
  error?: unknown;
  onChoose: (slot: Slot) => void;
  onDismiss: () => void;
}

export function SlotPickerSheet({
  isVisible,
  title,
  notice,
  selectedSlotStart,
  isBusy = false,
  error,
  onChoose,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const language = useLanguage();
  const { formatTimeRange, formatWithTemplate } = useDateFormats();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { slots = [], loadError, refetch } = useFreshSlots(isVisible, error);
  const { date, slot, selectDate, selectSlot } = useSlotSelection(
    slots,
    selectedSlotStart,
    isVisible,
  );
  const daySlots = slots.filter(candidate => candidate.date === date);

  function getDayHint(): string {
    if (daySlots.some(({ isBookable }) => isBookable)) {
      return t('slots.changeHint');
    }
    return slots.some(({ isBookable }) => isBookable)
      ? t('slots.dayUnavailable')
      : t('slots.weekUnavailable');
  }

  const calendarButton = (
    <IconButton
      icon="calendar-month-outline"
      color="primary"
      label={t('slots.openCalendar')}
      onPress={() => setIsCalendarOpen(!isCalendarOpen)}
    />
  );

  const chooseButton = (
    <Button
      label={
        slot
          ? t('slots.choose', {
              weekday: formatWithTemplate(slot.slotStart, 'ddd'),
              time: formatTimeRange(slot.slotStart, slot.slotEnd),
            })
          : t('slots.chooseDisabled')
      }
      isDisabled={!slot}
      isBusy={isBusy}
      onPress={() => slot && onChoose(slot)}
      testID="slot-choose"
    />
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={title ?? t('slots.title')}
      headerAction={date && calendarButton}
      footer={date && chooseButton}
      onDismiss={onDismiss}
    >
      {error ? <RequestErrorBanner error={error} /> : null}
      {notice ? (
        <Banner tone="info" icon="information-outline" message={notice} />
      ) : null}
      {!date &&
        (loadError ? (
          <ErrorState error={loadError} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={SLOTS_PER_DAY} />
        ))}
      {date ? (
        <>
          {loadError && !error ? (
            <RequestErrorBanner error={loadError} onRetry={refetch} />
          ) : null}
          {isCalendarOpen && (
            <DatePicker
              date={date}
              minimumDate={slots[0]?.date ?? date}
              maximumDate={slots.at(-1)?.date ?? date}
              language={`${language}-IN`}
              onSelect={newDate => {
                setIsCalendarOpen(false);
                selectDate(newDate);
              }}
              onDismiss={() => setIsCalendarOpen(false)}
            />
          )}
          <DayStrip slots={slots} selectedDate={date} onSelect={selectDate} />
          <ListSection
            role="radiogroup"
            header={formatWithTemplate(date, t('slots.dayTemplate'))}
            footer={getDayHint()}
          >
            {daySlots.map(daySlot => (
              <SlotRow
                key={daySlot.slotStart}
                slot={daySlot}
                isSelected={daySlot === slot}
                onSelect={selectSlot}
              />
            ))}
          </ListSection>
        </>
      ) : null}
    </Sheet>
  );
}
