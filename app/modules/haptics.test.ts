import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['playSelection', 'selection'],
  ['playSuccess', 'notificationSuccess'],
  ['playError', 'notificationError'],
])('%s triggers %s', (methodName, feedbackType) => {
  haptics[methodName]();

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
