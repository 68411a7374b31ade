import { networkPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import { readAll } from '../core/collection';
import type { HttpRequest } from '../core/http';
import type { Server } from '../core/server';
import { hashOfToken } from './identity';
import { networks, type Network } from './records';

export interface NetworkCaller {
  network: Network;
  token: string;
}

/** Accepts a token with or without Base64, whatever the network's `plainToken` says. */
async function findCaller(server: Server, header: string): Promise<NetworkCaller | null> {
  const sent = /^Token +(\S{1,512})$/i.exec(header.trim())?.[1];
  if (!sent) return null;
  // Trimmed, because the specification's own sample encodes a newline after the token.
  const decoded = Buffer.from(sent, 'base64').toString().trim();
  const hashes = [decoded, sent].map(hashOfToken);
  const [network] = await readAll(
    networks.in(server.db).where('acceptedTokens', 'array-contains-any', hashes).limit(1),
  );
  if (!network) return null;
  return { network, token: network.acceptedTokens.includes(hashOfToken(decoded)) ? decoded : sent };
}

const CACHED_PATH = /^\/receiver\/(sessions|commands)\//;

/** The cache saves a read for every meter reading. Its receivers check for revocation themselves. */
export function createAuthenticator(server: Server) {
  const cache = new Map<string, { caller: NetworkCaller; expiresAt: Instant }>();

  return async function authenticate({ method, path, headers }: HttpRequest) {
    const header = headers.authorization ?? '';
    const now = server.clock.now();
    const cached = cache.get(header);
    const isCacheable = method !== 'GET' && CACHED_PATH.test(path);
    if (isCacheable && cached && now < cached.expiresAt) return cached.caller;

    const caller = await findCaller(server, header);
    for (const [key, entry] of cache) {
      if (key === header || entry.caller.network.id === caller?.network.id) cache.delete(key);
    }
    if (caller?.network.status === 'connected') {
      cache.set(header, { caller, expiresAt: now + networkPolicy.authCacheDuration });
    }
    return caller;
  };
}
