import { fireEvent, screen } from '@testing-library/react-native';

import { neverReply, refuse } from '@app/testing/createMockServer';
import { areas, homeAddress, shopAddress } from '@app/testing/fixtures';
import { pressButton } from '@app/testing/pressButton';
import { advanceTime, restartApp } from '@app/testing/renderApp';

import { completeDraft, createBookingScenario } from '../testing/fixtures';
import { getDraft, renderBooking } from '../testing/helpers';

const getChip = name => screen.getByRole('checkbox', { name });
const getWeightInput = () => screen.getByLabelText('Paper, weight in kg');
const getNotesInput = () => screen.getByPlaceholderText(/^Floor, gate code/);
const getAddress = name => screen.getByRole('radio', { name });

describe('categories', () => {
  test('a selected category shows its rate range', async () => {
    const { user } = await renderBooking();

    await user.press(getChip('Copper, brass'));

    expect(screen.getByText('₹305–425/kg')).toBeVisible();
  });

  test('a second press removes the category', async () => {
    const { user } = await renderBooking({ draft: completeDraft });

    await user.press(getChip('Paper'));

    expect(screen.queryByLabelText('Paper, weight in kg')).toBeNull();
  });

  test('`categoryId` preselects its category', async () => {
    await renderBooking({ params: { categoryId: 'plastic' } });

    expect(getChip('Plastic')).toBeChecked();
  });

  test('`categoryId` keeps the weight that the draft has for it', async () => {
    await renderBooking({
      draft: completeDraft,
      params: { categoryId: 'paper' },
    });

    expect(getWeightInput()).toHaveDisplayValue('20');
  });

  test('a per-piece category has no weight field', async () => {
    await renderBooking({ params: { categoryId: 'appliances' } });

    expect(screen.getByText('Priced per piece')).toBeVisible();
    expect(screen.queryByLabelText(/weight in kg/)).toBeNull();
  });

  test('a failed load can be retried', async () => {
    const app = await renderBooking({
      configureServer: server =>
        server.onGet('/categories').reply(...refuse(500, 'internal_error')),
    });
    app.server.onGet('/categories').reply(200, app.data.categories);

    await pressButton(app, /Try again/);

    expect(getChip('Paper')).toBeVisible();
  });

  test('a skeleton is shown while they load', async () => {
    await renderBooking({
      configureServer: server => server.onGet('/categories').reply(neverReply),
    });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });
});

describe('weight and estimate', () => {
  test('a typed weight gives an indicative estimate', async () => {
    const { user } = await renderBooking({ params: { categoryId: 'paper' } });

    await user.type(getWeightInput(), '2,5');

    expect(screen.getByText('≈ ₹35')).toBeVisible();
    expect(
      screen.getByText('indicative, final price on weighing'),
    ).toBeVisible();
  });

  test('no weight gives no estimate', async () => {
    await renderBooking({ params: { categoryId: 'paper' } });

    expect(screen.queryByText(/≈/)).toBeNull();
  });

  test('an invalid weight is kept, with its error', async () => {
    const { user } = await renderBooking({ params: { categoryId: 'paper' } });

    await user.type(getWeightInput(), '10001');

    expect(getWeightInput()).toHaveDisplayValue('10001');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter up to 10,000 kg.',
    );
  });

  test('an unfinished weight shows no error while it has the focus', async () => {
    const { user } = await renderBooking({ params: { categoryId: 'paper' } });

    await user.type(getWeightInput(), '0.', { skipBlur: true });

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('address', () => {
  test("defaults to the one in the seller's area", async () => {
    await renderBooking({ data: { addresses: [shopAddress, homeAddress] } });

    expect(getAddress(/^Home/)).toBeChecked();
  });

  test('`addressId` selects its address', async () => {
    await renderBooking({ params: { addressId: shopAddress.id } });

    expect(getAddress(/^Shop/)).toBeChecked();
  });

  test('one in an inactive area is disabled', async () => {
    await renderBooking({
      data: { areas: areas.filter(({ id }) => id !== shopAddress.areaId) },
    });

    expect(getAddress(/^Shop/)).toBeDisabled();
  });

  test('with none saved, the section opens the address form', async () => {
    const app = await renderBooking({ data: { addresses: [] } });

    await pressButton(app, /^Add an address/);

    expect(screen.getByRole('heading', { name: 'New address' })).toBeVisible();
  });
});

describe('slot', () => {
  test('the slot chosen in the picker is shown', async () => {
    const app = await renderBooking();

    await pressButton(app, /^Pick a time/);
    await app.user.press(screen.getByRole('radio', { name: '3 – 5 pm' }));
    await pressButton(app, 'Choose Sun, 3 – 5 pm');

    expect(screen.getByTestId('booking-slot')).toHaveTextContent(
      /Today3 – 5 pm/,
    );
  });

  test('a stored slot that has started is flagged', async () => {
    await renderBooking({
      draft: completeDraft,
      now: '2027-01-11T11:00:00+05:30',
    });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This time has passed. Pick another.',
    );
  });
});

describe('notes', () => {
  test('500 characters are accepted, counted as code points', async () => {
    await renderBooking();

    fireEvent.changeText(getNotesInput(), '📦'.repeat(500));

    expect(screen.getByText('500 of 500 characters')).toBeVisible();
  });

  test('501 characters are kept, with an error', async () => {
    await renderBooking();

    fireEvent.changeText(getNotesInput(), 'a'.repeat(501));

    expect(getNotesInput()).toHaveDisplayValue('a'.repeat(501));
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Keep it to 500 characters. You have 501.',
    );
  });
});

test.each(['/categories', '/addresses'])(
  'a retry of %s shows a skeleton instead of the error',
  async url => {
    const app = await renderBooking({
      configureServer: server =>
        server.onGet(url).reply(...refuse(500, 'internal_error')),
    });
    app.server.onGet(url).reply(neverReply);

    await pressButton(app, /Try again/);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  },
);

describe('draft', () => {
  test('it survives the app being killed while the camera is open', async () => {
    const app = await renderBooking({ params: { categoryId: 'paper' } });
    fireEvent.changeText(getWeightInput(), '12');
    fireEvent.changeText(getNotesInput(), 'Second floor');
    await pressButton(app, 'Camera');
    await pressButton(app, 'Take photo');

    await restartApp(app, createBookingScenario());

    expect(getWeightInput()).toHaveDisplayValue('12');
    expect(getNotesInput()).toHaveDisplayValue('Second floor');
    expect(screen.getByLabelText('Photo 1, uploaded')).toBeVisible();
  });

  test('discarding empties the form and deletes the photo files', async () => {
    const deleteAllPhotos = jest.fn();
    const app = await renderBooking({
      draft: completeDraft,
      services: { photoFiles: { deleteAllPhotos } },
    });

    await pressButton(app, 'Discard booking');
    await pressButton(app, 'Discard');

    expect(getChip('Paper')).not.toBeChecked();
    expect(deleteAllPhotos).toHaveBeenCalled();
  });

  test('"Keep editing" keeps it', async () => {
    const app = await renderBooking({ draft: completeDraft });

    await pressButton(app, 'Discard booking');
    await pressButton(app, 'Keep editing');
    await advanceTime();

    expect(getDraft(app)).toMatchObject(completeDraft);
  });
});
