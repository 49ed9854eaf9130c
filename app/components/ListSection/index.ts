export { ListHeader } from './ListHeader';
export { ListSection } from './ListSection';
export { Separator } from './Separator';
