export const RateListScreen = (): null => null;
export const RateSearchScreen = (): null => null;
export { useRateRange } from './hooks/useRateRange';
