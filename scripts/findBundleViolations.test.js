const { findBundleViolations } = require('./findBundleViolations');

const VALID_BUNDLE = {
  platform: 'android',
  sizeBytes: 4_200_000,
  sourcePaths: ['index.js', 'app/App.tsx', 'node_modules/library/dev/index.js'],
};

test('accepts release code at the size limit', () => {
  expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
});

test.each(['dev/index.js', 'app/testing/renderApp.tsx'])(
  'reports %s',
  sourcePath => {
    expect(
      findBundleViolations({ ...VALID_BUNDLE, sourcePaths: [sourcePath] }),
    ).toEqual([`The android bundle contains ${sourcePath}.`]);
  },
);

test('reports an Android bundle above the size limit', () => {
  expect(
    findBundleViolations({ ...VALID_BUNDLE, sizeBytes: 4_200_001 }),
  ).toEqual(['The android bundle has 4200001 bytes; the limit is 4200000.']);
});
