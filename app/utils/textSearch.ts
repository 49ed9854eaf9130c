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

/** A match may span words if it starts with one, so that `ceilingfan` finds `ceiling fan`. */
function containsWord(text: string | null, queryWord: string): boolean {
  return splitWords(text).some(
    (word, index, words) =>
      word.includes(queryWord) ||
      words.slice(index).join('').startsWith(queryWord),
  );
}

export function containsAll(
  texts: (string | null)[],
  queryWords: string[],
): boolean {
  return queryWords.every(word => texts.some(text => containsWord(text, word)));
}
