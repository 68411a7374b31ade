import type { Position } from '../geo';
import { liesInIndia } from '../india';
import { plainText } from '../input/text';
import { readFigure } from './cells';
import type { Cells, Remark, SkipReason } from './model';

const SEXAGESIMAL = /^(\d+) ?[°º ] ?([\d.]+) ?(?:['′’]|(?= )|$)(?: ?([\d.]+) ?(?:["″”]|''|’’)?)?$/;

function readSexagesimal(text: string): number | null {
  const [, ...parts] = SEXAGESIMAL.exec(text) ?? [];
  const [degrees = NaN, minutes = NaN, seconds = NaN] = parts.map((part) => Number(part ?? 0));
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : null;
}

/** Reads 28.6139, 28,6139, 28.6139° N and 28°36'50"N. */
function readDegrees(cell: string): number | null {
  const [, before, text = '', after] = /^([NSEW])? ?(.*?) ?([NSEW])?$/i.exec(plainText(cell)) ?? [];
  const degrees = readFigure(text.replace(/ ?[°º]$|,$/, '')) ?? readSexagesimal(text);
  return degrees !== null && /[SW]/i.test(before ?? after ?? '') ? -degrees : degrees;
}

function halves(position: string): string[] {
  const pairs = [/[;/]|, /, ',', ' '].map((between) => position.split(between));
  return pairs.find((pair) => pair.length === 2) ?? [position, position && '?'];
}

export function readPosition(cells: Cells): Position | Remark<SkipReason> {
  const [north = '', east = ''] =
    cells.lat || cells.lng
      ? [cells.lat, cells.lng]
      : halves(cells.position?.replace(/[()[\]]/g, '') ?? '');
  if (!north || !east) return { code: 'no_position', value: '' };
  const value = `${north.trim()}, ${east.trim()}`;
  const [lat, lng] = [readDegrees(north), readDegrees(east)];
  if (lat === null || lng === null) return { code: 'bad_position', value };
  if (liesInIndia({ lat, lng })) return { lat, lng };
  return {
    code: liesInIndia({ lat: lng, lng: lat }) ? 'swapped_position' : 'outside_india',
    value,
  };
}
