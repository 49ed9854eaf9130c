import type { RootState } from '@app/redux';

import { getNotesLength, MAX_NOTES_LENGTH } from './draft';
import {
  isAddressServed,
  selectAddress,
  selectAreas,
  selectItems,
  selectPhotoCount,
} from './selectors';

/** In the order of the form. */
const SECTIONS = ['items', 'photos', 'address', 'slot', 'notes'] as const;
export type SectionName = (typeof SECTIONS)[number];

function selectItemsError(
  state: RootState,
): 'required' | 'retired' | 'invalidWeight' | undefined {
  const items = selectItems(state);
  if (items.length === 0) {
    return 'required';
  }
  if (items.some(item => item.isRetired)) {
    return 'retired';
  }
  return items.some(item => item.error) ? 'invalidWeight' : undefined;
}

function selectPhotosError(
  state: RootState,
): 'required' | 'uploadFailed' | undefined {
  if (selectPhotoCount(state) === 0) {
    return 'required';
  }
  const hasFailure = Object.keys(state.uploads.failures).length > 0;
  return hasFailure ? 'uploadFailed' : undefined;
}

export function selectAddressError(
  state: RootState,
): 'required' | 'deleted' | 'areaInactive' | undefined {
  const address = selectAddress(state);
  if (!address) {
    return state.booking.addressId ? 'deleted' : 'required';
  }
  return isAddressServed(address, selectAreas(state))
    ? undefined
    : 'areaInactive';
}

/** Availability is left to the server: a repeated Submit may name a slot that its first attempt filled. */
function selectSlotError(state: RootState): 'required' | undefined {
  return state.booking.slot ? undefined : 'required';
}

export function selectNotesError(state: RootState): 'tooLong' | undefined {
  const isTooLong = getNotesLength(state.booking.notes) > MAX_NOTES_LENGTH;
  return isTooLong ? 'tooLong' : undefined;
}

const ERROR_SELECTORS = {
  items: selectItemsError,
  photos: selectPhotosError,
  address: selectAddressError,
  slot: selectSlotError,
  notes: selectNotesError,
};

export function selectFirstInvalidSection(
  state: RootState,
): SectionName | undefined {
  return SECTIONS.find(section => ERROR_SELECTORS[section](state));
}
