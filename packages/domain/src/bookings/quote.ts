import { prepaidFor } from '../charging';
import { Refusal } from '../errors';
import type { SiteService } from '../flags';
import {
  emptyBill,
  flatBill,
  joinBills,
  makeBill,
  toPaise,
  toRupees,
  type Bill,
  type Paise,
} from '../money';
import { bookingPolicy, chargingPolicy } from '../policy';
import {
  getStartBlocker,
  type Connector,
  type Fuel,
  type PackStock,
  type Station,
} from '../stations';
import { estimateBill, pickTariff, priceSummary, type Tariff } from '../tariffs';
import type { Instant } from '../time';
import { powerTakenKw, takesFuel, takesPack, takesPlug, type Vehicle } from '../vehicles';
import type { BookingType, Service, Slot } from './model';
import { fitMinutes } from './slots';
import { getPackHoldStart } from './terms';

export type FuelAmount = { paise: Paise } | { quantity: number };

/** What a driver asks for. A charge with no amount prepays its estimate. */
export type Wanted =
  | { type: 'charge'; connectorId: string; amountPaise?: Paise }
  | { type: 'fuel'; fuel: Fuel; amount: FuelAmount }
  | { type: 'parking' }
  | { type: 'swap' };

export interface BookingOrder extends Slot {
  wanted: Wanted;
  parking: boolean;
}

export interface QuoteFacts {
  station: Station;
  vehicle: Vehicle;
  /** For a charge, the connector and its tariffs. */
  connector: Connector | null;
  tariffs: Tariff[];
}

interface ServiceQuote {
  service: Service;
  bill: Bill;
  /** The price of a kWh, litre, kilogram or pack, with its taxes. */
  unitPaise: Paise;
}

export type BookingQuote = ServiceQuote & { parkingPaise: Paise | null };

/** The operator's switch that covers a type of booking. */
export function switchFor(type: BookingType): SiteService {
  return type === 'swap' ? 'swap' : 'booking';
}

/** Somebody must stand behind a station, and have been heard from, for it to take bookings. */
export function takesBookings(station: Station, type: BookingType): boolean {
  if (station.source === 'listed' || station.unseen) return false;
  if (type === 'parking') return (station.parking?.capacity ?? 0) > 0;
  return type === 'charge' || station.slotCapacity > 0;
}

export function chargePlan(vehicle: Vehicle, connector: Connector, slot: Slot) {
  const powerKw = powerTakenKw(vehicle, connector);
  const kwh = Math.min((powerKw * slot.slotMinutes) / 60, vehicle.batteryKwh ?? Infinity);
  return { startAt: slot.slotStart, powerKw, energyWh: Math.round(kwh * 1000) };
}

function suggestedPrepaid({ totalPaise }: Bill): Paise {
  const { minPrepaidPaise, maxPrepaidPaise } = chargingPolicy;
  return Math.min(Math.max(Math.ceil(totalPaise / 100) * 100, minPrepaidPaise), maxPrepaidPaise);
}

function quoteCharge(facts: QuoteFacts, slot: Slot, amountPaise?: Paise): ServiceQuote {
  const { station, vehicle, connector, tariffs } = facts;
  if (!connector) throw new Refusal('not_bookable');
  const blocker = getStartBlocker(connector);
  if (blocker) throw new Refusal(blocker);
  if (!takesPlug(vehicle, connector.standard)) throw new Refusal('vehicle_incompatible');
  const tariff = pickTariff(tariffs, slot.slotStart);
  if (!tariff) throw new Refusal('charger_unpriced');

  const plan = chargePlan(vehicle, connector, slot);
  const paise = amountPaise ?? suggestedPrepaid(estimateBill(tariff, plan, station.timeZone));
  const prepaidPaise = prepaidFor(tariff, { paise }, plan, station.timeZone);
  return {
    service: { type: 'charge', connector, tariff, prepaidPaise },
    bill: flatBill('prepaid_charging', prepaidPaise, chargingPolicy.gstPercent),
    unitPaise: priceSummary(tariff, plan, station.timeZone).perKwhPaise,
  };
}

type FuelService = Extract<Service, { type: 'fuel' }>;

/** Litres or kilograms, to two decimals. */
export function getFuelQuantity({ pricePaise }: FuelService, amount: Paise): number {
  return Math.round((amount * 100) / pricePaise) / 100;
}

export function fuelBill(service: FuelService, amount: Paise): Bill {
  const { fuel, unit, pricePaise } = service;
  return makeBill([
    {
      code: 'fuel',
      unit,
      quantity: getFuelQuantity(service, amount),
      unitPrice: toRupees(pricePaise).toFixed(),
      gstPercent: bookingPolicy.fuelGstPercent[fuel],
      rupees: toRupees(amount),
      taxIncluded: true,
    },
  ]);
}

