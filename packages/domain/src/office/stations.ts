import { Refusal } from '../errors';
import { isBookingDisabled, type Operator } from '../flags';
import { createStationDefaults, type FuelOffer, type PackStock, type Station } from '../stations';
import { IST_ZONE, type Instant } from '../time';
import type { StationChanges } from './schemas';

type Change<Part extends keyof StationChanges> = NonNullable<StationChanges[Part]>;

/** Open round the clock, with nothing on sale yet. */
export function createStaffedStation(
  site: Pick<Station, 'id' | 'kind' | 'slotCapacity'> & Change<'location'>,
  operator: Operator,
  now: Instant,
): Station {
  return {
    ...site,
    source: 'staff',
    networkId: null,
    operatorId: operator.id,
    operatorName: operator.name,
    bookingDisabled: isBookingDisabled(operator, site.kind),
    timeZone: IST_ZONE,
    hours: { weekly: null, openings: [], closings: [] },
    ...createStationDefaults(),
    slotCapacity: site.kind === 'hub' ? 0 : site.slotCapacity,
    updatedAt: now,
  };
}

/** Replaces `old` with `next`, or appends `next`. A null `next` removes `old`. */
function replaceItem<Item>(items: Item[], old: Item | undefined, next: Item | null): Item[] {
  if (!next) return items.filter((item) => item !== old);
  return old ? items.map((item) => (item === old ? next : item)) : [...items, next];
}

function applyFuelPrice(offers: FuelOffer[], { fuel, pricePaise }: Change<'fuel'>, now: Instant) {
  const old = offers.find((offer) => offer.fuel === fuel);
  if (pricePaise === null) return replaceItem(offers, old, null);
  return replaceItem<FuelOffer>(offers, old, {
    fuel,
    pricePerUnit: (pricePaise / 100).toFixed(2),
    unit: fuel === 'cng' || fuel === 'h2' ? 'kg' : 'litre',
    available: old?.available ?? true,
    updatedAt: now,
  });
}

function applyPackPrice(packs: PackStock[], { packType, pricePaise }: Change<'pack'>) {
  const old = packs.find((stock) => stock.packType === packType);
  if (pricePaise !== null) {
    return replaceItem(packs, old, { ready: 0, held: 0, ...old, packType, pricePaise });
  }
  if (old && old.held > 0) throw new Refusal('packs_held', { count: old.held });
  return replaceItem(packs, old, null);
}

function applyPackStock(packs: PackStock[], { packType, ready }: Change<'stock'>) {
  const old = packs.find((stock) => stock.packType === packType);
  if (!old) throw new Refusal('invalid_input', { field: 'packType' });
  return replaceItem(packs, old, { ...old, ready });
}

/** A feed would overwrite any other edit, and a listed station sells nothing. */
export function isEditable({ source, kind }: Station, part: keyof StationChanges): boolean {
  if (source === 'listed') return part === 'location' || part === 'amenities';
  if (source !== 'staff') return source === 'network' && part === 'parking';
  if (part === 'fuel') return kind === 'fuel';
  if (part === 'pack' || part === 'stock') return kind === 'swap';
  return part !== 'slotCapacity' || kind !== 'hub';
}

export function applyStationChanges(
  station: Station,
  changes: StationChanges,
  now: Instant,
): Station {
  const parts = Object.keys(changes) as (keyof StationChanges)[];
  if (!parts.every((part) => isEditable(station, part))) throw new Refusal('station_not_editable');
  const { location, weekly, closedUntil, fuel, pack, stock, ...scalarFields } = changes;
  if (closedUntil && closedUntil <= now)
    throw new Refusal('invalid_input', { field: 'closedUntil' });

  const edited = { ...station, ...location, ...scalarFields };
  if (station.source !== 'staff') return edited;
  const hours = { weekly: null, openings: [], closings: [], ...station.hours };
  if (weekly !== undefined) edited.hours = { ...hours, weekly };
  if (closedUntil !== undefined) {
    const closings = closedUntil ? [{ from: now, until: closedUntil }] : [];
    edited.hours = { ...hours, ...edited.hours, closings };
  }
  if (fuel) edited.fuels = applyFuelPrice(edited.fuels, fuel, now);
  if (pack) edited.packs = applyPackPrice(edited.packs, pack);
  if (stock) edited.packs = applyPackStock(edited.packs, stock);
  return { ...edited, unseen: false, updatedAt: now };
}

/** Refreshes the timestamps of a station and its prices without changing any value. */
export function confirmStation(station: Station, updatedAt: Instant): Station {
  if (station.source !== 'staff') throw new Refusal('station_not_editable');
  const fuels = station.fuels.map((offer) => ({ ...offer, updatedAt }));
  return { ...station, fuels, unseen: false, updatedAt };
}
