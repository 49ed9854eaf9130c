import type { Area } from '@app/api';
import { containsAll, splitWords } from '@app/utils/textSearch';

/** Searches both languages. A blank `query` matches every area. */
export function searchAreas(areas: Area[], query: string): Area[] {
  // Initials are often typed with dots, as in "R.T. Nagar".
  const queryWords = splitWords(query.replaceAll('.', ' '));
  return areas.filter(({ name, nameHi }) =>
    containsAll([name, nameHi], queryWords),
  );
}
