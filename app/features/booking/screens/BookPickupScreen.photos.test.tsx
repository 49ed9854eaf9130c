import { screen } from '@testing-library/react-native';

import { refuse } from '@app/testing/createMockServer';
import { pressButton } from '@app/testing/pressButton';
import { advanceTime } from '@app/testing/renderApp';

import {
  acceptBookings,
  ALL_RETRIES_MS,
  createDraftPhotos,
  PHOTOS_URL,
} from '../testing/fixtures';
import { renderBooking } from '../testing/helpers';

const rejectCall = () => Promise.reject(new Error('The native call failed.'));

test('a gallery photo is shown as uploaded', async () => {
  const app = await renderBooking();

  await pressButton(app, 'Gallery');

  expect(screen.getByRole('img', { name: 'Photo 1, uploaded' })).toBeVisible();
});

test('the gallery is limited to the remaining photo count', async () => {
  const pickPhotos = jest.fn(async () => []);
  const app = await renderBooking({
    draft: { photos: createDraftPhotos(3) },
    services: { gallery: { pickPhotos } },
  });

  await pressButton(app, 'Gallery');

  expect(pickPhotos).toHaveBeenCalledWith(2);
});

test('five photos hide Camera and Gallery', async () => {
  await renderBooking({ draft: { photos: createDraftPhotos(5) } });

  expect(screen.queryByRole('button', { name: /Camera|Gallery/ })).toBeNull();
});

test('Retry uploads a photo whose automatic retries failed', async () => {
  const app = await renderBooking({
    configureServer: server => server.onPost(PHOTOS_URL).networkError(),
  });
  await pressButton(app, 'Gallery');
  await advanceTime(ALL_RETRIES_MS);
  acceptBookings(app.server, app.data);

  await pressButton(app, 'Retry photo 1');

  expect(screen.getByLabelText('Photo 1, uploaded')).toBeVisible();
});

test.each([
  [413, 'payload_too_large', /^Photo 1 is too large/],
  [422, 'photo_invalid', /^We couldn't read photo 1/],
])('a %d names its cause and offers no Retry', async (status, code, text) => {
  const app = await renderBooking();
  app.server.onPost(PHOTOS_URL).reply(...refuse(status, code));

  await pressButton(app, 'Gallery');

  expect(screen.getByRole('alert')).toHaveTextContent(text);
  expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
});

test('a missing local file names the photo to add again', async () => {
  await renderBooking({
    draft: { photos: createDraftPhotos(1, 1) },
    services: { photoFiles: { hasPhoto: () => false } },
  });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Photo 2 is no longer on this phone. Remove it and add it again.',
  );
});

test('removing a failed photo clears its error', async () => {
  const app = await renderBooking({
    draft: { photos: createDraftPhotos(1, 1) },
    services: { photoFiles: { hasPhoto: () => false } },
  });

  await pressButton(app, 'Remove photo 2');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('removing a photo deletes its file', async () => {
  const deletePhoto = jest.fn();
  const app = await renderBooking({
    draft: { photos: createDraftPhotos(2) },
    services: { photoFiles: { deletePhoto } },
  });

  await pressButton(app, 'Remove photo 2');

  expect(deletePhoto.mock.calls).toEqual([['stored-1.jpg']]);
});

test('a photo picked offline is shown as waiting', async () => {
  const app = await renderBooking({ isConnected: false, isCached: true });

  await pressButton(app, 'Gallery');

  expect(screen.getByText('Waiting')).toBeVisible();
});

test('a photo that cannot be compressed is reported', async () => {
  const app = await renderBooking({
    services: { photoFiles: { saveCompressedPhoto: rejectCall } },
  });

  await pressButton(app, 'Gallery');

  expect(screen.getByText(/^We couldn't add a photo/)).toBeOnTheScreen();
});

test('a gallery that fails to open is reported', async () => {
  const app = await renderBooking({
    services: { gallery: { pickPhotos: rejectCall } },
  });

  await pressButton(app, 'Gallery');

  expect(screen.getByText(/^We couldn't open your gallery/)).toBeOnTheScreen();
});
