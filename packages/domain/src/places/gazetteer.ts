import { getBoundsAround, type Bounds, type Position } from '../geo';
import { groupBy } from '../groups';
import { soundOf, Vocabulary, wordsOf } from '../spelling';
import { STATES } from './states';
import { townNames } from './town-names';

/** The content of `towns/towns.json`. */
export interface TownList {
  /** `name|stateCode|lat|lng|population`, largest first. */
  towns: string[];
}

export interface Place extends Position {
  name: string;
  state: string;
  kind: 'town' | 'state';
  /** What the map frames to show all of it. */
  bounds: Bounds;
}

/** One way into a place: one of its names, or the later words of one. */
export interface Spelling {
  place: Place;
  people: number;
  name: string;
  allNames: string[];
  /** Without spaces, since "Dehra Dun" and "Navimumbai" are both typed. */
  letters: string;
  whole: boolean;
}

interface Known {
  place: Place;
  people: number;
  names: string[];
}

/** A state ranks as a city of this size would. */
const STATE_PEOPLE = 1_000_000;
/** Their towns stand for them. */
const CITY_STATES = ['Chandigarh', 'Delhi', 'Puducherry'];

const STATE_RADIUS_KM = 250;

/** A town's area grows with its population: 8 km for a million people. */
const estimateTownRadiusKm = (population: number) =>
  Math.min(Math.max(Math.sqrt(population) / 120, 4), 21);

const stateNames = (code: string) => STATES[code]?.[2].split(', ') ?? [];

function states(): Known[] {
  return Object.entries(STATES).flatMap(([code, [lat, lng]]) => {
    const names = stateNames(code);
    const [name = ''] = names;
    const bounds = getBoundsAround({ lat, lng }, STATE_RADIUS_KM);
    const place: Place = { name, state: name, lat, lng, kind: 'state', bounds };
    return CITY_STATES.includes(name) ? [] : { place, people: STATE_PEOPLE, names };
  });
}

export function listTowns({ towns }: TownList): Known[] {
  const renamed = new Map(
    townNames().flatMap(({ state, names }) => names.map((name) => [state + name, names])),
  );
  return towns.map((line) => {
    const [listedAs = '', code = '', lat, lng, people] = line.split('|');
    const names = renamed.get(code + listedAs) ?? [listedAs];
    // The largest town comes first. A smaller one of the same name has none of its other names.
    for (const taken of names) renamed.delete(code + taken);
    const [[name = listedAs], [state = '']] = [names, stateNames(code)];
    const position = { lat: Number(lat), lng: Number(lng) };
    const bounds = getBoundsAround(position, estimateTownRadiusKm(Number(people)));
    const place: Place = { name, state, ...position, kind: 'town', bounds };
    return { place, people: Number(people), names };
  });
}

export const lettersOf = (words: string[]) => words.filter((word) => word !== 'and').join('');

function spellingsOf({ place, people, names }: Known): Spelling[] {
  return names.flatMap((name) =>
    wordsOf(name).map((_, from, words) => {
      const letters = lettersOf(words.slice(from));
      return { place, people, name, allNames: names, letters, whole: from === 0 };
    }),
  );
}

export function buildGazetteer(townList: TownList) {
  const spellings = [...states(), ...listTowns(townList)].flatMap(spellingsOf);
  const bySound = groupBy(spellings, ({ letters }) => soundOf(letters));
  return { bySound, vocabulary: new Vocabulary().add(bySound.keys()) };
}

export type Gazetteer = ReturnType<typeof buildGazetteer>;
