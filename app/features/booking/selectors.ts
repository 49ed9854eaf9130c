import { createSelector } from '@reduxjs/toolkit';

import { type Address, api, type Area, type BookingRequest } from '@app/api';
import { type RootState, selectIsConnected, selectUser } from '@app/redux';

import { MAX_PHOTO_COUNT } from './draft';
import { calculateEstimate, resolveItems } from './items';

const selectAddressesResult = api.endpoints.listAddresses.select();
const selectAreasResult = api.endpoints.listAreas.select();
const selectCategoriesResult = api.endpoints.listCategories.select();

export const selectItems = createSelector(
  (state: RootState) => state.booking.items,
  (state: RootState) => selectCategoriesResult(state).data,
  resolveItems,
);

export function selectEstimateInr(state: RootState): number | null {
  return calculateEstimate(selectItems(state));
}

export function selectAreas(state: RootState): Area[] | undefined {
  return selectAreasResult(state).data;
}

/** `areas` lists the active areas. While it is unknown, the server decides on Submit. */
export function isAddressServed(
  address: Address,
  areas: Area[] | undefined,
): boolean {
  return areas?.some(area => area.id === address.areaId) ?? true;
}

/** The chosen address. A new booking defaults to a served one, preferably in the seller's area. */
export function selectAddress(state: RootState): Address | undefined {
  const { addressId, repeatedOrder } = state.booking;
  const addresses = selectAddressesResult(state).data ?? [];
  if (addressId !== null || repeatedOrder !== null) {
    return addresses.find(({ id }) => id === addressId);
  }
  const servedAddresses = addresses.filter(address =>
    isAddressServed(address, selectAreas(state)),
  );
  return (
    servedAddresses.find(
      ({ areaId }) => areaId === selectUser(state)?.areaId,
    ) ?? servedAddresses[0]
  );
}

/** Includes the photos that are still being compressed. */
export function selectPhotoCount({ booking, uploads }: RootState): number {
  return booking.photos.length + uploads.compressionIds.length;
}

export function selectRemainingPhotoCount(state: RootState): number {
  return MAX_PHOTO_COUNT - selectPhotoCount(state);
}

/** The file that should be uploading now. A running upload is not interrupted by an earlier photo's retry. */
export function selectActiveUpload(state: RootState): string | undefined {
  const { booking, uploads } = state;
  if (
    !selectUser(state) ||
    !selectIsConnected(state) ||
    uploads.isDraftSubmitted
  ) {
    return undefined;
  }
  const queue = booking.photos
    .filter(({ fileName, photoId }) => !photoId && !uploads.failures[fileName])
    .map(photo => photo.fileName);
  return queue.find(name => name === uploads.current?.fileName) ?? queue[0];
}

export function selectIsUploading(state: RootState): boolean {
  return (
    state.uploads.compressionIds.length > 0 ||
    selectActiveUpload(state) !== undefined
  );
}

export function selectHasDraft(state: RootState): boolean {
  const { items, slot, notes } = state.booking;
  return (
    items.length > 0 ||
    selectPhotoCount(state) > 0 ||
    slot !== null ||
    notes.trim() !== ''
  );
}

/** Undefined unless the draft is complete and every photo is uploaded. */
export function selectBookingRequest(
  state: RootState,
): BookingRequest | undefined {
  const { serverDraftId, photos, slot, notes } = state.booking;
  const address = selectAddress(state);
  const photoIds = photos.flatMap(photo => photo.photoId ?? []);
  if (!serverDraftId || !slot || !address || photoIds.length < photos.length) {
    return undefined;
  }
  return {
    draftId: serverDraftId,
    photoIds,
    items: selectItems(state).map(({ categoryId, weightKg }) => ({
      categoryId,
      estWeightKg: weightKg,
    })),
    addressId: address.id,
    slotStart: slot.slotStart,
    notes: notes.trim() || null,
  };
}
