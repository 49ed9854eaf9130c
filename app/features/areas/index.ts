export { AreaPickerSheet } from './components/AreaPickerSheet';
export { LocationFailureBanner } from './components/LocationFailureBanner';
export { getDistanceKm } from './distance';
export { useArea } from './hooks/useArea';
export { useDeviceLocation } from './hooks/useDeviceLocation';
export { AreaSelectScreen } from './screens/AreaSelectScreen';
