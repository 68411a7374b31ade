import {
  awaitsService,
  isDueSwap,
  requireAwaitingService,
  requireCheckInOpen,
  requireOpen,
  swapTransitions,
  type Booking,
  type SwapRecord,
} from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import { bookingPolicy } from '@urjapath/domain/policy';
import type { Purchase } from '@urjapath/domain/purchases';
import { move } from '@urjapath/domain/states';
import type { Cabinet, SwapCabinet, SwapOrder, SwapProgress } from '../adapters/swap-cabinet';
import { readPushTokens } from '../alerts/push-tokens';
import { raiseAttention } from '../core/attention';
import type { Call, Handlers } from '../core/call';
import { readAll } from '../core/collection';
import { deadline } from '../core/deadlines';
import { task } from '../core/outbox';
import { describeError, type Server } from '../core/server';
import { answerWithin } from '../core/timeout';
import { Work } from '../core/work';
import { readInvoiceParties } from '../invoices/issue';
import { purchases } from '../purchases/records';
import { areRewardsEnabled } from '../rewards';
import { stations } from '../stations/records';
import { checkIn, markInService } from './arrive';
import { readSlotDays } from './capacity';
import { ownBooking } from './deadline';
import { completeBooking, failBooking } from './end';
import { excuseBooking } from './excuses';
import { holdDuePacks } from './packs';
import { bookings, swaps } from './records';
import { readVisitBookings } from './same-service';
import { findVehicle, refreshPurchaseVehicle } from './vehicle';

type Exchange = Pick<SwapRecord, 'oldPacks' | 'newPacks'>;

/** Undefined when no answer came. */
async function askCabinets<Answer>(
  { cabinets, log }: Server,
  question: (cabinets: SwapCabinet) => Promise<Answer>,
): Promise<Answer | undefined> {
  if (!cabinets) return undefined;
  try {
    return await answerWithin(bookingPolicy.cabinetTimeout, 'The cabinet', question(cabinets));
  } catch (error) {
    log.warn('A cabinet did not answer', { detail: describeError(error) });
    return undefined;
  }
}

function openSwap(work: Work, { id, userId, stationId }: Booking, cabinetId: string | null) {
  return work.create(swaps, {
    id,
    userId,
    stationId,
    cabinetId,
    status: 'swapping',
    oldPacks: [],
    newPacks: [],
    costPaise: 0,
    startedAt: work.now,
    dueAt: work.now + bookingPolicy.cabinetPollGap,
  });
}

/** Reads concurrently what the settlement's steps would read in sequence. */
async function prefetchSettlement(work: Work, booking: Booking): Promise<void> {
  await Promise.all([
    readSlotDays(work, booking),
    work.get(stations, booking.stationId),
    readInvoiceParties(work, booking),
    areRewardsEnabled(work, booking.operatorId),
    readPushTokens(work, booking.userId),
    findVehicle(work, booking),
    booking.servedFrom !== null && readVisitBookings(work, booking, booking.servedFrom),
  ]);
}

export async function completeSwap(work: Work, booking: Booking, exchange: Exchange) {
  const record = (await work.get(swaps, booking.id)) ?? openSwap(work, booking, null);
  work.put(swaps, { ...record, ...exchange });
  await prefetchSettlement(work, booking);
  await refreshPurchaseVehicle(work, booking);
  await completeBooking(work, booking);
}

/** However its purchase is settled, a swap's record ends with it. */
export async function closeSwapRecord(work: Work, purchase: Purchase): Promise<void> {
  const record = purchase.kind === 'swap' ? await work.get(swaps, purchase.id) : null;
  if (!record) return;
  const outcome = purchase.status === 'completed' ? 'completed' : 'failed';
  const status = move(swapTransitions, record.status, outcome);
  work.put(swaps, { ...record, status, costPaise: purchase.keptPaise, dueAt: null });
}

async function takeOutcome(work: Work, id: string, progress: SwapProgress): Promise<void> {
  const [record, booking] = await Promise.all([
    work.get(swaps, id),
    work.need(bookings, id),
    work.get(purchases, id),
  ]);
  if (record?.status !== 'swapping') return;
  if (progress.status === 'done') {
    return completeSwap(work, booking, { oldPacks: progress.taken, newPacks: progress.given });
  }
  const kept = progress.status === 'failed' ? progress.kept : [];
  work.put(swaps, { ...record, oldPacks: kept });
  await failBooking(work, booking, 'cabinet_failed');

  const detail = [booking.place.name, record.cabinetId, ...kept.map(({ packId }) => packId)];
  const facts = { purchaseId: id, operatorId: booking.operatorId, detail: detail.join(', ') };
  if (kept.length > 0) raiseAttention(work, 'pack_kept', id, facts);
  // Nobody knows what a cabinet that never finished has taken or given, so staff must look.
  if (progress.status === 'working') raiseAttention(work, 'swap_unsettled', id, facts);
}

