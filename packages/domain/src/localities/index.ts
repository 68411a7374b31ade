import { listAddressNames } from '../addresses';
import { distanceKm, getBoundsAround, type Position } from '../geo';
import { getMedian, groupBy } from '../groups';
import { searchPolicy } from '../policy/search';
import type { FoundLocality, StationIndex } from '../search';
import { getReaderSpelling, MATCH_COST, soundOf, typedWords, wordsOf } from '../spelling';

type Mention = Position & Pick<FoundLocality, 'name' | 'town' | 'cost'>;

/** Mentions of one name that are further apart than this are different localities. */
const MAX_RADIUS_KM = 6;
const MARGIN_KM = 1.5;
/** A locality this far from the map's middle needs twice the stations to rank as high. */
const HALF_WEIGHT_KM = 50;
const WEIGHT_RATIO_PER_TYPO = 1000;

function findMentions(index: StationIndex, words: string[], near: Position): Mention[] {
  const separate = words.map((word) => index.findWordMatches(word));
  const joined = index.findWordMatches(words.join(''));

  /** The first typed word must start the name. Later ones may also be in the town's name. */
  function calculateCost(name: string, town: string): number {
    const own = wordsOf(name).map(soundOf);
    const later = [...own.slice(1), ...wordsOf(town).map(soundOf)];
    const separateCost = separate.reduce(
      (sum, matches, wordIndex) => {
        const sounds = wordIndex === 0 ? own.slice(0, 1) : later;
        return sum + Math.min(...sounds.map((sound) => matches.get(sound) ?? Infinity));
      },
      own.length > words.length ? MATCH_COST.prefix : 0,
    );
    return Math.min(separateCost, joined.get(soundOf(own.join(''))) ?? Infinity);
  }

  return index
    .search(words.join(' '), near, searchPolicy.localitySampleSize)
    .flatMap(({ address, operatorName, lat, lng }) => {
      const townIndex = address.lastIndexOf(',');
      const town = address.slice(townIndex + 1).trim();
      return listAddressNames(address.slice(0, Math.max(townIndex, 0)), town, operatorName)
        .map((name) => ({ name, town, lat, lng, cost: calculateCost(name, town) }))
        .filter(({ cost }) => cost < Infinity);
    });
}

function findMostFrequent(texts: string[]): string {
  const groups = [...groupBy(texts, (text) => text)];
  return groups.sort(([, a], [, b]) => b.length - a.length)[0]?.[0] ?? '';
}

function createLocality(mentions: Mention[]): FoundLocality {
  const centre = {
    lat: getMedian(mentions.map(({ lat }) => lat)),
    lng: getMedian(mentions.map(({ lng }) => lng)),
  };
  const radiusKm = Math.max(...mentions.map((mention) => distanceKm(centre, mention)));
  return {
    kind: 'locality',
    name: findMostFrequent(mentions.map(({ name }) => name)),
    town: findMostFrequent(mentions.map(({ town }) => town)),
    ...centre,
    bounds: getBoundsAround(centre, Math.min(radiusKm + MARGIN_KM, MAX_RADIUS_KM)),
    stationCount: mentions.length,
    cost: Math.min(...mentions.map(({ cost }) => cost)),
  };
}

function clusterMentions(mentions: Mention[]): Mention[][] {
  const clusters: Mention[][] = [];
  for (const mention of mentions) {
    const cluster = clusters.find((members) =>
      members.some((member) => distanceKm(member, mention) <= MAX_RADIUS_KM),
    );
    if (cluster) cluster.push(mention);
    else clusters.push([mention]);
  }
  return clusters;
}

/** Better matches, more stations and a shorter distance from `near` each rank higher. */
export function searchLocalities(indexes: StationIndex[], text: string, near: Position) {
  const words = typedWords(text);
  const mentions = indexes.flatMap((index) => findMentions(index, words, near));
  const bestCost = Math.min(...mentions.map(({ cost }) => cost));
  const getWeight = (locality: FoundLocality) =>
    locality.stationCount /
    (HALF_WEIGHT_KM + distanceKm(near, locality)) /
    WEIGHT_RATIO_PER_TYPO ** locality.cost;
  return [...groupBy(mentions, ({ name }) => soundOf(wordsOf(name).join(''))).values()]
    .flatMap(clusterMentions)
    .map(createLocality)
    .sort((a, b) => getWeight(b) - getWeight(a))
    .slice(0, searchPolicy.maxLocalities)
    .map((locality): FoundLocality => {
      const foundAs = getReaderSpelling(text, locality, bestCost);
      return foundAs ? { ...locality, foundAs } : locality;
    });
}
