export { Banner } from './Banner';
export { OutdatedBanner } from './OutdatedBanner';
export { RequestErrorBanner } from './RequestErrorBanner';
