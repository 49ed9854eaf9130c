import { createI18n } from './createI18n';
import { createDateFormats } from './dateFormats';

// 00:30 on 11 January in India.
const NOW = '2027-01-10T19:00:00Z';
const english = createDateFormats(createI18n('en').t, 'en', NOW);
const hindi = createDateFormats(createI18n('hi').t, 'hi', NOW);

test.each([
  ['2027-01-11T03:30:00Z', 'Today'],
  ['2027-01-11T18:29:59Z', 'Today'],
  ['2027-01-11T18:30:00Z', 'Tomorrow'],
  ['2027-01-14', 'Thu, 14 Jan'],
  ['2026-12-19T10:00:00+05:30', 'Sat, 19 Dec 2026'],
])('names the day of %s in India "%s"', (instant, expected) => {
  expect(english.formatDay(instant)).toBe(expected);
});

test.each([
  ['09', '11', '9 – 11 am', 'सुबह 9 – 11'],
  ['11', '13', '11 am – 1 pm', 'सुबह 11 – दोपहर 1'],
  ['15', '17', '3 – 5 pm', 'दोपहर 3 – शाम 5'],
])(
  'formats the slot from %s to %s',
  (startHour, endHour, expected, expectedHindi) => {
    const start = `2027-01-11T${startHour}:00:00+05:30`;
    const end = `2027-01-11T${endHour}:00:00+05:30`;

    expect(english.formatTimeRange(start, end)).toBe(expected);
    expect(hindi.formatTimeRange(start, end)).toBe(expectedHindi);
  },
);

test('shows a UTC datetime in India Standard Time', () => {
  expect(english.formatDateTime('2027-01-09T12:42:00Z')).toBe('9 Jan, 6:12 pm');
});

test('uses Hindi weekday and month names', () => {
  expect(hindi.formatDay('2027-01-14')).toBe('गुरु, 14 जनवरी');
});
