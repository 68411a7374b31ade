import { z } from 'zod';
import { languages } from '../languages';
import type { Match } from '../pins';
import { queuePolicy } from '../policy';
import { id, position } from '../schemas';
import { amenities, fuels, pressureLevels, visitTags } from '../stations';
import type { Instant } from '../time';
import { watchTargetSchema, type BusyHours } from '../waiting';
import { purchaseInput, returns, type RequestTable } from './spec';
import { allStaff, managers, reason } from './staff';

const fuelReportInput = z.object({
  stationId: id,
  fuel: z.enum(fuels),
  report: z.discriminatedUnion('type', [
    z.object({ type: z.literal('queue'), value: z.literal(queuePolicy.waitChoices) }),
    z.object({ type: z.literal('pressure'), value: z.enum(pressureLevels) }),
  ]),
});

const watchInput = z.object({ stationId: id, target: watchTargetSchema });

/** Blank in every language removes them. English is the fallback, so a translation requires it. */
const directions = z
  .partialRecord(z.enum(languages), z.string().trim().max(300).optional())
  .refine((texts) => Boolean(texts.en) || !Object.values(texts).some(Boolean), { path: ['en'] });

export const siteReportRequests = {
  /** `isShown` is false while a staff report takes precedence. The position is not stored. */
  'station.reportFuel': {
    who: 'driver',
    input: fuelReportInput.extend({ position: position.nullable() }),
    result: returns<{ isShown: boolean }>(),
  },
  'staff.fuel.report': { who: allStaff, input: fuelReportInput, result: returns<null>() },
  /** Replaces the caller's earlier tags for the purchase's station. */
  'station.tag': {
    who: 'driver',
    input: purchaseInput.extend({ tags: z.array(z.enum(visitTags)).max(visitTags.length) }),
    result: returns<null>(),
  },
  'staff.station.describe': {
    who: managers,
    input: z.object({
      stationId: id,
      addedAmenities: z.array(z.enum(amenities)).max(amenities.length),
      directions,
      reason: reason.optional(),
    }),
    result: returns<null>(),
  },
} as const satisfies RequestTable;

export const watchRequests = {
  'station.watch': { who: 'driver', input: watchInput, result: returns<null>() },
  'station.unwatch': { who: 'driver', input: watchInput, result: returns<null>() },
} as const satisfies RequestTable;

export const occupancyRequests = {
  /** What a driver who cannot use a charger now needs in order to choose between waiting and leaving. */
  'station.outlook': {
    who: 'anyone',
    input: z.object({ stationId: id, connectorId: id }),
    result: returns<{
      /** When a charge of ours on this EVSE is expected to end. */
      expectedEndAt: Instant | null;
      busyHours: BusyHours | null;
      nearestMatch: Match | null;
    }>(),
  },
} as const satisfies RequestTable;
