import { clampOffset, fitSize, scaleOffset } from './zoomGeometry';

test.each([
  [
    { width: 1600, height: 1200 },
    { width: 400, height: 300 },
  ],
  [
    { width: 400, height: 1600 },
    { width: 200, height: 800 },
  ],
])('fitSize scales %j into a 400 × 800 viewport', (photo, expectedSize) => {
  expect(fitSize(photo, { width: 400, height: 800 })).toEqual(expectedSize);
});

test.each([
  [500, 200],
  [-500, -200],
  [50, 50],
])(
  'clampOffset limits %d to %d for content twice the viewport',
  (offset, expectedOffset) => {
    expect(clampOffset(offset, 800, 400)).toBe(expectedOffset);
  },
);

test('clampOffset centers content that is smaller than the viewport', () => {
  expect(clampOffset(50, 300, 400)).toBe(0);
});

test('scaleOffset keeps the focal point still', () => {
  expect(scaleOffset(0, 100, 2)).toBe(-100);
});
