import dayjs from 'dayjs';

import type { RateHistoryPoint, RateItem } from '@app/api';
import type { Scenario } from '@app/testing/createTestRuntime';
import { rates } from '@app/testing/fixtures';

export const HISTORY_URL = /^\/rates\/.+\/history$/;

export const ironRoutes: Scenario['routes'] = [
  { name: 'Home' },
  { name: 'RateList', params: { categoryId: 'iron-steel' } },
];

export const searchRoutes: Scenario['routes'] = [
  { name: 'Home' },
  { name: 'RateSearch' },
];

/** One point per day, ending on the fixtures' today. */
export function createHistory(dailyRates: number[]): RateHistoryPoint[] {
  return dailyRates.map((rateInr, index) => ({
    date: dayjs('2027-01-10')
      .subtract(dailyRates.length - 1 - index, 'day')
      .format('YYYY-MM-DD'),
    rateInr,
  }));
}

export const ironHistory = createHistory(
  [22, 22.5, 22, 23, 24]
    .flatMap(rateInr => Array(5).fill(rateInr))
    .concat([24, 24, 25, 25, 25]),
);

/** The catalog's rates, with `changes` applied by item id. */
export function changeRates(
  changes: Record<string, Partial<RateItem>>,
): RateItem[] {
  return rates.map(rate => ({ ...rate, ...changes[rate.id] }));
}

export const recentlyChangedRates = changeRates({
  iron: { previousRateInr: 24, rateChangedAt: '2027-01-08T09:00:00+05:30' },
  'ceiling-fan': {
    previousRateInr: 37,
    rateChangedAt: '2027-01-08T09:00:00+05:30',
  },
});
