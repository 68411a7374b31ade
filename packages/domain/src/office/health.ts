import type { Station } from '../stations';
import type { Instant } from '../time';

/** `outages/{id}`: a finished period in which an EVSE was out of order. */
export interface Outage {
  id: string;
  operatorId: string;
  stationId: string;
  stationName: string;
  evseKey: string;
  label: string;
  startedAt: Instant;
  endedAt: Instant;
}

/** `openOutages/{stationId}`. It exists while any EVSE of the station is out of order. */
export interface OpenOutage extends Pick<Outage, 'id' | 'operatorId' | 'stationName'> {
  chargers: Pick<Outage, 'evseKey' | 'label' | 'startedAt'>[];
  /** All of the station's EVSEs, working ones included. */
  chargerCount: number;
  /** When a station with no working EVSE needs attention. */
  dueAt: Instant | null;
}

export const isSiteDown = ({ chargers, chargerCount }: OpenOutage) =>
  chargers.length > 0 && chargers.length === chargerCount;

type SetupStep = 'prices' | 'stock' | 'capacity' | 'service' | 'vehicles';

/** What staff must still enter before a driver can buy anything at their station. */
export function listMissingSetup(station: Station): SetupStep[] {
  const { source, kind, fuels, packs, slotCapacity, fleet = 'offline' } = station;
  if (source !== 'staff') return [];
  if (kind === 'hub') return fleet === 'offline' ? ['vehicles'] : [];
  const missing: SetupStep[] = [];
  if (fuels.length + packs.length === 0) missing.push('prices');
  if (kind === 'swap' && packs.every(({ ready }) => ready === 0)) missing.push('stock');
  if (slotCapacity === 0) missing.push('capacity');
  if (station.bookingDisabled) missing.push('service');
  return missing;
}

export type StationHealth =
  'listed' | 'down' | 'partly_down' | 'not_bookable' | 'stale' | 'out_of_fuel' | 'current';

export function getStationHealth(station: Station, outage: OpenOutage | null): StationHealth {
  if (station.source === 'listed') return 'listed';
  if (outage) return isSiteDown(outage) ? 'down' : 'partly_down';
  if (listMissingSetup(station).length > 0) return 'not_bookable';
  if (station.unseen) return 'stale';
  const isOutOfFuel = station.kind === 'fuel' && station.fuels.every(({ available }) => !available);
  return isOutOfFuel ? 'out_of_fuel' : 'current';
}
