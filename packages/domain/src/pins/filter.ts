import { isOpenAt } from '../hours';
import type { Paise } from '../money';
import {
  fuels as commonestFirst,
  getCurrentReports,
  type Amenity,
  type Fuel,
  type FuelReports,
  type Plug,
  type SiteStatus,
} from '../stations';
import type { Instant } from '../time';
import type { OfferStatus, Pin, PinFuel, PinGun, PinPack } from './model';
import { priceAt } from './price';

/** What a vehicle can take. */
export interface Fit {
  plugs: Plug[];
  fuels: Fuel[];
  packType: string | null;
}

/** An empty list, zero, false and null each let everything through. */
export interface StationFilter {
  plugs: Plug[];
  minPowerKw: number;
  fuels: Fuel[];
  swap: boolean;
  freeNow: boolean;
  openNow: boolean;
  bookable: boolean;
  /** A station must have all of them. */
  amenities: Amenity[];
  fit: Fit | null;
  /** The driver's usual vehicle. Unlike `fit`, it hides no station and changes no status. */
  preferredFit: Fit | null;
}

export const noFilter: StationFilter = {
  plugs: [],
  minPowerKw: 0,
  fuels: [],
  swap: false,
  freeNow: false,
  openNow: false,
  bookable: false,
  amenities: [],
  fit: null,
  preferredFit: null,
};

export type PriceUnit = 'kwh' | 'pack' | PinFuel['unit'];

interface Offers {
  guns: PinGun[];
  fuels: PinFuel[];
  packs: PinPack[];
}

/** How a station stands for one driver: only what matches their filter counts. */
export interface Standing extends Offers {
  status: SiteStatus;
  /** It is available, and what is available fits the driver's usual vehicle. */
  isUsable: boolean;
  /** Counted per EVSE. */
  chargers: { free: number; total: number };
  /** How many guns, fuels and packs match in all. */
  offers: number;
  /** What a pin and a card describe: the offers with the best status, preferring those that fit. */
  featured: Offers;
  /** Of `featured`, taxes included. */
  price: { paise: Paise; per: PriceUnit } | null;
  /** The current reports on a featured fuel. */
  reports: (FuelReports & { fuel: Fuel }) | null;
}

const allows = <Item>(wanted: Item[], item: Item) => wanted.length === 0 || wanted.includes(item);

export function wantsGun(filter: StationFilter, gun: Pick<PinGun, 'plug' | 'powerKw'>): boolean {
  return allows(filter.plugs, gun.plug) && gun.powerKw >= filter.minPowerKw;
}

/** Wanted, and it fits the vehicle if the filter names one. */
export function suitsGun(filter: StationFilter, gun: Pick<PinGun, 'plug' | 'powerKw'>): boolean {
  return wantsGun(filter, gun) && (!filter.fit || filter.fit.plugs.includes(gun.plug));
}

export function wantsFuel(filter: StationFilter, fuel: Fuel): boolean {
  return allows(filter.fuels, fuel);
}

/** The one fuel that the driver is looking for, if known: CNG for a vehicle that also takes petrol. */
export function getMainFuel(filter: StationFilter): Fuel | undefined {
  if (filter.fuels.length === 1) return filter.fuels[0];
  return (filter.fit ?? filter.preferredFit)?.fuels.find((fuel) => wantsFuel(filter, fuel));
}

/** Whether it names a connector, a power or a fuel. */
export function asksForEquipment(filter: StationFilter): boolean {
  return filter.plugs.length > 0 || filter.minPowerKw > 0 || filter.fuels.length > 0;
}

/** Whether it asks for something that a stored cluster cannot tell. */
export function needsPins(filter: StationFilter): boolean {
  const { swap, freeNow, openNow, bookable, amenities, fit } = filter;
  return swap || freeNow || openNow || bookable || amenities.length > 0 || fit !== null;
}

const bestFirst = ['available', 'busy', 'unknown', 'offline'] as const;

const isOpen = (pin: Pin, now: Instant) => isOpenAt(pin.hours, now, pin.timeZone);

function lowest(offers: { pricePaise: Paise | null }[], per: PriceUnit): Standing['price'] {
  const prices = offers.map((offer) => offer.pricePaise).filter((price) => price !== null);
  return prices.length > 0 ? { paise: Math.min(...prices), per } : null;
}

/** One fuel's price says nothing of another's, so this is the first priced fuel's. */
function getPumpPrice(offers: PinFuel[]): Standing['price'] {
  const first = offers.find((offer) => offer.pricePaise !== null);
  return first ? lowest([first], first.unit) : null;
}

function getBestStatus({ guns, fuels, packs }: Offers): OfferStatus | undefined {
  const offers = [...guns, ...fuels, ...packs];
  return bestFirst.find((status) => offers.some((offer) => offer.status === status));
}

