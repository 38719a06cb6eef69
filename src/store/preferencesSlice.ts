import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Appearance } from '../types/appearance';

export interface Preferences {
  appearance: Appearance;
  areAmountsHidden: boolean;
}

const initialState: Preferences = { appearance: 'system', areAmountsHidden: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChanged(preferences, { payload }: PayloadAction<Appearance>) {
      preferences.appearance = payload;
    },
    amountVisibilityToggled(preferences) {
      preferences.areAmountsHidden = !preferences.areAmountsHidden;
    },
  },
});

export const { amountVisibilityToggled, appearanceChanged } = preferencesSlice.actions;