function quoteFuel({ station, vehicle }: QuoteFacts, fuel: Fuel, amount: FuelAmount): ServiceQuote {
  if (!takesFuel(vehicle, fuel)) throw new Refusal('vehicle_incompatible');
  const offer = station.fuels.find((sold) => sold.fuel === fuel);
  if (!offer?.available) throw new Refusal('fuel_unavailable');
  const pricePaise = toPaise(offer.pricePerUnit ?? 0);
  if (pricePaise === 0) throw new Refusal('fuel_unpriced');

  const prepaidPaise =
    'paise' in amount ? amount.paise : toPaise(toRupees(pricePaise).times(amount.quantity));
  const { minFuelPaise: minPaise, maxFuelPaise: maxPaise } = bookingPolicy;
  if (prepaidPaise < minPaise || prepaidPaise > maxPaise) {
    throw new Refusal('amount_out_of_range', { minPaise, maxPaise });
  }
  const service: FuelService = { type: 'fuel', fuel, unit: offer.unit, pricePaise, prepaidPaise };
  return { service, bill: fuelBill(service, prepaidPaise), unitPaise: pricePaise };
}

/** The station's stock of a vehicle's packs, and whether enough are free for a whole swap. */
export function packsFor(station: Pick<Station, 'packs'>, vehicle: Vehicle) {
  const stock = station.packs.find(({ packType }) => takesPack(vehicle, packType));
  const packCount = vehicle.swapPackCount ?? 1;
  return stock && { ...stock, packCount, enough: freePacks(stock) >= packCount };
}

export function freePacks({ ready, held }: PackStock): number {
  return Math.max(0, ready - held);
}

export const getPackResourceKey = (stationId: string, packType: string) =>
  `packs ${stationId} ${packType}`;

type SwapService = Extract<Service, { type: 'swap' }>;

/** Whether a swap is due to hold its packs and too few are free. A later swap needs none yet. */
export function isShortOfPacks(
  station: Pick<Station, 'packs'>,
  swap: Slot & Omit<SwapService, 'type'>,
  now: Instant,
): boolean {
  if (now < getPackHoldStart(swap)) return false;
  const stock = station.packs.find(({ packType }) => packType === swap.packType);
  return !stock || freePacks(stock) < swap.packCount;
}

function quoteSwap({ station, vehicle }: QuoteFacts): ServiceQuote {
  const packs = packsFor(station, vehicle);
  if (!packs) throw new Refusal('vehicle_incompatible');
  const { packType, packCount, pricePaise } = packs;
  const bill = makeBill([
    {
      code: 'swap',
      unit: 'pack',
      quantity: packCount,
      gstPercent: bookingPolicy.swapGstPercent,
      rupees: toRupees(pricePaise).times(packCount),
      taxIncluded: true,
    },
  ]);
  return { service: { type: 'swap', packType, packCount }, bill, unitPaise: pricePaise };
}

function quoteService(facts: QuoteFacts, { wanted, ...slot }: BookingOrder): ServiceQuote {
  switch (wanted.type) {
    case 'charge':
      return quoteCharge(facts, slot, wanted.amountPaise);
    case 'fuel':
      return quoteFuel(facts, wanted.fuel, wanted.amount);
    case 'swap':
      return quoteSwap(facts);
    case 'parking':
      return { service: wanted, bill: emptyBill, unitPaise: 0 };
  }
}

export function parkingBill(feePaise: Paise | null): Bill {
  if (feePaise === null) return emptyBill;
  return flatBill('parking', feePaise, bookingPolicy.parkingGstPercent);
}

/** Prices an order, or refuses it. The phone shows this, and the server charges it. */
export function quoteBooking(facts: QuoteFacts, order: BookingOrder): BookingQuote {
  const { station } = facts;
  const { type } = order.wanted;
  if (!takesBookings(station, type)) throw new Refusal('not_bookable');
  if (order.slotMinutes !== fitMinutes(type, order.slotMinutes)) {
    throw new Refusal('invalid_input', { field: 'slotMinutes' });
  }
  const parks = order.parking || type === 'parking';
  if (parks && !station.parking) throw new Refusal('parking_full');

  const parkingPaise = parks && station.parking ? station.parking.feePaise : null;
  const quote = quoteService(facts, order);
  return { ...quote, parkingPaise, bill: joinBills(quote.bill, parkingBill(parkingPaise)) };
}
