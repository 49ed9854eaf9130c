import { nanoid } from '@reduxjs/toolkit';

import type { AppThunk } from '@app/redux';

import { selectRemainingPhotoCount } from './selectors';
import { photoAdded, serverDraftReset } from './slice';
import {
  compressionEnded,
  compressionsQueued,
  uploadRetried,
} from './uploadsSlice';

/**
 * Compresses `sourceUris` into the draft, which starts their uploads. It compresses
 * one at a time, because each decode holds a full-size bitmap in memory.
 */
export function addPhotos(
  sourceUris: string[],
): AppThunk<Promise<{ failureCount: number }>> {
  return async (dispatch, getState, { services: { photoFiles } }) => {
    const compressions = sourceUris
      .slice(0, selectRemainingPhotoCount(getState()))
      .map(sourceUri => ({ id: nanoid(), sourceUri }));
    dispatch(compressionsQueued(compressions.map(({ id }) => id)));

    let failureCount = 0;
    for (const { id, sourceUri } of compressions) {
      try {
        const fileName = await photoFiles.saveCompressedPhoto(sourceUri);
        const isDraftCleared = !getState().uploads.compressionIds.includes(id);
        if (isDraftCleared) {
          photoFiles.deletePhoto(fileName);
        } else {
          dispatch(photoAdded(fileName));
        }
      } catch {
        failureCount += 1;
      }
      dispatch(compressionEnded(id));
    }
    return { failureCount };
  };
}

export function retryUpload(fileName: string): AppThunk {
  return (dispatch, getState) => {
    // A server draft that has reached its upload limit never accepts another photo.
    if (getState().uploads.failures[fileName] === 'limitReached') {
      dispatch(serverDraftReset());
    }
    dispatch(uploadRetried(fileName));
  };
}
