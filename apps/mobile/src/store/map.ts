import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StationFilter } from '@urjapath/domain/pins';
import type { Favourite, Mode } from '@urjapath/domain/stations';
import type { Viewport } from '@/adapters/map-view';
import { signedOut } from './auth';

/** A filter as the driver sets it: it names a vehicle, whose plugs may change later. */
export type FilterChoices = Partial<Omit<StationFilter, 'fit'> & { vehicleId: string | null }>;

interface MapState {
  lastView: Viewport | null;
  filters: Record<Mode, FilterChoices>;
  guestFavourites: Favourite[];
}

const initialState: MapState = {
  lastView: null,
  filters: { electric: {}, fuel: {} },
  guestFavourites: [],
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

export const { mapMoved, filtersSet, guestFavouriteAdded, guestFavouriteRemoved } =
  mapSlice.actions;
