import { z } from 'zod';
import { tripPolicy } from '../policy';
import type { TripAnswer } from '../trips';
import { id, instant, position, returns, text, type RequestTable } from './spec';

const place = position.extend({ name: text(tripPolicy.longestName) });
const percent = ({ min, max, usual }: Record<'min' | 'max' | 'usual', number>) =>
  z.int().min(min).max(max).default(usual);

export const tripRequests = {
  'trip.plan': {
    who: 'driver',
    input: z.object({
      origin: place,
      destination: place,
      vehicleId: id,
      startPercent: percent(tripPolicy.startPercent),
      minPercent: percent(tripPolicy.minPercent),
      marginPercent: percent(tripPolicy.marginPercent),
      /** Null, or a time that has passed, means now. */
      departAt: instant.nullable().default(null),
    }),
    result: returns<TripAnswer>(),
  },
} as const satisfies RequestTable;

export type TripErrorCode =
  'trip_same_place' | 'trip_starts_too_low' | 'trip_too_far_ahead' | 'trip_vehicle_unfit';
