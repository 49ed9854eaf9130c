import { normalizeDigits } from './digits';

// The nukta, and the zero-width characters that Indic keyboards insert.
const IGNORED_CHARACTERS = /\u093c|[\u200b-\u200d]/g;
const WORD_SEPARATORS = /[\s,()/-]+/;
const CHANDRABINDU = /\u0901/g;
const ANUSVARA = '\u0902';

/** Splits `text` into words that are equal across cases and Hindi spelling variants. */
export function splitWords(text: string | null): string[] {
  return normalizeDigits(text ?? '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(CHANDRABINDU, ANUSVARA)
    .split(WORD_SEPARATORS)
    .filter(Boolean);
}

/** Compares without separators, so that `newspaper` and `news paper` are equal. */
export function containsAll(
  texts: (string | null)[],
  queryWords: string[],
): boolean {
  const joinedTexts = texts.map(text => splitWords(text).join(''));
  return queryWords.every(word =>
    joinedTexts.some(text => text.includes(word)),
  );
}
