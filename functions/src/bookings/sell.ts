import {
  BOOKING_CODE_LENGTH,
  cellAt,
  isBroken,
  isReliable,
  nextLook,
  quoteBooking,
  slotProblem,
  switchFor,
  bookingTransitions,
  type Booking,
  type BookingQuote,
  type QuoteFacts,
  type Slot,
} from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import { bookingPolicy, paymentPolicy } from '@urjapath/domain/policy';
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
import { spend } from '../core/limits';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { buy } from '../purchases/buy';
import type { Product } from '../purchases/product';
import { setOrderStatus } from '../purchases/status';
import { requireService } from '../settings/flags';
import { stations } from '../stations/records';
import { tellDriver } from './alerts';
import { countPacks, readSlotDays, takeSlot } from './capacity';
import { claimCharger } from './charger';
import { bookingDeadline } from './deadline';
import { closeBooking } from './end';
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

async function limitHolds(work: Work, userId: string, previousBookingAt: Instant | null) {
  const { maxUnpaid } = bookingPolicy;
  const isInUnpaidWindow = (createdAt: Instant) =>
    createdAt + paymentPolicy.unpaidWindow > work.now;
  // If even the latest booking is too old to be awaiting payment, no query is needed.
  if (previousBookingAt === null || !isInUnpaidWindow(previousBookingAt)) return;
  const unpaid = await work.find(bookings, (all) =>
    all.where('userId', '==', userId).where('state', '==', 'pending_payment'),
  );
  const holding = unpaid.filter(({ createdAt }) => isInUnpaidWindow(createdAt));
  if (holding.length >= maxUnpaid) throw new Refusal('too_many_unpaid', { count: maxUnpaid });
}

function newBooking(
  own: Pick<Booking, 'id' | 'userId' | 'createdAt'> & Slot,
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
    moved: 'no',
    wasReliable: isReliable(station),
    trouble: null,
    excused: false,
    failure: null,
    checkedInAt: null,
    servedFrom: null,
    dueAt: null,
  };
}

export const buyBooking: Handlers['booking.buy'] = async (call, order) => {
  const { userId } = call.caller;
  const { stationId, wanted, shown } = order;
  const offer = await readOffer(call.server, order);

  async function holdAndQuote(work: Work, id: string) {
    const immediate = order.slotStart === 'now';
    const slotStart = order.slotStart === 'now' ? cellAt(work.now) : order.slotStart;
    const slot = { slotStart, slotMinutes: order.slotMinutes };
    const [vehicle, station, { previousUseAt }] = await Promise.all([
      ownVehicle(work, userId, order.vehicleId),
      // Packs are counted on the station itself.
      wanted.type === 'swap' ? work.need(stations, stationId) : offer.station,
      spend(work, `bookings ${userId}`, bookingPolicy.bookingsPerDriver),
      offer.connector && holdOf(work, offer.connector.evseKey),
      readSlotDays(work, { stationId, ...slot }),
    ]);
    const facts = { ...offer, station, vehicle };
    const quote = quoteBooking(facts, { ...order, ...slot });
    const problem = slotProblem(station, slot, immediate ? slotStart : work.now);
    if (problem) throw new Refusal(problem);
    if (shown && (quote.bill.totalPaise > shown.totalPaise || quote.unitPaise > shown.unitPaise)) {
      throw new Refusal('booking_price_changed');
    }

    const booking = newBooking({ id, userId, createdAt: work.now, ...slot }, facts, quote);
    await takeSlot(work, booking, station);
    if (booking.type === 'swap') await countPacks(work, booking, 'hold');
    if (booking.type === 'charge') {
      const { connector } = booking;
      const hold = await holdOf(work, connector.evseKey);
      if (isBroken(station, { connector, hold }, work.now)) throw new Refusal('charger_broken');
    }
    await limitHolds(work, userId, previousUseAt);
    work.create(bookings, booking);
    return {
      product: 'booking',
      kind: wanted.type === 'charge' ? 'charge_booking' : wanted.type,
      operatorId: station.operatorId,
      stationId,
      title: station.name,
      quote: quote.bill,
      vehicle,
      serviceAt: slotStart,
    } as const;
  }

  return buy(call, order, holdAndQuote, {
    product: 'booking',
    lockKey: stationId,
    replaces: () => false,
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
};
