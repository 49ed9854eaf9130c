import { sessionExpired } from '@app/api';
import {
  selectUser,
  signedIn,
  signedOut,
  type StartAppListening,
} from '@app/redux';

import { draftCleared, draftRetained, photoRemoved } from './slice';
import { addUploadListener } from './uploadQueue';

function addSessionListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: sessionExpired,
    effect: (_action, { dispatch, getOriginalState }) => {
      const user = selectUser(getOriginalState());
      if (user) {
        dispatch(draftRetained(user.id));
      }
    },
  });
  startListening({
    actionCreator: signedIn,
    effect: ({ payload: { user } }, { dispatch, getState }) => {
      const isSameUser = getState().booking.retainedUserId === user.id;
      // A deletion request from another device reaches this one as an expired session.
      if (!isSameUser || user.deletionRequestedAt) {
        dispatch(draftCleared());
      }
    },
  });
  startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => {
      dispatch(draftCleared());
    },
  });
}

function addPhotoFileListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: photoRemoved,
    effect: ({ payload: fileName }, { extra }) =>
      extra.services.photoFiles.deletePhoto(fileName),
  });
  startListening({
    actionCreator: draftCleared,
    effect: (_action, { extra }) => extra.services.photoFiles.deleteAllPhotos(),
  });
}

export function addBookingListeners(startListening: StartAppListening): void {
  addSessionListeners(startListening);
  addUploadListener(startListening);
  addPhotoFileListeners(startListening);
}
