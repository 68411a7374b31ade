import type { Operator } from '@urjapath/domain/flags';
import {
  noFilter,
  pinOf,
  standingOf,
  suitsGun,
  tariffOf,
  type StationFacts,
  type StationFilter,
} from '@urjapath/domain/pins';
import { modeOf, shownStatus, type Connector, type Station } from '@urjapath/domain/stations';
import { priceSummary, type Tariff } from '@urjapath/domain/tariffs';
import type { Instant } from '@urjapath/domain/time';
import { useMemo } from 'react';
import { getStationPath, getTariffPath } from '@/services/paths';
import { getConnectorsQuery } from '@/services/queries';
import { useLiveDoc, useLiveDocs, useLiveQuery } from './use-live';
import { useMapFilter } from './use-map-filter';
import { useNow } from './use-now';
import { useOperator } from './use-operator';

const kept = { keep: 'public' } as const;

function describe(facts: StationFacts, mapFilter: StationFilter, now: Instant) {
  const { station, connectors, tariffs } = facts;
  const pin = pinOf(facts, now);
  const filtered = standingOf(pin, mapFilter, now);
  const whole = standingOf(pin, noFilter, now);
  // A station reached by search or from an order may have nothing that the map's filter wants.
  const narrowed = filtered.offers > 0 && filtered.offers < whole.offers;
  const choices = connectors.map((connector) => {
    const { standard: plug, powerKw } = connector;
    const tariff = tariffOf(connector, tariffs, now);
    return {
      connector,
      status: shownStatus(station, connector, connectors),
      tariff,
      price: tariff && priceSummary(tariff, { startAt: now, powerKw }, station.timeZone),
      wanted: !narrowed || suitsGun(mapFilter, { plug, powerKw }),
    };
  });
  choices.sort(
    (a, b) =>
      Number(b.wanted) - Number(a.wanted) ||
      a.connector.label.localeCompare(b.connector.label, 'en', { numeric: true }),
  );
  return { station, pin, standing: narrowed ? filtered : whole, narrowed, choices, now };
}

export type StationDetails = ReturnType<typeof describe> & { operator: Operator | null };
export type ConnectorChoice = StationDetails['choices'][number];

/** A station with its connectors, tariffs and operator: live, and kept for offline use. */
export function useStation(stationId: string) {
  const now = useNow();
  const found = useLiveDoc<Station>(getStationPath(stationId), kept);
  const station = found.data;
  const partnered = station && station.source !== 'listed' ? station : null;
  const wired = partnered !== null && partnered.kind !== 'fuel';
  const connectors = useLiveQuery<Connector>(wired ? getConnectorsQuery(stationId) : null, kept);
  const tariffIds = [
    ...new Set(connectors.data?.flatMap((connector) => connector.tariffIds)),
  ].sort();
  const priced = tariffIds.length > 0;
  const tariffs = useLiveDocs<Tariff>(
    priced ? tariffIds.map((id) => getTariffPath(id)) : null,
    kept,
  );
  const operator = useOperator(partnered && partnered.operatorId);
  const { filter } = useMapFilter(modeOf(station?.kind ?? 'charging'));

  const data = useMemo((): StationDetails | null | undefined => {
    if (!station) return station;
    // A price that has not arrived must not read as "Price unavailable".
    if ((wired && !connectors.data) || (priced && !tariffs.data)) return undefined;
    const facts = { station, connectors: connectors.data ?? [], tariffs: tariffs.data ?? [] };
    return { ...describe(facts, filter, now), operator: operator.data ?? null };
  }, [station, wired, priced, connectors.data, tariffs.data, operator.data, filter, now]);

  const parts = [found, connectors, tariffs];
  return {
    data,
    error: parts.find((part) => part.error)?.error ?? null,
    stale: parts.some((part) => part.stale),
    retry: () => parts.forEach((part) => part.retry()),
  };
}
