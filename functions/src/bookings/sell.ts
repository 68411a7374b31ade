import {
  awaitsService,
  BOOKING_CODE_LENGTH,
  bookingTransitions,
  cellAt,
  getPackHoldStart,
  getPackResourceKey,
  isBroken,
  isReliable,
  nextLook,
  quoteBooking,
  resourcesFor,
  resourcesOf,
  slotProblem,
  spanOf,
  switchFor,
  type Booking,
  type BookingQuote,
  type QuoteFacts,
  type Slot,
} from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import { bookingPolicy } from '@urjapath/domain/policy';
import { getSlotResourceKey, isOverlapping, type Resource } from '@urjapath/domain/purchases';
import type { ParsedInputOf } from '@urjapath/domain/requests';
import { move } from '@urjapath/domain/states';
import { fullAddress } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import { ownVehicle } from '../accounts/records';
import { sessionDeadline } from '../charging/deadline';
import { holdOf } from '../charging/holds';
import { readCharger, readTariffAt } from '../charging/offers';
import type { Handlers } from '../core/call';
import { newReadableCode } from '../core/ids';
import { readLimitCounter, spend } from '../core/limits';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { buy } from '../purchases/buy';
import { readHoldHistory } from '../purchases/hold-history';
import type { Product } from '../purchases/product';
import { setOrderStatus } from '../purchases/status';
import { requireService } from '../settings/flags';
import { stations } from '../stations/records';
import { tellDriver } from './alerts';
import { findBookingShortage, readSlotDays, readStation, takeSlot } from './capacity';
import { claimCharger } from './charger';
import { bookingDeadline } from './deadline';
import { closeBooking } from './end';
import { findTripBookings } from './excuses';
import { holdDuePacks } from './packs';
import { bookings } from './records';
import { closeSwapRecord, swapDeadline } from './swaps';
import { review } from './trouble';

type Order = ParsedInputOf<'booking.buy'>;

async function readOffer(server: Server, order: Order): Promise<Omit<QuoteFacts, 'vehicle'>> {
  const { stationId, wanted, slotStart } = order;
  const service = switchFor(wanted.type);
  if (wanted.type === 'charge' && slotStart !== 'now') {
    const { station, connector } = await readCharger(server, { stationId, ...wanted });
    const [tariff] = await Promise.all([
      readTariffAt(server, connector, slotStart),
      requireService(server, station.operatorId, service),
    ]);
    return { station, connector, tariffs: tariff ? [tariff] : [] };
  }
  const station = await stations.read(server.db, stationId);
  if (!station) throw new Refusal('not_found');
  await requireService(server, station.operatorId, service);
  return { station, connector: null, tariffs: [] };
}

function getOrderSlot({ slotStart, slotMinutes }: Order, now: Instant): Slot {
  return { slotStart: slotStart === 'now' ? cellAt(now) : slotStart, slotMinutes };
}

/** Whether `order` is the driver's second try at `unpaid`, with changed details. */
function isRevisedOrder(order: Order, unpaid: Booking, now: Instant): boolean {
  return (
    unpaid.stationId === order.stationId &&
    unpaid.type === order.wanted.type &&
    unpaid.vehicleId === order.vehicleId &&
    isOverlapping(spanOf(unpaid), spanOf(getOrderSlot(order, now)))
  );
}

async function requireUnbookedStop(work: Work, userId: string, order: Order): Promise<void> {
  if (!order.tripId) return;
  const { slotStart } = getOrderSlot(order, work.now);
  const booked = (await findTripBookings(work, userId, order.tripId)).find(
    (stop) =>
      awaitsService(stop) &&
      !stop.trouble &&
      stop.stationId === order.stationId &&
      Math.abs(stop.slotStart - slotStart) <= bookingPolicy.sameStopWindow,
  );
  if (booked) throw new Refusal('stop_already_booked', { slotAt: booked.slotStart });
}

function listResources(booking: Booking, now: Instant): Resource[] {
  const { stationId } = booking;
  const span = spanOf(booking);
  const slots = resourcesOf(booking).map((name) => ({
    key: getSlotResourceKey(stationId, name),
    span,
  }));
  if (booking.type !== 'swap' || now < getPackHoldStart(booking)) return slots;
  const key = getPackResourceKey(stationId, booking.packType);
  return [...slots, { key, quantity: booking.packCount }];
}

