import { currentOf } from '../locations';
import type { Paise } from '../money';
import { priceAt, type Pin, type PinGun } from '../pins';
import { tripPolicy } from '../policy';
import type { Instant } from '../time';
import type { StopWarning, TripStation, TripVehicle } from '../trips';
import { fitOf, powerTakenKw } from '../vehicles';
import { minutesTo, type Battery, type Curve } from './battery';

export type Penalties = Record<keyof typeof tripPolicy.penaltyMinutes, number>;

/** A charge or a swap that one vehicle can get at one station. */
export interface Offer {
  pin: Pin;
  /** Null for a swap. */
  gun: PinGun | null;
  /** The power that the vehicle takes. */
  kw: number;
  curve: Curve;
  /** The most range that the vehicle can leave with. */
  fullKm: number;
  /** What the stop takes, apart from charging. */
  minutes: number;
  bookable: boolean;
  /** For the station itself, wherever the route runs. */
  penalty: number;
}

function doubtAbout({ reliability }: Pin) {
  if (reliability === null) return 'unrated';
  return reliability < tripPolicy.reliableFrom ? 'unreliable' : null;
}

const isWorking = (gun: PinGun) => gun.status !== 'offline';
const isBookable = (pin: Pin, gun: PinGun | null) => pin.bookable && gun?.prices.length !== 0;

/** A few stations among which is the best offer for any vehicle. */
export function oneOfEachSort(pins: Pin[]): Pin[] {
  const sorts = new Map<string, Pin>();
  for (const pin of pins) {
    const add = (what: string, gun: PinGun | null) =>
      sorts.set(`${what} ${isBookable(pin, gun)} ${doubtAbout(pin)}`, pin);
    for (const { guns } of pin.chargers) {
      for (const gun of guns) if (isWorking(gun)) add(`${gun.plug} ${gun.powerKw}`, gun);
    }
    for (const pack of pin.packs) if (pack.free > 0) add(pack.packType, null);
  }
  return [...new Set(sorts.values())];
}

/** Returns what a station has for the vehicle: a swap, its fastest working gun, both or neither. */
export function offersFor(vehicle: TripVehicle, battery: Battery, penalties: Penalties) {
  const { plugs, packType } = fitOf(vehicle);
  const limits = {
    maxAcKw: vehicle.maxAcKw ?? vehicle.batteryKwh * tripPolicy.assumedKwPerKwh.AC,
    maxDcKw: vehicle.maxDcKw ?? vehicle.batteryKwh * tripPolicy.assumedKwPerKwh.DC,
  };
  const curves = new Map<number, Curve>([[0, []]]);

  function offerOf(pin: Pin, gun: PinGun | null, kw: number): Offer {
    const curve = curves.get(kw) ?? battery.curveAt(kw);
    curves.set(kw, curve);
    const bookable = isBookable(pin, gun);
    const doubt = doubtAbout(pin);
    return {
      pin,
      gun,
      kw,
      curve,
      fullKm: battery.rangeAt(gun ? 100 : tripPolicy.swapPercent),
      minutes: tripPolicy.stopMinutes[gun ? 'charge' : 'swap'],
      bookable,
      penalty: (doubt ? penalties[doubt] : 0) + (bookable ? 0 : penalties.unbookable),
    };
  }

  return (pin: Pin): Offer[] => {
    let best: PinGun | null = null;
    let bestKw = 0;
    for (const { guns } of pin.chargers) {
      for (const gun of guns) {
        if (!plugs.includes(gun.plug) || !isWorking(gun)) continue;
        const current = currentOf(gun.plug, 'AC');
        const powerKw = gun.powerKw || tripPolicy.assumedChargerKw[current];
        const kw = powerTakenKw(limits, { current, powerKw });
        if (kw < bestKw || (kw === bestKw && best?.prices.length)) continue;
        best = gun;
        bestKw = kw;
      }
    }
    const swaps = pin.packs.some((pack) => pack.packType === packType && pack.free > 0);
    const offers = swaps ? [offerOf(pin, null, 0)] : [];
    if (best) offers.push(offerOf(pin, best, bestKw));
    return offers;
  };
}

/** The least that a kilometre of range can cost here, with the stop's own time and penalty. */
export function leastMinutesPerKm({ curve, fullKm, minutes, penalty }: Offer): number {
  const upTo = (km: number) =>
    km > 0 ? (minutes + penalty + minutesTo(curve, km) - minutesTo(curve, 0)) / km : Infinity;
  return curve.reduce((least, { kneeKm }) => Math.min(least, upTo(kneeKm)), upTo(fullKm));
}

export function costOf(
  { pin, gun }: Offer,
  vehicle: TripVehicle,
  kwh: number,
  at: Instant,
): Paise | null {
  const pack = pin.packs.find(({ packType }) => packType === vehicle.swapPackType);
  const price = gun ? priceAt(gun.prices, at) : (pack?.pricePaise ?? null);
  return price === null ? null : Math.round(price * (gun ? kwh : (vehicle.swapPackCount ?? 1)));
}

export function warningsOf({ pin, bookable }: Offer, detourKm: number): StopWarning[] {
  const doubt = doubtAbout(pin);
  const warnings: StopWarning[] = doubt ? [doubt] : [];
  if (detourKm > tripPolicy.nearRouteKm) warnings.push('off_route');
  if (!bookable) warnings.push('unbookable');
  return warnings;
}

export function stationOf({ pin, gun, bookable }: Offer): TripStation {
  const { id, name, address, lat, lng } = pin;
  return {
    id,
    name,
    address,
    lat,
    lng,
    bookable,
    gun: gun && { standard: gun.plug, powerKw: gun.powerKw },
  };
}
