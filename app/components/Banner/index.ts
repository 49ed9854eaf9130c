export { Banner } from './Banner';
export { RequestErrorBanner } from './RequestErrorBanner';
