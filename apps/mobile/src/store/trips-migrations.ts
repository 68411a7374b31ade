import { sumBy } from '@urjapath/domain/groups';
import { extendRoute, settingsOf, type Arrival, type TripStation } from '@urjapath/domain/trips';
import type { MigrationManifest, PersistedState } from 'redux-persist';
import type { StoredPlan } from './trips';

const upgradeStation = (station: TripStation): TripStation => ({
  ...station,
  fuel: null,
  packType: null,
  status: 'unknown',
  price: null,
  amenities: [],
});

const upgradeArrival = <Stop extends Arrival>(arrival: Stop): Stop => ({
  ...arrival,
  leg: { ...arrival.leg, breakCount: 0, petrolKm: 0 },
});

/** `plan` is from release 1.0.0, so it lacks every field that is set here. */
function upgradePlan(plan: StoredPlan): StoredPlan {
  const { trip, stops, end } = plan;
  const settings = settingsOf(trip);
  const first = stops[0] ?? end;
  const length = { km: end.atKm, minutes: sumBy([...stops, end], ({ leg }) => leg.minutes) };
  // The first leg can be empty, where a trip begins at a station.
  const lastLeaving = stops.at(-1)?.leavePercent ?? trip.startPercent;
  const usedPercent = trip.startPercent - first.arrivePercent + lastLeaving - end.arrivePercent;
  return {
    ...plan,
    id: `plan-${Math.round(plan.plannedAt)}`,
    settings,
    trip: { ...trip, ...settings, avoidedStationIds: [], requiredStops: [], isUnderWay: false },
    goals: ['fastest'],
    viaKm: [],
    kmPerPercent: (first.leg.km + end.leg.km) / usedPercent,
    route: extendRoute({ ...trip.origin, km: 0, minutes: 0 }, plan.route, length),
    stops: stops.map((stop) => ({
      ...upgradeArrival(stop),
      station: upgradeStation(stop.station),
      backup: stop.backup && { ...stop.backup, station: upgradeStation(stop.backup.station) },
    })),
    end: upgradeArrival(end),
    alongRoute: plan.alongRoute.map((item) => ({ ...item, station: upgradeStation(item.station) })),
  };
}

export const tripsMigrations = {
  2(state) {
    const stored = state as PersistedState & { lastPlan: StoredPlan | null };
    return { ...stored, lastPlan: stored.lastPlan && upgradePlan(stored.lastPlan) };
  },
} satisfies MigrationManifest;
