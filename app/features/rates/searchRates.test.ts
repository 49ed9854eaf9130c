import { categories, rates } from '@app/testing/fixtures';

import { searchRates } from './searchRates';

function findNames(query) {
  return searchRates({ categories, rates }, query).map(({ rate }) => rate.name);
}

test.each(['gatta', 'गत्ता', 'Cardboard'])(
  '%s finds the cardboard item',
  query => {
    expect(findNames(query)).toEqual(['Cardboard boxes']);
  },
);

test.each([
  ['no nukta', 'अखबार'],
  ['a combining nukta', 'अ\u0916\u093cबार'],
  ['a precomposed nukta', 'अ\u0959बार'],
  ['a zero-width joiner', 'अख\u200dबार'],
  ['upper case', 'NEWSPAPER'],
  ['surrounding spaces', '  newspaper\u00a0'],
  ['an extra space', 'news  paper'],
])('a query with %s finds Newspaper', (_description, query) => {
  expect(findNames(query)).toEqual(['Newspaper']);
});

test('a query with a missing space finds its item', () => {
  expect(findNames('ceilingfan')).toEqual(['Ceiling fan']);
});

test('the order of the words does not matter', () => {
  expect(findNames('fan ceiling')).toEqual(['Ceiling fan']);
});

test('chandrabindu and anusvara are equivalent', () => {
  expect(findNames('ताँबा')[0]).toBe('Copper');
});

test('Devanagari digits match ASCII digits', () => {
  expect(findNames('एसी १.५')).toEqual(['AC (1.5 ton)']);
});

test('a match at the start of a word precedes a match inside one', () => {
  expect(findNames('ac')).toEqual([
    'AC (1.5 ton)',
    'Washing machine (semi-automatic)',
  ]);
});

test('an item match precedes matches on the category name', () => {
  expect(findNames('steel')).toEqual(['Steel utensils', 'Iron', 'Ceiling fan']);
});

test('regular expression syntax is matched literally', () => {
  expect(findNames('.*')).toEqual([]);
});

test('a blank query matches every rate', () => {
  expect(findNames(' ')).toHaveLength(rates.length);
});

test('an item with no Hindi name is searchable', () => {
  const catalog = { categories, rates: [{ ...rates[0], nameHi: null }] };

  expect(searchRates(catalog, 'news')).toHaveLength(1);
});
