import { readFields, readText, sameId, sameParty, type Party } from '@urjapath/domain/ocpi';
import type { Server } from '../core/server';
import type { Module, Network } from './records';

/** A call from a network whose token has been checked. Its body is JSON, and nothing more is known. */
export interface Push {
  server: Server;
  network: Network;
  tokenHash: string;
  method: string;
  /** The decoded path below the module. For most modules: country, party, then the object's ids. */
  ids: string[];
  query: URLSearchParams;
  body: unknown;
}

export interface Answer {
  httpStatus: number;
  statusCode: number;
  message: string;
  data?: unknown;
  headers?: Record<string, string>;
}

export type Receiver = (push: Push) => Promise<Answer>;

export type Receivers = Record<Module, Receiver>;

export function accepted(data?: unknown): Answer {
  return { httpStatus: 200, statusCode: 1000, message: 'Success', data };
}

/** OCPI keeps HTTP errors for the transport, so content that is wrong still gets a 200. */
export function invalid(message: string): Answer {
  return { httpStatus: 200, statusCode: 2001, message };
}

export function unknownObject(message = 'Unknown object', statusCode = 2000): Answer {
  return { httpStatus: 404, statusCode, message };
}

export function turnedAway(httpStatus: number, message: string): Answer {
  return { httpStatus, statusCode: 2000, message };
}

export const notOurToken: Answer = { httpStatus: 200, statusCode: 2004, message: 'Unknown token' };

export const unknownToken = turnedAway(401, 'Unknown token');

export const notAllowed = turnedAway(405, 'Method not allowed');

/** The party in the path, if this network speaks for it. */
export function ownParty({ network, ids: [countryCode, partyId] }: Push): Party | null {
  if (!countryCode || !partyId) return null;
  const party = { countryCode, partyId };
  const listed = network.parties.find((own) => sameParty(own, party));
  if (listed) return { countryCode: listed.countryCode, partyId: listed.partyId };
  return network.hub && isWellFormed(party) ? party : null;
}

/** A party's codes go into headers, so they must be plain. */
export function isWellFormed({ countryCode, partyId }: Party): boolean {
  return /^[a-z]{2}$/i.test(countryCode) && /^[a-z0-9]{3}$/i.test(partyId);
}

/** Whether a body names another object than its path does. */
export function contradictsPath({ ids, body }: Push): boolean {
  const { country_code, party_id, id } = readFields(body);
  return [country_code, party_id, id].some((raw, index) => {
    const named = readText(raw);
    return named !== null && !sameId(named, ids[index] ?? '');
  });
}
