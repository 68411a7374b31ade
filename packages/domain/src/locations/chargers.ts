import { codeKey, readCode, siteKey, type CodeClaim } from '../codes';
import { isOpenAt } from '../hours';
import {
  isFields,
  keyPart,
  readEnum,
  readList,
  readText,
  objectKey,
  type Fields,
  type Party,
} from '../ocpi';
import type { Connector, ConnectorStatus, Station } from '../stations';
import type { Instant } from '../time';
import { readElectrics } from './electrics';
import { formatGunLabel, readStartBlocker } from './guns';

/** The time of a status is when we saw it change, which a feed cannot say. */
export type FeedConnector = Omit<Connector, 'statusAt'>;

export interface Site extends Pick<Station, 'id' | 'lat' | 'lng' | 'hours' | 'timeZone'> {
  networkId: string;
  party: Party;
  /** Whether the network named this party when it connected. */
  registered: boolean;
  locationId: string;
  inIndia: boolean;
  hasCommands: boolean;
}

const STATUSES = new Map<string, ConnectorStatus>([
  ['AVAILABLE', 'available'],
  ['CHARGING', 'charging'],
  ['BLOCKED', 'charging'],
  ['RESERVED', 'reserved'],
  ['OUTOFORDER', 'outoforder'],
  ['INOPERATIVE', 'outoforder'],
]);

export function isInService({ status }: Fields): boolean {
  return !['PLANNED', 'REMOVED'].includes(readEnum(status));
}

function readStatus(raw: unknown, site: Site, now: Instant): ConnectorStatus {
  const status = readEnum(raw).replace(/[ _-]/g, '');
  // Many sites switch their chargers off for the night, which is no fault.
  if (status === 'INOPERATIVE' && !isOpenAt(site.hours, now, site.timeZone)) return 'unknown';
  return STATUSES.get(status) ?? 'unknown';
}

function readTariffIds(connector: Fields, { networkId, party }: Site): string[] {
  const ids = [connector.tariff_ids ?? connector.tariff_id].flat().map((id) => readText(id));
  return [...new Set(ids.filter((id) => id !== null).map((id) => objectKey(networkId, party, id)))];
}

function keyOfSticker(code: string | null): string | undefined {
  const meaning = readCode(code ?? '');
  return meaning.kind === 'charger' ? meaning.readings[0]?.key : undefined;
}

/** A site's connectors, and the codes that lead to them. A part with no id is listed, but cannot be started. */
export function readChargers(evses: Fields[], site: Site, now: Instant) {
  const { networkId, party, locationId, lat, lng } = site;
  const connectors = new Map<string, FeedConnector>();
  const claims = new Map<string, CodeClaim>();
  const ownPrefix = codeKey(party.countryCode + party.partyId);
  const wholeSite = site.inIndia ? siteKey(party.partyId, locationId) : undefined;

  function claim(key: string, connectorId: string): void {
    const isOwn = key === wholeSite ? ownPrefix.startsWith('IN') : key.startsWith(ownPrefix);
    const connectorIds = [...(claims.get(key)?.connectorIds ?? []), connectorId];
    claims.set(key, { key, lat, lng, connectorIds, owned: site.registered && isOwn });
  }

  for (const [evseIndex, evse] of evses.filter(isInService).entries()) {
    const evseId = readText(evse.evse_id);
    const reference = readText(evse.physical_reference);
    const evseUid = readText(evse.uid) ?? evseId;
    const evseName = evseUid ?? `#${evseIndex + 1}`;
    const keys = [wholeSite, keyOfSticker(evseId ?? evseUid), keyOfSticker(reference)];
    const guns = readList(evse.connectors).filter(isFields).filter(isInService);
    for (const [gunIndex, connector] of guns.entries()) {
      const connectorId = readText(connector.id);
      const id = `${keyPart(evseName)}~${keyPart(connectorId ?? `#${gunIndex + 1}`)}`;
      if (connectors.has(id)) continue;
      connectors.set(id, {
        id,
        stationId: site.id,
        evseKey: objectKey(networkId, party, locationId, evseName),
        label: formatGunLabel(reference ?? evseId ?? evseName, evse, connector),
        ...readStartBlocker(evse, site.hasCommands),
        ...readElectrics(connector, site.inIndia),
        status: readStatus(evse.status ?? connector.status, site, now),
        tariffIds: readTariffIds(connector, site),
        reservable: readList(evse.capabilities).map(readEnum).includes('RESERVABLE'),
        ocpi:
          evseUid && connectorId ? { networkId, ...party, locationId, evseUid, connectorId } : null,
      });
      for (const key of new Set([...keys, keyOfSticker(readText(connector.qr_code))])) {
        if (key) claim(key, id);
      }
    }
  }
  return { connectors: [...connectors.values()], claims: [...claims.values()] };
}
