export { Skeleton } from './Skeleton';
export { SkeletonBlock } from './SkeletonBlock';
export { SkeletonList } from './SkeletonList';