export function newBooking(
  own: Pick<Booking, 'id' | 'userId' | 'tripId' | 'createdAt'> & Slot,
  { station, vehicle }: QuoteFacts,
  { service, bill, parkingPaise }: BookingQuote,
): Booking {
  const { name, lat, lng, timeZone } = station;
  return {
    ...own,
    ...service,
    code: newReadableCode(BOOKING_CODE_LENGTH),
    stationId: station.id,
    operatorId: station.operatorId,
    place: { name, address: fullAddress(station), lat, lng, timeZone },
    vehicleId: vehicle.id,
    parkingPaise,
    quote: bill,
    state: 'pending_payment',
    checkInUntil: own.slotStart + bookingPolicy.checkInClosesAfter,
    networkHold: 'none',
    packHold: 'none',
    moved: 'no',
    moveCount: 0,
    wasReliable: isReliable(station),
    trouble: null,
    excused: false,
    excuseReason: null,
    provisionalExcuseId: null,
    handoverAt: null,
    pumpPaise: null,
    failure: null,
    checkedInAt: null,
    servedFrom: null,
    dueAt: null,
  };
}

export const buyBooking: Handlers['booking.buy'] = async (call, order) => {
  const { userId } = call.caller;
  const { stationId, wanted, shown, tripId = null } = order;
  const offer = await readOffer(call.server, order);
  const { station, connector } = offer;
  const limitKey = `bookings ${userId}`;

  const prefetch = (work: Work) => [
    connector && holdOf(work, connector.evseKey),
    ownVehicle(work, userId, order.vehicleId),
    readLimitCounter(work, limitKey, bookingPolicy.bookingsPerDriver),
    readStation(work, { stationId, type: wanted.type }),
    readSlotDays(work, { stationId, ...getOrderSlot(order, work.now) }),
    ...resourcesFor(wanted.type, connector?.evseKey, order.parking).map((name) =>
      readHoldHistory(work, { key: getSlotResourceKey(stationId, name) }),
    ),
  ];

  async function validate(work: Work): Promise<void> {
    await requireUnbookedStop(work, userId, order);
    if (!connector) return;
    const hold = await holdOf(work, connector.evseKey);
    if (isBroken(station, { connector, hold }, work.now)) throw new Refusal('charger_broken');
  }

  async function createOffer(work: Work, id: string) {
    const slot = getOrderSlot(order, work.now);
    const [vehicle] = await Promise.all([
      ownVehicle(work, userId, order.vehicleId),
      spend(work, limitKey, bookingPolicy.bookingsPerDriver),
    ]);
    const context = { ...offer, vehicle };
    const quote = quoteBooking(context, { ...order, ...slot });
    const problem = slotProblem(
      station,
      slot,
      order.slotStart === 'now' ? slot.slotStart : work.now,
    );
    if (problem) throw new Refusal(problem);
    if (shown && (quote.bill.totalPaise > shown.totalPaise || quote.unitPaise > shown.unitPaise)) {
      throw new Refusal('booking_price_changed');
    }

    const booking = newBooking(
      { id, userId, tripId, createdAt: work.now, ...slot },
      context,
      quote,
    );
    work.create(bookings, booking);
    return {
      product: 'booking',
      kind: wanted.type === 'charge' ? 'charge_booking' : wanted.type,
      operatorId: station.operatorId,
      stationId,
      title: station.name,
      quote: quote.bill,
      vehicle,
      serviceAt: slot.slotStart,
      resources: listResources(booking, work.now),
    } as const;
  }

  return buy(call, order, createOffer, {
    product: 'booking',
    lockKey: stationId,
    maxUnpaid: bookingPolicy.maxUnpaid,
    prefetch,
    validate,
    replaces: async ({ id }, work) =>
      isRevisedOrder(order, await work.need(bookings, id), work.now),
  });
};

export const bookedSlot: Product = {
  async deliver(work, { id }) {
    const unpaid = await work.need(bookings, id);
    // A slot that was already under way gives the driver the usual time to arrive, from now.
    const arriveFrom = unpaid.slotStart < unpaid.createdAt ? work.now : unpaid.slotStart;
    const booking = {
      ...unpaid,
      state: move(bookingTransitions, unpaid.state, 'confirmed'),
      checkInUntil: arriveFrom + bookingPolicy.checkInClosesAfter,
    };
    work.put(bookings, { ...booking, dueAt: nextLook(booking, work.now) });
    await setOrderStatus(work, id, 'confirmed');
    if (booking.type === 'charge') await claimCharger(work, booking);
    await tellDriver(work, booking, 'booking_confirmed');
    await review(work, id);
  },

  async release(work, purchase) {
    const booking = await closeBooking(work, purchase);
    if (booking.state === 'expired') await tellDriver(work, booking, 'booking_expired');
  },

  async onSettled(work, purchase) {
    await closeBooking(work, purchase);
    await closeSwapRecord(work, purchase);
  },

  deadlines: [bookingDeadline, sessionDeadline, swapDeadline],

  inventory: {
    async findShortage(work, { id }) {
      const shortage = await findBookingShortage(work, await work.need(bookings, id));
      return shortage && new Refusal(shortage);
    },
    async acquire(work, { id }) {
      const booking = await work.need(bookings, id);
      await takeSlot(work, booking);
      await holdDuePacks(work, booking);
    },
  },
};
