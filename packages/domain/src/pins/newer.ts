import { getCurrentReports, type Connector, type ConnectorStatus } from '../stations';
import type { Instant } from '../time';
import type { OfferStatus, Pin } from './model';

// A phone can hold two pins of one station: its tile's, and one built from its saved details.

/** The time of the latest status or current report in `pin`. */
function getLatestReportTime(pin: Pin, now: Instant): Instant {
  const reportTimes = pin.fuels.flatMap((offer) => {
    const { queue, pressure } = getCurrentReports(offer, now);
    return [queue?.reportedAt ?? 0, pressure?.reportedAt ?? 0];
  });
  return Math.max(pin.statusAt ?? 0, ...reportTimes);
}

/** A tie goes to the tile, which stays live for longer than a station's details do. */
export function chooseNewerPin(tilePin: Pin, detailPin: Pin, now: Instant): Pin {
  return getLatestReportTime(detailPin, now) > getLatestReportTime(tilePin, now)
    ? detailPin
    : tilePin;
}

const connectorStatuses: Record<OfferStatus, ConnectorStatus> = {
  available: 'available',
  busy: 'charging',
  offline: 'outoforder',
  unknown: 'unknown',
};

/** One sorted entry for each gun of `pin` that has the connector's plug and power. */
function listGunStatuses(pin: Pin, { standard, powerKw }: Connector): OfferStatus[] {
  return pin.chargers
    .flatMap(({ count, guns }) => Array.from({ length: count }, () => guns).flat())
    .filter((gun) => gun.plug === standard && gun.powerKw === powerKw)
    .map((gun) => gun.status)
    .sort();
}

/**
 * What `newerPin` says of a connector, or null if it agrees with `olderPin`. Pins do not name
 * their guns, so the status is unknown where guns of the connector's type now differ.
 */
export function inferConnectorStatus(
  connector: Connector,
  olderPin: Pin,
  newerPin: Pin,
): ConnectorStatus | null {
  const statuses = listGunStatuses(newerPin, connector);
  if (statuses.join() === listGunStatuses(olderPin, connector).join()) return null;
  const [first] = statuses;
  return first && statuses.every((status) => status === first)
    ? connectorStatuses[first]
    : 'unknown';
}
