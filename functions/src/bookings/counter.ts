import { mayManage, mayServe } from '@urjapath/domain/access';
import {
  findRepeatedPackId,
  forCounter,
  getFillPaise,
  getFuelQuantity,
  isUnusualFill,
  openStates,
  parseBookingCode,
  requireAwaitingService,
  requireOpen,
  type Booking,
  type CounterSale,
} from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import { bookingPolicy } from '@urjapath/domain/policy';
import type { bookingRequests } from '@urjapath/domain/requests';
import { DAY, istDate, istMidnight } from '@urjapath/domain/time';
import { requireServed } from '../access/scope';
import type { Call, Handlers } from '../core/call';
import type { Caller } from '../core/caller';
import { collection, readAll } from '../core/collection';
import { Work } from '../core/work';
import { purchases } from '../purchases/records';
import { refundMore } from '../purchases/settle';
import { stations } from '../stations/records';
import { markStation } from '../tiles/changes';
import { beginService, checkIn } from './arrive';
import { bookingDeadline } from './deadline';
import { completeFill, failBooking } from './end';
import { bookings } from './records';
import { completeSwap } from './swaps';
import { reviewBookings } from './trouble';
import { addCurrentPlate } from './vehicle';

export const counterSales = collection<CounterSale>('counterSales');

function recordSale(
  work: Work,
  attendantId: string,
  { id, stationId }: Booking,
  sale: Omit<CounterSale, 'id' | 'stationId' | 'attendantId' | 'at'>,
): void {
  work.put(counterSales, { id, stationId, attendantId, at: work.now, ...sale });
}

async function bookingsAt({ server: { db }, caller }: Call, stationId: string) {
  requireServed(caller, await stations.read(db, stationId));
  return bookings.in(db).where('stationId', '==', stationId);
}

async function idOfCode(call: Call, typed: { stationId: string; code: string }): Promise<string> {
  const here = await bookingsAt(call, typed.stationId);
  const code = parseBookingCode(typed.code);
  const found = code ? await readAll(here.where('code', '==', code)) : [];
  // Over the years a station may see a code twice.
  const [latest] = found.sort((a, b) => b.createdAt - a.createdAt);
  if (!latest) throw new Refusal('booking_code_unknown');
  return latest.id;
}

async function bookingToServe(work: Work, caller: Caller, id: string): Promise<Booking> {
  const { stationId, operatorId } = await work.need(bookings, id);
  if (!mayServe(caller, { id: stationId, operatorId })) throw new Refusal('forbidden');
  return bookingDeadline.current(work, id);
}

async function redeemedBooking(work: Work, caller: Caller, id: string): Promise<Booking> {
  const booking = await bookingToServe(work, caller, id);
  requireOpen(booking);
  if (booking.servedFrom === null) throw new Refusal('booking_not_redeemed');
  return booking;
}

async function counterView(work: Work, id: string) {
  const booking = await bookingDeadline.current(work, id);
  return forCounter(booking, await addCurrentPlate(work, booking, await work.get(purchases, id)));
}

