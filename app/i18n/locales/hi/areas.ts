import type { areas as source } from '../en/areas';
import type { Translation } from '../types';

export const areas: Translation<typeof source> = {};
