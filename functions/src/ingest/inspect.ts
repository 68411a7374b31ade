import { readLocation } from '@urjapath/domain/locations';
import { readFields, readNumber, readText } from '@urjapath/domain/ocpi';
import type { Instant } from '@urjapath/domain/time';
import { readPage, sourceOf } from './catalogue';

const ANY_NETWORK = { id: 'file', name: '', parties: [] };

function locationsIn(reply: unknown): unknown[] {
  const { data, status_code, status_message } = readFields(reply);
  const status = readNumber(status_code);
  if (status !== null && status >= 2000) {
    throw new Error(
      `The file holds OCPI error ${status} (${readText(status_message) ?? 'no message'}).`,
    );
  }
  const content = data ?? (status === null ? reply : []);
  if (Array.isArray(content)) return content;
  const { evses, coordinates } = readFields(content);
  if (evses || coordinates) return [content];
  throw new Error('The file holds no OCPI reply, list of locations or location.');
}

/** What a pull would make of a saved reply. Every location is in one list or the other. */
export function inspectFeed(reply: unknown, now: Instant) {
  const { items, skipped } = readPage({ read: readLocation }, locationsIn(reply), ANY_NETWORK, now);
  const stations = items.flatMap((item) => {
    if (typeof item.content === 'string') return [];
    const { lat, lng } = item.content.station;
    const connectors = item.content.connectors.map(({ ocpi, standard, powerKw, status }) => ({
      evseUid: ocpi?.evseUid ?? null,
      standard,
      powerKw,
      status,
    }));
    return [{ sourceId: readText(sourceOf(item)?.id), lat, lng, connectors }];
  });
  return { stations, skipped };
}
