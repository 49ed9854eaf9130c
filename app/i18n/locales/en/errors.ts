import type { RequestErrorCode } from '@app/api';

const UNEXPECTED = 'Something went wrong. Please try again.';

export const errors = {
  bad_request: UNEXPECTED,
  internal_error: UNEXPECTED,
  method_not_allowed: UNEXPECTED,
  address_in_use:
    'An open pickup uses this address. Cancel or finish that pickup first.',
  address_limit_reached:
    'You can save 20 addresses. Delete one to add another.',
  area_inactive: "We don't pick up in this area now. Choose another.",
  change_deadline_passed: 'Changes close 2 hours before pickup.',
  deletion_pending:
    'You asked us to delete your data. Withdraw that request to book.',
  draft_already_submitted: 'This booking has already gone through.',
  draft_expired: 'Your photos need to be sent again. Please try again.',
  not_authenticated: 'Please sign in again.',
  not_found: "We couldn't find that. It may have been removed.",
  offline: "You're offline. Connect and try again.",
  open_order_limit_reached:
    'You have 10 open pickups. Book another once one is finished.',
  order_closed: "This order is closed, so it can't be changed.",
  payload_too_large: "That's too large to send.",
  phone_locked: 'Too many wrong tries. This number is locked for 15 minutes.',
  photo_invalid: "We couldn't read this photo. Try another one.",
  pin_expired: 'That PIN has expired. Ask for a new one.',
  pin_incorrect: "That PIN isn't right.",
  rate_limited: 'Too many tries. Please wait a while.',
  reschedule_limit_reached:
    'A pickup can be moved 3 times, and you have used all 3.',
  service_unavailable:
    "We're having trouble at our end. Try again in a minute.",
  slot_full: 'That time has just filled up. Pick another.',
  slot_unavailable: 'That time is no longer available. Pick another.',
  timeout: 'This is taking too long. Check your connection and try again.',
  unexpected: UNEXPECTED,
  upload_limit_reached: "You've sent too many photos for now. Try again later.",
  validation_failed: "Some details aren't right. Check them and try again.",
} satisfies Record<RequestErrorCode, string>;
