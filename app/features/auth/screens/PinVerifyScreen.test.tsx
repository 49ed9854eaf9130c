import { fireEvent, screen } from '@testing-library/react-native';

import { neverReply, refuse } from '@app/testing/createMockServer';
import { seller } from '@app/testing/fixtures';
import { advanceTime, renderApp } from '@app/testing/renderApp';

import {
  phoneLocked,
  pinIncorrect,
  pinSent,
  pinVerify,
} from '../testing/scenarios';

const newSession = [
  200,
  { token: 'token-2', user: { ...seller, areaId: null } },
];

const getPinInput = () => screen.getByLabelText('6-digit PIN');
const getResendButton = () => screen.getByRole('button', { name: /^Resend/ });

function renderPinVerify(reply, scenario = {}) {
  return renderApp({
    ...pinVerify,
    configureServer: (server, data) => {
      server.onPost('/auth/request-code').reply(...pinSent);
      server.onPost('/auth/verify').reply(async () => {
        const [status, body] = await reply;
        data.user = body.user ?? data.user;
        return [status, body];
      });
    },
    ...scenario,
  });
}

/** Delivers `text` in one change event, as SMS autofill does. */
async function fillPin(text = '012345') {
  fireEvent.changeText(getPinInput(), text);
  await advanceTime();
}

/** Moves the clock without running each tick in between. */
async function skipSeconds(seconds) {
  jest.setSystemTime(Date.now() + (seconds - 1) * 1000);
  await advanceTime(1000);
}

function listSentPins({ server }) {
  return server.history.post
    .filter(({ url }) => url === '/auth/verify')
    .map(({ data }) => JSON.parse(data).code);
}

test('autofill makes one verify call, with the leading zero', async () => {
  const app = await renderPinVerify(neverReply());

  await fillPin('012345');

  expect(listSentPins(app)).toEqual(['012345']);
});

test('five digits are not sent', async () => {
  const app = await renderPinVerify(neverReply());

  await fillPin('01234');

  expect(listSentPins(app)).toEqual([]);
});

test('input is ignored while a PIN is being checked', async () => {
  const app = await renderPinVerify(neverReply());
  await fillPin('012345');

  await fillPin('999999');

  expect(listSentPins(app)).toEqual(['012345']);
});

test('a new seller reaches Location select', async () => {
  await renderPinVerify(newSession);

  await fillPin();

  expect(
    await screen.findByRole('heading', { name: 'Where should we pick up?' }),
  ).toBeOnTheScreen();
});

test('a returning seller reaches Home', async () => {
  await renderPinVerify([200, { token: 'token-2', user: seller }]);

  await fillPin();

  expect(
    await screen.findByRole('button', { name: 'Book pickup' }),
  ).toBeOnTheScreen();
});

test.each([
  [3, "That PIN isn't right. 3 tries left."],
  [1, "That PIN isn't right. 1 try left."],
])(
  'a wrong PIN with %i remaining says so',
  async (attemptsRemaining, message) => {
    await renderPinVerify(refuse(422, 'pin_incorrect', { attemptsRemaining }));

    await fillPin();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  },
);

test('typing after a wrong PIN clears the error', async () => {
  await renderPinVerify(pinIncorrect);
  await fillPin('012345');

  await fillPin('0123457');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('an expired PIN says to ask for a new one', async () => {
  await renderPinVerify(refuse(422, 'pin_expired'));

  await fillPin();

  expect(screen.getByRole('alert')).toHaveTextContent(
    /expired. Ask for a new one/,
  );
});

test('a PIN that could not be sent can be retried', async () => {
  const app = await renderPinVerify(refuse(503, 'service_unavailable'));
  await fillPin('012345');

  await app.user.press(screen.getByRole('button', { name: /Try again/ }));
  await advanceTime();

  expect(listSentPins(app)).toEqual(['012345', '012345']);
});

describe('resend', () => {
  test('is disabled after 29 seconds', async () => {
    await renderPinVerify(pinIncorrect);

    await skipSeconds(29);

    expect(getResendButton()).toBeDisabled();
  });

  test('is enabled after 30 seconds', async () => {
    await renderPinVerify(pinIncorrect);

    await skipSeconds(30);

    expect(getResendButton()).toBeEnabled();
  });

  test('restarts the countdown', async () => {
    const { user } = await renderPinVerify(pinIncorrect, { storedState: {} });

    await user.press(getResendButton());

    expect(await screen.findByText(/We've sent a new PIN/)).toBeOnTheScreen();
    expect(getResendButton()).toHaveTextContent(/0:(30|29)/);
  });

  test('empties the input', async () => {
    const { user } = await renderPinVerify(pinIncorrect, { storedState: {} });
    await fillPin();

    await user.press(getResendButton());
    await advanceTime();

    expect(getPinInput()).toHaveDisplayValue('');
  });

  test('keeps the input if it fails after an earlier one succeeded', async () => {
    const { server, user } = await renderPinVerify(pinIncorrect, {
      storedState: {},
    });
    await user.press(getResendButton());
    await skipSeconds(31);
    await fillPin('012');
    server.onPost('/auth/request-code').networkError();

    await user.press(getResendButton());
    await advanceTime();

    expect(getPinInput()).toHaveDisplayValue('012');
  });
});

describe('a lock', () => {
  beforeEach(async () => {
    await renderPinVerify(phoneLocked);
    await fillPin();
  });

  test('replaces the input with a message', () => {
    expect(screen.getByText('This number is locked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('6-digit PIN')).toBeNull();
  });

  test('still disables resend after 14:59', async () => {
    await skipSeconds(899);

    expect(getResendButton()).toBeDisabled();
  });

  test('ends after 15 minutes', async () => {
    await skipSeconds(901);

    expect(getResendButton()).toBeEnabled();
  });
});

test('Change returns to Phone entry', async () => {
  const { user } = await renderPinVerify(pinIncorrect);

  await user.press(screen.getByRole('button', { name: 'Change' }));

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
    '98765 43210',
  );
});
