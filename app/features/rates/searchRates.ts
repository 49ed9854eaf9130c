import type { Category, RateItem } from '@app/api';
import { normalizeDigits } from '@app/utils/digits';

import type { Catalog } from './hooks/useCatalog';

export interface RateMatch {
  rate: RateItem;
  category: Category;
}

// The nukta, and the zero-width characters that Indic keyboards insert.
const IGNORED_CHARACTERS = /\u093c|[\u200b-\u200d]/g;
const WORD_SEPARATORS = /[\s,()/-]+/;
const CHANDRABINDU = /\u0901/g;
const ANUSVARA = '\u0902';

/** Splits `text` into words that are equal across cases and Hindi spelling variants. */
function splitWords(text: string | null): string[] {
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

function containsAll(texts: (string | null)[], queryWords: string[]): boolean {
  return queryWords.every(word => texts.some(text => containsWord(text, word)));
}

/** 3 if the query starts the item's words, 2 if it is inside them, 1 if it needs the category, 0 for no match. */
function getRelevance(
  { rate, category }: RateMatch,
  queryWords: string[],
): number {
  const itemTexts = [rate.name, rate.nameHi, rate.searchTerms];
  const itemWords = itemTexts.flatMap(splitWords);
  if (
    queryWords.every(prefix => itemWords.some(word => word.startsWith(prefix)))
  ) {
    return 3;
  }
  if (containsAll(itemTexts, queryWords)) {
    return 2;
  }
  return containsAll([...itemTexts, category.name, category.nameHi], queryWords)
    ? 1
    : 0;
}

/** Searches both languages, most relevant first. A blank `query` matches every rate. */
export function searchRates(
  { categories, rates }: Catalog,
  query: string,
): RateMatch[] {
  const queryWords = splitWords(query);
  const candidates = categories.flatMap(category =>
    rates
      .filter(rate => rate.categoryId === category.id)
      .map(rate => ({
        rate,
        category,
        relevance: getRelevance({ rate, category }, queryWords),
      })),
  );
  return [3, 2, 1].flatMap(level =>
    candidates.filter(({ relevance }) => relevance === level),
  );
}
