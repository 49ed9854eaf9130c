import { sessionExpired } from '@app/api';
import { signedIn, signedOut } from '@app/redux';
import { seller } from '@app/testing/fixtures';

import { EMPTY_DRAFT } from './draft';
import { addPhotos } from './photoThunks';
import { clearSubmittedDraft } from './submitBooking';
import { completeDraft, createDraftPhotos } from './testing/fixtures';
import { getDraft, listUploads, startBookingStore } from './testing/helpers';

const otherSeller = { ...seller, id: 'seller-2' };

async function startWithDraft(scenario = {}) {
  const photoFiles = { deleteAllPhotos: jest.fn(), deletePhoto: jest.fn() };
  const app = await startBookingStore({
    draft: completeDraft,
    services: { photoFiles },
    ...scenario,
  });
  return { ...app, ...photoFiles, dispatch: app.store.dispatch };
}

test('the same user gets the draft back after an expired session', async () => {
  const app = await startWithDraft();

  app.dispatch(sessionExpired());
  app.dispatch(signedIn({ token: 'token-2', user: seller }));

  expect(getDraft(app).photos).toEqual(completeDraft.photos);
  expect(app.deleteAllPhotos).not.toHaveBeenCalled();
});

test.each([
  ['a different user', otherSeller],
  [
    'a user who has requested deletion',
    { ...seller, deletionRequestedAt: '2027-01-10T09:00:00+05:30' },
  ],
])('sign-in by %s clears the draft and its files', async (_case, user) => {
  const app = await startWithDraft();

  app.dispatch(sessionExpired());
  app.dispatch(signedIn({ token: 'token-2', user }));

  expect(getDraft(app)).toMatchObject(EMPTY_DRAFT);
  expect(app.deleteAllPhotos).toHaveBeenCalled();
});

test("a different user's session uploads none of the retained photos", async () => {
  const app = await startWithDraft({
    user: null,
    draft: { photos: createDraftPhotos(0, 1), retainedUserId: seller.id },
  });

  app.dispatch(signedIn({ token: 'token-2', user: otherSeller }));
  await jest.advanceTimersByTimeAsync(100);

  expect(app.server.history.post).toEqual([]);
});

test('sign-in by the same user resumes the uploads', async () => {
  const app = await startWithDraft({
    user: null,
    draft: { photos: createDraftPhotos(0, 1), retainedUserId: seller.id },
  });

  app.dispatch(signedIn({ token: 'token-2', user: seller }));
  await jest.advanceTimersByTimeAsync(100);

  expect(listUploads(app)).toHaveLength(1);
});

test('sign-out clears the draft and its files', async () => {
  const app = await startWithDraft();

  app.dispatch(signedOut());

  expect(getDraft(app)).toMatchObject(EMPTY_DRAFT);
  expect(app.deleteAllPhotos).toHaveBeenCalled();
});

test('a photo whose compression ends after sign-out is deleted', async () => {
  const app = await startWithDraft();

  const compression = app.dispatch(addPhotos(['content://media/1']));
  app.dispatch(signedOut());
  await compression;

  expect(getDraft(app).photos).toEqual([]);
  expect(app.deletePhoto).toHaveBeenCalledWith('photo-1.jpg');
});

test('a submitted draft is removed from storage before any timer runs', async () => {
  const app = await startWithDraft();

  app.dispatch(clearSubmittedDraft(completeDraft.serverDraftId));

  expect(app.storage.values.get('persist:booking')).not.toContain(
    completeDraft.serverDraftId,
  );
});

test('a corrupt stored draft starts as an empty one', async () => {
  const app = await startWithDraft({ draft: { photos: 'corrupt' } });

  expect(getDraft(app)).toMatchObject(EMPTY_DRAFT);
});
