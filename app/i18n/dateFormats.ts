import 'dayjs/locale/hi';

import dayjs from 'dayjs';
import updateLocale from 'dayjs/plugin/updateLocale';
import type { TFunction } from 'i18next';

import type { Language } from '@app/api';
import {
  countCalendarDays,
  type Instant,
  toIndiaTime,
} from '@app/utils/indiaTime';

dayjs.extend(updateLocale);
// dayjs misspells Thursday.
dayjs.updateLocale('hi', {
  weekdays: 'रविवार सोमवार मंगलवार बुधवार गुरुवार शुक्रवार शनिवार'.split(' '),
  weekdaysShort: 'रवि सोम मंगल बुध गुरु शुक्र शनि'.split(' '),
});

/** All results are in India Standard Time. Dates outside the current year include it. */
export interface DateFormats {
  /** Formats with a dayjs template, such as `dddd, D MMMM`. */
  formatWithTemplate(instant: Instant, template: string): string;
  /** `8 Jan` */
  formatDate(instant: Instant): string;
  /** `Today`, `Tomorrow` or `Thu, 14 Jan` */
  formatDay(instant: Instant): string;
  /** `9 Jan, 6:12 pm` */
  formatDateTime(instant: Instant): string;
  /** `9 – 11 am` or `11 am – 1 pm` */
  formatTimeRange(start: Instant, end: Instant): string;
  /** `Tomorrow, 11 am – 1 pm` */
  formatSlot(slot: { slotStart: Instant; slotEnd: Instant }): string;
}

type DayPeriod = 'earlyHours' | 'morning' | 'afternoon' | 'evening' | 'night';

function getDayPeriod(instant: Instant): DayPeriod {
  const hour = toIndiaTime(instant).hour();
  if (hour < 4) {
    return 'earlyHours';
  }
  if (hour < 12) {
    return 'morning';
  }
  if (hour < 16) {
    return 'afternoon';
  }
  return hour < 20 ? 'evening' : 'night';
}

function formatClock(instant: Instant): string {
  const time = toIndiaTime(instant);
  return time.format(time.minute() === 0 ? 'h' : 'h:mm');
}

export function createDateFormats(
  t: TFunction,
  language: Language,
  now: Instant,
): DateFormats {
  const formatWithTemplate = (instant: Instant, template: string): string =>
    toIndiaTime(instant).locale(language).format(template);

  const formatPeriod = (instant: Instant): string =>
    t(`time.periods.${getDayPeriod(instant)}`);

  function formatDate(instant: Instant): string {
    const date = formatWithTemplate(instant, t('time.dateTemplate'));
    const year = toIndiaTime(instant).year();
    return year === toIndiaTime(now).year() ? date : `${date} ${year}`;
  }

  function formatDay(instant: Instant): string {
    switch (countCalendarDays(now, instant)) {
      case 0:
        return t('time.today');
      case 1:
        return t('time.tomorrow');
      default:
        return `${formatWithTemplate(instant, 'ddd')}, ${formatDate(instant)}`;
    }
  }

  function formatTime(instant: Instant): string {
    return t('time.clock', {
      clock: formatClock(instant),
      period: formatPeriod(instant),
    });
  }

  function formatTimeRange(start: Instant, end: Instant): string {
    if (formatPeriod(start) !== formatPeriod(end)) {
      return `${formatTime(start)} – ${formatTime(end)}`;
    }
    return t('time.clock', {
      clock: `${formatClock(start)} – ${formatClock(end)}`,
      period: formatPeriod(start),
    });
  }

  return {
    formatWithTemplate,
    formatDate,
    formatDay,
    formatTimeRange,
    formatDateTime: instant => `${formatDate(instant)}, ${formatTime(instant)}`,
    formatSlot: ({ slotStart, slotEnd }) =>
      `${formatDay(slotStart)}, ${formatTimeRange(slotStart, slotEnd)}`,
  };
}
