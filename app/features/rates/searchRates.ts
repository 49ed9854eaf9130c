import type { Category, RateItem } from '@app/api';
import { containsAll, splitWords } from '@app/utils/textSearch';

import type { Catalog } from './hooks/useCatalog';

export interface RateMatch {
  rate: RateItem;
  category: Category;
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
