import { normalizeDigits } from './digits';

test.each([
  '०१९',
  '০১৯',
  '੦੧੯',
  '૦૧૯',
  '୦୧୯',
  '௦௧௯',
  '౦౧౯',
  '೦೧೯',
  '൦൧൯',
  '۰۱۹',
])('converts %s to ASCII digits', digits => {
  expect(normalizeDigits(digits)).toBe('019');
});

test('keeps characters that are not digits', () => {
  expect(normalizeDigits('२.5 किलो')).toBe('2.5 किलो');
});
