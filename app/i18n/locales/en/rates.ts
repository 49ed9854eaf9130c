export const rates = {
  rangePerKg: '{{range}}/kg',
  perPiece: 'per piece',
  units: { kg: '/ kg', piece: '/ piece' },
  spokenRate: { kg: '{{amount}} per kg', piece: '{{amount}} per piece' },
  title: 'Rates',
  updatedOn: 'Updated on {{date}}',
  increase: 'Up {{amount}}',
  decrease: 'Down {{amount}}',
  footnote: 'Final price is set on weighing at your door.',
  outdated: {
    offline: "You're offline. These rates may be outdated.",
    failed: "We couldn't refresh. These rates may be outdated.",
  },
  empty: {
    title: 'No rates here yet',
    message: "Book a pickup with photos, and we'll quote a price.",
  },
  retired: {
    title: "We don't buy this now",
    message: 'Have a look at what else we pick up.',
    action: 'See all rates',
  },
  trend: {
    period: 'Last {{dayCount}} days',
    range: 'Low {{low}} · High {{high}}',
    description:
      'Rate trend: from {{firstRate}} on {{firstDate}} to {{lastRate}} on {{lastDate}}. Low {{low}}, high {{high}}.',
    tooShort: 'This rate is new, so it has no trend yet.',
    offline: 'Connect to the internet to see the trend.',
    failed: "We couldn't load the trend.",
  },
  search: {
    title: 'Search rates',
    label: 'Search: newspaper, gatta, fridge',
    resultCount_one: '{{count}} item',
    resultCount_other: '{{count}} items',
    noMatch: {
      title: 'No rate for “{{query}}”',
      message:
        "Try another word, or book a pickup with photos and we'll quote a price.",
    },
  },
};
