import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Pin, StationFilter } from '@urjapath/domain/pins';
import type { Favourite, Mode } from '@urjapath/domain/stations';
import type { MigrationManifest, PersistedState } from 'redux-persist';
import type { Viewport } from '@/adapters/map-view';
import { isOnEquator } from '@/utils/map-viewport';
import { signedOut } from './auth';

const MAX_DETAIL_PINS = 50;

/** A filter as the driver sets it: it names a vehicle, whose plugs may change later. */
export type FilterChoices = Partial<
  Omit<StationFilter, 'fit' | 'preferredFit'> & { vehicleId: string | null }
>;

interface MapState {
  lastView: Viewport | null;
  filters: Record<Mode, FilterChoices>;
  guestFavourites: Favourite[];
  /** Built from the stations opened last, newest first. They can be newer than their tiles. */
  detailPins: Pin[];
}

const initialState: MapState = {
  lastView: null,
  filters: { electric: {}, fuel: {} },
  guestFavourites: [],
  detailPins: [],
};

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    mapMoved(state, { payload }: PayloadAction<MapState['lastView']>) {
      state.lastView = payload;
    },
    filtersSet(state, { payload }: PayloadAction<{ mode: Mode; choices: FilterChoices }>) {
      state.filters[payload.mode] = payload.choices;
    },
    detailPinReceived(state, { payload }: PayloadAction<Pin>) {
      const others = state.detailPins.filter(({ id }) => id !== payload.id);
      state.detailPins = [payload, ...others].slice(0, MAX_DETAIL_PINS);
    },
    guestFavouriteAdded(state, { payload }: PayloadAction<Favourite>) {
      state.guestFavourites = [
        payload,
        ...state.guestFavourites.filter(({ id }) => id !== payload.id),
      ];
    },
    guestFavouriteRemoved(state, { payload }: PayloadAction<string>) {
      state.guestFavourites = state.guestFavourites.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const {
  mapMoved,
  filtersSet,
  detailPinReceived,
  guestFavouriteAdded,
  guestFavouriteRemoved,
} = mapSlice.actions;

export const mapMigrations = {
  // Release 1.0.0 could store the misplaced first view of Android's map.
  2(state) {
    const stored = state as PersistedState & MapState;
    const isMisplaced = stored.lastView && isOnEquator(stored.lastView.centre);
    return { ...stored, lastView: isMisplaced ? null : stored.lastView, detailPins: [] };
  },
} satisfies MigrationManifest;
