export { ListRow } from './ListRow';
export { RadioIndicator } from './RadioIndicator';
