export const profile = {
  title: 'Profile',
  memberSince: 'With Tarazu since {{month}}',
  settings: 'Settings',
  area: 'Area',
  language: 'Language',
  languageHint: 'The app and our SMS use this language.',
  languageNames: { en: 'English', hi: 'हिन्दी' },
  yourData: 'Your data',
  dataFooter:
    'If you ask, we delete your number, addresses and photos within 30 days.',
  dataExport: {
    action: 'Get a copy of my data',
    shareTitle: 'My Tarazu data',
    shareFailed: "This phone couldn't share your data. Call us to get a copy.",
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      "Your orders and addresses stay in your account. A booking that you haven't sent is removed from this phone.",
    cancel: 'Stay signed in',
  },
  deletion: {
    action: 'Request data deletion',
    title: 'Delete your data?',
    erasure:
      "We'll sign you out now, and delete your number, addresses and photos within 30 days.",
    orders:
      'Open pickups are cancelled. One that starts within 2 hours stays booked, unless you call us.',
    withdrawal:
      'Changed your mind? Sign in before your data is deleted, and withdraw the request.',
    confirm: 'Delete my data',
    cancel: 'Keep it',
    dueLabel: 'Your data will be gone by',
  },
  received: {
    title: 'Request received',
    message:
      "You're signed out, and we'll delete your number, addresses and photos.",
    done: 'Done',
  },
  pending: {
    title: 'You asked us to delete your data',
    message:
      'Withdraw the request to keep your account and book again. Cancelled pickups stay cancelled.',
    ordersHeader: 'Still booked',
    ordersFooter:
      "It was too close to pickup to cancel, so we'll still come. Call us if you don't want that.",
    withdraw: 'Withdraw request',
    withdrawn: "Your data won't be deleted",
  },
};
