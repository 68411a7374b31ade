import { z } from 'zod';
import type { Announcement } from '../announcements';
import { priceChangeSchema, type PricedStation, type PriceSchedule } from '../office';
import { officePolicy } from '../policy';
import { id, instant } from '../schemas';
import { localText } from '../shop';
import { returns, type RequestTable } from './spec';
import { managers, reason } from './staff';

export const priceRequests = {
  /** All of an operator's fuel and swap stations, by name. */
  'staff.prices.get': {
    who: managers,
    input: z.object({ operatorId: id }),
    result: returns<{ stations: PricedStation[]; schedule: PriceSchedule | null }>(),
  },
  /** Applies every change or none. */
  'staff.prices.apply': {
    who: managers,
    maxBytes: 256 * 1024,
    input: z.object({
      operatorId: id,
      changes: z.array(priceChangeSchema).min(1).max(officePolicy.maxPriceChanges),
      /** The next daily revision, or null for now. */
      effectiveAt: instant.nullable(),
      reason,
    }),
    result: returns<null>(),
  },
  'staff.prices.cancel': {
    who: managers,
    input: z.object({ operatorId: id, reason }),
    result: returns<null>(),
  },
} as const satisfies RequestTable;

/** An admin who names no operator addresses the whole platform. */
const ownerInput = z.object({ operatorId: id.optional() });

export const announcementRequests = {
  'staff.announcement.list': {
    who: managers,
    input: ownerInput,
    result: returns<(Announcement & { stationNames: string[] })[]>(),
  },
  /** Alerts each driver who has a booking there before `expiresAt`, once. */
  'staff.announcement.post': {
    who: managers,
    input: ownerInput.extend({
      message: localText(officePolicy.maxMessageLength),
      stationIds: z.array(id).min(1).max(officePolicy.maxStationsPerAnnouncement).nullable(),
      expiresAt: instant,
      reason: reason.optional(),
    }),
    result: returns<null>(),
  },
  'staff.announcement.remove': {
    who: managers,
    input: ownerInput.extend({ announcementId: id, reason: reason.optional() }),
    result: returns<null>(),
  },
} as const satisfies RequestTable;
