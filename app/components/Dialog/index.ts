export { Dialog } from './Dialog';
export { DiscardPrompt } from './DiscardPrompt';
