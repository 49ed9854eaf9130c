export { OutdatedRatesBanner } from './components/OutdatedRatesBanner';
export { useCatalog } from './hooks/useCatalog';
export { useRateRange } from './hooks/useRateRange';
export { RateListScreen } from './screens/RateListScreen';
export { RateSearchScreen } from './screens/RateSearchScreen';
