import FlatQueue from 'flatqueue';
import { brandKey } from '../brands';
import { distanceKm, type Position } from '../geo';
import { townNames } from '../places/town-names';
import { searchPolicy } from '../policy/search';
import { soundOf, typedWords, Vocabulary, wordsOf, type Fit } from '../spelling';
import type { Shard, StationEntry } from './entries';

/** Stations are ordered by the sum of their words' costs, and only then by distance. */
const COSTS: Record<Fit, number> = { same: 1, start: 2, slip: 4, slips: 7 };
/** People type "Tata charging station near me", and mean Tata. */
const TRUE_OF_ANY_STATION = /^(ev|charging|chargers?|stations?|petrol|pumps?|bunk|near|me|in)$/;
const FURTHER_THAN_ANYWHERE_KM = 100_000;

interface Loaded extends Omit<Shard, 'sounds'> {
  sounds: Map<string, number[]>;
}

/** The sounds that one typed word may stand for, with their costs, the dearest first. */
type Readings = [sound: string, cost: number][];

/** For each station, what the words cost together. Zero where one of them is missing. */
function costsIn({ entries, sounds }: Loaded, words: Readings[]): Uint8Array {
  return words
    .map((readings) => {
      const costs = new Uint8Array(entries.length);
      for (const [sound, cost] of readings) sounds.get(sound)?.forEach((at) => (costs[at] = cost));
      return costs;
    })
    .reduce((sums, costs) => sums.map((sum, at) => (sum && costs[at] ? sum + costs[at] : 0)));
}

/** Finds stations that have every typed word in their name, operator or address. */
export class StationIndex {
  private readonly shards = new Map<string, Loaded>();
  /** It only grows. A word that no station has any longer finds nothing. */
  private readonly vocabulary = new Vocabulary();
  /** Addresses say Bangalore or Bengaluru, and a driver may type either, in any script. */
  private readonly townSounds = townNames().map(({ names }) =>
    names.map((name) => soundOf(wordsOf(name).join(''))),
  );

  /** Adds a shard, or replaces the one with that id. */
  load(id: string, shard: Shard): this {
    const sounds = new Map(shard.sounds);
    this.shards.set(id, { ...shard, sounds });
    this.vocabulary.add(sounds.keys());
    return this;
  }

  /** Exact names first, then whole words, beginnings and slips, and of equals the nearest. */
  search(text: string, near: Position): StationEntry[] {
    const words = typedWords(text);
    const letters = words.join('');
    if (letters.length < searchPolicy.shortestText) return [];
    const telling = words.filter((word) => !TRUE_OF_ANY_STATION.test(word));
    const readings = (telling.length > 0 ? telling : words).map((word) => this.readingsOf(word));
    const shards = [...this.shards.values()];
    // Whoever types "Indian Oil" wants the nearest one, not a far one that has no other name.
    const brand = brandKey(telling.join(' '));
    const isCommon = !brand || shards.some(({ operators }) => operators.includes(brand));
    const isExact = ({ name }: StationEntry) =>
      !isCommon &&
      name.length <= letters.length + 2 * words.length &&
      wordsOf(name).join('') === letters;

    const ranked = new FlatQueue<StationEntry>();
    for (const shard of shards) {
      const costs = costsIn(shard, readings);
      shard.entries.forEach((entry, at) => {
        if (!costs[at]) return;
        const rank = isExact(entry) ? 0 : costs[at];
        ranked.push(entry, rank * FURTHER_THAN_ANYWHERE_KM + distanceKm(near, entry));
      });
    }
    return Array.from({ length: searchPolicy.mostStations }).flatMap(() => ranked.pop() ?? []);
  }

  private readingsOf(word: string): Readings {
    const fits = this.vocabulary.near(word);
    const sound = soundOf(word);
    for (const other of this.townSounds.find((town) => town.includes(sound)) ?? []) {
      fits.set(other, 'same');
    }
    return [...fits]
      .map(([known, fit]): Readings[number] => [known, COSTS[fit]])
      .sort(([, a], [, b]) => b - a);
  }
}
