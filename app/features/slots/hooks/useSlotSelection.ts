import { useState } from 'react';

import type { Slot } from '@app/api';

import { findSlot } from '../availability';

interface Selection {
  date?: string;
  slotStart?: string;
}

interface SlotSelection {
  /** Undefined until there are slots. */
  date: string | undefined;
  /** Always bookable, and on `date`. */
  slot: Slot | undefined;
  selectDate: (date: string) => void;
  selectSlot: (slot: Slot) => void;
}

/** Starts from `initialSlotStart`, or on the first day with a free slot, whenever the picker opens. */
export function useSlotSelection(
  slots: Slot[],
  initialSlotStart: string | undefined,
  isVisible: boolean,
): SlotSelection {
  const [selection, setSelection] = useState<Selection>({});
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) {
      setSelection({});
    }
  }

  const slot = findSlot(slots, selection.slotStart ?? initialSlotStart);
  const date = (
    slots.find(candidate => candidate.date === selection.date) ??
    slot ??
    slots.find(candidate => candidate.isBookable) ??
    slots[0]
  )?.date;

  return {
    date,
    slot: slot?.isBookable && slot.date === date ? slot : undefined,
    selectDate: newDate => setSelection({ ...selection, date: newDate }),
    selectSlot: newSlot =>
      setSelection({ date: newSlot.date, slotStart: newSlot.slotStart }),
  };
}