/** The record's deadline repeats it, until the cabinet has finished or its time is up. */
export const cabinetTask = task<SwapOrder>({
  name: 'swap.cabinet',
  retry: false,
  async run(server, order, read) {
    const lastChance = server.clock.now() >= order.expiresAt;
    const answer = await askCabinets(server, (cabinets) => cabinets.swap(order));
    const progress = answer ?? { status: 'working' };
    if (progress.status !== 'working' || lastChance) {
      const booking = await read(bookings, order.swapId);
      const settleSwap = (work: Work) =>
        Promise.all([
          takeOutcome(work, order.swapId, progress),
          booking && progress.status === 'done' && prefetchSettlement(work, booking),
        ]);
      await Work.run(server, settleSwap, order.swapId);
    }
    return 'done';
  },
});

async function sendToCabinet(work: Work, { id, cabinetId, startedAt }: SwapRecord): Promise<void> {
  const booking = await work.need(bookings, id);
  if (booking.type !== 'swap' || cabinetId === null) return;
  const { packType, packCount } = booking;
  const expiresAt = startedAt + bookingPolicy.cabinetWait;
  cabinetTask.enqueue(work, { swapId: id, cabinetId, packType, packCount, expiresAt });
}

export const swapDeadline = deadline<SwapRecord>(swaps, (work, record) =>
  sendToCabinet(
    work,
    work.put(swaps, { ...record, dueAt: work.now + bookingPolicy.cabinetPollGap }),
  ),
);

async function identify(server: Server, code: string): Promise<Cabinet> {
  if (!server.cabinets) throw new Refusal('cabinets_unavailable');
  const cabinet = await askCabinets(server, (cabinets) => cabinets.identify(code));
  if (cabinet === undefined) throw new Refusal('cabinet_unreachable');
  if (cabinet === null) throw new Refusal('cabinet_unknown');
  return cabinet;
}

function requireCabinetOf(booking: Booking, cabinet: Cabinet): void {
  if (booking.type !== 'swap') throw new Refusal('not_found');
  if (cabinet.stationId !== booking.stationId) {
    throw new Refusal('cabinet_elsewhere', { station: booking.place.name });
  }
}

/** Like `identify`. A rider who is on time when the cabinet cannot be reached pays no fee. */
async function identifyForBooking({ server, caller }: Call, purchaseId: string, code: string) {
  try {
    return await identify(server, code);
  } catch (error) {
    if (error instanceof Refusal && error.code === 'cabinet_unreachable') {
      await Work.run(server, async (work) => {
        const booking = await ownBooking(work, caller, purchaseId);
        if (isDueSwap(booking, work.now)) await excuseBooking(work, purchaseId, 'turned_away');
      });
    }
    throw error;
  }
}

/** The swap that a rider at a cabinet means: one that is due, else about to be, else just made. */
async function findSwapAtStation({ db, clock }: Server, userId: string, stationId: string) {
  const now = clock.now();
  const { serviceWait, visitWindow } = bookingPolicy;
  const recent = await readAll(
    bookings
      .in(db)
      .where('userId', '==', userId)
      .where('stationId', '==', stationId)
      .where('slotStart', '>=', now - serviceWait - visitWindow)
      .where('slotStart', '<=', now + visitWindow),
  );
  const swapBookings = recent.filter(({ type }) => type === 'swap');
  const served = swapBookings.filter(({ servedFrom }) => servedFrom !== null).at(-1);
  return swapBookings.find(awaitsService) ?? served ?? null;
}

export const swapHandlers: Handlers<'swap.findCabinet' | 'swap.lookUp' | 'swap.start'> = {
  async 'swap.findCabinet'({ server, caller }, { code }) {
    const { stationId } = await identify(server, code);
    const booking = caller.userId
      ? await findSwapAtStation(server, caller.userId, stationId)
      : null;
    return { stationId, bookingId: booking?.id ?? null };
  },

  async 'swap.lookUp'(call, { purchaseId, code }) {
    const { server, caller } = call;
    const booking = await Work.run(server, (work) => ownBooking(work, caller, purchaseId));
    requireOpen(booking);
    const cabinet = await identifyForBooking(call, purchaseId, code);
    requireCabinetOf(booking, cabinet);
    requireCheckInOpen(booking, server.clock.now());
    return { label: cabinet.label };
  },

  async 'swap.start'(call, { purchaseId, code }) {
    const { server, caller, commit } = call;
    const cabinet = await identifyForBooking(call, purchaseId, code);
    const opened = await commit(async (work) => {
      const [booking, earlier] = await Promise.all([
        ownBooking(work, caller, purchaseId),
        work.get(swaps, purchaseId),
      ]);
      if (earlier) return earlier;
      requireCabinetOf(booking, cabinet);
      requireAwaitingService(booking);
      const arrived = await holdDuePacks(work, await checkIn(work, booking));
      // Any packs in the cabinet are then held for other riders.
      if (arrived.packHold === 'none') throw new Refusal('packs_unavailable');
      await markInService(work, arrived, null);
      const record = openSwap(work, booking, cabinet.cabinetId);
      await sendToCabinet(work, record);
      return record;
    }, purchaseId);
    return (await swaps.read(server.db, purchaseId)) ?? opened;
  },
};
