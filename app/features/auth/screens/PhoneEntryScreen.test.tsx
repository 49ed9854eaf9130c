import { screen } from '@testing-library/react-native';

import { refuse } from '@app/testing/createMockServer';
import { advanceTime, renderApp, restartApp } from '@app/testing/renderApp';

import {
  createDelayState,
  phoneEntry,
  phoneLocked,
  pinSent,
} from '../testing/scenarios';

const getPhoneInput = () => screen.getByLabelText('Mobile number');
const queryPinInput = () => screen.queryByLabelText('6-digit PIN');

function renderPhoneEntry(reply = pinSent, scenario = {}) {
  return renderApp({
    ...phoneEntry,
    configureServer: server =>
      server.onPost('/auth/request-code').reply(...reply),
    ...scenario,
  });
}

async function submitPhone({ user }, text = '9876543210') {
  await user.paste(getPhoneInput(), text);
  await user.press(screen.getByRole('button', { name: 'Get PIN' }));
  await advanceTime();
}

test('a valid number leads to PIN verify', async () => {
  await submitPhone(await renderPhoneEntry());

  expect(screen.getByText('Sent to +91 98765 43210')).toBeOnTheScreen();
});

test('a number pasted with its prefix is sent once, as E.164', async () => {
  const app = await renderPhoneEntry();

  await submitPhone(app, '+91 98765 43210');

  expect(app.server.history.post.map(({ data }) => JSON.parse(data))).toEqual([
    { phone: '+919876543210', language: 'en' },
  ]);
});

test('a number typed with its prefix loses no digit', async () => {
  const { user } = await renderPhoneEntry();

  await user.type(getPhoneInput(), '919876543210');

  expect(getPhoneInput()).toHaveDisplayValue('98765 43210');
});

test('an invalid number shows an error and sends nothing', async () => {
  const app = await renderPhoneEntry();

  await submitPhone(app, '5876543210');

  expect(screen.getByRole('alert')).toHaveTextContent(/10-digit mobile number/);
  expect(app.server.history.post).toEqual([]);
});

test('offline, the number is kept beside the error', async () => {
  await submitPhone(await renderPhoneEntry(pinSent, { isConnected: false }));

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(getPhoneInput()).toHaveDisplayValue('98765 43210');
});

test('a 429 while a PIN is live opens PIN verify with the remaining delay', async () => {
  const reply = refuse(429, 'rate_limited', {
    retryAfterSeconds: 12,
    hasLivePin: true,
  });

  await submitPhone(await renderPhoneEntry(reply));

  expect(
    screen.getByRole('button', { name: /Resend in 0:1[12]/ }),
  ).toBeDisabled();
});

test('a 429 with no live PIN shows the delay instead of PIN verify', async () => {
  const reply = refuse(429, 'rate_limited', {
    retryAfterSeconds: 2400,
    hasLivePin: false,
  });

  await submitPhone(await renderPhoneEntry(reply));

  expect(screen.getByText('Too many PINs requested')).toBeOnTheScreen();
  expect(queryPinInput()).toBeNull();
});

test('a locked number shows the countdown instead of the button', async () => {
  await submitPhone(await renderPhoneEntry(phoneLocked));

  expect(screen.getByRole('timer')).toHaveTextContent(/(15:00|14:59)/);
  expect(screen.queryByRole('button', { name: 'Get PIN' })).toBeNull();
});

test('the lock countdown continues after a restart', async () => {
  const app = await renderPhoneEntry(phoneLocked);
  await submitPhone(app);
  jest.setSystemTime(Date.now() + 5 * 60_000);

  await restartApp(app, { ...phoneEntry, now: '2027-01-10T09:35:01+05:30' });

  expect(screen.getByRole('timer')).toHaveTextContent(/(10:00|9:5\d)/);
});

test('a lock does not block another number', async () => {
  const app = await renderPhoneEntry(pinSent, {
    storedState: createDelayState('lock', 900),
  });

  await submitPhone(app, '9123456789');

  expect(queryPinInput()).toBeOnTheScreen();
});

test('the language button switches to Hindi', async () => {
  const { user } = await renderPhoneEntry();

  await user.press(screen.getByRole('button', { name: 'हिन्दी' }));

  expect(screen.getByRole('button', { name: 'OTP भेजें' })).toBeOnTheScreen();
});

test('the privacy notice opens before sign-in', async () => {
  const openUrl = jest.fn(async () => {});
  const { user } = await renderPhoneEntry(pinSent, {
    services: { system: { openUrl } },
  });

  await user.press(screen.getByRole('button', { name: 'Privacy notice' }));

  expect(openUrl).toHaveBeenCalledWith(
    'https://api.tarazu.test/privacy?language=en',
  );
});

test('an expired session returns here with a note', async () => {
  await renderApp({
    configureServer: server =>
      server.onGet('/me').reply(...refuse(401, 'not_authenticated')),
  });

  expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
});
