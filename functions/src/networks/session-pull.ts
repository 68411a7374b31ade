import { readTokenClaim } from '@urjapath/domain/ocpi';
import { networkPolicy } from '@urjapath/domain/policy';
import { task } from '../core/outbox';
import type { Work } from '../core/work';
import { arrivalOf, type Arrival } from './arrival';
import { takeCdr } from './cdrs';
import { openClient } from './client';
import { firstPage, searchPages } from './paging';
import type { Module } from './records';
import { takeSession } from './sessions';
import { chargeTokens, isClaimOn, referenceOf } from './tokens';

/** Not retried, because the scheduled catch-up covers a failure. */
export const sessionPullTask = task<{ tokenId: string }>({
  name: 'network.pullSession',
  retry: false,
  async run(server, { tokenId }) {
    const token = await chargeTokens.read(server.db, tokenId);
    if (!token?.start) return 'done';
    const client = await openClient(server, token.charger.networkId);
    const from = token.start.at - networkPolicy.windowOverlap;

    const pull = async (module: Module, take: (arrival: Arrival) => Promise<unknown>) => {
      if (!client.network.modules.includes(module)) return;
      for await (const item of searchPages(client, firstPage(client, module, { from }))) {
        const arrival = arrivalOf(server, client.network, item);
        if (arrival && isClaimOn(token, readTokenClaim(item))) await take(arrival);
      }
    };

    await pull('sessions', takeSession).finally(() => pull('cdrs', takeCdr));
    return 'done';
  },
});

/** Fetches this purchase's session and CDR now, in case their pushes were lost. */
export async function requestSessionPull(
  work: Work,
  { purchaseId }: { purchaseId: string },
): Promise<void> {
  const tokenId = referenceOf(purchaseId);
  sessionPullTask.enqueue(work, { tokenId }, { purchaseId });
}
