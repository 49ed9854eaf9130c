export { CategoryTile } from './CategoryTile';
export { IconTile } from './IconTile';
