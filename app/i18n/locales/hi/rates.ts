import type { rates as source } from '../en/rates';
import type { Translation } from '../types';

export const rates: Translation<typeof source> = {};
