import { parseDecimal } from '../input';
import { plainText } from '../input/text';
import { currentOf, readPlug } from '../locations/plugs';
import { listPolicy } from '../policy';
import type { ListedCharger, Plug } from '../stations';
import { readFigure } from './cells';
import type { Cells, RaiseDoubt } from './model';

const BETWEEN_PLUGS = /[+,;|&]|\band\b|\/(?! ?T\b)/i;
const BETWEEN_POWERS = /[+;|&/]|, /;
const POWER_IN_NAME = /[\d.]+ ?kw/gi;
const MOST_IN_A_ROW = 1000;

function readPlugs(text: string, doubt: RaiseDoubt): Plug[] {
  const names = text.replace(POWER_IN_NAME, '').split(BETWEEN_PLUGS);
  const plugs = names.filter((name) => name.trim()).map((name) => readPlug(name));
  if (plugs.includes('other')) doubt('unknown_plug', text);
  return plugs;
}

function readKw(text: string): number | null {
  const { least, most } = listPolicy.chargerKw;
  const bare = text.replace(/(kw|kva|w|watts)( ?[ad]c)? *$/i, '');
  const figure = parseDecimal(bare) ?? readFigure(bare) ?? 0;
  const kw = figure > most && !/k/i.test(text) ? figure / 1000 : figure;
  return kw >= least && kw <= most ? Math.round(kw * 10) / 10 : null;
}

function readPowers(text: string, doubt: RaiseDoubt): number[] {
  const powers = text ? text.split(BETWEEN_POWERS).map(readKw) : [];
  if (powers.every((kw) => kw !== null)) return powers;
  doubt('bad_power', text);
  return [];
}

function readCount(text: string | undefined, doubt: RaiseDoubt): number {
  if (!text) return 1;
  const count = readFigure(text) ?? 0;
  if (Number.isInteger(count) && count >= 1 && count <= MOST_IN_A_ROW) return count;
  doubt('bad_count', text);
  return 1;
}

/** Guns of different power are listed apart, so that a slow gun never passes for a fast one. */
export function readChargers(cells: Cells, doubt: RaiseDoubt): ListedCharger[] {
  const names = plainText(cells.plug ?? '');
  const plugs = readPlugs(names, doubt);
  const powers = readPowers(cells.power || (names.match(POWER_IN_NAME) ?? []).join('+'), doubt);
  if (plugs.length === 0 && powers.length > 0) plugs.push('other');
  const count = readCount(cells.chargers || (plugs.length === 1 ? cells.guns : ''), doubt);

  function powerOf(plug: Plug, place: number): number | null {
    if (powers.length === 0 || powers.length === plugs.length) return powers[place] ?? null;
    return currentOf(plug, 'DC') === 'DC' ? Math.max(...powers) : Math.min(...powers);
  }

  return [...new Set(plugs.map(powerOf))].map((powerKw) => ({
    standards: [...new Set(plugs.filter((plug, place) => powerOf(plug, place) === powerKw))].sort(),
    powerKw,
    count,
  }));
}

/** Counts alike chargers together, the fastest first, whatever the order of their rows. */
export function sumChargers(chargers: ListedCharger[]): ListedCharger[] {
  const sorts = new Map<string, ListedCharger>();
  for (const charger of chargers) {
    const sort = `${charger.standards.join()} ${charger.powerKw}`;
    sorts.set(sort, { ...charger, count: charger.count + (sorts.get(sort)?.count ?? 0) });
  }
  return [...sorts]
    .sort(
      ([sortA, a], [sortB, b]) => (b.powerKw ?? 0) - (a.powerKw ?? 0) || (sortA < sortB ? -1 : 1),
    )
    .map(([, charger]) => charger);
}
