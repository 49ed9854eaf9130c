import { screen } from '@testing-library/react-native';

import { neverReply, refuse } from '@app/testing/createMockServer';
import { pressButton } from '@app/testing/pressButton';
import { advanceTime, renderApp } from '@app/testing/renderApp';

import {
  areaChange,
  createLocationServices,
  firstUse,
  inMysuru,
} from '../testing/scenarios';

async function locateWith(result) {
  const app = await renderApp({
    ...firstUse,
    services: createLocationServices(result),
  });
  await pressButton(app, 'Use my location');
  return app;
}

describe('first use', () => {
  test('choosing an area leads to Home', async () => {
    await pressButton(await renderApp(firstUse), 'Jayanagar');

    expect(
      screen.getByRole('button', { name: /^Pickup area: Jayanagar/ }),
    ).toBeOnTheScreen();
  });

  test('the seller can leave for another number', async () => {
    await pressButton(await renderApp(firstUse), 'Sign in with another number');

    expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
  });

  test('an area that has just closed is refused and leaves the list', async () => {
    const app = await renderApp(firstUse);
    app.server.onPatch('/me').reply(...refuse(409, 'area_inactive'));
    app.data.areas = app.data.areas.filter(({ id }) => id !== 'jayanagar');

    await pressButton(app, 'Jayanagar');
    await advanceTime();

    expect(
      screen.getByText(/We don't pick up in this area now/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Jayanagar')).toBeNull();
  });
});

describe('Use my location', () => {
  test('saves the nearest area', async () => {
    const { data } = await locateWith({
      status: 'found',
      coordinates: { lat: 12.97, lng: 77.75 },
    });

    expect(data.user.areaId).toBe('whitefield');
  });

  test('says when no area is within 15 km', async () => {
    await locateWith(inMysuru);

    expect(
      screen.getByRole('heading', { name: "We don't serve here yet" }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['permissionDenied', /Location access is off for Tarazu/],
    ['servicesDisabled', /Your phone's location is turned off/],
    ['unavailable', /We couldn't get your location/],
  ])('explains %s, and keeps the list usable', async (status, explanation) => {
    await locateWith({ status });

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Jayanagar' })).toBeEnabled();
  });

  test.each([
    ['permissionDenied', 'system', 'openAppSettings'],
    ['servicesDisabled', 'location', 'openLocationSettings'],
  ])('after %s, offers %s.%s', async (status, serviceName, methodName) => {
    const app = await locateWith({ status });
    const openSettings = jest.spyOn(app.services[serviceName], methodName);

    await pressButton(app, /Open settings/);

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('ignores a position that arrives after the seller has chosen', async () => {
    let resolvePosition;
    const app = await locateWith(
      new Promise(resolve => (resolvePosition = resolve)),
    );
    app.server.onPatch('/me').reply(neverReply);
    await pressButton(app, 'Jayanagar');

    resolvePosition({
      status: 'found',
      coordinates: { lat: 12.97, lng: 77.75 },
    });
    await advanceTime();

    expect(app.server.history.patch).toHaveLength(1);
  });
});

describe('search', () => {
  test('in Hindi filters the English list', async () => {
    const { user } = await renderApp(firstUse);

    await user.paste(screen.getByRole('searchbox'), 'जयनगर');

    expect(screen.getByText('Jayanagar')).toBeOnTheScreen();
    expect(screen.queryByText('Indiranagar')).toBeNull();
  });

  test('says when nothing matches', async () => {
    const { user } = await renderApp(firstUse);

    await user.paste(screen.getByRole('searchbox'), 'Mysuru');

    expect(screen.getByText('No area matches that')).toBeOnTheScreen();
  });
});

describe('a change of area', () => {
  test('marks the current area', async () => {
    await renderApp(areaChange);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Indiranagar',
    );
  });

  test('returns to the previous screen', async () => {
    const { user } = await renderApp(areaChange);

    await user.press(screen.getByRole('radio', { name: 'Jayanagar' }));

    expect(
      await screen.findByRole('button', { name: /Area.*Jayanagar/ }),
    ).toBeOnTheScreen();
  });

  test('is refused offline', async () => {
    const { user } = await renderApp({
      ...areaChange,
      isCached: true,
      isConnected: false,
    });

    await user.press(screen.getByRole('radio', { name: 'Jayanagar' }));

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });
});

test('a failed load can be retried', async () => {
  const app = await renderApp({
    ...firstUse,
    configureServer: server => server.onGet('/areas').networkError(),
  });
  app.server.onGet('/areas').reply(200, app.data.areas);

  await pressButton(app, 'Try again');

  expect(screen.getByRole('button', { name: 'Jayanagar' })).toBeOnTheScreen();
});

test('an empty list says that no area is open', async () => {
  await renderApp({ ...firstUse, data: { areas: [] } });

  expect(screen.getByText('No areas are open right now')).toBeOnTheScreen();
});
