import { screen } from '@testing-library/react-native';

import {
  createLocationServices,
  inMysuru,
} from '@app/features/areas/testing/scenarios';
import { neverReply, refuse } from '@app/testing/createMockServer';
import { homeAddress } from '@app/testing/fixtures';
import { pressButton } from '@app/testing/pressButton';
import { renderApp } from '@app/testing/renderApp';

import {
  createEditScenario,
  longAddress,
  newAddressForm,
} from '../testing/scenarios';

function echoAddress({ data, method }) {
  const id = method === 'post' ? 'address-new' : homeAddress.id;
  return [200, { ...homeAddress, ...JSON.parse(data), id }];
}

function renderForm(scenario = newAddressForm, reply = echoAddress) {
  return renderApp({
    ...scenario,
    configureServer: server => {
      server.onPost('/addresses').reply(reply);
      server.onPut().reply(reply);
    },
  });
}

async function fillAndSave(app, pincode = '560 038') {
  await app.user.paste(
    screen.getByLabelText('House and street'),
    '9, Lake Road',
  );
  await app.user.paste(screen.getByLabelText('Pincode'), pincode);
  await pressButton(app, 'Save address');
}

function getCreatedFields({ server }) {
  return JSON.parse(
    server.history.post.find(({ url }) => url === '/addresses').data,
  );
}

describe('a new address', () => {
  test("defaults to Home in the seller's area", async () => {
    const app = await renderForm();

    await fillAndSave(app);

    expect(getCreatedFields(app)).toEqual({
      label: 'Home',
      line1: '9, Lake Road',
      landmark: null,
      areaId: 'indiranagar',
      pincode: '560038',
      lat: null,
      lng: null,
    });
  });

  test('appears in the list, with no discard prompt', async () => {
    await fillAndSave(await renderForm());

    expect(
      screen.getByText('9, Lake Road, Indiranagar 560038'),
    ).toBeOnTheScreen();
  });

  test('is selected in the booking that asked for it', async () => {
    const routes = [
      { name: 'BookPickup' },
      { name: 'AddressForm', params: { isForBooking: true } },
    ];

    await fillAndSave(await renderForm({ routes }));

    expect(
      await screen.findByRole('radio', { name: /9, Lake Road/ }),
    ).toBeChecked();
  });

  test('with a 5-digit pincode shows an error and sends nothing', async () => {
    const app = await renderForm();

    await fillAndSave(app, '56003');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A pincode has 6 digits.',
    );
    expect(app.server.history.post).toEqual([]);
  });

  test('takes its own label, also one that starts with a preset', async () => {
    const app = await renderForm();
    await app.user.press(screen.getByRole('radio', { name: 'Other' }));
    await app.user.type(screen.getByLabelText('Name this address'), 'Shop 2');

    await fillAndSave(app);

    expect(getCreatedFields(app).label).toBe('Shop 2');
  });

  test('takes a preset label after Other was tried', async () => {
    const app = await renderForm();
    await app.user.press(screen.getByRole('radio', { name: 'Other' }));
    await app.user.press(screen.getByRole('radio', { name: 'Shop' }));

    await fillAndSave(app);

    expect(getCreatedFields(app).label).toBe('Shop');
  });

  test('takes the area from the picker', async () => {
    const app = await renderForm();
    await pressButton(app, /^Area/);
    await app.user.press(screen.getByRole('radio', { name: 'Jayanagar' }));

    await fillAndSave(app);

    expect(getCreatedFields(app).areaId).toBe('jayanagar');
  });
});

