import { createStepChart } from './stepChart';
import { createHistory } from './testing/fixtures';

test('the line holds each rate for a day, and steps vertically between days', () => {
  expect(createStepChart(createHistory([10, 20, 15])).linePath).toBe(
    'M0 58V58H1V8H2V33H3',
  );
});

test('a constant rate is a level line in the middle', () => {
  expect(createStepChart(createHistory([10, 10])).linePath).toBe(
    'M0 33V33H1V33H2',
  );
});

test('lastY is the level of the newest rate', () => {
  expect(createStepChart(createHistory([10, 20])).lastY).toBe(8);
});
