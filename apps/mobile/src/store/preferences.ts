import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@urjapath/domain/languages';
import type { Mode } from '@urjapath/domain/stations';
import { signedOut } from './auth';

export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  mode: Mode;
  theme: 'system' | 'light' | 'dark';
  onboarded: boolean;
  lastProviderId: string | null;
}

const initialState: Preferences = {
  language: null,
  mode: 'electric',
  theme: 'system',
  onboarded: false,
  lastProviderId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => ({ ...state, lastProviderId: null })),
});

export const { preferencesChanged } = preferencesSlice.actions;
