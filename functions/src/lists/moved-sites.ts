import { brandKey } from '@urjapath/domain/brands';
import { distanceKm, type Position } from '@urjapath/domain/geo';
import { groupBy } from '@urjapath/domain/groups';
import type { ListedSite } from '@urjapath/domain/lists';
import { listPolicy, officePolicy } from '@urjapath/domain/policy';
import { digest } from '../core/ids';

// A listed station's id comes from its first position. When a later list moves it, this finds it again.

/** Wider than `maxSiteMoveKm` anywhere in India, so a match is in the same or an adjacent cell. */
const CELL_DEGREES = 0.1;
const CELL_OFFSETS = [-1, 0, 1];

/** The last three are short hashes, because an inventory holds thousands of these. */
export type SiteIdentity = [lat: number, lng: number, brand: string, name: string, address: string];

interface StoredSite {
  id: string;
  identity: SiteIdentity;
}

type SiteDetails = Pick<ListedSite, 'kind' | 'operatorName' | 'name' | 'address' | 'lat' | 'lng'>;

const hashText = (text: string) => digest(brandKey(text)).slice(0, 6);

export function getSiteIdentity(site: SiteDetails): SiteIdentity {
  const brand = hashText(`${site.kind} ${brandKey(site.operatorName)}`);
  return [site.lat, site.lng, brand, hashText(site.name), hashText(site.address)];
}

export const getIdentityPosition = ([lat, lng]: SiteIdentity): Position => ({ lat, lng });

function getCellKey([lat, lng, brand]: SiteIdentity, rowOffset = 0, columnOffset = 0): string {
  const row = Math.floor(lat / CELL_DEGREES) + rowOffset;
  return `${brand} ${row} ${Math.floor(lng / CELL_DEGREES) + columnOffset}`;
}

function listMatches(site: ListedSite, storedByCell: Map<string, StoredSite[]>) {
  const identity = getSiteIdentity(site);
  const [, , , name, address] = identity;
  // Oil companies list several dealers at one position, so a fuel outlet must also keep its name.
  const mayBeRenamed = site.kind !== 'fuel' && site.operatorName !== '';
  const nearby = CELL_OFFSETS.flatMap((row) =>
    CELL_OFFSETS.flatMap((column) => storedByCell.get(getCellKey(identity, row, column)) ?? []),
  );
  return nearby.flatMap((stored) => {
    const [, , , storedName, storedAddress] = stored.identity;
    const isRenamed = storedName !== name;
    if (isRenamed && !mayBeRenamed) return [];
    const hasSameDetails = !isRenamed && site.address !== '' && storedAddress === address;
    const maxKm = hasSameDetails ? officePolicy.maxSiteMoveKm : listPolicy.sameSiteKm.sameOperator;
    const km = distanceKm(site, getIdentityPosition(stored.identity));
    return km <= maxKm ? { site, id: stored.id, isRenamed, km } : [];
  });
}

/** Pairs sites that have no stored id with stored sites that the list lacks: equal names first, then the nearest. */
export function matchMovedSites(newSites: ListedSite[], missingSites: StoredSite[]) {
  const idsBySite = new Map<ListedSite, string>();
  if (missingSites.length === 0) return idsBySite;
  const storedByCell = groupBy(missingSites, ({ identity }) => getCellKey(identity));
  const matches = newSites
    .flatMap((site) => listMatches(site, storedByCell))
    .sort((a, b) => Number(a.isRenamed) - Number(b.isRenamed) || a.km - b.km);
  const usedIds = new Set<string>();
  for (const { site, id } of matches) {
    if (idsBySite.has(site) || usedIds.has(id)) continue;
    idsBySite.set(site, id);
    usedIds.add(id);
  }
  return idsBySite;
}
