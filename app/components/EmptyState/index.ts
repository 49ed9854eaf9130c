export { EmptyState } from './EmptyState';
export { ErrorState } from './ErrorState';
