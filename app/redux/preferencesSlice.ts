import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import type { Language } from '@app/api';

interface PreferencesState {
  /** Null follows the device's language. */
  language: Language | null;
}

export const storedPreferencesSchema = z.object({
  language: z.enum(['en', 'hi']).nullable(),
});

const initialState: PreferencesState = { language: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected: (state, { payload }: PayloadAction<Language>) => {
      state.language = payload;
    },
  },
  selectors: { selectPreferredLanguage: state => state.language },
});

export const { languageSelected } = preferencesSlice.actions;
export const { selectPreferredLanguage } = preferencesSlice.selectors;
