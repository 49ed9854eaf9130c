import type { RateItem } from '@app/api';

const RECENT_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/** The signed amount of the last change if that was within 7 days, and otherwise 0. */
export function getRecentChangeInr(
  { rateInr, previousRateInr, rateChangedAt }: RateItem,
  nowMs: number,
): number {
  if (previousRateInr === null || rateChangedAt === null) {
    return 0;
  }
  const isRecent = nowMs - Date.parse(rateChangedAt) <= RECENT_PERIOD_MS;
  return isRecent ? Math.round((rateInr - previousRateInr) * 100) / 100 : 0;
}
