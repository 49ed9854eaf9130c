import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  draftCleared,
  photoRemoved,
  photoUploaded,
  serverDraftReset,
} from './slice';
import type { UploadFailure } from './uploadFailures';

interface UploadsState {
  /** One id for each picked photo that is not compressed yet. */
  compressionIds: string[];
  /** `progress` is from 0 to 1. */
  current: { fileName: string; progress: number } | null;
  /** By file name. */
  failures: Partial<Record<string, UploadFailure>>;
  /** The server draft is already an order, from a Submit whose response was lost. */
  isDraftSubmitted: boolean;
}

const initialState: UploadsState = {
  compressionIds: [],
  current: null,
  failures: {},
  isDraftSubmitted: false,
};

/** Not persisted, so a restart tries every unsent photo again. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    compressionsQueued: (state, { payload: ids }: PayloadAction<string[]>) => {
      state.compressionIds.push(...ids);
    },
    compressionEnded: (state, { payload }: PayloadAction<string>) => {
      state.compressionIds = state.compressionIds.filter(id => id !== payload);
    },
    uploadProgressed: (
      state,
      { payload }: PayloadAction<{ fileName: string; progress: number }>,
    ) => {
      state.current = payload;
    },
    uploadFailed: (
      state,
      { payload }: PayloadAction<{ fileName: string; failure: UploadFailure }>,
    ) => {
      state.failures[payload.fileName] = payload.failure;
      state.current = null;
    },
    uploadRetried: (state, { payload: fileName }: PayloadAction<string>) => {
      delete state.failures[fileName];
    },
    earlierSubmissionDetected: state => {
      state.isDraftSubmitted = true;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(draftCleared, () => initialState)
      .addCase(photoUploaded, state => {
        state.current = null;
      })
      .addCase(photoRemoved, (state, { payload: fileName }) => {
        delete state.failures[fileName];
      })
      .addCase(serverDraftReset, state => {
        state.isDraftSubmitted = false;
      });
  },
});

export const {
  compressionEnded,
  compressionsQueued,
  earlierSubmissionDetected,
  uploadFailed,
  uploadProgressed,
  uploadRetried,
} = uploadsSlice.actions;
