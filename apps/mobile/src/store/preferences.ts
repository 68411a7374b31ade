import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@urjapath/domain/languages';
import type { Paise } from '@urjapath/domain/money';
import type { Fuel, Mode } from '@urjapath/domain/stations';
import { signedOut } from './auth';

export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  mode: Mode;
  theme: 'system' | 'light' | 'dark';
  onboarded: boolean;
  lastProviderId: string | null;
  lastFill: { fuel: Fuel; amountPaise: Paise } | null;
}

const initialState: Preferences = {
  language: null,
  mode: 'electric',
  theme: 'system',
  onboarded: false,
  lastProviderId: null,
  lastFill: null,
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
    builder.addCase(signedOut, (state) => ({ ...state, lastProviderId: null, lastFill: null })),
});

export const { preferencesChanged } = preferencesSlice.actions;
