import { z } from 'zod';
import type { HubSite } from '../hubs';
import { crewFailures, crewSteps, meetingSchema, type MobilityRequest } from '../mobility';
import { payChoice } from '../pay-choice';
import { mobilityPolicy } from '../policy';
import type { Purchase } from '../purchases';
import { id, paise, position } from '../schemas';
import { purchaseInput, returns, type RequestTable } from './spec';
import { managers, reason } from './staff';

/** Watt-hours for a charge, and packs for a swap. */
const delivered = z.int().min(1).max(mobilityPolicy.maxDeliveredWh);

/** No flag guards these, because a job exists only once it has been paid for. */
const crewWork = <Input extends z.ZodType>(input: Input) =>
  ({ who: ['crew'], input, result: returns<MobilityRequest>() }) as const;

export const mobilityRequests = {
  /** The hubs in reach of a place that have crew on duty, nearest first. */
  'mobility.hubs': {
    who: 'driver',
    flag: 'crew',
    input: z.object({ near: position }),
    result: returns<HubSite[]>(),
  },
  'mobility.buy': {
    who: 'driver',
    flag: 'crew',
    input: meetingSchema.extend({
      hubId: id,
      vehicleId: id,
      wanted: z.discriminatedUnion('type', [
        z.object({ type: z.literal('charge'), energyWh: z.int().min(0) }),
        z.object({ type: z.literal('swap') }),
      ]),
      /** Null when the driver comes to the hub. */
      pin: position.nullable(),
      /** The total that the driver was shown. A dearer one is refused. */
      shownPaise: paise.optional(),
      pay: payChoice,
    }),
    result: returns<Purchase>(),
  },
  /** Refused if the fee is more than the driver agreed to. */
  'mobility.cancel': {
    who: 'driver',
    input: purchaseInput.extend({ feePaise: paise }),
    result: returns<MobilityRequest>(),
  },
  /** Null unless `crewId` is working on the caller's request and has a number. */
  'mobility.crewPhone': {
    who: 'driver',
    input: purchaseInput.extend({ crewId: id }),
    result: returns<{ phone: string | null }>(),
  },

  /** Going off duty stops new offers. A job in progress carries on. */
  'crew.setDuty': {
    who: ['crew'],
    input: z.object({ onDuty: z.boolean() }),
    result: returns<null>(),
  },
  'crew.accept': crewWork(purchaseInput.extend({ position })),
  /** Repeating the step that the job is at changes nothing. */
  'crew.advance': crewWork(purchaseInput.extend({ to: z.enum(crewSteps) })),
  /** Takes back `step`, which must be the job's current one. */
  'crew.undoStep': crewWork(purchaseInput.extend({ step: z.enum(crewSteps) })),
  /** Bills up to the target. Repeating it with the same amount changes nothing. */
  'crew.complete': crewWork(purchaseInput.extend({ delivered })),
  'crew.handBack': crewWork(purchaseInput.extend({ failure: z.enum(crewFailures) })),
  /** Refunds in full. */
  'crew.fail': crewWork(purchaseInput.extend({ failure: z.enum(crewFailures) })),

  /** A hub's paid jobs that are not over, oldest first. */
  'staff.job.list': {
    who: managers,
    input: z.object({ hubId: id }),
    result: returns<MobilityRequest[]>(),
  },
  /** Refunds in full, unless the work had started and `delivered` says how much was done. */
  'staff.job.close': {
    who: managers,
    input: purchaseInput.extend({ delivered: delivered.optional(), reason }),
    result: returns<MobilityRequest>(),
  },
} as const satisfies RequestTable;
