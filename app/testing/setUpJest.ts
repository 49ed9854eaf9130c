import { cleanup, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { setFontScale } from './setFontScale';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

setUpTests();
configure({ asyncUtilTimeout: 5_000 });

// Every test runs on fake timers, so that none waits in real time or leaves a timer behind.
beforeEach(() => {
  jest.useFakeTimers();
  setFontScale(1);
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  jest.restoreAllMocks();
});