export const counterHandlers: Handlers<keyof typeof bookingRequests & `staff.${string}`> = {
  async 'staff.booking.lookUp'(call, input) {
    const id = await idOfCode(call, input);
    return Work.run(call.server, (work) => counterView(work, id), id);
  },

  async 'staff.booking.today'(call, { stationId, after }) {
    const { db, clock } = call.server;
    const { counterPageSize, serviceWait, checkInOpensBefore } = bookingPolicy;
    const now = clock.now();
    const midnight = istMidnight(istDate(now));
    // Around midnight, drivers of the day before or after are at the counter too.
    const today = (await bookingsAt(call, stationId))
      .where('state', 'in', [...openStates, 'completed', 'no_show'])
      .where('slotStart', '>=', Math.min(midnight, now - serviceWait))
      .where('slotStart', '<=', Math.max(midnight + DAY - 1, now + checkInOpensBefore))
      .orderBy('slotStart')
      .limit(counterPageSize + 1);
    const last = after ? await bookings.in(db).doc(after).get() : null;
    if (last && !last.exists) throw new Refusal('invalid_input', { field: 'after' });
    const found = await readAll(last ? today.startAfter(last) : today);
    const rows = await Work.run(call.server, (work) =>
      Promise.all(
        found.slice(0, counterPageSize).map(async (booking) => {
          const purchase = await work.getUnlocked(purchases, booking.id);
          return forCounter(booking, await addCurrentPlate(work, booking, purchase));
        }),
      ),
    );
    return { bookings: rows, more: found.length > counterPageSize };
  },

  async 'staff.booking.redeem'(call, input) {
    const id = await idOfCode(call, input);
    return call.commit(async (work) => {
      const booking = await bookingToServe(work, call.caller, id);
      requireAwaitingService(booking);
      await checkIn(work, booking);
      if (booking.type === 'fuel' || booking.type === 'swap') {
        await beginService(work, booking, work.now + bookingPolicy.serviceWait);
      }
      return counterView(work, id);
    }, id);
  },

  'staff.booking.recordFill': ({ caller, commit }, { purchaseId, isConfirmed, ...reading }) =>
    commit(async (work) => {
      const booking = await redeemedBooking(work, caller, purchaseId);
      if (booking.type !== 'fuel') throw new Refusal('not_found');
      const finalPaise = getFillPaise(reading, booking.pricePaise);
      if (!isConfirmed && isUnusualFill(finalPaise, booking.prepaidPaise)) {
        throw new Refusal('fill_unconfirmed');
      }
      recordSale(work, caller.userId, booking, {
        product: booking.fuel,
        unit: booking.unit,
        quantity: reading.quantity ?? getFuelQuantity(booking, finalPaise),
        totalPaise: finalPaise,
        duePaise: Math.max(0, finalPaise - booking.prepaidPaise),
        refundPaise: Math.max(0, booking.prepaidPaise - finalPaise),
      });
      return completeFill(work, booking, finalPaise);
    }, purchaseId),

  'staff.booking.recordSwap': ({ caller, commit }, { purchaseId, oldPacks, newPacks }) =>
    commit(async (work) => {
      const booking = await redeemedBooking(work, caller, purchaseId);
      if (booking.type !== 'swap') throw new Refusal('not_found');
      const count = booking.packCount;
      if (oldPacks.length !== count || newPacks.length !== count) {
        throw new Refusal('wrong_pack_count', { count });
      }
      const repeatedId = findRepeatedPackId([...oldPacks, ...newPacks]);
      if (repeatedId) throw new Refusal('pack_repeated', { packId: repeatedId });
      recordSale(work, caller.userId, booking, {
        product: booking.packType,
        unit: 'pack',
        quantity: count,
        totalPaise: booking.quote.totalPaise - (booking.parkingPaise ?? 0),
        duePaise: 0,
        refundPaise: 0,
      });
      await completeSwap(work, booking, { oldPacks, newPacks });
      return counterView(work, purchaseId);
    }, purchaseId),

  'staff.booking.fail': ({ caller, commit }, { purchaseId, failure }) =>
    commit(async (work) => {
      const booking = await bookingToServe(work, caller, purchaseId);
      // Once a charger has been started, its meter decides the bill.
      if (booking.type === 'charge') requireAwaitingService(booking);
      else requireOpen(booking);
      await failBooking(work, booking, failure);
      return counterView(work, purchaseId);
    }, purchaseId),

  'staff.booking.waiveNoShow': ({ caller, commit }, { purchaseId }) =>
    commit(async (work) => {
      const { state, operatorId } = await bookingToServe(work, caller, purchaseId);
      if (!mayManage(caller, operatorId)) throw new Refusal('forbidden');
      const { keptPaise } = await work.need(purchases, purchaseId);
      if (state !== 'no_show' || keptPaise === 0) throw new Refusal('wrong_state', { state });
      await refundMore(work, purchaseId, keptPaise, 'support');
      return { refundPaise: keptPaise };
    }, purchaseId),

  'staff.fuel.setAvailable': ({ caller, commit }, { stationId, fuel, available }) =>
    commit(async (work) => {
      const station = requireServed(caller, await work.get(stations, stationId));
      if (station.source !== 'staff' || !station.fuels.some((offer) => offer.fuel === fuel)) {
        throw new Refusal('invalid_input', { field: 'fuel' });
      }
      const updatedAt = work.now;
      const fuels = station.fuels.map((offer) =>
        offer.fuel === fuel ? { ...offer, available, updatedAt } : offer,
      );
      markStation(work, work.put(stations, { ...station, fuels, unseen: false, updatedAt }));
      reviewBookings(work, stationId);
      return null;
    }, stationId),
};
