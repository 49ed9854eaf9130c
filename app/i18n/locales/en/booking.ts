export const booking = {
  submit: 'Submit',
  booked: 'Your pickup is booked.',
  notBooked: "We couldn't confirm your booking. Open Book pickup to finish it.",
  offline:
    "You're offline. Your booking is saved on this phone to submit later.",
  unconfirmed:
    "We didn't hear back. Check your connection and submit again. You won't be booked twice.",
  waitingForPhotos: "We'll submit as soon as your photos are uploaded.",
  stopWaiting: 'Stop',
  items: {
    title: 'What are you selling?',
    required: 'Pick at least one thing to sell.',
    empty: "We aren't taking any scrap right now. Please check again later.",
    retired_one: 'We no longer collect {{count}} of the things you picked.',
    retired_other: 'We no longer collect {{count}} of the things you picked.',
    removeRetired: 'Remove from this booking',
    pricedPerPiece: 'Priced per piece',
    kg: 'kg',
    weightLabel: '{{name}}, weight in kg',
    weightHint: 'Weight is optional. A guess is fine.',
    weightErrors: {
      notNumber: 'Enter a number, such as 2.5.',
      zero: 'Enter more than 0, or leave it empty.',
      tooHeavy: 'Enter up to 10,000 kg.',
      tooPrecise: 'Use up to 2 decimals, such as 2.75.',
    },
  },
  photos: {
    title: 'Photos',
    count: '{{photoCount}} of {{maxCount}}',
    hint: 'A photo of the pile helps us quote a fair price.',
    required: 'Add at least one photo.',
    camera: 'Camera',
    gallery: 'Gallery',
    preparing: 'Preparing photo',
    uploading: 'Uploading photo {{photoNumber}}',
    uploaded: 'Photo {{photoNumber}}, uploaded',
    percent: '{{percent}}%',
    waiting: 'Waiting',
    failed: 'Failed',
    retry: 'Retry',
    retryLabel: 'Retry photo {{photoNumber}}',
    remove: 'Remove photo {{photoNumber}}',
    galleryFailed:
      "We couldn't open your gallery. Try again, or use the camera.",
    saveFailed_one:
      "We couldn't add a photo. Try another, or free up some space.",
    saveFailed_other:
      "We couldn't add {{count}} photos. Try others, or free up some space.",
    failures: {
      transient: "Photo {{photoNumber}} didn't upload. Tap it to retry.",
      limitReached:
        "Photo {{photoNumber}} didn't upload: too many photos were sent. Retry later.",
      tooLarge:
        'Photo {{photoNumber}} is too large. Remove it and add another.',
      invalid:
        "We couldn't read photo {{photoNumber}}. Remove it and add another.",
      missing:
        'Photo {{photoNumber}} is no longer on this phone. Remove it and add it again.',
    },
  },
  address: {
    title: 'Address',
    addNew: 'Add new',
    addFirst: 'Add an address',
    addFirstHint: 'Where should we come?',
    notServed: 'Not served',
    errors: {
      required: 'Tell us which address to come to.',
      deleted: 'The address you picked was deleted. Pick or add another.',
      areaInactive:
        "We don't pick up in this area now. Pick or add another address.",
    },
  },
  slot: {
    title: 'Date and time',
    pick: 'Pick a time',
    pickHint: 'In the next 7 days, 9 am to 7 pm',
    change: 'Change',
    required: 'Pick a date and time.',
    passed: 'This time has passed. Pick another.',
    proposed: 'The same weekday and time as before.',
    unavailable:
      "{{weekday}}, {{time}} isn't free this week. Pick another time.",
  },
  notes: {
    title: 'Notes',
    placeholder: 'Floor, gate code, anything we should know',
    counter: '{{length}} of {{limit}} characters',
    tooLong: 'Keep it to {{limit}} characters. You have {{length}}.',
  },
  estimate: {
    amount: '≈ {{amount}}',
    disclaimer: 'indicative, final price on weighing',
    absent: 'The final price is set on weighing at your door.',
  },
  discard: {
    action: 'Discard booking',
    title: 'Discard this booking?',
    message: "What you've filled in and the photos you added will be removed.",
  },
  repeat: {
    copied: 'Copied from order {{reference}}.',
    copiedWithSlot:
      'Copied from order {{reference}}, at the same time:\n{{slot}}',
    takePhoto: 'Take a new photo',
    replaceTitle: 'Replace your unsent booking?',
    replaceMessage:
      "You started a booking and haven't submitted it. Booking {{reference}} again removes it, with its photos.",
    replace: 'Replace',
    keep: 'Keep it',
  },
  earlierSubmission: {
    title: 'Your first booking went through',
    message:
      "We'll open it now. The changes you made afterwards aren't in it. Keep them as a new, unsent booking?",
    keep: 'Keep changes',
    discard: 'Discard changes',
    kept: 'Your changes are saved under Book pickup.',
  },
  camera: {
    hint: 'Fit the whole pile in the frame.',
    shutter: 'Take photo',
    done: 'Done',
    captureFailed:
      "We couldn't save that photo. Try again, or free up some space.",
    useGallery: 'Pick from gallery',
    permission: {
      title: 'Allow the camera',
      message: 'We use it only for photos of your scrap, to quote a price.',
      action: 'Allow camera',
    },
    blocked: {
      title: 'Camera access is off',
      message: "Allow the camera for Tarazu in your phone's settings.",
      action: 'Open settings',
    },
    unavailable: {
      title: "The camera didn't start",
      message: 'Another app may be using it, or this phone may not have one.',
      action: 'Try again',
    },
  },
};
