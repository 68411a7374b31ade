import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Position } from '@urjapath/domain/geo';

/** `unknown` until the phone has been asked. Only the phone's settings can undo `blocked`. */
export type LocationPermission = 'unknown' | 'undetermined' | 'granted' | 'denied' | 'blocked';

interface DeviceLocation {
  permission: LocationPermission;
  position: Position | null;
  locating: boolean;
  /** The last attempt to start the `LocationTracker` failed. */
  trackingFailed: boolean;
}

const initialState: DeviceLocation = {
  permission: 'unknown',
  position: null,
  locating: false,
  trackingFailed: false,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationChanged(state, { payload }: PayloadAction<Partial<DeviceLocation>>) {
      Object.assign(state, payload);
    },
  },
});

export const { locationChanged } = locationSlice.actions;
