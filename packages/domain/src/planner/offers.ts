import { currentOf } from '../locations';
import type { Paise } from '../money';
import { priceAt, type Pin, type PinFuel, type PinGun, type PinPack } from '../pins';
import { tripPolicy } from '../policy';
import type { Instant } from '../time';
import type { StopWarning, Trip, TripGoal, TripStation } from '../trips';
import { fitOf, powerTakenKw, type Vehicle } from '../vehicles';
import { minutesTo, type Battery, type Curve } from './battery';

export type Penalties = Record<keyof typeof tripPolicy.penaltyMinutes, number>;

type Supply =
  ({ type: 'charge' } & PinGun) | ({ type: 'swap' } & PinPack) | ({ type: 'fuel' } & PinFuel);

/** A charge, a swap or a fill that one vehicle can get at one station. */
export interface Offer {
  pin: Pin;
  supply: Supply;
  /** The power that the vehicle takes. Zero unless it charges. */
  kw: number;
  timeCurve: Curve;
  /** `timeCurve`, plus the price as minutes where the goal is the cheapest plan. */
  costCurve: Curve;
  priceMinutesPerKm: number;
  /** The most range that the vehicle can leave with. */
  fullKm: number;
  /** What the stop takes, apart from charging. */
  minutes: number;
  bookable: boolean;
  /** For the station itself, wherever the route runs. */
  penalty: number;
}

interface OfferContext {
  vehicle: Vehicle;
  trip: Trip;
  battery: Battery;
  goal: TripGoal;
  penalties: Penalties;
}

function doubtAbout({ reliability }: Pin) {
  if (reliability === null) return 'unrated';
  return reliability < tripPolicy.reliableFrom ? 'unreliable' : null;
}

const isWorking = ({ status }: PinGun | PinFuel) => status !== 'offline';

const countMissingAmenities = ({ amenities }: Pin) =>
  tripPolicy.preferredAmenities.filter((amenity) => !amenities.includes(amenity)).length;

/** Per kWh, pack, litre or kilogram. */
function getUnitPrice(supply: Supply, at: Instant): Paise | null {
  return supply.type === 'charge' ? priceAt(supply.prices, at) : supply.pricePaise;
}

/** A few stations among which is the best offer for any vehicle and goal. */
export function oneOfEachSort(pins: Pin[]): Pin[] {
  const sorts = new Map<string, Pin>();
  for (const pin of pins) {
    const add = (supplyKey: string) =>
      sorts.set(
        `${supplyKey} ${pin.bookable} ${doubtAbout(pin)} ${countMissingAmenities(pin)}`,
        pin,
      );
    for (const gun of pin.chargers.flatMap(({ guns }) => guns)) {
      if (isWorking(gun)) add(`${gun.plug} ${gun.powerKw} ${gun.prices.join()}`);
    }
    for (const pack of pin.packs) if (pack.free > 0) add(`${pack.packType} ${pack.pricePaise}`);
    for (const pump of pin.fuels) if (isWorking(pump)) add(`${pump.fuel} ${pump.pricePaise}`);
  }
  return [...new Set(sorts.values())];
}

/** Returns what a station has for the vehicle: its fuel, or a swap and its fastest working gun. */
function createSupplyFinder({ vehicle, trip }: OfferContext) {
  const { plugs, packType, fuels } = fitOf(vehicle);
  const batteryKwh = vehicle.batteryKwh ?? 0;
  const limits = {
    maxAcKw: vehicle.maxAcKw ?? batteryKwh * tripPolicy.assumedKwPerKwh.AC,
    maxDcKw: vehicle.maxDcKw ?? batteryKwh * tripPolicy.assumedKwPerKwh.DC,
  };

  return (pin: Pin): Pick<Offer, 'supply' | 'kw'>[] => {
    if (trip.tank) {
      const pump = pin.fuels.find((offer) => offer.fuel === fuels[0] && isWorking(offer));
      return pump ? [{ supply: { type: 'fuel', ...pump }, kw: 0 }] : [];
    }
    let best: PinGun | null = null;
    let bestKw = 0;
    for (const { guns } of pin.chargers) {
      for (const gun of guns) {
        if (!plugs.includes(gun.plug) || !isWorking(gun)) continue;
        const current = currentOf(gun.plug, 'AC');
        const powerKw = gun.powerKw || tripPolicy.assumedChargerKw[current];
        const kw = powerTakenKw(limits, { current, powerKw });
        if (kw < bestKw || (kw === bestKw && best && rankGun(gun) <= rankGun(best))) continue;
        best = gun;
        bestKw = kw;
      }
    }
    const supplies: Pick<Offer, 'supply' | 'kw'>[] = [];
    const pack = pin.packs.find((stock) => stock.packType === packType && stock.free > 0);
    if (pack) supplies.push({ supply: { type: 'swap', ...pack }, kw: 0 });
    if (best) supplies.push({ supply: { type: 'charge', ...best }, kw: bestKw });
    return supplies;
  };
}

