import {
  cancelTerms,
  cellAt,
  fuelBill,
  getFuelQuantity,
  noShowFee,
  quoteBooking,
  type Booking,
  type Wanted,
} from '@urjapath/domain/bookings';
import { createSession, withUsage } from '@urjapath/domain/charging';
import { emptyBill, flatBill } from '@urjapath/domain/money';
import { chargingPolicy } from '@urjapath/domain/policy';
import { affordableEnergyWh } from '@urjapath/domain/tariffs';
import { DAY, HOUR, MINUTE, type Instant } from '@urjapath/domain/time';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { counterSales } from '@urjapath/functions/bookings/counter';
import { bookings } from '@urjapath/functions/bookings/records';
import { newBooking } from '@urjapath/functions/bookings/sell';
import { sessions } from '@urjapath/functions/charging/records';
import { newId } from '@urjapath/functions/core/ids';
import type { Settlement } from '@urjapath/functions/purchases/settle';
import type { Dice } from '../dice';
import type { DocumentSet } from './documents';
import { addSettledPurchase, buildPaidPurchase } from './purchases';
import type { BusySite } from './sites';

/** No order lasts longer, its refund included. */
export const MAX_ORDER_DURATION = 3 * HOUR;

const MAX_CHARGE_HOURS = 2;
const VEHICLE_LIMIT_KW = 30;

export interface OrderContext {
  documents: DocumentSet;
  random: Dice;
  providers: { id: string; name: string }[];
  /** By station id: the attendant whose shift totals get its fills. */
  attendantIds: Record<string, string>;
  /** Nothing happens after it. */
  endAt: Instant;
}

type OrderFields = Omit<
  Parameters<typeof buildPaidPurchase>[0],
  'operatorId' | 'stationId' | 'title'
>;

function addPurchase(
  { documents, random, providers, endAt }: OrderContext,
  site: BusySite,
  order: OrderFields,
  outcome: Settlement & { closedAt: Instant },
): void {
  const { id: stationId, operatorId, name: title } = site.station;
  const paid = buildPaidPurchase(
    { ...order, operatorId, stationId, title },
    random.pick(providers),
  );
  const refundAt = outcome.closedAt + random.between(1, 4) * DAY;
  const hasGoodwill = random.chance(0.03) && refundAt + HOUR < endAt;
  addSettledPurchase(
    documents,
    paid,
    { ...outcome, goodwillAt: hasGoodwill ? refundAt : null },
    site,
  );
}

function addCharge(context: OrderContext, site: BusySite, startAt: Instant): void {
  const { documents, random } = context;
  const { station } = site;
  const { connector, tariff } = random.pick(site.chargers);
  const id = newId();
  const prepaidPaise = random.pick([200_00, 300_00, 500_00, 500_00, 800_00]);
  const quote = flatBill('prepaid_charging', prepaidPaise, chargingPolicy.gstPercent);
  const order = {
    id,
    product: 'charge',
    kind: 'charge',
    quote,
    createdAt: startAt,
    hasSession: true,
  } as const;
  const terms = { id, userId: null, station, connector, tariff, prepaidPaise };
  const session = { ...createSession(terms, startAt), startSentAt: startAt };

  if (random.chance(0.03)) {
    const closedAt = startAt + chargingPolicy.startTimeout;
    documents.put(sessions, {
      ...session,
      status: 'failed',
      failure: 'timeout',
      endedAt: closedAt,
    });
    const outcome = {
      bill: emptyBill,
      status: 'failed',
      reason: 'not_delivered',
      closedAt,
    } as const;
    return addPurchase(context, site, order, outcome);
  }

  const powerKw = Math.min(connector.powerKw, VEHICLE_LIMIT_KW);
  const affordableWh = affordableEnergyWh(
    tariff,
    prepaidPaise,
    { startAt, powerKw },
    station.timeZone,
  );
  // A share above 100 is a charge that overshot its prepayment.
  const energyWh = Math.round(
    Math.min(
      ((affordableWh ?? Infinity) * random.between(50, 102)) / 100,
      powerKw * 1000 * MAX_CHARGE_HOURS,
    ),
  );
  const closedAt = startAt + Math.round((energyWh / 1000 / powerKw) * HOUR);
  const { metered: bill } = documents.put(sessions, {
    ...withUsage(session, { startAt, endAt: closedAt, energyWh, periods: [] }),
    status: 'completed',
    stopReason: 'driver',
    startedAt: startAt,
    readingAt: closedAt,
    endedAt: closedAt,
  });
  addPurchase(context, site, order, { bill, status: 'completed', reason: 'unused', closedAt });
}

