import appliancesUri from './appliances.svg';
import bottlesUri from './bottles.svg';
import cartonsUri from './cartons.svg';
import electronicsUri from './electronics.svg';
import metalUri from './metal.svg';
import newspapersUri from './newspapers.svg';

/** Drawings of 3000 × 4000 px, the size of a phone camera's photo. */
export const SCENES = [
  { name: 'Newspapers', uri: newspapersUri },
  { name: 'Cartons', uri: cartonsUri },
  { name: 'Bottles', uri: bottlesUri },
  { name: 'Metal', uri: metalUri },
  { name: 'Electronics', uri: electronicsUri },
  { name: 'Appliances', uri: appliancesUri },
] as const;
