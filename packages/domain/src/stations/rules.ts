import { mapPolicy } from '../policy';
import type { Connector, ConnectorStatus, Mode, Station, StationKind } from './model';

export function modeOf(kind: StationKind): Mode {
  return kind === 'fuel' ? 'fuel' : 'electric';
}

/** What a driver is told. A gun is not free while another gun of its EVSE is taken. */
export function shownStatus(
  station: Pick<Station, 'unseen' | 'offSaleEvseKeys'>,
  connector: Connector,
  all: Connector[],
): ConnectorStatus {
  if (station.unseen) return 'unknown';
  if (station.offSaleEvseKeys?.includes(connector.evseKey)) return 'outoforder';
  if (connector.status !== 'available') return connector.status;
  const taken = all.find(
    ({ evseKey, status }) =>
      evseKey === connector.evseKey && (status === 'charging' || status === 'reserved'),
  );
  return taken?.status ?? 'available';
}

export function reliabilityGrade(score: number): 'good' | 'fair' | 'poor' {
  if (score >= mapPolicy.reliability.good) return 'good';
  return score >= mapPolicy.reliability.fair ? 'fair' : 'poor';
}

/** The address with its town, unless it already names it. */
export function fullAddress({ address, city }: Pick<Station, 'address' | 'city'>): string {
  if (address.toLowerCase().includes(city.toLowerCase())) return address;
  return address ? `${address}, ${city}` : city;
}
