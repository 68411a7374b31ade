import { readTokenClaim } from '@urjapath/domain/ocpi';
import { networkPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import { task } from '../core/outbox';
import type { Work } from '../core/work';
import { arrivalOf, type Arrival } from './arrival';
import { takeCdr } from './cdrs';
import { openClient } from './client';
import type { Module } from './records';
import { takeSession } from './sessions';
import { getSharedListing } from './shared-listing';
import { chargeTokens, isClaimOn, referenceOf } from './tokens';

/** Not retried, because the scheduled catch-up covers a failure. */
export const sessionPullTask = task<{ tokenId: string; freshSince: Instant | null }>({
  name: 'network.pullSession',
  retry: false,
  async run(server, { tokenId, freshSince }) {
    const token = await chargeTokens.read(server.db, tokenId);
    if (!token?.start) return 'done';
    const client = await openClient(server, token.charger.networkId);
    const from = token.start.at - networkPolicy.windowOverlap;

    const pull = async (module: Module, take: (arrival: Arrival) => Promise<unknown>) => {
      if (!client.network.modules.includes(module)) return;
      const { items, error } = await getSharedListing(server, client, module, { from, freshSince });
      for (const item of items) {
        const arrival = arrivalOf(server, client.network, item);
        if (arrival && isClaimOn(token, readTokenClaim(item))) await take(arrival);
      }
      if (error) throw error;
    };

    await pull('sessions', takeSession).finally(() => pull('cdrs', takeCdr));
    return 'done';
  },
});

/**
 * Fetches this purchase's session and CDR, in case their pushes were lost. It may reuse a listing
 * that was fetched at or after `freshSince`.
 */
export async function requestSessionPull(
  work: Work,
  { purchaseId, freshSince = null }: { purchaseId: string; freshSince?: Instant | null },
): Promise<void> {
  const tokenId = referenceOf(purchaseId);
  sessionPullTask.enqueue(work, { tokenId, freshSince }, { purchaseId });
}
