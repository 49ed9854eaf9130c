import type { Scenario } from '@app/testing/createTestRuntime';
import { confirmedOrder, createSlotFields, NOW } from '@app/testing/fixtures';

export const profile: Scenario = {
  routes: [{ name: 'Addresses' }, { name: 'Profile' }],
};

export const deletionDates = {
  deletionRequestedAt: NOW,
  deletionDueAt: '2027-02-09T09:30:00+05:30',
};

export const deletionPending: Scenario = { user: deletionDates };

/** It starts 90 minutes after `NOW`. */
export const imminentOrder = {
  ...confirmedOrder,
  ...createSlotFields('2027-01-10T11:00:00+05:30'),
};
