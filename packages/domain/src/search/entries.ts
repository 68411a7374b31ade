import { brandKey, brandNames } from '../brands';
import { hasSwap, type Pin } from '../pins';
import type { Fuel, Plug } from '../stations';
import { soundOf, wordsOf } from '../spelling';

/** Something that a station supplies. */
export type Supply = Plug | Fuel | 'swap';

/** What search knows of a station. It holds no status or price, so it seldom changes. */
export type StationEntry = Pick<
  Pin,
  'id' | 'kind' | 'listed' | 'name' | 'operatorName' | 'address' | 'lat' | 'lng'
> & { supplies: Supply[] };

export function getSearchEntry(pin: Pin): StationEntry {
  const { id, kind, listed, name, operatorName, address, lat, lng } = pin;
  const supplies = new Set<Supply>([
    ...pin.chargers.flatMap(({ guns }) => guns.map(({ plug }) => plug)),
    ...pin.fuels.map(({ fuel }) => fuel),
  ]);
  if (hasSwap(pin)) supplies.add('swap');
  return {
    id,
    kind,
    listed,
    name,
    operatorName,
    address,
    lat,
    lng,
    supplies: [...supplies].sort(),
  };
}

/** Some stations, indexed by their words. */
export interface Shard {
  entries: StationEntry[];
  /** Each word's sound, with the places in `entries` that have it. */
  sounds: [sound: string, places: number[]][];
  /** The `brandKey` of each operator. */
  operators: string[];
}

export function buildShard(entries: StationEntry[]): Shard {
  const operators = [...new Set(entries.map(({ operatorName }) => operatorName))];
  const brands = new Map(operators.map((name) => [name, [name, ...brandNames(name)].join(' ')]));
  const soundsOfWords = new Map<string, string>();
  const sounds = new Map<string, number[]>();
  entries.forEach(({ name, operatorName, address }, place) => {
    for (const word of wordsOf(`${name} ${brands.get(operatorName)} ${address}`)) {
      const sound = soundsOfWords.get(word) ?? soundOf(word);
      soundsOfWords.set(word, sound);
      const places = sounds.get(sound) ?? [];
      if (places[places.length - 1] !== place) places.push(place);
      sounds.set(sound, places);
    }
  });
  return { entries, sounds: [...sounds], operators: operators.map(brandKey) };
}

/** A station as it now is or, with `gone`, as it was when it left that position. */
export interface EntryChange {
  entry: StationEntry;
  gone: boolean;
}

/** A move is a leaving and an arrival, which may be told in either order. */
export function applyChanges(entries: StationEntry[], changes: EntryChange[]): StationEntry[] {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  for (const { entry, gone } of changes) {
    const known = byId.get(entry.id);
    if (!gone) byId.set(entry.id, entry);
    else if (known?.lat === entry.lat && known.lng === entry.lng) byId.delete(entry.id);
  }
  return [...byId.values()];
}
