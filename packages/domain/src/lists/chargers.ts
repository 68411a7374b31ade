import { parseDecimal } from '../input';
import { plainText } from '../input/text';
import { currentOf, readPlug } from '../locations/plugs';
import { listPolicy } from '../policy';
import type { ListedCharger, Plug } from '../stations';
import { readFigure } from './cells';
import type { Cells, RaiseDoubt } from './model';

const BETWEEN_PLUGS = /[+,;|&]|\band\b|\/(?! ?T\b)/i;
const BETWEEN_POWERS = /[+;|&/]|, /;
const POWER_IN_NAME = /[\d.]+ ?kw/i;
const COUNT_IN_NAME = /(?<![a-z])[x×*] ?(\d+)\)?$|^(\d+) ?[x×*]/i;
const MAX_AC_KW = 22;
const MOST_IN_A_ROW = 1000;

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

/** One plug of a cell. It may state its own power and count, as "Type2@3.3kW x2" does. */
function readGun(text: string, doubt: RaiseDoubt) {
  const power = POWER_IN_NAME.exec(text)?.[0] ?? '';
  const [countText = '', countAfter, countBefore] =
    COUNT_IN_NAME.exec(text.replace(power, '').trim()) ?? [];
  const name = text.replace(power, '').replace(countText, '');
  return {
    plug: /[\p{L}\d]/u.test(name) ? readPlug(name) : null,
    powerKw: readPowers(power, doubt)[0],
    count: countText ? readCount(countAfter ?? countBefore, doubt) : undefined,
  };
}

/** A power column that serves several plugs usually holds the highest, which no AC plug reaches. */
function pickColumnPower(plug: Plug, powers: number[]): number | null {
  if (powers.length === 0) return null;
  if (currentOf(plug, 'DC') === 'DC') return Math.max(...powers);
  return Math.min(...powers) <= MAX_AC_KW ? Math.min(...powers) : null;
}

/** Guns of different power are listed apart, so that a slow gun never passes for a fast one. */
export function readChargers(cells: Cells, doubt: RaiseDoubt): ListedCharger[] {
  const text = plainText(cells.plug ?? '');
  const parts = text.split(BETWEEN_PLUGS).map((part) => readGun(part, doubt));
  const guns = parts.flatMap(({ plug, ...own }) => (plug ? { plug, ...own } : []));
  if (guns.some(({ plug }) => plug === 'other')) doubt('unknown_plug', text);
  const powers = cells.power
    ? readPowers(cells.power, doubt)
    : parts.flatMap(({ plug, powerKw }) => (plug ? [] : (powerKw ?? [])));
  if (guns.length === 0 && powers.length > 0) {
    guns.push({ plug: 'other', powerKw: undefined, count: undefined });
  }
  // Beside counts for each plug, the row's count is their total.
  const rowCount = guns.some(({ count }) => count)
    ? 1
    : readCount(cells.chargers || (guns.length === 1 ? cells.guns : ''), doubt);
  const unclaimedPowers = powers.filter((kw) => !guns.some(({ powerKw }) => powerKw === kw));

  const separate: ListedCharger[] = [];
  const shared: ListedCharger[] = [];
  guns.forEach(({ plug, powerKw: ownKw, count }, index) => {
    const columnKw = powers.length === guns.length ? powers[index] : undefined;
    const powerKw = ownKw ?? columnKw ?? pickColumnPower(plug, unclaimedPowers);
    const charger = { standards: [plug], powerKw, count: count ?? rowCount };
    // Plugs that share the row's power and count are the guns of one charger.
    const sibling = shared.find((other) => other.powerKw === powerKw);
    if (ownKw ?? count) separate.push(charger);
    else if (sibling) sibling.standards = [...new Set([...sibling.standards, plug])].sort();
    else shared.push(charger);
  });
  return [...separate, ...shared];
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
