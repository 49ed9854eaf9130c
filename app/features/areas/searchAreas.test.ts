import { areas } from '@app/testing/fixtures';

import { searchAreas } from './searchAreas';

test.each([
  ['indira', 'Indiranagar'],
  [' INDIRA NAGAR ', 'Indiranagar'],
  ['इंदिरा', 'Indiranagar'],
  ['व्हाइटफील्ड', 'Whitefield'],
  ['H.S.R. Layout', 'HSR Layout'],
])('"%s" finds %s', (query, expectedName) => {
  expect(searchAreas(areas, query).map(({ name }) => name)).toEqual([
    expectedName,
  ]);
});

test('a blank query matches every area', () => {
  expect(searchAreas(areas, ' ')).toEqual(areas);
});
