import type { CodeClaim } from '@urjapath/domain/codes';
import { isWithdrawal, readLocation, type Listing } from '@urjapath/domain/locations';
import type { Work } from '../core/work';
import { replaceClaims } from '../stations/codes';
import { publishStations, type StationChange } from '../tiles/changes';
import { GONE, type Catalogue, type Change } from './catalogue';
import { locationSources, type LocationRecord } from './records';
import {
  addStatusTimes,
  readShown,
  retire,
  showListing,
  showUnseen,
  tariffIdsOf,
  type Shown,
} from './stations';
import { encodeStatusCache, restoreConnectors } from './status-cache';

function readStoredStation(work: Work, { before, content }: Change<Listing, LocationRecord>) {
  if (!before) return null;
  if (!before.statusCache || typeof content === 'string') return readShown(work, before.id);
  return readShown(work, before.id, restoreConnectors(before.statusCache, content.connectors));
}

async function applyOne(
  work: Work,
  { before, record, content }: Change<Listing, LocationRecord>,
  shown: Shown | null,
): Promise<StationChange[]> {
  const listing = typeof content === 'string' ? null : content;
  const isFault = typeof content === 'string' && content !== GONE && !isWithdrawal(content);
  if (isFault && before && shown) {
    // The site is still there, so it stays on the map, but we no longer know its status.
    work.put(locationSources, { ...before, ...record, live: false, statusCache: undefined });
    return showUnseen(work, shown);
  }

  const claims = listing?.claims ?? [];
  const retired = shown?.station ?? before?.retired ?? null;
  replaceClaims(work, record.id, JSON.parse(before?.claims ?? '[]') as CodeClaim[], claims);
  work.put(locationSources, {
    ...record,
    live: listing !== null,
    tariffIds: tariffIdsOf(listing?.connectors ?? []),
    claims: JSON.stringify(claims),
    statusCache: listing ? encodeStatusCache(addStatusTimes(listing, shown, work.now)) : undefined,
    retired: listing ? null : retired,
  });
  if (listing) return showListing(work, shown, listing, retired);
  return shown ? retire(work, shown) : [];
}

export const locationCatalogue: Catalogue<Listing, LocationRecord> = {
  module: 'locations',
  sources: locationSources,
  read: readLocation,
  async apply(work, changes) {
    const shown = await Promise.all(changes.map((change) => readStoredStation(work, change)));
    const forMap: StationChange[] = [];
    // One at a time, because two stations' listeners may change the same document.
    for (const [at, change] of changes.entries()) {
      forMap.push(...(await applyOne(work, change, shown[at] ?? null)));
    }
    if (forMap.length > 0) publishStations(work, forMap);
  },
};
