import { z } from 'zod/v3';

export const MAX_PHOTO_COUNT = 5;
export const MAX_NOTES_LENGTH = 500;

const slotSchema = z.object({ slotStart: z.string(), slotEnd: z.string() });

export const storedBookingSchema = z.object({
  /** `weightText` is kept as typed. */
  items: z.array(z.object({ categoryId: z.string(), weightText: z.string() })),
  /** `photoId` is null until the file is uploaded to `serverDraftId`. */
  photos: z.array(
    z.object({ fileName: z.string(), photoId: z.string().nullable() }),
  ),
  serverDraftId: z.string().nullable(),
  /** Null until the seller chooses. `selectAddress` applies the default. */
  addressId: z.string().nullable(),
  slot: slotSchema.nullable(),
  notes: z.string(),
  /** The order that "Book again" copied. */
  repeatedOrder: slotSchema.extend({ reference: z.string() }).nullable(),
  /** Whether the weekday and time of `repeatedOrder` were free. Null once the seller chooses. */
  slotProposal: z.enum(['proposed', 'unavailable']).nullable(),
  /** The user whose session expired, who alone gets the draft back. */
  retainedUserId: z.string().nullable(),
});

export type BookingDraft = z.infer<typeof storedBookingSchema>;
export type DraftItem = BookingDraft['items'][number];
export type DraftSlot = z.infer<typeof slotSchema>;

export const EMPTY_DRAFT: BookingDraft = {
  items: [],
  photos: [],
  serverDraftId: null,
  addressId: null,
  slot: null,
  notes: '',
  repeatedOrder: null,
  slotProposal: null,
  retainedUserId: null,
};

/** Counts as the server does: code points, without surrounding whitespace. */
export function getNotesLength(notes: string): number {
  return Array.from(notes.trim()).length;
}
