import type { RequestErrorCode } from '@app/api';

export type UploadFailure =
  'transient' | 'limitReached' | 'tooLarge' | 'invalid' | 'missing';

export function classifyUploadError(code: RequestErrorCode): UploadFailure {
  switch (code) {
    case 'payload_too_large':
      return 'tooLarge';
    case 'photo_invalid':
    case 'validation_failed':
      return 'invalid';
    case 'upload_limit_reached':
      return 'limitReached';
    default:
      return 'transient';
  }
}

/** Whether sending the same file again can succeed. */
export function isRetryable(failure: UploadFailure): boolean {
  return failure === 'transient' || failure === 'limitReached';
}
