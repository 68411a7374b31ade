import type { CodeClaim } from '@urjapath/domain/codes';
import type { Position } from '@urjapath/domain/geo';
import { isDeepStrictEqual } from 'node:util';
import { collection, readAll } from '../core/collection';
import type { Server } from '../core/server';
import type { Work } from '../core/work';

const CELLS_PER_DEGREE = 100;
const MOST_NEARBY = 30;

/** Its id is the station's. Thousands of sites may print "1", so each claim is its own document. */
export interface StoredClaim extends CodeClaim {
  id: string;
  cell: string;
}

const claimsOn = (key: string) => collection<StoredClaim>(`chargerCodes/${key}/claims`);

function cellOf({ lat, lng }: Position, north = 0, east = 0): string {
  return `${Math.floor(lat * CELLS_PER_DEGREE) + north},${Math.floor(lng * CELLS_PER_DEGREE) + east}`;
}

export function replaceClaims(
  work: Work,
  stationId: string,
  before: CodeClaim[],
  after: CodeClaim[],
): void {
  const old = new Map(before.map((claim) => [claim.key, claim]));
  for (const claim of after) {
    if (!isDeepStrictEqual(claim, old.get(claim.key))) {
      work.put(claimsOn(claim.key), { ...claim, id: stationId, cell: cellOf(claim) });
    }
    old.delete(claim.key);
  }
  for (const key of old.keys()) work.remove(claimsOn(key), stationId);
}

/** Two are enough to tell whether a code is shared. */
export function leadingClaims({ db }: Server, key: string): Promise<StoredClaim[]> {
  return readAll(claimsOn(key).in(db).orderBy('owned', 'desc').limit(2));
}

export function claimsAround({ db }: Server, key: string, near: Position): Promise<StoredClaim[]> {
  const steps = [-1, 0, 1];
  const cells = steps.flatMap((north) => steps.map((east) => cellOf(near, north, east)));
  return readAll(claimsOn(key).in(db).where('cell', 'in', cells).limit(MOST_NEARBY));
}
