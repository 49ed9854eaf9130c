export { GroupedRow } from './GroupedRow';
export { ScreenList } from './ScreenList';
