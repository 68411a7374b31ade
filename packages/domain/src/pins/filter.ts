import { isOpenAt } from '../hours';
import type { Paise } from '../money';
import { fuels as commonestFirst, type Fuel, type Plug, type SiteStatus } from '../stations';
import type { Instant } from '../time';
import type { Pin, PinFuel, PinGun, PinPack } from './model';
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
  fit: Fit | null;
}

export const noFilter: StationFilter = {
  plugs: [],
  minPowerKw: 0,
  fuels: [],
  swap: false,
  freeNow: false,
  openNow: false,
  bookable: false,
  fit: null,
};

export type PriceUnit = 'kwh' | 'pack' | PinFuel['unit'];

/** How a station stands for one driver: only what matches their filter counts. */
export interface Standing {
  status: SiteStatus;
  /** Counted per EVSE. */
  chargers: { free: number; total: number };
  guns: PinGun[];
  fuels: PinFuel[];
  packs: PinPack[];
  /** How many guns, fuels and packs those are in all. */
  offers: number;
  /** Taxes included. */
  price: { paise: Paise; per: PriceUnit } | null;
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

/** Whether it names a connector, a power or a fuel. */
export function asksForEquipment(filter: StationFilter): boolean {
  return filter.plugs.length > 0 || filter.minPowerKw > 0 || filter.fuels.length > 0;
}

/** Whether it asks for something that a stored cluster cannot tell. */
export function needsPins(filter: StationFilter): boolean {
  return filter.swap || filter.freeNow || filter.openNow || filter.bookable || filter.fit !== null;
}

const bestFirst = ['available', 'busy', 'unknown', 'offline'] as const;

const isOpen = (pin: Pin, now: Instant) => isOpenAt(pin.hours, now, pin.timeZone);

function lowest(offers: { pricePaise: Paise | null }[], per: PriceUnit): Standing['price'] {
  const prices = offers.map((offer) => offer.pricePaise).filter((price) => price !== null);
  return prices.length > 0 ? { paise: Math.min(...prices), per } : null;
}

/** One fuel's price says nothing of another's, so this is the commonest fuel's. */
function pumpPrice(offers: PinFuel[]): Standing['price'] {
  const [first] = commonestFirst.flatMap((fuel) =>
    offers.filter((offer) => offer.fuel === fuel && offer.pricePaise !== null),
  );
  return first ? lowest([first], first.unit) : null;
}

/** The one rule behind a pin's colour, its card and Station Detail. */
export function standingOf(pin: Pin, filter: StationFilter, now: Instant): Standing {
  const { fit } = filter;
  const chargers = { free: 0, total: 0 };
  const guns = pin.chargers.flatMap((group) => {
    const wanted = group.guns.filter((gun) => suitsGun(filter, gun));
    if (wanted.length > 0) chargers.total += group.count;
    if (wanted.some((gun) => gun.status === 'available')) chargers.free += group.count;
    return wanted;
  });
  const fuels = pin.fuels.filter(
    ({ fuel }) => wantsFuel(filter, fuel) && (!fit || fit.fuels.includes(fuel)),
  );
  const packs = pin.packs.filter(
    ({ packType }) => !asksForEquipment(filter) && (!fit || fit.packType === packType),
  );
  const offers = [...guns, ...fuels, ...packs];
  const best = bestFirst.find((status) => offers.some((offer) => offer.status === status));
  const gunPrices = guns.map(({ prices }) => ({ pricePaise: priceAt(prices, now) }));
  return {
    status: !pin.listed && !isOpen(pin, now) ? 'closed' : (best ?? pin.fleet ?? 'unknown'),
    chargers,
    guns,
    fuels,
    packs,
    offers: offers.length,
    price: lowest(gunPrices, 'kwh') ?? lowest(packs, 'pack') ?? pumpPrice(fuels),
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
