import { AppState, Platform } from 'react-native';
import { act, screen } from '@testing-library/react-native';
import { ScreenStackHeaderConfig } from 'react-native-screens';

import { categories } from '@app/testing/fixtures';
import { advanceTime, renderApp } from '@app/testing/renderApp';

test('hides the splash screen once the stored state is restored', async () => {
  const hideSplashScreen = jest.fn();

  await renderApp({ services: { system: { hideSplashScreen } } });

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('recovers from a crash on corrupt cached data', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { user, data } = await renderApp({
    isCached: true,
    data: { categories: {} },
  });
  data.categories = categories;

  await user.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(await screen.findByText('Cardboard')).toBeOnTheScreen();
});

test('uses a native large title on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await renderApp({ routes: [{ name: 'Profile' }] });

  expect(screen.UNSAFE_getByType(ScreenStackHeaderConfig).props).toMatchObject({
    title: 'Profile',
    largeTitle: true,
  });
});

test('refetches on returning to the foreground, with the socket down', async () => {
  AppState.addEventListener.mockClear();
  const { data } = await renderApp({ isSocketDown: true });
  const setAppState = state =>
    act(() => {
      AppState.currentState = state;
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener(state),
      );
    });
  setAppState('background');
  data.categories = [{ ...categories[0], name: 'Old paper' }];

  setAppState('active');
  await advanceTime(1_100);

  expect(screen.getByText('Old paper')).toBeOnTheScreen();
});
