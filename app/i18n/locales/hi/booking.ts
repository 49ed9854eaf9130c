import type { booking as source } from '../en/booking';
import type { Translation } from '../types';

export const booking: Translation<typeof source> = {};
