import { readTokenClaim } from '@urjapath/domain/ocpi';
import { networkPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import { describeError, type Server } from '../core/server';
import { arrivalOf, type Arrival } from './arrival';
import { takeCdr } from './cdrs';
import { openClient } from './client';
import type { Module } from './records';
import { takePulledSession } from './sessions';
import { getSharedListing } from './shared-listing';
import { chargeTokens, isClaimOn, referenceOf } from './tokens';

interface PullRequest {
  purchaseId: string;
  /** A listing that was fetched at or after this time may be reused. */
  freshSince?: Instant | null;
}

async function fetchAndApply(server: Server, { purchaseId, freshSince = null }: PullRequest) {
  const token = await chargeTokens.read(server.db, referenceOf(purchaseId));
  if (!token?.start) return;
  const client = await openClient(server, token.charger.networkId);
  const from = token.start.at - networkPolicy.windowOverlap;
  const request = { from, freshSince, party: token.charger };

  const pull = async (module: Module, take: (arrival: Arrival) => Promise<unknown>) => {
    if (!client.network.modules.includes(module)) return;
    const { items, error } = await getSharedListing(server, client, module, request);
    for (const item of items) {
      const arrival = arrivalOf(server, client.network, item);
      if (arrival && isClaimOn(token, readTokenClaim(item))) await take(arrival);
    }
    if (error) throw error;
  };

  await pull('sessions', takePulledSession).finally(() => pull('cdrs', takeCdr));
}

/** Fetches a purchase's session and CDR. A failure is only logged: the next pull covers it. */
export async function pullSession(server: Server, request: PullRequest): Promise<void> {
  try {
    await fetchAndApply(server, request);
  } catch (error) {
    server.log.warn('A session pull failed', { detail: describeError(error) });
  }
}
