import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const INDIA_OFFSET_MINUTES = 330;

/** An ISO 8601 datetime with an offset, or epoch milliseconds. A bare date is that day in India. */
export type Instant = string | number;

/**
 * Returns a value whose fields read as India's wall clock, for formatting and
 * calendar arithmetic only. It stays in UTC mode, because dayjs's `utcOffset`
 * goes through the device's time zone and its daylight saving changes.
 */
export function toIndiaTime(instant: Instant): Dayjs {
  return dayjs.utc(instant).add(INDIA_OFFSET_MINUTES, 'minute');
}

/** The calendar day in India, as `YYYY-MM-DD`. */
export function toIndiaDate(instant: Instant): string {
  return toIndiaTime(instant).format('YYYY-MM-DD');
}

export function countCalendarDays(from: Instant, to: Instant): number {
  return toIndiaTime(to)
    .startOf('day')
    .diff(toIndiaTime(from).startOf('day'), 'day');
}
