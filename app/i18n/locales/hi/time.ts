import type { time as source } from '../en/time';
import type { Translation } from '../types';

export const time: Translation<typeof source> = {
  today: 'आज',
  tomorrow: 'कल',
  dateTemplate: 'D MMMM',
  clock: '{{period}} {{clock}}',
  periods: {
    earlyHours: 'रात',
    morning: 'सुबह',
    afternoon: 'दोपहर',
    evening: 'शाम',
    night: 'रात',
  },
};
