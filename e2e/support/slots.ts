import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const INDIA_UTC_OFFSET_MINUTES = 330;

export const SLOT_HOURS = [9, 11, 13, 15, 17] as const;

/** Tests that fill a slot use this day. All other tests book days 1 to 5. */
export const FILLABLE_DAY_OFFSET = 6;

export interface SlotTime {
  /** ISO 8601, for the API. */
  slotStart: string;
}

/** `dayOffset` counts days after today in India. From 1 to 6, the slot is bookable at any time of day. */
export function getSlotTime(dayOffset: number, hour: number): SlotTime {
  const date = dayjs()
    .utcOffset(INDIA_UTC_OFFSET_MINUTES)
    .add(dayOffset, 'day')
    .format('YYYY-MM-DD');
  const slotStart = `${date}T${String(hour).padStart(2, '0')}:00:00+05:30`;
  return { slotStart };
}
