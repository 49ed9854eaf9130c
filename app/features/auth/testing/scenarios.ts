import { refuse } from '@app/testing/createMockServer';
import type { Scenario } from '@app/testing/createTestRuntime';
import { NOW, seller } from '@app/testing/fixtures';

import type { PinDelay } from '../slice';

export const pinSent = [202, { resendAfterSeconds: 30 }];
export const pinIncorrect = refuse(422, 'pin_incorrect', {
  attemptsRemaining: 3,
});
export const phoneLocked = refuse(423, 'phone_locked', {
  retryAfterSeconds: 900,
});

/** Stored state in which the seller's number has `seconds` left to wait. */
export function createDelayState(reason: PinDelay['reason'], seconds: number) {
  const endsAtMs = Date.parse(NOW) + seconds * 1000;
  return {
    auth: {
      pinDelay: { phone: seller.phone, reason, endsAtMs },
      isSessionExpired: false,
      deletionDueAt: null,
    },
  };
}

export const phoneEntry: Scenario = { user: null };

export const pinVerify: Scenario = {
  user: null,
  routes: [
    { name: 'PhoneEntry' },
    { name: 'PinVerify', params: { phone: seller.phone } },
  ],
  storedState: createDelayState('resend', 30),
};
