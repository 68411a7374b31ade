import type { Listing } from '@urjapath/domain/locations';
import type { Connector } from '@urjapath/domain/stations';
import { digest } from '../core/ids';

// A location's record caches its connectors' statuses, so that a status change reads no connector.

type FeedConnectors = Listing['connectors'];

interface StatusCache {
  /** Of every other field of the connectors, and of their order. */
  configurationDigest: string;
  statuses: Pick<Connector, 'status' | 'statusAt'>[];
}

function digestConfiguration(connectors: FeedConnectors): string {
  return digest(connectors.map((each) => ({ ...each, status: undefined, statusAt: undefined })));
}

export function encodeStatusCache(connectors: Connector[]): string {
  return JSON.stringify({
    configurationDigest: digestConfiguration(connectors),
    statuses: connectors.map(({ status, statusAt }) => ({ status, statusAt })),
  } satisfies StatusCache);
}

/** The stored connectors, if `incoming` differs from them only in status. Otherwise null. */
export function restoreConnectors(cache: string, incoming: FeedConnectors): Connector[] | null {
  const { configurationDigest, statuses } = JSON.parse(cache) as StatusCache;
  if (configurationDigest !== digestConfiguration(incoming)) return null;
  return incoming.flatMap((connector, index) => {
    const stored = statuses[index];
    return stored ? { ...connector, ...stored } : [];
  });
}
