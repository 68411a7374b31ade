import { z } from 'zod';
import { parsePackId } from '../input';
import { carePolicy } from '../policy';
import type { Transitions } from '../states';
import type { Instant } from '../time';

export const careServices = ['lifecycle', 'recycle'] as const;
export type CareService = (typeof careServices)[number];

export const careStates = [
  'requested',
  'confirmed',
  'in_review',
  'completed',
  'cancelled',
] as const;
export type CareState = (typeof careStates)[number];

/** `confirmed`: staff have said how to hand the pack over. `in_review`: they have it. */
export const careTransitions: Transitions<CareState> = {
  requested: ['confirmed', 'in_review', 'cancelled'],
  confirmed: ['in_review', 'cancelled'],
  in_review: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};

/** `careRequests/{purchaseId}` */
export interface CareRequest {
  id: string;
  userId: string;
  service: CareService;
  packId: string;
  details: string;
  photoIds: string[];
  state: CareState;
  /** What staff last told the driver: how to hand over, the result, or why it was turned down. */
  note: string | null;
  /** The capacity that a lifecycle check found, against a new pack's. */
  healthPercent: number | null;
  createdAt: Instant;
}

export function driverMayCancel({ state }: CareRequest): boolean {
  return state === 'requested' || state === 'confirmed';
}

/** Reads a request as it was typed, for the form and the server. */
export const typedCare = z.object({
  service: z.enum(careServices),
  packId: z.string().transform(parsePackId).pipe(z.string()),
  details: z.string().trim().max(carePolicy.maxNoteLength),
});
