import { act, screen } from '@testing-library/react-native';

import { sessionExpired } from '@app/api';
import { seller } from '@app/testing/fixtures';
import { pressButton } from '@app/testing/pressButton';
import { advanceTime, renderApp, restartApp } from '@app/testing/renderApp';

import { deletionDates, profile } from '../testing/scenarios';

const dataExport = { user: { phone: seller.phone }, orders: [] };

function renderProfile(scenario = {}) {
  return renderApp({
    ...profile,
    configureServer: server => {
      server.onGet('/me/export').reply(200, dataExport);
      server.onPost('/me/deletion').reply(200, { ...seller, ...deletionDates });
    },
    ...scenario,
  });
}

async function confirmAction(app, name) {
  await pressButton(app, name);
  await app.user.press(screen.getByTestId('dialog-confirm'));
  await advanceTime();
}

test('shows the phone number and the area', async () => {
  await renderProfile();

  expect(screen.getByText('+91 98765 43210')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Area.*Indiranagar/ }),
  ).toBeOnTheScreen();
});

test('switching to Hindi changes the app and the saved language', async () => {
  const app = await renderProfile();
  await pressButton(app, /^Language/);

  await app.user.press(screen.getByRole('radio', { name: 'हिन्दी' }));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'प्रोफ़ाइल' })).toBeOnTheScreen();
  expect(app.data.user.language).toBe('hi');
});

test.each([
  ['Call us', 'tel:+918000000000'],
  ['Privacy notice', 'https://api.tarazu.test/privacy?language=en'],
])('%s opens %s', async (name, url) => {
  const openUrl = jest.fn(async () => {});

  await pressButton(
    await renderProfile({ services: { system: { openUrl } } }),
    name,
  );

  expect(openUrl).toHaveBeenCalledWith(url);
});

describe('the data export', () => {
  const ACTION = 'Get a copy of my data';

  test('is shared as JSON', async () => {
    const shareJsonFile = jest.fn(async () => {});

    await pressButton(
      await renderProfile({ services: { system: { shareJsonFile } } }),
      ACTION,
    );

    expect(JSON.parse(shareJsonFile.mock.calls[0][0].json)).toEqual(dataExport);
  });

  test('is not shared from an earlier response while offline', async () => {
    const shareJsonFile = jest.fn(async () => {});
    const app = await renderProfile({
      services: { system: { shareJsonFile } },
    });
    await pressButton(app, ACTION);
    act(() => app.setConnected(false));

    await pressButton(app, ACTION);

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(shareJsonFile).toHaveBeenCalledTimes(1);
  });

  test('says when the share sheet fails', async () => {
    const shareJsonFile = () => Promise.reject(new Error('No activity found.'));

    await pressButton(
      await renderProfile({ services: { system: { shareJsonFile } } }),
      ACTION,
    );

    expect(screen.getByText(/couldn't share your data/)).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  test('revokes the token', async () => {
    const app = await renderProfile();

    await confirmAction(app, 'Sign out');

    expect(app.server.history.post.map(({ url }) => url)).toEqual([
      '/auth/sign-out',
    ]);
  });

  test('works offline, and leaves no number behind', async () => {
    await confirmAction(
      await renderProfile({ isConnected: false }),
      'Sign out',
    );

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('');
  });
});

describe('a deletion request', () => {
  const ACTION = 'Request data deletion';

  test('says what happens to open pickups before anything is sent', async () => {
    const app = await renderProfile();

    await pressButton(app, ACTION);

    expect(screen.getByText(/Open pickups are cancelled/)).toBeOnTheScreen();
    expect(app.server.history.post).toEqual([]);
  });

  test('shows "Request received" with the due date', async () => {
    await confirmAction(await renderProfile(), ACTION);

    expect(
      screen.getByRole('heading', { name: 'Request received' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('9 February 2027')).toBeOnTheScreen();
  });

  test('leads to Phone entry after Done', async () => {
    const app = await renderProfile();
    await confirmAction(app, ACTION);

    await pressButton(app, 'Done');

    expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
  });

  test('is not shown again after a restart', async () => {
    const app = await renderProfile();
    await confirmAction(app, ACTION);

    await restartApp(app);

    expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
  });

  test('offline keeps the seller signed in, and says why', async () => {
    const app = await renderProfile({ isConnected: false });

    await confirmAction(app, ACTION);

    expect(
      screen.getByText(/You're offline. Connect and try again/),
    ).toBeOnTheScreen();
    expect(app.store.getState().session.token).not.toBeNull();
  });

  test('deletes draft photos even if a 401 arrives before its response', async () => {
    const deleteAllPhotos = jest.fn();
    const app = await renderProfile({
      services: { photoFiles: { deleteAllPhotos } },
    });
    app.server.onPost('/me/deletion').reply(() => {
      app.store.dispatch(sessionExpired());
      return [200, { ...seller, ...deletionDates }];
    });

    await confirmAction(app, ACTION);

    expect(deleteAllPhotos).toHaveBeenCalled();
  });
});
