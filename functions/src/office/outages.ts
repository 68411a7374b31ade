import { groupBy } from '@urjapath/domain/groups';
import { isSiteDown, type OpenOutage, type Outage } from '@urjapath/domain/office';
import { officePolicy } from '@urjapath/domain/policy';
import type { Connector, Station } from '@urjapath/domain/stations';
import { isDeepStrictEqual } from 'node:util';
import { clearAttention, raiseAttention } from '../core/attention';
import { collection } from '../core/collection';
import { deadline } from '../core/deadlines';
import { newId } from '../core/ids';
import { connectorsReplaced } from '../stations/events';

export const outages = collection<Outage>('outages');
export const openOutages = collection<OpenOutage>('openOutages');

export function listChargers(connectors: Connector[]): Connector[] {
  return [...groupBy(connectors, ({ evseKey }) => evseKey).values()].flatMap((guns) =>
    // Guns of one EVSE share its status. One that was added later has a later `statusAt`.
    [...guns].sort((a, b) => a.statusAt - b.statusAt).slice(0, 1),
  );
}

/** Null when no EVSE is out of order. */
export function buildOpenOutage(station: Station, connectors: Connector[]): OpenOutage | null {
  const all = listChargers(connectors);
  const chargers = all
    .filter(({ status }) => status === 'outoforder')
    .map(({ evseKey, label, statusAt }) => ({ evseKey, label, startedAt: statusAt }))
    .sort((a, b) => a.evseKey.localeCompare(b.evseKey));
  if (chargers.length === 0) return null;
  const lastFailedAt = Math.max(...chargers.map(({ startedAt }) => startedAt));
  return {
    id: station.id,
    operatorId: station.operatorId,
    stationName: station.name,
    chargers,
    chargerCount: all.length,
    dueAt: chargers.length === all.length ? lastFailedAt + officePolicy.siteDownDelay : null,
  };
}

/** Reads nothing, and writes only when an EVSE breaks or recovers, because it runs in every feed update. */
export const trackOutages = connectorsReplaced.listen((work, { station, before, after }) => {
  const previous = buildOpenOutage(station, before);
  const current = buildOpenOutage(station, after);
  if (isDeepStrictEqual(previous, current)) return;

  const { id: stationId, operatorId, name: stationName } = station;
  for (const charger of previous?.chargers ?? []) {
    if (current?.chargers.some(({ evseKey }) => evseKey === charger.evseKey)) continue;
    const id = newId();
    work.create(outages, { id, operatorId, stationId, stationName, ...charger, endedAt: work.now });
  }
  if (previous && isSiteDown(previous)) clearAttention(work, 'site_down', stationId);
  if (current) work.put(openOutages, current);
  else work.remove(openOutages, stationId);
});

export const siteDownDeadline = deadline(openOutages, async (work, outage) => {
  const { id, operatorId, stationName } = outage;
  raiseAttention(work, 'site_down', id, { operatorId, detail: stationName });
  work.put(openOutages, { ...outage, dueAt: null });
});
