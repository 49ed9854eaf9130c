import { connectivityChanged } from '@app/redux/connectionSlice';
import { neverReply, refuse } from '@app/testing/createMockServer';

import { addPhotos, retryUpload } from './photoThunks';
import { photoRemoved } from './slice';
import {
  ALL_RETRIES_MS,
  createDraftPhotos,
  PHOTOS_URL,
} from './testing/fixtures';
import { getDraft, listUploads, startBookingStore } from './testing/helpers';

const GALLERY_URI = 'content://media/1';

async function pickPhotos(app, photoCount = 1) {
  await app.store.dispatch(addPhotos(Array(photoCount).fill(GALLERY_URI)));
  await jest.advanceTimersByTimeAsync(10);
}

function getFailures({ store }) {
  return store.getState().uploads.failures;
}

function getPhotoIds(app) {
  return getDraft(app).photos.map(photo => photo.photoId);
}

test('a picked photo is uploaded as its re-encoded file', async () => {
  const createUploadBody = jest.fn(() => new FormData());
  const app = await startBookingStore({
    services: { photoFiles: { createUploadBody } },
  });

  await pickPhotos(app);

  expect(createUploadBody.mock.calls).toEqual([['photo-1.jpg']]);
  expect(getPhotoIds(app)).toEqual(['photo-1']);
});

test('photos share one server draft', async () => {
  const app = await startBookingStore();

  await pickPhotos(app, 2);

  expect(listUploads(app).map(({ url }) => url)).toEqual([
    '/orders/draft-1/photos',
    '/orders/draft-1/photos',
  ]);
});

test('a sixth photo is not added', async () => {
  const app = await startBookingStore();

  await pickPhotos(app, 6);

  expect(getDraft(app).photos).toHaveLength(5);
});

test('a failed upload is retried after 1, 2 and 4 s, and then marked', async () => {
  const app = await startBookingStore();
  const attemptTimes = [];
  app.server.onPost(PHOTOS_URL).reply(() => {
    attemptTimes.push(Date.now());
    return refuse(503, 'service_unavailable');
  });

  await pickPhotos(app);
  await jest.advanceTimersByTimeAsync(60_000);

  const seconds = attemptTimes.map(time =>
    Math.round((time - attemptTimes[0]) / 1000),
  );
  expect(seconds).toEqual([0, 1, 3, 7]);
  expect(getFailures(app)).toEqual({ 'photo-1.jpg': 'transient' });
});

test('an upload that succeeds on its third retry is not marked', async () => {
  const app = await startBookingStore({
    configureFirstReplies: server => {
      server.onPost(PHOTOS_URL).networkErrorOnce();
      server.onPost(PHOTOS_URL).timeoutOnce();
      server.onPost(PHOTOS_URL).networkErrorOnce();
    },
  });

  await pickPhotos(app);
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

  expect(getPhotoIds(app)).toEqual(['photo-1']);
});

test('a failure to create the server draft is retried too', async () => {
  const app = await startBookingStore({
    configureFirstReplies: server =>
      server.onPost('/orders/drafts').networkErrorOnce(),
  });

  await pickPhotos(app);
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

  expect(getPhotoIds(app)).toEqual(['photo-1']);
});

test.each([
  [413, 'payload_too_large', 'tooLarge'],
  [422, 'photo_invalid', 'invalid'],
  [409, 'upload_limit_reached', 'limitReached'],
])('a %d %s is not retried', async (status, code, failure) => {
  const app = await startBookingStore();
  app.server.onPost(PHOTOS_URL).reply(...refuse(status, code));

  await pickPhotos(app);
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

  expect(listUploads(app)).toHaveLength(1);
  expect(getFailures(app)).toEqual({ 'photo-1.jpg': failure });
});

test('a refused photo does not block the next one', async () => {
  const app = await startBookingStore({
    configureFirstReplies: server =>
      server.onPost(PHOTOS_URL).replyOnce(...refuse(422, 'photo_invalid')),
  });

  await pickPhotos(app, 2);

  expect(getPhotoIds(app)).toEqual([null, 'photo-1']);
});

test('Retry after the upload limit uses a new server draft', async () => {
  const app = await startBookingStore({
    configureFirstReplies: server =>
      server
        .onPost(PHOTOS_URL)
        .replyOnce(...refuse(409, 'upload_limit_reached')),
  });
  await pickPhotos(app);

  app.store.dispatch(retryUpload('photo-1.jpg'));
  await jest.advanceTimersByTimeAsync(10);

  expect(listUploads(app).at(-1).url).toBe('/orders/draft-2/photos');
});

test('removing a photo aborts its upload', async () => {
  const app = await startBookingStore();
  let signal;
  app.server.onPost(PHOTOS_URL).reply(config => {
    signal = config.signal;
    return neverReply();
  });
  await pickPhotos(app);

  app.store.dispatch(photoRemoved('photo-1.jpg'));

  expect(signal.aborted).toBe(true);
});

test('a restart uploads only the unsent photos', async () => {
  const app = await startBookingStore({
    draft: { photos: createDraftPhotos(1, 1), serverDraftId: 'stored-draft' },
  });

  expect(getPhotoIds(app)).toEqual(['stored-photo-0', 'photo-1']);
});

test('a photo picked offline is uploaded on reconnect', async () => {
  const app = await startBookingStore();
  app.store.dispatch(connectivityChanged(false));
  await pickPhotos(app);
  await jest.advanceTimersByTimeAsync(60_000);

  app.store.dispatch(connectivityChanged(true));
  await jest.advanceTimersByTimeAsync(10);

  expect(getPhotoIds(app)).toEqual(['photo-1']);
});

test('an expired server draft moves every photo to a new one', async () => {
  const app = await startBookingStore({
    draft: { photos: createDraftPhotos(1), serverDraftId: 'stored-draft' },
    configureFirstReplies: server =>
      server.onPost(PHOTOS_URL).replyOnce(...refuse(409, 'draft_expired')),
  });

  await pickPhotos(app);
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

  expect(getDraft(app).serverDraftId).toBe('draft-1');
  expect(getPhotoIds(app).sort()).toEqual(['photo-1', 'photo-2']);
});
