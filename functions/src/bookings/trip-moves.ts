import {
  fitsArrival,
  listArrivalSlotStarts,
  requireAwaitingService,
  type Booking,
} from '@urjapath/domain/bookings';
import { Refusal, type ErrorCode } from '@urjapath/domain/errors';
import type { ResultOf } from '@urjapath/domain/requests';
import type { Instant } from '@urjapath/domain/time';
import type { Handlers } from '../core/call';
import type { Work } from '../core/work';
import { reschedulePurchase } from '../purchases/funding';
import { listEquivalentBays } from './bays';
import { ownBooking } from './deadline';
import {
  createMovedBooking,
  findMoveProblem,
  prefetchTransfer,
  requireMovable,
  transferBooking,
} from './move';

/** The booking at each bay that it could use, its own first. */
async function listBayOptions(work: Work, booking: Booking): Promise<Booking[]> {
  if (booking.type !== 'charge') return [booking];
  const connectors = await listEquivalentBays(work, booking);
  const others = connectors.map((connector) => ({ ...booking, connector }));
  const hasOwnBayFailed = booking.trouble === 'broken' || booking.trouble === 'removed';
  return hasOwnBayFailed ? [...others, booking] : [booking, ...others];
}

/** Returns the booking in its new slot, or null if it needs no move. A refusal writes nothing. */
async function planMove(work: Work, before: Booking, arriveAt: Instant): Promise<Booking | null> {
  requireAwaitingService(before);
  if (fitsArrival(before, arriveAt)) return null;
  requireMovable(before);

  const [bayOptions] = await Promise.all([
    listBayOptions(work, before),
    prefetchTransfer(work, before),
  ]);
  let firstProblem: ErrorCode | undefined;
  for (const slotStart of listArrivalSlotStarts(Math.max(arriveAt, work.now))) {
    if (slotStart === before.slotStart) return null;
    for (const option of bayOptions) {
      const after = createMovedBooking(option, slotStart, work.now);
      const problem = await findMoveProblem(work, before, after);
      if (!problem) {
        await reschedulePurchase(work, before.id, slotStart);
        return after;
      }
      firstProblem ??= problem;
    }
  }
  throw new Refusal(firstProblem ?? 'slot_taken');
}

export const moveTrip: Handlers['booking.moveTrip'] = ({ caller, commit }, { tripId, moves }) =>
  commit(async (work) => {
    const result: ResultOf<'booking.moveTrip'> = { moved: [], unmoved: [] };
    for (const { purchaseId, arriveAt } of moves) {
      const before = await ownBooking(work, caller, purchaseId);
      if (before.tripId !== tripId) throw new Refusal('not_found');
      const after = await planMove(work, before, arriveAt).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        result.unmoved.push({ purchaseId, code: error.code, values: error.values });
        return null;
      });
      if (after) result.moved.push(await transferBooking(work, before, after));
    }
    return result;
  }, tripId);
