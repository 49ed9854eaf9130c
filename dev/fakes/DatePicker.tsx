import dayjs from 'dayjs';

import type { DatePickerProps } from '@app/services/types';

import { SystemSheet } from './SystemSheet';

export function DatePicker({
  date,
  minimumDate,
  maximumDate,
  language,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const dayCount = dayjs(maximumDate).diff(minimumDate, 'day') + 1;
  const days = Array.from({ length: dayCount }, (_, index) =>
    dayjs(minimumDate).add(index, 'day'),
  );
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'full' });

  return (
    <SystemSheet title="Select date" onDismiss={onDismiss}>
      {days.map(day => (
        <button
          key={day.valueOf()}
          className="date-option"
          aria-pressed={day.isSame(date, 'day')}
          onClick={() => onSelect(day.format('YYYY-MM-DD'))}
        >
          {dateFormat.format(day.toDate())}
        </button>
      ))}
    </SystemSheet>
  );
}
