import { z } from 'zod';
import { liveTripPolicy, tripPolicy } from '../policy';
import { id, instant, position, text } from '../schemas';
import { fuels, plugs } from '../stations';
import type { TripAnswer } from '../trips';
import { returns, type RequestTable } from './spec';

const name = text(tripPolicy.longestName);
const place = position.extend({ name });
const within = ({ min, max }: Record<'min' | 'max', number>) => z.int().min(min).max(max);
const percent = (limits: Record<'min' | 'max' | 'usual', number>) =>
  within(limits).default(limits.usual);

const tank = z.object({
  rangeKm: within(tripPolicy.tank.rangeKm),
  kmPerUnit: within(tripPolicy.tank.kmPerUnit),
  petrolKm: within(tripPolicy.tank.petrolKm).default(0),
});

const requiredStop = z.object({
  stationId: id,
  viaCount: within({ min: 0, max: tripPolicy.maxVias }).default(0),
  minGainPercent: within({ min: 0, max: 100 }).default(tripPolicy.chosenStopGainPercent),
});

const watchedStop = z.object({
  stationId: id,
  name,
  gun: z.object({ standard: z.enum(plugs), powerKw: z.number().nonnegative() }).nullable(),
  fuel: z.enum(fuels).nullable(),
  packType: name.nullable(),
  readyAt: instant,
  backupId: id.nullable(),
});

export const tripRequests = {
  'trip.plan': {
    who: 'driver',
    input: z.object({
      origin: place,
      vias: z.array(place).max(tripPolicy.maxVias).default([]),
      destination: place,
      vehicleId: id,
      /** Required for a vehicle that runs on fuel, and refused for an electric one. */
      tank: tank.nullable().default(null),
      startPercent: percent(tripPolicy.startPercent),
      minPercent: percent(tripPolicy.minPercent),
      endPercent: within(tripPolicy.endPercent).nullable().default(null),
      marginPercent: percent(tripPolicy.marginPercent),
      breakHours: within(tripPolicy.breakHours).nullable().default(null),
      prefersAmenities: z.boolean().default(false),
      avoidedStationIds: z.array(id).max(tripPolicy.maxAvoidedStations).default([]),
      requiredStops: z.array(requiredStop).max(tripPolicy.maxRequiredStops).default([]),
      isUnderWay: z.boolean().default(false),
      /** Null, or a time that has passed, means now. */
      departAt: instant.nullable().default(null),
    }),
    result: returns<TripAnswer>(),
  },
  /** Replaces the stops whose failure the driver is alerted to. An empty list ends the watch. */
  'trip.watch': {
    who: 'driver',
    input: z.object({
      tripId: id,
      stops: z.array(watchedStop).max(liveTripPolicy.maxWatchedStops),
    }),
    result: returns<null>(),
  },
} as const satisfies RequestTable;
