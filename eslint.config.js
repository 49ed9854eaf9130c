const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');
const importPlugin = require('eslint-plugin-import');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const testFiles = ['**/*.{test,perf-test,stories}.*', '**/testing/**'];

const restrictedImports = {
  devTooling: {
    group: ['**/dev/**', '**/testing', '**/testing/**'],
    message: 'Release code must not import development tooling.',
  },
  deviceLibraries: {
    group: [
      '@app/modules',
      '@app/modules/*',
      '@react-native-async-storage/*',
      '@react-native-community/*',
      'expo*',
      'react-native-bootsplash',
      'react-native-haptic-feedback',
      'react-native-image-picker',
      'react-native-vision-camera',
    ],
    message: 'Use useServices(). Only app/modules imports device libraries.',
  },
  featureInternals: {
    group: ['@app/features/*/*'],
    message: 'Import another feature through its index.ts.',
  },
  features: {
    group: ['@app/features/*'],
    message: 'Shared code must not import a feature.',
  },
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const { devTooling, deviceLibraries, featureInternals, features } =
  restrictedImports;

module.exports = [
  { ignores: ['android', 'ios', 'output', 'server', 'app/api/generated.ts'] },
  // The project has no Flow code, and the Flow plugin does not run on ESLint 9.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    plugins: { import: importPlugin, 'simple-import-sort': simpleImportSort },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: true },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:', '^react\\u0000?$', '^react-native\\u0000?$', '^@?\\w'],
            ['^@app/'],
            ['^\\.'],
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: testFiles,
    plugins: { i18next },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-properties': [
        'error',
        ...['formatToParts', 'groupBy', 'toSorted'].map(property => ({
          property,
          message: 'Hermes lacks it, although Node and browsers have it.',
        })),
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'object-properties': { exclude: ['variant', 'icon'] },
          'jsx-attributes': {
            include: [
              '(aria-|accessibility|.*)[lL]abel',
              'accessibilityHint',
              'footer|header|message|placeholder|subtitle|title',
            ],
          },
        },
      ],
    },
  },
  restrictImports(['app/**'], [devTooling, deviceLibraries, featureInternals]),
  restrictImports(
    ['app/{api,components,hooks,i18n,services,theme,utils}/**'],
    [devTooling, deviceLibraries, features],
  ),
  restrictImports(['app/modules/**', 'index.js'], [devTooling, features]),
];
