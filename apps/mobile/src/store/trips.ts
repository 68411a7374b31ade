import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '@urjapath/domain/time';
import type { Tank, TripPlan, TripProgress, TripSettings } from '@urjapath/domain/trips';
import { signedOut } from './auth';

export interface StoredPlan extends TripPlan {
  /** Links bookings to the trip. It outlasts replanning. */
  id: string;
  /** As the driver entered them, whereas `trip` begins where it was last replanned. */
  settings: TripSettings;
  plannedAt: Instant;
}

interface TripsState {
  lastPlan: StoredPlan | null;
  /** The plans that `lastPlan` was chosen from. */
  choices: TripPlan[];
  /** Null unless the trip is running. */
  progress: TripProgress | null;
  /** The stations of the plan that were last reported unable to serve. */
  failedStationIds: string[];
  /** The stops that the server last agreed to watch, as JSON. */
  sentWatch: string;
  /** By vehicle id. */
  tanks: Record<string, Tank>;
}

const initialState: TripsState = {
  lastPlan: null,
  choices: [],
  progress: null,
  failedStationIds: [],
  sentWatch: '[]',
  tanks: {},
};

type Planned = Pick<TripsState, 'choices' | 'progress'> & { lastPlan: StoredPlan };

export const tripsSlice = createSlice({
  name: 'trips',
  initialState,
  reducers: {
    tripPlanned(state, { payload }: PayloadAction<Planned>) {
      const { stops, trip } = payload.lastPlan;
      Object.assign(state, payload);
      state.failedStationIds = state.failedStationIds.filter((id) =>
        stops.some(({ station }) => station.id === id),
      );
      if (trip.tank) state.tanks[trip.vehicleId] = trip.tank;
    },
    planChosen(state, { payload }: PayloadAction<TripPlan>) {
      if (state.lastPlan) Object.assign(state.lastPlan, payload);
    },
    progressChanged(state, { payload }: PayloadAction<TripProgress | null>) {
      state.progress = payload;
    },
    watchSent(state, { payload }: PayloadAction<string>) {
      state.sentWatch = payload;
    },
    stopChecked(state, { payload }: PayloadAction<{ stationId: string; hasFailed: boolean }>) {
      const { stationId, hasFailed } = payload;
      const index = state.failedStationIds.indexOf(stationId);
      if (hasFailed && index < 0) state.failedStationIds.push(stationId);
      if (!hasFailed && index >= 0) state.failedStationIds.splice(index, 1);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { tripPlanned, planChosen, progressChanged, watchSent, stopChecked } =
  tripsSlice.actions;
