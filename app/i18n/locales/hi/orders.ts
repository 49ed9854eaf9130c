import type { orders as source } from '../en/orders';
import type { Translation } from '../types';

export const orders: Translation<typeof source> = {};