/** Among equally fast guns, a priced one comes first, and then a free one. */
function rankGun({ prices, status }: PinGun): number {
  return (prices.length > 0 ? 2 : 0) + (status === 'available' ? 1 : 0);
}

export function createOfferFinder(context: OfferContext, representativePins: Pin[]) {
  const { trip, battery, goal, penalties } = context;
  const findSupplies = createSupplyFinder(context);
  const timeCurves = new Map<number, Curve>([[0, []]]);
  // An unpriced station counts as the dearest, or it would make any plan look cheap.
  const maxUnitPrice = (goal === 'cheapest' ? representativePins : [])
    .flatMap(findSupplies)
    .reduce((max, { supply }) => Math.max(max, getUnitPrice(supply, trip.departAt) ?? 0), 0);

  function getPriceMinutesPerUnit(supply: Supply): number {
    if (goal !== 'cheapest') return 0;
    return (
      (getUnitPrice(supply, trip.departAt) ?? maxUnitPrice) / tripPolicy.cheapestPaisePerMinute
    );
  }

  function getPenalty(pin: Pin, bookable: boolean): number {
    const doubt = doubtAbout(pin);
    return (
      (doubt ? penalties[doubt] : 0) +
      (bookable ? 0 : penalties.unbookable) +
      (trip.prefersAmenities ? countMissingAmenities(pin) * penalties.missingAmenity : 0) +
      (goal === 'fewest_stops' ? penalties.extraStop : 0)
    );
  }

  function createOffer(pin: Pin, supply: Supply, kw: number): Offer {
    const timeCurve = timeCurves.get(kw) ?? battery.curveAt(kw);
    timeCurves.set(kw, timeCurve);
    const isSwap = supply.type === 'swap';
    const isPriced =
      supply.type === 'charge' ? supply.prices.length > 0 : supply.pricePaise !== null;
    const bookable = pin.bookable && isPriced;
    const priceMinutes = getPriceMinutesPerUnit(supply);
    const priceMinutesPerKm = isSwap ? 0 : priceMinutes * battery.unitsPerKm;
    const priceKnee = { kneeKm: battery.rangeAt(0), slower: priceMinutesPerKm };
    const countsAsBreak = trip.breakHours !== null && supply.type !== 'charge';
    return {
      pin,
      supply,
      kw,
      timeCurve,
      costCurve: priceMinutesPerKm > 0 ? [priceKnee, ...timeCurve] : timeCurve,
      priceMinutesPerKm,
      fullKm: battery.rangeAt(isSwap ? tripPolicy.swapPercent : 100),
      minutes: countsAsBreak ? tripPolicy.breakMinutes : tripPolicy.stopMinutes[supply.type],
      bookable,
      penalty: getPenalty(pin, bookable) + (isSwap ? priceMinutes * battery.packCount : 0),
    };
  }

  return (pin: Pin): Offer[] =>
    findSupplies(pin).map(({ supply, kw }) => createOffer(pin, supply, kw));
}

/** The least that a kilometre of range can cost here, with the stop's own time and penalty. */
export function leastMinutesPerKm({ costCurve, fullKm, minutes, penalty }: Offer): number {
  const fixedCost = minutes + penalty - minutesTo(costCurve, 0);
  const upTo = (km: number) => (km > 0 ? (fixedCost + minutesTo(costCurve, km)) / km : Infinity);
  return costCurve.reduce((least, { kneeKm }) => Math.min(least, upTo(kneeKm)), upTo(fullKm));
}

export function calculateCost(
  { supply }: Offer,
  battery: Battery,
  gainKm: number,
  at: Instant,
): Paise | null {
  const price = getUnitPrice(supply, at);
  const units = supply.type === 'swap' ? battery.packCount : gainKm * battery.unitsPerKm;
  return price === null ? null : Math.round(price * units);
}

export function warningsOf({ pin, bookable }: Offer, detourKm: number): StopWarning[] {
  const doubt = doubtAbout(pin);
  const warnings: StopWarning[] = doubt ? [doubt] : [];
  if (detourKm > tripPolicy.nearRouteKm) warnings.push('off_route');
  if (!bookable) warnings.push('unbookable');
  return warnings;
}

export function toTripStation({ pin, supply, bookable }: Offer, at: Instant): TripStation {
  const { id, name, address, lat, lng, amenities } = pin;
  const paise = getUnitPrice(supply, at);
  const per =
    supply.type === 'fuel' ? supply.unit : ({ charge: 'kwh', swap: 'pack' } as const)[supply.type];
  return {
    id,
    name,
    address,
    lat,
    lng,
    bookable,
    amenities,
    status: supply.status,
    price: paise === null ? null : { paise, per },
    gun: supply.type === 'charge' ? { standard: supply.plug, powerKw: supply.powerKw } : null,
    fuel: supply.type === 'fuel' ? supply.fuel : null,
    packType: supply.type === 'swap' ? supply.packType : null,
  };
}
