import { parseWeight } from './weight';

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['2,75', 2.75],
  ['0,500', 0.5],
  ['1,000', 1000],
  ['1,250.5', 1250.5],
  ['.5', 0.5],
  ['20.', 20],
  ['007', 7],
  [' 12 kg ', 12],
  ['१२.५ किलो', 12.5],
  ['2.500', 2.5],
  ['0.01', 0.01],
  ['10,000', 10_000],
])('reads %j as %d kg', (text, weightKg) => {
  expect(parseWeight(text)).toEqual({ weightKg });
});

test.each(['', '   '])('reads %j as no weight', text => {
  expect(parseWeight(text)).toEqual({ weightKg: null });
});

test.each([
  ['ten', 'notNumber'],
  ['kg', 'notNumber'],
  ['.', 'notNumber'],
  ['-5', 'notNumber'],
  ['1e3', 'notNumber'],
  ['2 5', 'notNumber'],
  ['1.2.3', 'notNumber'],
  ['1.000,5', 'notNumber'],
  ['0', 'zero'],
  ['0.00', 'zero'],
  ['10000.01', 'tooHeavy'],
  ['1,00,000', 'tooHeavy'],
  ['2.555', 'tooPrecise'],
  ['0.001', 'tooPrecise'],
])('refuses %j as %s', (text, error) => {
  expect(parseWeight(text)).toEqual({ weightKg: null, error });
});
