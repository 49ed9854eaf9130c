import { screen } from '@testing-library/react-native';

import { refuse } from '@app/testing/createMockServer';
import { homeAddress, pendingOrder, shopAddress } from '@app/testing/fixtures';
import { pressButton } from '@app/testing/pressButton';

import { EMPTY_DRAFT } from '../draft';
import {
  completeDraft,
  PHOTOS_URL,
  slotsWithDraftSlotFull,
} from '../testing/fixtures';
import {
  getDraft,
  getOrderHeading,
  listOrderRequests,
  renderBooking,
} from '../testing/helpers';

/** The server refuses the first Submit, and accepts later ones. */
function renderWithRefusal(refusal, scenario = {}) {
  return renderBooking({
    draft: { ...completeDraft, addressId: homeAddress.id },
    configureFirstReplies: server =>
      server.onPost('/orders').replyOnce(...refusal),
    ...scenario,
  });
}

describe('a refused slot', () => {
  test('opens the picker on its day, with fresh data', async () => {
    const app = await renderWithRefusal(refuse(409, 'slot_full'));
    app.data.slots = slotsWithDraftSlotFull;

    await pressButton(app, 'Submit');

    expect(screen.getByText(/^That time has just filled up/)).toBeVisible();
    expect(screen.getByRole('radio', { name: '11 am – 1 pm' })).toBeDisabled();
  });

  test.each(['slot_full', 'slot_unavailable'])(
    'leaves the rest of the draft on %s',
    async code => {
      const app = await renderWithRefusal(refuse(409, code));

      await pressButton(app, 'Submit');

      expect(getDraft(app)).toMatchObject({
        items: completeDraft.items,
        photos: completeDraft.photos,
        slot: null,
      });
    },
  );
});

describe('an expired server draft', () => {
  test.each([
    refuse(409, 'draft_expired'),
    refuse(422, 'validation_failed', {
      fields: { photoIds: ['does_not_exist'] },
    }),
  ])('is replaced within the same Submit after a %d', async (...refusal) => {
    const app = await renderWithRefusal(refusal);

    await pressButton(app, 'Submit');

    expect(listOrderRequests(app)[1]).toMatchObject({
      draftId: 'draft-1',
      photoIds: ['photo-1', 'photo-2'],
    });
  });

  test('is replaced only once per Submit', async () => {
    const app = await renderBooking({ draft: completeDraft });
    app.server.onPost('/orders').reply(...refuse(409, 'draft_expired'));

    await pressButton(app, 'Submit');

    expect(listOrderRequests(app)).toHaveLength(2);
  });

  test('names a photo whose local file is gone', async () => {
    const app = await renderWithRefusal(refuse(409, 'draft_expired'), {
      services: { photoFiles: { hasPhoto: name => name !== 'stored-1.jpg' } },
    });

    await pressButton(app, 'Submit');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Photo 2 is no longer on this phone/,
    );
  });
});

describe('a draft that was already submitted', () => {
  const refusal = refuse(409, 'draft_already_submitted');
  const data = {
    orders: [{ ...pendingOrder, id: completeDraft.serverDraftId }],
  };

  test('is reported on an upload too', async () => {
    const app = await renderBooking({ draft: completeDraft, data });
    app.server.onPost(PHOTOS_URL).reply(...refusal);

    await pressButton(app, 'Gallery');

    expect(screen.getByText('Your first booking went through')).toBeVisible();
  });

  test.each(['Keep changes', 'Discard changes'])(
    '"%s" opens the first booking',
    async name => {
      const app = await renderWithRefusal(refusal, { data });
      await pressButton(app, 'Submit');

      await pressButton(app, name);

      expect(getOrderHeading()).toHaveTextContent('Order TZ-7H2Q9');
    },
  );

  test('"Keep changes" moves the edits to a new draft', async () => {
    const app = await renderWithRefusal(refusal, { data });
    await pressButton(app, 'Submit');

    await pressButton(app, 'Keep changes');

    expect(getDraft(app)).toMatchObject({
      items: completeDraft.items,
      serverDraftId: 'draft-1',
    });
  });

  test('"Discard changes" clears the draft', async () => {
    const app = await renderWithRefusal(refusal, { data });
    await pressButton(app, 'Submit');

    await pressButton(app, 'Discard changes');

    expect(getDraft(app)).toMatchObject(EMPTY_DRAFT);
  });
});

test('a category retired before Submit can be removed, and the rest booked', async () => {
  const app = await renderWithRefusal(
    refuse(422, 'validation_failed', {
      fields: { items: ['category_unavailable'] },
    }),
  );
  app.data.categories = app.data.categories.filter(({ id }) => id !== 'paper');
  await pressButton(app, 'Submit');

  await pressButton(app, /We no longer collect/);
  await pressButton(app, 'Submit');

  expect(listOrderRequests(app)[1].items).toEqual([
    { categoryId: 'cardboard', estWeightKg: 8.5 },
  ]);
});

test('a deleted address is reported, and not replaced by another', async () => {
  const app = await renderWithRefusal(refuse(404, 'not_found'));
  app.data.addresses = [shopAddress];

  await pressButton(app, 'Submit');

  expect(screen.getByRole('alert')).toHaveTextContent(/was deleted/);
  expect(screen.getByRole('radio', { name: /^Shop/ })).not.toBeChecked();
});

test('a deleted default address is not replaced by another', async () => {
  const app = await renderWithRefusal(refuse(404, 'not_found'), {
    draft: completeDraft,
  });
  app.data.addresses = [shopAddress];

  await pressButton(app, 'Submit');

  expect(screen.getByRole('radio', { name: /^Shop/ })).not.toBeChecked();
});

test('an inactive area is reported at the address', async () => {
  const app = await renderWithRefusal(refuse(409, 'area_inactive'));
  app.data.areas = app.data.areas.filter(({ id }) => id !== homeAddress.areaId);

  await pressButton(app, 'Submit');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "We don't pick up in this area now. Pick or add another address.",
  );
});

test.each([
  [409, 'open_order_limit_reached', /^You have 10 open pickups/],
  [409, 'deletion_pending', /^You asked us to delete your data/],
  [503, 'service_unavailable', /^We're having trouble at our end/],
])('a %d %s is explained, and keeps the draft', async (status, code, text) => {
  const app = await renderWithRefusal(refuse(status, code));

  await pressButton(app, 'Submit');

  expect(screen.getByRole('alert')).toHaveTextContent(text);
  expect(getDraft(app).photos).toEqual(completeDraft.photos);
});
