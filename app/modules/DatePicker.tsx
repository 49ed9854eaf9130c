import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useTheme } from 'react-native-paper';

import type { DatePickerProps } from '@app/services/types';

/** The native picker works in the device's time zone, so days are parsed and formatted in it. */
export function DatePicker({
  date,
  minimumDate,
  maximumDate,
  language,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const theme = useTheme();

  // The Android dialog reopens at `value` whenever a handler's identity changes,
  // which would discard the user's selection on every render of the parent.
  const callbacksRef = useRef({ onSelect, onDismiss });
  useEffect(() => {
    callbacksRef.current = { onSelect, onDismiss };
  });
  const handlers = useMemo(
    () => ({
      onValueChange: (_event: unknown, value: Date) =>
        callbacksRef.current.onSelect(dayjs(value).format('YYYY-MM-DD')),
      onDismiss: () => callbacksRef.current.onDismiss(),
    }),
    [],
  );

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={dayjs(date).hour(12).toDate()}
      minimumDate={dayjs(minimumDate).startOf('day').toDate()}
      maximumDate={dayjs(maximumDate).endOf('day').toDate()}
      locale={language}
      accentColor={theme.colors.primary}
      {...handlers}
    />
  );
}
