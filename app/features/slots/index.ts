export { findWeeklySlot } from './availability';
export { SlotPickerSheet } from './components/SlotPickerSheet';
