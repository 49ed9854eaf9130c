import type { home as source } from '../en/home';
import type { Translation } from '../types';

export const home: Translation<typeof source> = {};
