export const auth = {
  otherLanguage: 'हिन्दी',
  phone: {
    title: 'Sell your scrap\nfrom your doorstep',
    subtitle: "See today's rates, pick a time, and get paid when it's weighed.",
    label: 'Mobile number',
    hint: "We'll text you a 6-digit PIN. Your number is used only to sign you in and arrange pickups.",
    invalid: 'Enter a 10-digit mobile number that starts with 6, 7, 8 or 9.',
    submit: 'Get PIN',
    sessionExpired:
      'Your sign-in has expired. Use the same number to carry on where you left off.',
  },
  pin: {
    title: 'Enter your PIN',
    label: '6-digit PIN',
    sentTo: 'Sent to {{phone}}',
    change: 'Change',
    verifying: 'Checking your PIN…',
    incorrect_one: "That PIN isn't right. {{count}} try left.",
    incorrect_other: "That PIN isn't right. {{count}} tries left.",
    notReceived: "Didn't get it?",
    resend: 'Resend PIN',
    resendIn: 'Resend in {{time}}',
    resending: 'Sending…',
    resent: "We've sent a new PIN. The old one no longer works.",
  },
  delay: {
    lock: {
      title: 'This number is locked',
      message:
        'A wrong PIN was entered 5 times, so sign-in is paused to keep your account safe.',
    },
    rateLimit: {
      title: 'Too many PINs requested',
      message: "We can't send another to this number just yet.",
    },
    retryIn: 'Try again in {{time}}',
  },
};
