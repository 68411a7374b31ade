import { z } from 'zod';
import { tripPolicy } from '../policy';
import { id, instant, position, text } from '../schemas';
import type { TripAnswer } from '../trips';
import { returns, type RequestTable } from './spec';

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
