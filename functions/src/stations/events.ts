import type { Connector, ConnectorStatus, Station } from '@urjapath/domain/stations';
import { topic } from '../core/topic';

export interface EvseChange {
  stationId: string;
  evseKey: string;
  from: ConnectorStatus;
  to: ConnectorStatus | 'retired';
}

/**
 * Not heard for an EVSE that is new. Listeners read the station and its connectors as they now
 * are, and what is being retired can still be read.
 */
export const evseChanged = topic<EvseChange>('station.evseChanged');

/** A station's hours changed, it or a connector was removed, or an EVSE went off or on sale. */
export const availabilityChanged = topic<{ stationId: string }>('station.availabilityChanged');

/** A feed added, changed or removed a station. Unlike `evseChanged`, it covers new EVSEs. */
export const connectorsReplaced = topic<{
  station: Station;
  before: Connector[];
  after: Connector[];
}>('station.connectorsReplaced');
