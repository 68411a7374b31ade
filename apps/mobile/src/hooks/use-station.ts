import type { Operator } from '@urjapath/domain/flags';
import {
  chooseNewerPin,
  getMainFuel,
  inferConnectorStatus,
  noFilter,
  pinOf,
  standingOf,
  suitsGun,
  tariffOf,
  type StationFacts,
  type StationFilter,
} from '@urjapath/domain/pins';
import {
  getStartBlocker,
  modeOf,
  shownStatus,
  type Connector,
  type Station,
} from '@urjapath/domain/stations';
import { priceSummary, type Tariff } from '@urjapath/domain/tariffs';
import type { Instant } from '@urjapath/domain/time';
import { useEffect, useMemo } from 'react';
import { serverNow } from '@/services/connection';
import { mapService } from '@/services/map';
import { getStationPath, getTariffPath } from '@/services/paths';
import { getConnectorsQuery } from '@/services/queries';
import { useAppDispatch } from '@/store/hooks';
import { detailPinReceived } from '@/store/map';
import { useLiveDoc, useLiveDocs, useLiveQuery } from './use-live';
import { useMapFilter } from './use-map-filter';
import { useNow } from './use-now';
import { useOperator } from './use-operator';

const kept = { keep: 'public' } as const;

/** Unless `isLive`, the map may hold a newer status than `stationDetails`, and that one is shown. */
function describe(
  stationDetails: StationFacts,
  isLive: boolean,
  mapFilter: StationFilter,
  now: Instant,
) {
  const { station, connectors, tariffs } = stationDetails;
  const { preferredFit } = mapFilter;
  const detailPin = pinOf(stationDetails, now);
  const tilePin = isLive
    ? undefined
    : mapService.knownPins(modeOf(station.kind)).find(({ id }) => id === station.id);
  const pin = tilePin ? chooseNewerPin(tilePin, detailPin, now) : detailPin;
  const filtered = standingOf(pin, mapFilter, now);
  const whole = standingOf(pin, { ...noFilter, preferredFit }, now);
  // A station reached by search or from an order may have nothing that the map's filter wants.
  const narrowed = filtered.offers > 0 && filtered.offers < whole.offers;
  const choices = connectors.map((connector) => {
    const { standard: plug, powerKw } = connector;
    const tariff = tariffOf(connector, tariffs, now);
    return {
      connector,
      status:
        inferConnectorStatus(connector, detailPin, pin) ??
        shownStatus(station, connector, connectors),
      startBlocker: getStartBlocker(connector),
      tariff,
      price: tariff && priceSummary(tariff, { startAt: now, powerKw }, station.timeZone),
      wanted: !narrowed || suitsGun(mapFilter, { plug, powerKw }),
      fitsVehicle: preferredFit?.plugs.includes(plug) ?? true,
    };
  });
  choices.sort(
    (a, b) =>
      Number(b.wanted) - Number(a.wanted) ||
      a.connector.label.localeCompare(b.connector.label, 'en', { numeric: true }),
  );
  return {
    station,
    pin,
    standing: narrowed ? filtered : whole,
    narrowed,
    choices,
    mainFuel: getMainFuel(mapFilter),
    now,
  };
}

export type StationDetails = ReturnType<typeof describe> & { operator: Operator | null };
export type ConnectorChoice = StationDetails['choices'][number];

/** A station with its connectors, tariffs and operator: live, and kept for offline use. */
export function useStation(stationId: string) {
  const dispatch = useAppDispatch();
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

  const stationDetails = useMemo((): StationFacts | null | undefined => {
    if (!station) return station;
    // A price that has not arrived must not read as "Price unavailable".
    if ((wired && !connectors.data) || (priced && !tariffs.data)) return undefined;
    return { station, connectors: connectors.data ?? [], tariffs: tariffs.data ?? [] };
  }, [station, wired, priced, connectors.data, tariffs.data]);
  const isLive = found.fresh && (!wired || connectors.fresh);
  const data = useMemo(
    (): StationDetails | null | undefined =>
      stationDetails && {
        ...describe(stationDetails, isLive, filter, now),
        operator: operator.data ?? null,
      },
    [stationDetails, isLive, operator.data, filter, now],
  );

  useEffect(() => {
    if (stationDetails && isLive) dispatch(detailPinReceived(pinOf(stationDetails, serverNow())));
  }, [dispatch, stationDetails, isLive]);

  const parts = [found, connectors, tariffs];
  return {
    data,
    error: parts.find((part) => part.error)?.error ?? null,
    stale: parts.some((part) => part.stale),
    retry: () => parts.forEach((part) => part.retry()),
  };
}