/** A booking of one of the station's fuels or packs, for a vehicle that takes it. */
function buildBooking(random: Dice, { station, operator }: BusySite, slotStart: Instant): Booking {
  // An operator without a GSTIN sells only what is outside GST, so that no invoice is pending.
  const fuels = station.fuels
    .map(({ fuel }) => fuel)
    .filter(
      (fuel) => fuel === 'petrol' || fuel === 'cng' || (operator.legal && random.chance(0.2)),
    );
  const fuel = station.kind === 'fuel' ? random.pick(fuels) : null;
  const vehicle: Vehicle = {
    id: '',
    label: '',
    plate: '',
    kind: fuel ?? 'ev',
    body: fuel ? 'car' : 'three_wheeler',
    connectorTypes: [],
    batteryKwh: null,
    maxAcKw: null,
    maxDcKw: null,
    kwhPerKm: null,
    swapPackType: fuel ? null : random.pick(station.packs).packType,
    swapPackCount: fuel ? null : random.between(1, 2),
  };
  const service: Wanted = fuel
    ? { type: 'fuel', fuel, amount: { paise: random.between(3, 20) * 100_00 } }
    : { type: 'swap' };
  // A fuel that has run out today was on sale then.
  const stocked = {
    ...station,
    fuels: station.fuels.map((offer) => ({ ...offer, available: true })),
  };
  const context = { station: stocked, vehicle, connector: null, tariffs: [] };
  const slot = { slotStart, slotMinutes: 15 };
  const quote = quoteBooking(context, { ...slot, wanted: service, parking: false });
  const createdAt = slotStart - random.between(70, 300) * MINUTE;
  return newBooking({ id: newId(), userId: '', tripId: null, createdAt, ...slot }, context, quote);
}

function pickBookingOutcome(random: Dice, booking: Booking) {
  const { slotStart } = booking;
  if (random.chance(0.04)) {
    const closedAt = booking.checkInUntil + MINUTE;
    return { bill: noShowFee(booking), status: 'no_show', reason: 'no_show', closedAt } as const;
  }
  if (random.chance(0.06)) {
    const closedAt = slotStart - random.between(40, 69) * MINUTE;
    const { fee: bill } = cancelTerms(booking, closedAt);
    return { bill, status: 'cancelled', reason: 'cancelled', closedAt } as const;
  }
  const isTankFull = booking.type === 'fuel' && random.chance(0.25);
  const bill = isTankFull
    ? fuelBill(booking, (booking.prepaidPaise * random.between(60, 95)) / 100)
    : booking.quote;
  return { bill, status: 'completed', reason: 'unused', closedAt: slotStart + 6 * MINUTE } as const;
}

function addBooking(context: OrderContext, site: BusySite, startAt: Instant): void {
  const { documents, random, attendantIds } = context;
  const booking = buildBooking(random, site, cellAt(startAt));
  const { id, stationId, quote, createdAt, slotStart } = booking;
  const outcome = pickBookingOutcome(random, booking);
  const servedFrom = outcome.status === 'completed' ? slotStart : null;
  documents.put(bookings, {
    ...booking,
    state: outcome.status,
    checkedInAt: servedFrom,
    servedFrom,
  });
  const kind = booking.type === 'fuel' ? 'fuel' : 'swap';
  addPurchase(
    context,
    site,
    { id, product: 'booking', kind, quote, createdAt, serviceAt: slotStart },
    outcome,
  );

  const attendantId = attendantIds[stationId];
  if (!attendantId || !servedFrom || booking.type !== 'fuel') return;
  const { totalPaise } = outcome.bill;
  documents.put(counterSales, {
    id,
    stationId,
    attendantId,
    at: outcome.closedAt,
    product: booking.fuel,
    unit: booking.unit,
    quantity: getFuelQuantity(booking, totalPaise),
    totalPaise,
    duePaise: 0,
    refundPaise: quote.totalPaise - totalPaise,
  });
}

export function addOrder(context: OrderContext, site: BusySite, startAt: Instant): void {
  if (site.station.kind === 'charging') addCharge(context, site, startAt);
  else addBooking(context, site, startAt);
}
