import type { addresses as source } from '../en/addresses';
import type { Translation } from '../types';

export const addresses: Translation<typeof source> = {};
