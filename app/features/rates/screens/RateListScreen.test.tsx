import { act, screen } from '@testing-library/react-native';

import {
  neverReply,
  refuse,
  stopReplying,
} from '@app/testing/createMockServer';
import { advanceTime, renderApp, restartApp } from '@app/testing/renderApp';

import {
  changeRates,
  createHistory,
  HISTORY_URL,
  ironHistory,
  ironRoutes,
  recentlyChangedRates,
} from '../testing/fixtures';

const getIronRow = () => screen.getByRole('button', { name: /^Iron, ₹/ });

function renderRateList(scenario = {}) {
  return renderApp({
    routes: ironRoutes,
    configureServer: server =>
      server.onGet(HISTORY_URL).reply(200, ironHistory),
    ...scenario,
  });
}

async function expandIron(scenario = {}) {
  const app = await renderRateList(scenario);
  await app.user.press(getIronRow());
  await advanceTime();
  return app;
}

describe('rows', () => {
  test('a row gives the rate, the unit and the updated-on date', async () => {
    await renderRateList();

    expect(getIronRow()).toHaveAccessibleName(
      'Iron, ₹25 per kg, Updated on 8 Jan',
    );
  });

  test('items of other categories are not listed', async () => {
    await renderRateList();

    expect(screen.queryByText('Newspaper')).toBeNull();
  });

  test.each([
    ['an increase', /^Iron, .*Up ₹1,/],
    ['a decrease', /^Ceiling fan, .*Down ₹2,/],
  ])('%s within 7 days is shown', async (_description, name) => {
    await renderRateList({ data: { rates: recentlyChangedRates } });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('names and units are in Hindi', async () => {
    await renderRateList({ language: 'hi' });

    expect(
      screen.getByRole('button', { name: /^लोहा, ₹25 प्रति किलो/ }),
    ).toBeOnTheScreen();
  });

  test('a live rate change replaces the rate', async () => {
    const app = await renderRateList();

    app.data.rates = changeRates({ iron: { rateInr: 27.5 } });
    app.sendLiveEvent({ type: 'rates.changed' });
    await advanceTime();

    expect(getIronRow()).toHaveAccessibleName(/₹27\.50 per kg/);
  });

  test('Book pickup preselects the category', async () => {
    const { user } = await renderRateList();

    await user.press(screen.getByRole('button', { name: 'Book pickup' }));

    expect(
      await screen.findByRole('checkbox', { name: 'Iron, steel' }),
    ).toBeChecked();
  });
});

describe('loading states', () => {
  test('a warm cache renders while no request is answered', async () => {
    await renderRateList({ isCached: true, configureServer: stopReplying });

    expect(getIronRow()).toBeOnTheScreen();
  });

  test('the first load shows a skeleton', async () => {
    await renderRateList({
      configureServer: server => server.onGet('/rates').reply(neverReply),
    });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('a failed first load can be retried', async () => {
    const { user, server, data } = await renderRateList({
      configureServer: mock =>
        mock.onGet('/rates').reply(...refuse(503, 'service_unavailable')),
    });

    server.onGet('/rates').reply(200, data.rates);
    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Ceiling fan')).toBeOnTheScreen();
  });

  test('a category with no rates still offers a booking', async () => {
    await renderRateList({ data: { rates: [] } });

    expect(screen.getByText('No rates here yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Book pickup' })).toBeEnabled();
  });

  test('a retired category offers no booking', async () => {
    await renderRateList({ data: { categories: [] } });

    expect(screen.getByText("We don't buy this now")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book pickup' })).toBeNull();
  });
});

describe('the outdated banner', () => {
  test('is absent after a successful read', async () => {
    await renderRateList();

    expect(screen.queryByText(/may be outdated/)).toBeNull();
  });

  test('accompanies a category that was never opened, after a cold start offline', async () => {
    const app = await renderApp();

    await restartApp(app, { routes: ironRoutes, isConnected: false });

    expect(getIronRow()).toBeOnTheScreen();
    expect(
      screen.getByText("You're offline. These rates may be outdated."),
    ).toBeOnTheScreen();
  });

  test.each([
    ['a server error', refuse(503, 'service_unavailable')],
    [
      'a captive portal',
      [200, '<html></html>', { 'content-type': 'text/html' }],
    ],
  ])('accompanies the cached rates after %s', async (_description, reply) => {
    await renderRateList({
      isCached: true,
      configureServer: server => server.onGet('/rates').reply(...reply),
    });

    expect(getIronRow()).toBeOnTheScreen();
    expect(screen.getByText(/These rates may be outdated/)).toBeOnTheScreen();
  });

  test('disappears when the connection returns', async () => {
    const app = await renderRateList({ isCached: true, isConnected: false });

    await act(async () => app.setConnected(true));
    await advanceTime();

    expect(screen.queryByText(/may be outdated/)).toBeNull();
  });
});

describe('the trend', () => {
  test('is not requested before a row is expanded', async () => {
    const { server } = await renderRateList();

    expect(
      server.history.get.filter(({ url }) => HISTORY_URL.test(url)),
    ).toEqual([]);
  });

  test('has a text alternative with the low and the high', async () => {
    await expandIron();

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Rate trend: from ₹22 on 12 Dec 2026 to ₹25 on 10 Jan. Low ₹22, high ₹25.',
    );
  });

  test('covers only the recorded days', async () => {
    await expandIron({
      configureServer: server =>
        server.onGet(HISTORY_URL).reply(200, createHistory([24, 24, 25])),
    });

    expect(screen.getByText('Last 3 days')).toBeOnTheScreen();
  });

  test('is not drawn from a single day', async () => {
    await expandIron({
      configureServer: server =>
        server.onGet(HISTORY_URL).reply(200, createHistory([25])),
    });

    expect(screen.getByText(/no trend yet/)).toBeOnTheScreen();
  });

  test('collapses on a second press', async () => {
    const { user } = await expandIron();

    await user.press(getIronRow());

    expect(getIronRow()).toBeCollapsed();
  });

  test('follows a live rate change', async () => {
    const app = await expandIron();

    app.data.rates = changeRates({
      iron: { rateInr: 30, updatedAt: '2027-01-10T09:30:00+05:30' },
    });
    app.server.onGet(HISTORY_URL).reply(200, createHistory([25, 30]));
    app.sendLiveEvent({ type: 'rates.changed' });

    expect(await screen.findByText('Low ₹25 · High ₹30')).toBeOnTheScreen();
  });

  test('asks for a connection when it is not cached', async () => {
    await expandIron({ isCached: true, isConnected: false });

    expect(
      screen.getByText('Connect to the internet to see the trend.'),
    ).toBeOnTheScreen();
  });
});
