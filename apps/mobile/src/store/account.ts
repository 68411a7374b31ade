import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountPreferences } from '@urjapath/domain/accounts';
import { signedOut } from './auth';
import { preferencesChanged } from './preferences';

type SomePreferences = Partial<AccountPreferences>;

interface AccountState {
  lastVehicleId: string | null;
  /** What this phone did as a guest has been moved into the account. */
  adopted: boolean;
  /** The account's preferences have reached this phone at least once. */
  heard: boolean;
  /** Changes on this phone that the account does not have yet. */
  unsaved: SomePreferences;
}

const initialState: AccountState = {
  lastVehicleId: null,
  adopted: false,
  heard: false,
  unsaved: {},
};

/** Picks out the preferences that follow the account. */
export function followed(
  from: SomePreferences,
  wanted: (name: keyof AccountPreferences) => boolean = () => true,
): SomePreferences {
  const names = (['language', 'mode', 'theme'] as const).filter(
    (name) => from[name] !== undefined && wanted(name),
  );
  return Object.fromEntries(names.map((name) => [name, from[name]]));
}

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
    /** The account is known to hold these. */
    preferencesAgreed(state, { payload }: PayloadAction<SomePreferences>) {
      const { unsaved } = state;
      state.heard = true;
      state.unsaved = followed(unsaved, (name) => unsaved[name] !== payload[name]);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(preferencesChanged, (state, { payload }) => {
        Object.assign(state.unsaved, followed(payload));
      })
      .addCase(signedOut, () => initialState),
});

export const { vehicleChosen, guestAdopted, preferencesAgreed } = accountSlice.actions;
