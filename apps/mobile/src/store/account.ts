import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountPreferences } from '@urjapath/domain/accounts';
import { signedOut } from './auth';

interface AccountState {
  lastVehicleId: string | null;
  /** What this phone did as a guest has been moved into the account. */
  adopted: boolean;
  /** The account's preferences as last heard. Where this phone's differ, it has changed them. */
  heard: Partial<AccountPreferences>;
}

const initialState: AccountState = { lastVehicleId: null, adopted: false, heard: {} };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    vehicleChosen(state, { payload }: PayloadAction<string>) {
      state.lastVehicleId = payload;
    },
    guestAdopted(state) {
      state.adopted = true;
    },
    preferencesHeard(state, { payload }: PayloadAction<AccountState['heard']>) {
      Object.assign(state.heard, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { vehicleChosen, guestAdopted, preferencesHeard } = accountSlice.actions;
