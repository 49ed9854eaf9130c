import type { Category } from '@app/api';

import type { DraftItem } from './draft';
import { type ParsedWeight, parseWeight } from './weight';

export interface ResolvedItem extends ParsedWeight {
  categoryId: string;
  kgRateInr: number | null;
  isRetired: boolean;
}

/** Joins the draft's items with `categories`, which is undefined until it has loaded. */
export function resolveItems(
  items: DraftItem[],
  categories: Category[] | undefined,
): ResolvedItem[] {
  return items.map(({ categoryId, weightText }) => {
    const category = categories?.find(({ id }) => id === categoryId);
    const isPricedPerPiece = category?.medianKgRateInr === null;
    return {
      ...parseWeight(isPricedPerPiece ? '' : weightText),
      categoryId,
      kgRateInr: category?.medianKgRateInr ?? null,
      isRetired: categories !== undefined && !category,
    };
  });
}

/** The sum of weight × median kg rate, or null if no item has both. */
export function calculateEstimate(items: ResolvedItem[]): number | null {
  const amounts = items.flatMap(({ weightKg, kgRateInr }) =>
    weightKg === null || kgRateInr === null ? [] : [weightKg * kgRateInr],
  );
  return amounts.length > 0
    ? amounts.reduce((sum, amount) => sum + amount)
    : null;
}
