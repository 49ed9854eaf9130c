import type { AppThunk } from '@app/redux/types';

import type { UploadPhotoApiResponse } from './generated';
import { sendRequest } from './sendRequest';

// 1 MB takes about 80 s at 100 kbit/s.
const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  draftId: string;
  fileName: string;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
  signal?: AbortSignal;
}

/** Bypasses the generated mutation, which cannot report progress. Rejects with a `RequestError`. */
export function uploadPhoto({
  draftId,
  fileName,
  onProgress,
  signal,
}: UploadOptions): AppThunk<Promise<UploadPhotoApiResponse>> {
  return async (dispatch, getState, extra) => {
    const { data, error } = await sendRequest(
      {
        method: 'POST',
        url: `/orders/${draftId}/photos`,
        data: extra.services.photoFiles.createUploadBody(fileName),
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
        signal,
      },
      { dispatch, getState, extra },
    );
    if (error) {
      throw error;
    }
    return data as UploadPhotoApiResponse;
  };
}
