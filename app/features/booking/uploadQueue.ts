import type { ListenerEffectAPI } from '@reduxjs/toolkit';

import { api, toRequestError, uploadPhoto } from '@app/api';
import type { AppDispatch, RootState, StartAppListening } from '@app/redux';

import { selectActiveUpload } from './selectors';
import { photoUploaded, serverDraftCreated, serverDraftReset } from './slice';
import { classifyUploadError } from './uploadFailures';
import {
  earlierSubmissionDetected,
  uploadFailed,
  uploadProgressed,
} from './uploadsSlice';

const RETRY_DELAYS_MS = [1_000, 2_000, 4_000];

type Listener = ListenerEffectAPI<RootState, AppDispatch>;

async function ensureServerDraft(listener: Listener): Promise<string> {
  const { dispatch, getState, pause } = listener;
  const { serverDraftId } = getState().booking;
  if (serverDraftId) {
    return serverDraftId;
  }
  const { id } = await pause(
    dispatch(api.endpoints.createDraft.initiate()).unwrap(),
  );
  dispatch(serverDraftCreated(id));
  return id;
}

async function uploadOnce(fileName: string, listener: Listener): Promise<void> {
  const { dispatch, pause, signal } = listener;
  const onProgress = (progress: number): void => {
    // axios throttles progress events, so one can arrive after the upload has ended.
    if (!signal.aborted) {
      dispatch(uploadProgressed({ fileName, progress }));
    }
  };
  onProgress(0);
  const draftId = await ensureServerDraft(listener);
  const photo = await pause(
    dispatch(uploadPhoto({ draftId, fileName, onProgress, signal })),
  );
  dispatch(photoUploaded({ fileName, photoId: photo.id }));
}

/** Cancelling `listener` aborts the request, and makes its `pause` and `delay` throw. */
async function uploadWithRetries(
  fileName: string,
  listener: Listener,
): Promise<void> {
  const { delay, dispatch, throwIfCancelled } = listener;
  for (let retryIndex = 0; ; retryIndex += 1) {
    try {
      return await uploadOnce(fileName, listener);
    } catch (error) {
      throwIfCancelled();
      const { code } = toRequestError(error);
      if (code === 'draft_already_submitted') {
        dispatch(earlierSubmissionDetected());
        return;
      }
      if (code === 'draft_expired') {
        dispatch(serverDraftReset());
      }
      const failure = classifyUploadError(code);
      const delayMs = RETRY_DELAYS_MS[retryIndex];
      if (failure !== 'transient' || delayMs === undefined) {
        dispatch(uploadFailed({ fileName, failure }));
        return;
      }
      await delay(delayMs);
    }
  }
}

/**
 * Uploads the draft's photos one at a time, so that each gets the whole of a
 * slow link. The queue is derived from the state, so it also resumes after a
 * restart, a reconnect or a sign-in, and a removed photo's upload is aborted.
 */
export function addUploadListener(startListening: StartAppListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectActiveUpload(state) !== selectActiveUpload(previousState),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      // Lets the action's other listeners run first: sign-in resets the API state, which aborts requests.
      await listener.pause(Promise.resolve());
      const fileName = selectActiveUpload(listener.getState());
      if (fileName === undefined) {
        return;
      }
      if (listener.extra.services.photoFiles.hasPhoto(fileName)) {
        await uploadWithRetries(fileName, listener);
      } else {
        listener.dispatch(uploadFailed({ fileName, failure: 'missing' }));
      }
    },
  });
}
