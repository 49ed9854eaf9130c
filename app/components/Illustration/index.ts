export { IconIllustration } from './IconIllustration';
export { ScrapIllustration } from './ScrapIllustration';
