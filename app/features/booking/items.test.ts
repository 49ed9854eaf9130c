import { categories } from '@app/testing/fixtures';

import { calculateEstimate, resolveItems } from './items';

function estimateWeights(weightsByCategory) {
  const items = Object.entries(weightsByCategory).map(
    ([categoryId, weightText]) => ({ categoryId, weightText }),
  );
  return calculateEstimate(resolveItems(items, categories));
}

test('the estimate sums weight × median kg rate', () => {
  expect(estimateWeights({ paper: '20', cardboard: '8.5' })).toBe(
    20 * 14 + 8.5 * 8,
  );
});

test('an item with no weight adds nothing to the estimate', () => {
  expect(estimateWeights({ paper: '20', cardboard: '' })).toBe(280);
});

test.each([
  ['no weight', { paper: '' }],
  ['an invalid weight', { paper: 'ten' }],
  ['only a per-piece category', { appliances: '30' }],
  ['only a retired category', { glass: '30' }],
])('there is no estimate with %s', (_case, weights) => {
  expect(estimateWeights(weights)).toBeNull();
});

test('no item counts as retired before the categories have loaded', () => {
  const items = [{ categoryId: 'paper', weightText: '' }];

  expect(resolveItems(items, undefined)[0].isRetired).toBe(false);
});
