import type { slots as source } from '../en/slots';
import type { Translation } from '../types';

export const slots: Translation<typeof source> = {};
