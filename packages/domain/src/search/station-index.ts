import FlatQueue from 'flatqueue';
import { brandKey } from '../brands';
import { distanceKm, type Position } from '../geo';
import { townNames } from '../places/town-names';
import { searchPolicy } from '../policy/search';
import { MATCH_COST, soundOf, typedWords, Vocabulary, wordsOf } from '../spelling';
import type { Shard, StationEntry } from './entries';
import { parseQuery } from './keywords';

export interface FoundStation extends StationEntry {
  /** The sum of the typed words' costs. See `MATCH_COST`. */
  cost: number;
}

/** Stations are ordered by cost, and only then by distance. */
const KM_PER_COST = 1_000_000;
const EXACT_NAME_COST = -1;

interface Loaded extends Omit<Shard, 'sounds'> {
  sounds: Map<string, number[]>;
}

/** The sounds that one typed word may stand for, with their costs. */
type WordMatches = Map<string, number>;

/** For each station, what the words cost together. It is infinite where one of them is missing. */
function calculateCosts({ entries, sounds }: Loaded, words: WordMatches[]): Float64Array {
  const totals = new Float64Array(entries.length);
  for (const matches of words) {
    const costs = new Float64Array(entries.length).fill(Infinity);
    for (const [sound, cost] of matches) {
      for (const index of sounds.get(sound) ?? [])
        costs[index] = Math.min(costs[index] ?? cost, cost);
    }
    costs.forEach((cost, index) => (totals[index] = (totals[index] ?? 0) + cost));
  }
  return totals;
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

  /** Exact names first, then by cost, and of equals the nearest. Everyday words act as a filter. */
  search(text: string, near: Position, limit: number = searchPolicy.mostStations): FoundStation[] {
    const typed = typedWords(text);
    const letters = typed.join('');
    if (letters.length < searchPolicy.shortestText) return [];
    const { filter, name } = parseQuery(typed.join(' '));
    const words = wordsOf(name);
    const separate = words.map((word) => this.findWordMatches(word));
    // "Indira Nagar" is also written "Indiranagar".
    const joined = words.length > 1 ? [this.findWordMatches(words.join(''))] : null;
    const shards = [...this.shards.values()];
    // Whoever types "Indian Oil" wants the nearest one, not a far one that has no other name.
    const brand = brandKey(name);
    const isCommon = !brand || shards.some(({ operators }) => operators.includes(brand));
    const isExact = (entry: StationEntry) =>
      !isCommon &&
      entry.name.length <= letters.length + 2 * typed.length &&
      wordsOf(entry.name).join('') === letters;
    // A list may not say what a station supplies, and its name may be the only sign.
    const passesFilter = (entry: StationEntry) =>
      !filter?.supply ||
      entry.supplies.includes(filter.supply) ||
      entry.name.toLowerCase().split(' ').includes(filter.supply);

    const ranked = new FlatQueue<[StationEntry, number]>();
    for (const shard of shards) {
      const separateCosts = calculateCosts(shard, separate);
      const joinedCosts = joined && calculateCosts(shard, joined);
      shard.entries.forEach((entry, index) => {
        const cost = Math.min(separateCosts[index] ?? Infinity, joinedCosts?.[index] ?? Infinity);
        if (cost === Infinity || !passesFilter(entry)) return;
        const rank = isExact(entry) ? EXACT_NAME_COST : cost;
        ranked.push([entry, cost], rank * KM_PER_COST + distanceKm(near, entry));
      });
    }
    const found: FoundStation[] = [];
    for (let next = ranked.pop(); next && found.length < limit; next = ranked.pop()) {
      const [entry, cost] = next;
      if (cost > (found[0]?.cost ?? cost) + MATCH_COST.typo) break;
      found.push({ ...entry, cost });
    }
    return found;
  }

  /** Every match, the best first. */
  findAll(text: string): FoundStation[] {
    return this.search(text, searchPolicy.centreOfIndia, Infinity);
  }

  findWordMatches(word: string): WordMatches {
    const matches = this.vocabulary.findMatches(word);
    const sound = soundOf(word);
    for (const other of this.townSounds.find((town) => town.includes(sound)) ?? []) {
      matches.set(other, MATCH_COST.exact);
    }
    return matches;
  }
}
