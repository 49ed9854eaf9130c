import { ScrollView, View } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { refuse } from '@app/testing/createMockServer';
import { createOrderPhoto, pendingOrder } from '@app/testing/fixtures';
import { pressButton } from '@app/testing/pressButton';
import { advanceTime, restartApp } from '@app/testing/renderApp';

import { EMPTY_DRAFT } from '../draft';
import {
  completeDraft,
  createDraftPhotos,
  PHOTOS_URL,
} from '../testing/fixtures';
import {
  getDraft,
  getOrderHeading,
  listOrderRequests,
  renderBooking,
  replyAfter,
} from '../testing/helpers';

const UPLOAD_MS = 5_000;

function renderWithRunningUpload(reply = [201, createOrderPhoto(7)]) {
  return renderBooking({
    draft: { ...completeDraft, photos: createDraftPhotos(1, 1) },
    configureServer: server =>
      server.onPost(PHOTOS_URL).reply(replyAfter(UPLOAD_MS, reply)),
  });
}

describe('a complete booking', () => {
  test('is sent as one request', async () => {
    const app = await renderBooking({
      draft: { ...completeDraft, notes: ' <script> =SUM(A1) ' },
    });

    await pressButton(app, 'Submit');

    expect(app.server.history.post).toHaveLength(1);
    expect(listOrderRequests(app)[0]).toEqual({
      draftId: 'stored-draft',
      photoIds: ['stored-photo-0', 'stored-photo-1'],
      items: [
        { categoryId: 'paper', estWeightKg: 20 },
        { categoryId: 'cardboard', estWeightKg: 8.5 },
      ],
      addressId: 'address-home',
      slotStart: '2027-01-11T11:00:00+05:30',
      notes: '<script> =SUM(A1)',
    });
  });

  test('replaces the form with the new order', async () => {
    const app = await renderBooking({ draft: completeDraft });

    await pressButton(app, 'Submit');

    expect(screen.getByText('Pickup booked')).toBeOnTheScreen();
    expect(
      screen.queryByTestId('booking-submit', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('clears the draft and its files', async () => {
    const deleteAllPhotos = jest.fn();
    const app = await renderBooking({
      draft: completeDraft,
      services: { photoFiles: { deleteAllPhotos } },
    });

    await pressButton(app, 'Submit');

    expect(getDraft(app)).toMatchObject(EMPTY_DRAFT);
    expect(deleteAllPhotos).toHaveBeenCalled();
  });

  test('does not come back after a restart', async () => {
    const app = await renderBooking({ draft: completeDraft });
    await pressButton(app, 'Submit');

    const restartedApp = await restartApp(app);

    expect(getDraft(restartedApp)).toMatchObject(EMPTY_DRAFT);
  });

  test('is sent once when Submit is tapped twice within a frame', async () => {
    const app = await renderBooking({ draft: completeDraft });
    const button = screen.getByRole('button', { name: 'Submit' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(listOrderRequests(app)).toHaveLength(1);
  });

  test('is confirmed by a toast if the seller left during the request', async () => {
    const app = await renderBooking({ draft: completeDraft });
    const order = { ...pendingOrder, id: completeDraft.serverDraftId };
    app.server.onPost('/orders').reply(replyAfter(2_000, [201, order]));
    await pressButton(app, 'Submit');

    await pressButton(app, 'Back');
    await advanceTime(2_000);

    expect(screen.getByText('Your pickup is booked.')).toBeOnTheScreen();
  });
});

describe('an incomplete booking', () => {
  test.each([
    ['category', { items: [] }, 'Pick at least one thing to sell.'],
    ['photo', { photos: [] }, 'Add at least one photo.'],
    ['slot', { slot: null }, 'Pick a date and time.'],
    [
      'valid weight',
      { items: [{ categoryId: 'paper', weightText: '0' }] },
      'Enter more than 0, or leave it empty.',
    ],
    ['valid note', { notes: 'a'.repeat(501) }, /^Keep it to 500/],
  ])('with no %s is not sent', async (_field, changes, message) => {
    const app = await renderBooking({
      draft: { ...completeDraft, ...changes },
    });

    await pressButton(app, 'Submit');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(listOrderRequests(app)).toEqual([]);
  });

  test('with no address is not sent', async () => {
    const app = await renderBooking({
      draft: completeDraft,
      data: { addresses: [] },
    });

    await pressButton(app, 'Submit');

    expect(screen.getByRole('alert')).toHaveTextContent(/which address/);
    expect(listOrderRequests(app)).toEqual([]);
  });

  test('scrolls to its first error', async () => {
    const app = await renderBooking({
      draft: { ...completeDraft, photos: [], slot: null },
    });
    const sectionOffsets = { PhotosSection: 400, SlotSection: 900 };
    View.prototype.measureLayout.mockImplementation(function (_to, onSuccess) {
      onSuccess(0, sectionOffsets[this.props.children.type.name]);
    });

    await pressButton(app, 'Submit');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: 400 }),
    );
  });

  test('clears an error as soon as it is fixed', async () => {
    const app = await renderBooking({
      draft: { ...completeDraft, photos: [] },
    });
    await pressButton(app, 'Submit');

    await pressButton(app, 'Gallery');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('with a running upload', () => {
  test('Submit waits, and then includes that photo', async () => {
    const app = await renderWithRunningUpload();

    await pressButton(app, 'Submit');
    expect(screen.getByRole('button', { name: 'Submit' })).toBeBusy();
    await advanceTime(UPLOAD_MS);

    expect(listOrderRequests(app).map(({ photoIds }) => photoIds)).toEqual([
      ['stored-photo-0', 'photo-7'],
    ]);
  });

  test('no order is created if the upload fails', async () => {
    const app = await renderWithRunningUpload(refuse(422, 'photo_invalid'));

    await pressButton(app, 'Submit');
    await advanceTime(UPLOAD_MS);

    expect(listOrderRequests(app)).toEqual([]);
    expect(screen.getByRole('button', { name: 'Submit' })).not.toBeBusy();
  });

  test.each(['Stop', 'Back'])('%s cancels the waiting Submit', async name => {
    const app = await renderWithRunningUpload();
    await pressButton(app, 'Submit');

    await pressButton(app, name);
    await advanceTime(UPLOAD_MS);

    expect(listOrderRequests(app)).toEqual([]);
  });

  test('a disconnect ends the wait, and a reconnect does not submit', async () => {
    const app = await renderWithRunningUpload();
    await pressButton(app, 'Submit');

    act(() => app.setConnected(false));
    await advanceTime();
    act(() => app.setConnected(true));
    await advanceTime(2 * UPLOAD_MS);

    expect(listOrderRequests(app)).toEqual([]);
  });
});

describe('offline', () => {
  const scenario = { draft: completeDraft, isConnected: false, isCached: true };

  test('Submit is blocked', async () => {
    const app = await renderBooking(scenario);

    await pressButton(app, 'Submit');

    expect(screen.getByRole('alert')).toHaveTextContent(/^You're offline/);
  });

  test('Submit is not queued', async () => {
    const app = await renderBooking(scenario);
    await pressButton(app, 'Submit');

    act(() => app.setConnected(true));
    await advanceTime(60_000);

    expect(listOrderRequests(app)).toEqual([]);
  });
});

test('Submit after a timeout repeats the same request', async () => {
  const app = await renderBooking({
    draft: completeDraft,
    configureFirstReplies: server => server.onPost('/orders').timeoutOnce(),
  });
  await pressButton(app, 'Submit');
  expect(screen.getByRole('alert')).toHaveTextContent(/won't be booked twice/);

  await pressButton(app, 'Submit');

  const [firstRequest, secondRequest] = listOrderRequests(app);
  expect(secondRequest).toEqual(firstRequest);
  expect(getOrderHeading()).toBeVisible();
});

test('discarding the draft removes the error of its last Submit', async () => {
  const app = await renderBooking({
    draft: completeDraft,
    configureFirstReplies: server => server.onPost('/orders').timeoutOnce(),
  });
  await pressButton(app, 'Submit');

  await pressButton(app, 'Discard booking');
  await pressButton(app, 'Discard');

  expect(screen.queryByRole('alert')).toBeNull();
});
