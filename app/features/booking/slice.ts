import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Order } from '@app/api';

import { type DraftItem, type DraftSlot, EMPTY_DRAFT } from './draft';

function toDraftSlot({ slotStart, slotEnd }: DraftSlot): DraftSlot {
  return { slotStart, slotEnd };
}

/** The unsent booking. It is persisted on each change. */
export const bookingSlice = createSlice({
  name: 'booking',
  initialState: EMPTY_DRAFT,
  reducers: {
    draftCleared: () => EMPTY_DRAFT,
    draftRetained: (draft, { payload: userId }: PayloadAction<string>) => {
      draft.retainedUserId = userId;
    },
    orderRepeated: (draft, { payload: order }: PayloadAction<Order>) => {
      draft.items = order.items.map(({ categoryId, estWeightKg }) => ({
        categoryId,
        weightText: estWeightKg?.toString() ?? '',
      }));
      draft.addressId = order.addressId;
      draft.notes = order.notes ?? '';
      draft.repeatedOrder = {
        ...toDraftSlot(order),
        reference: order.reference,
      };
    },

    categoryAdded: (draft, { payload: categoryId }: PayloadAction<string>) => {
      if (!draft.items.some(item => item.categoryId === categoryId)) {
        draft.items.push({ categoryId, weightText: '' });
      }
    },
    categoriesRemoved: (draft, { payload: ids }: PayloadAction<string[]>) => {
      draft.items = draft.items.filter(item => !ids.includes(item.categoryId));
    },
    weightChanged: (draft, { payload }: PayloadAction<DraftItem>) => {
      draft.items = draft.items.map(item =>
        item.categoryId === payload.categoryId ? payload : item,
      );
    },

    photoAdded: (draft, { payload: fileName }: PayloadAction<string>) => {
      draft.photos.push({ fileName, photoId: null });
    },
    photoUploaded: (
      draft,
      { payload }: PayloadAction<{ fileName: string; photoId: string }>,
    ) => {
      draft.photos = draft.photos.map(photo =>
        photo.fileName === payload.fileName ? payload : photo,
      );
    },
    photoRemoved: (draft, { payload: fileName }: PayloadAction<string>) => {
      draft.photos = draft.photos.filter(photo => photo.fileName !== fileName);
    },
    serverDraftCreated: (draft, { payload: id }: PayloadAction<string>) => {
      draft.serverDraftId = id;
    },
    /** Queues every photo for upload to a new server draft. */
    serverDraftReset: draft => {
      draft.serverDraftId = null;
      for (const photo of draft.photos) {
        photo.photoId = null;
      }
    },

    addressSelected: (draft, { payload: id }: PayloadAction<string>) => {
      draft.addressId = id;
    },
    slotChanged: (draft, { payload }: PayloadAction<DraftSlot | null>) => {
      draft.slot = payload && toDraftSlot(payload);
      draft.slotProposal = null;
    },
    slotProposed: (draft, { payload }: PayloadAction<DraftSlot | null>) => {
      draft.slot = payload && toDraftSlot(payload);
      draft.slotProposal = payload ? 'proposed' : 'unavailable';
    },
    notesChanged: (draft, { payload: notes }: PayloadAction<string>) => {
      draft.notes = notes;
    },
  },
});

export const {
  addressSelected,
  categoriesRemoved,
  categoryAdded,
  draftCleared,
  draftRetained,
  notesChanged,
  orderRepeated,
  photoAdded,
  photoRemoved,
  photoUploaded,
  serverDraftCreated,
  serverDraftReset,
  slotChanged,
  slotProposed,
  weightChanged,
} = bookingSlice.actions;
