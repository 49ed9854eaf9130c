import { rates } from '@app/testing/fixtures';

import { getRecentChangeInr } from './rateChange';

const rate = {
  ...rates[0],
  rateInr: 14.1,
  previousRateInr: 14.3,
  rateChangedAt: '2027-01-03T09:00:00+05:30',
};

test('a change exactly 7 days ago is returned, rounded to paise', () => {
  expect(
    getRecentChangeInr(rate, Date.parse('2027-01-10T09:00:00+05:30')),
  ).toBe(-0.2);
});

test('a change more than 7 days ago is ignored', () => {
  expect(
    getRecentChangeInr(rate, Date.parse('2027-01-10T09:00:01+05:30')),
  ).toBe(0);
});

test('a rate that has never changed has no change', () => {
  expect(getRecentChangeInr(rates[0], Date.parse(rates[0].updatedAt))).toBe(0);
});
