import { readFileSync } from 'node:fs';

import { en } from './en';
import { hi } from './hi';

function flattenTexts(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listVariables(text) {
  return [...new Set(text.match(/{{\w+}}/g))]
    .filter(name => name !== '{{count}}')
    .sort();
}

const englishTexts = new Map(flattenTexts(en));
const hindiTexts = new Map(flattenTexts(hi));

test('Hindi has exactly the keys of English', () => {
  expect([...hindiTexts.keys()].sort()).toEqual(
    [...englishTexts.keys()].sort(),
  );
});

test('each Hindi text uses the variables of its English text', () => {
  const mismatchedKeys = [...englishTexts]
    .filter(
      ([key, text]) =>
        String(listVariables(text)) !==
        String(listVariables(hindiTexts.get(key))),
    )
    .map(([key]) => key);

  expect(mismatchedKeys).toEqual([]);
});

test('Hindi says OTP, because PIN reads as pincode', () => {
  expect([...hindiTexts.values()].filter(text => /\bPIN\b/.test(text))).toEqual(
    [],
  );
});

test('every error code of the API has a text', () => {
  const generatedSource = readFileSync(
    require.resolve('../../api/generated'),
    'utf8',
  );
  const [declaration] = generatedSource.match(/export type ErrorCode =[^;]+;/);
  const errorCodes = declaration.match(/(?<=")\w+(?=")/g);

  expect(Object.keys(en.errors)).toEqual(expect.arrayContaining(errorCodes));
});
