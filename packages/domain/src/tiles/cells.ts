import { roundPosition, weightedCentre, type Position } from '../geo';
import { asksForEquipment, wantsFuel, wantsGun, type Pin, type StationFilter } from '../pins';
import { mapPolicy } from '../policy';
import { fuels, plugs } from '../stations';
import { pathOf, type TileKey } from './grid';

/** The stations of one square, counted by what they offer. A branch tile holds up to 4 × 4. */
export interface Cell extends Position {
  key: TileKey;
  /** Each station is under one signature, so a filter with several choices counts it once. */
  counts: Record<string, number>;
}

const powerBands = [0, ...mapPolicy.powerSteps];
const FUEL = '_';

/** Two characters for each plug (its place in the list, its best power band) and each fuel. */
function signatureOf(pin: Pin): string {
  const guns = pin.chargers.flatMap((group) => group.guns);
  const parts = [
    ...guns.map(({ plug }) => {
      const best = Math.max(...guns.map((gun) => (gun.plug === plug ? gun.powerKw : 0)));
      const band = mapPolicy.powerSteps.filter((step) => step <= best).length;
      return plugs.indexOf(plug).toString(36) + band;
    }),
    ...pin.fuels.map(({ fuel }) => fuels.indexOf(fuel).toString(36) + FUEL),
  ];
  return [...new Set(parts)].sort().join('');
}

function satisfies(signature: string, filter: StationFilter): boolean {
  return (signature.match(/../g) ?? []).some((part) => {
    const place = parseInt(part.charAt(0), 36);
    const [plug, fuel] = [plugs[place], fuels[place]];
    if (part.endsWith(FUEL)) return fuel && wantsFuel(filter, fuel);
    return plug && wantsGun(filter, { plug, powerKw: powerBands[Number(part[1])] ?? 0 });
  });
}

/** How many of a cell's stations have a wanted connector, power or fuel. */
export function countIn(cell: Cell, filter?: StationFilter): number {
  return Object.entries(cell.counts)
    .filter(([signature]) => !filter || !asksForEquipment(filter) || satisfies(signature, filter))
    .reduce((sum, [, count]) => sum + count, 0);
}

export function cellOf(pin: Pin): Cell {
  return { key: pathOf(pin), lat: pin.lat, lng: pin.lng, counts: { [signatureOf(pin)]: 1 } };
}

/** Sums smaller cells into the cells of one tile. */
export function gatherCells(tile: TileKey, smaller: Cell[]): Cell[] {
  const keys = new Set(smaller.map((cell) => cell.key.slice(0, tile.length + 2)));
  return [...keys].sort().map((key) => {
    const parts = smaller.filter((cell) => cell.key.startsWith(key));
    const counts: Cell['counts'] = {};
    for (const [signature, count] of parts.flatMap((part) => Object.entries(part.counts))) {
      counts[signature] = (counts[signature] ?? 0) + count;
    }
    const centre = weightedCentre(parts.map((part) => ({ ...part, count: countIn(part) })));
    return { key, ...roundPosition(centre), counts };
  });
}
