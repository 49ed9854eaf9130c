export const time = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  dateTemplate: 'D MMM',
  clock: '{{clock}} {{period}}',
  periods: {
    earlyHours: 'am',
    morning: 'am',
    afternoon: 'pm',
    evening: 'pm',
    night: 'pm',
  },
};
