import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '@urjapath/domain/time';
import type { TripPlan } from '@urjapath/domain/trips';
import { signedOut } from './auth';

export interface KeptPlan extends TripPlan {
  plannedAt: Instant;
}

const initialState: { lastPlan: KeptPlan | null } = { lastPlan: null };

export const tripsSlice = createSlice({
  name: 'trips',
  initialState,
  reducers: {
    tripPlanned(state, { payload }: PayloadAction<KeptPlan>) {
      state.lastPlan = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { tripPlanned } = tripsSlice.actions;
