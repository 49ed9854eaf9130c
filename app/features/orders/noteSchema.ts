import { z } from 'zod/v3';

export const MAX_NOTE_LENGTH = 500;

/** A cancellation's reason or a problem report's note. A blank one is sent as null. */
export const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH)
  .transform(text => text || null);
