import { readEnum, readFields } from '@urjapath/domain/ocpi';
import type { Server } from '../core/server';
import { below } from './addresses';
import { findClient } from './client';
import { NetworkError, wasRefused } from './errors';
import { ourUrl } from './identity';
import { tokenObject, type ChargeToken } from './tokens';

/** Which of a token's commands a task or a result is about. */
export interface CommandRef {
  tokenId: string;
  commandId: string;
}

/** A CommandResponse or CommandResult. */
export interface CommandReply {
  result: string;
  message?: unknown;
}

interface Command {
  type: 'START_SESSION' | 'STOP_SESSION' | 'RESERVE_NOW' | 'CANCEL_RESERVATION';
  commandId: string;
  fields: object;
}

/** What starting and reserving both send. */
export function chargerFields(server: Server, token: ChargeToken) {
  return {
    token: tokenObject(server, token),
    location_id: token.charger.locationId,
    evse_uid: token.charger.evseUid,
    authorization_reference: token.id,
  };
}

/** Returns the CommandResponse, and throws when it is not known what the network did. */
export async function exchangeCommand(
  server: Server,
  token: Pick<ChargeToken, 'id' | 'charger'>,
  { type, commandId, fields }: Command,
): Promise<CommandReply> {
  const client = await findClient(server, token.charger.networkId);
  if (!client?.network.modules.includes('commands')) return { result: 'NOT_SUPPORTED' };
  const url = below(client.urlOf('commands'), type);
  const response_url = ourUrl(server, 'receiver', 'commands', type, token.id, commandId);
  try {
    const body = { response_url, ...fields };
    const { data } = await client.call({ method: 'POST', url, body }, token.charger);
    const result = readEnum(readFields(data).result);
    if (!result) throw new NetworkError('bad_reply', `The response to ${type} has no result`);
    return { result, message: readFields(data).message };
  } catch (error) {
    if (wasRefused(error)) return { result: 'REJECTED' };
    throw error;
  }
}

/** Like `exchangeCommand`, for callers that need only the result. */
export async function sendCommand(...args: Parameters<typeof exchangeCommand>): Promise<string> {
  return (await exchangeCommand(...args)).result;
}
