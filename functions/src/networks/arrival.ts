import { readFields, readParty, readText, type Fields, type Party } from '@urjapath/domain/ocpi';
import type { Server } from '../core/server';
import type { Network } from './records';

/** One session, CDR or booking from a network, pushed or pulled. */
export interface Arrival {
  server: Server;
  networkId: string;
  party: Party;
  id: string;
  fields: Fields;
}

/** For an object that names itself, with no path to do so. Null if it has no id. */
export function arrivalOf(server: Server, network: Network, raw: unknown): Arrival | null {
  const fields = readFields(raw);
  const party = readParty(fields) ?? network.parties[0];
  const id = readText(fields.id);
  return party && id ? { server, networkId: network.id, party, id, fields } : null;
}