describe('an edit', () => {
  test('replaces the address in the list', async () => {
    await fillAndSave(await renderForm(createEditScenario(homeAddress)));

    expect(screen.getAllByText(/Indiranagar 560038/)).toHaveLength(1);
    expect(screen.getByText(/9, Lake Road/)).toBeOnTheScreen();
  });

  test('names an area that is no longer served', async () => {
    await renderForm(
      createEditScenario({
        ...homeAddress,
        areaId: 'hebbal',
        areaName: 'Hebbal',
      }),
    );

    expect(
      screen.getByRole('button', { name: /Area.*Hebbal/ }),
    ).toBeOnTheScreen();
  });

  test('shows a skeleton while a failed load is retried', async () => {
    const app = await renderApp({
      ...createEditScenario(homeAddress),
      configureServer: server => server.onGet('/addresses').networkError(),
    });
    app.server.onGet('/addresses').reply(neverReply);

    await pressButton(app, 'Try again');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('of a deleted address says so', async () => {
    await renderForm({
      ...createEditScenario(homeAddress),
      data: { addresses: [] },
    });

    expect(screen.getByText('This address was deleted')).toBeOnTheScreen();
  });
});

describe('a failed save keeps the form', () => {
  test.each([
    [refuse(409, 'address_in_use'), /Its area can't change/],
    [refuse(409, 'area_inactive'), /We don't pick up in this area now/],
    [refuse(409, 'address_limit_reached'), /You can save 20 addresses/],
    [
      refuse(422, 'validation_failed', { fields: { line1: ['invalid'] } }),
      /doesn't look right/,
    ],
  ])('and explains %j', async (reply, explanation) => {
    await fillAndSave(await renderForm(newAddressForm, () => reply));

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(screen.getByLabelText('House and street')).toHaveDisplayValue(
      '9, Lake Road',
    );
  });

  test('offline', async () => {
    await fillAndSave(
      await renderForm({
        ...newAddressForm,
        isCached: true,
        isConnected: false,
      }),
    );

    expect(
      screen.getByText(/You're offline. Connect and try again/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('House and street')).toHaveDisplayValue(
      '9, Lake Road',
    );
  });
});

test('Save is busy until the server answers', async () => {
  await fillAndSave(await renderForm(newAddressForm, neverReply));

  expect(screen.getByRole('button', { name: 'Save address' })).toBeBusy();
});

describe('the location pin', () => {
  test('is saved with the address', async () => {
    const app = await renderForm();
    await pressButton(app, /Pin my current location/);

    await fillAndSave(app);

    expect(getCreatedFields(app)).toMatchObject({ lat: 12.9784, lng: 77.6408 });
  });

  test('can be removed', async () => {
    const app = await renderForm(createEditScenario(longAddress));
    await pressButton(app, 'Remove');

    await pressButton(app, 'Save address');

    expect(JSON.parse(app.server.history.put[0].data)).toMatchObject({
      lat: null,
      lng: null,
    });
  });

  test("has no warning inside the area's radius", async () => {
    await renderForm(createEditScenario(longAddress));

    expect(screen.queryByText(/km from/)).toBeNull();
  });

  test("has a warning outside the area's radius", async () => {
    const app = await renderForm({
      ...newAddressForm,
      services: createLocationServices(inMysuru),
    });

    await pressButton(app, /Pin my current location/);

    expect(
      screen.getByText(/This pin is 133 km from Indiranagar/),
    ).toBeOnTheScreen();
  });

  test('explains a denied permission', async () => {
    const services = createLocationServices({ status: 'permissionDenied' });

    await pressButton(
      await renderForm({ ...newAddressForm, services }),
      /Pin my current location/,
    );

    expect(
      screen.getByText(/You can save the address without a pin/),
    ).toBeOnTheScreen();
  });
});

describe('Close', () => {
  test('leaves an untouched form at once', async () => {
    await pressButton(await renderForm(), 'Close');

    expect(screen.queryByLabelText('Pincode')).toBeNull();
  });

  test('asks before discarding typed text', async () => {
    const app = await renderForm();
    await app.user.paste(screen.getByLabelText('Pincode'), '560');

    await pressButton(app, 'Close');

    expect(
      screen.getByRole('heading', { name: 'Discard your changes?' }),
    ).toBeOnTheScreen();
  });
});