function selectByStatus({ guns, fuels, packs }: Offers, status: OfferStatus | undefined): Offers {
  const hasStatus = (offer: { status: OfferStatus }) => offer.status === status;
  return {
    guns: guns.filter(hasStatus),
    fuels: fuels.filter(hasStatus),
    packs: packs.filter(hasStatus),
  };
}

/** The result is in the order of `names`. */
function selectFuels(offers: PinFuel[], names: readonly Fuel[]): PinFuel[] {
  return names.flatMap((name) => offers.filter(({ fuel }) => fuel === name));
}

function selectFitting({ guns, fuels, packs }: Offers, fit: Fit): Offers {
  return {
    guns: guns.filter(({ plug }) => fit.plugs.includes(plug)),
    fuels: selectFuels(fuels, fit.fuels),
    packs: packs.filter(({ packType }) => packType === fit.packType),
  };
}

/** Those of the fuel with the longest wait, so that a card never understates it. */
function findReports(offers: PinFuel[], now: Instant): Standing['reports'] {
  const [longest] = offers
    .map((offer) => ({ fuel: offer.fuel, ...getCurrentReports(offer, now) }))
    .filter(({ queue, pressure }) => queue ?? pressure)
    .sort((a, b) => (b.queue?.value ?? -1) - (a.queue?.value ?? -1));
  return longest ?? null;
}

/** The one rule behind a pin's colour, its card and Station Detail. */
export function standingOf(pin: Pin, filter: StationFilter, now: Instant): Standing {
  const { fit, preferredFit } = filter;
  const chargers = { free: 0, total: 0 };
  const guns = pin.chargers.flatMap((group) => {
    const wanted = group.guns.filter((gun) => suitsGun(filter, gun));
    if (wanted.length > 0) chargers.total += group.count;
    if (wanted.some((gun) => gun.status === 'available')) chargers.free += group.count;
    return wanted;
  });
  const fuels = selectFuels(pin.fuels, fit?.fuels ?? commonestFirst).filter(({ fuel }) =>
    wantsFuel(filter, fuel),
  );
  const packs = pin.packs.filter(
    ({ packType }) => !asksForEquipment(filter) && (!fit || fit.packType === packType),
  );
  const matching = { guns, fuels, packs };
  const bestStatus = getBestStatus(matching);
  const status =
    !pin.listed && !isOpen(pin, now) ? 'closed' : (bestStatus ?? pin.fleet ?? 'unknown');

  const fitting = preferredFit ? selectFitting(matching, preferredFit) : matching;
  const fittingStatus = getBestStatus(fitting);
  const featured =
    fittingStatus && fittingStatus !== 'offline'
      ? selectByStatus(fitting, fittingStatus)
      : selectByStatus(matching, bestStatus);
  const gunPrices = featured.guns.map(({ prices }) => ({ pricePaise: priceAt(prices, now) }));
  const mainFuel = getMainFuel(filter);
  const queuedFuels = featured.fuels.filter(({ fuel }) => !mainFuel || fuel === mainFuel);
  const isServing = status !== 'closed' && status !== 'offline';
  return {
    status,
    // A hub with only vehicles to rent has no offer that could fail to fit.
    isUsable: status === 'available' && (!bestStatus || fittingStatus === 'available'),
    chargers,
    ...matching,
    offers: guns.length + fuels.length + packs.length,
    featured,
    price:
      lowest(gunPrices, 'kwh') ?? lowest(featured.packs, 'pack') ?? getPumpPrice(featured.fuels),
    reports: isServing ? findReports(queuedFuels, now) : null,
  };
}

export interface Match {
  pin: Pin;
  standing: Standing;
}

export const hasSwap = ({ kind, packs }: Pin) => kind === 'swap' || packs.length > 0;

function passes({ pin, standing }: Match, filter: StationFilter, now: Instant): boolean {
  if (standing.offers === 0 && (asksForEquipment(filter) || filter.fit || filter.freeNow))
    return false;
  if (filter.swap && !hasSwap(pin)) return false;
  if (!filter.amenities.every((amenity) => pin.amenities.includes(amenity))) return false;
  if (filter.freeNow && standing.status !== 'available') return false;
  // Hours that nobody has told us are no promise of an open gate.
  if (filter.openNow && !(pin.hours && isOpen(pin, now))) return false;
  return pin.bookable || !filter.bookable;
}

export function matchPins(pins: Pin[], filter: StationFilter, now: Instant): Match[] {
  return pins
    .map((pin) => ({ pin, standing: standingOf(pin, filter, now) }))
    .filter((match) => passes(match, filter, now));
}
