export { Footer } from './Footer';
export { LargeTitle } from './LargeTitle';
export { ScreenFrame } from './ScreenFrame';
export { ScreenLayout } from './ScreenLayout';
export { useRefreshControl } from './useRefreshControl';
