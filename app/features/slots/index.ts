export { SlotPickerSheet } from './components/SlotPickerSheet';
export { findWeeklySlot } from './availability';
