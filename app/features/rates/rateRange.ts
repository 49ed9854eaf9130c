import type { RateItem } from '@app/api';

export interface RateRange {
  lowInr: number;
  highInr: number;
}

/** `rates` must not be empty. */
export function getRateRange(rates: Pick<RateItem, 'rateInr'>[]): RateRange {
  const amounts = rates.map(rate => rate.rateInr);
  return { lowInr: Math.min(...amounts), highInr: Math.max(...amounts) };
}
