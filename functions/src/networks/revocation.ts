import pLimit from 'p-limit';
import { collection } from '../core/collection';
import { digest } from '../core/ids';
import { task } from '../core/outbox';
import type { Work } from '../core/work';
import { networkConnected, networkDisconnected, networks } from './records';

// Instances cache a network's token, so a push that can move money checks it again. A meter reading
// does that without a read: its session carries a grant, which a change of token deletes.

const MAX_CONCURRENT_WRITES = 16;

interface MeterGrant {
  networkId: string;
  /** Salted with the purchase id, because the driver can read the session. */
  tokenDigest: string;
}

const meterGrants = collection<{ id: string; meterGrant?: MeterGrant | null }>('sessions');

export async function isTokenAccepted(work: Work, networkId: string, tokenHash: string) {
  const network = await work.getUnlocked(networks, networkId);
  return network?.acceptedTokens.includes(tokenHash) ?? false;
}

interface SessionPush {
  networkId: string;
  tokenHash: string;
  purchaseId: string;
  isActive: boolean;
}

/** False if the token has been revoked. Otherwise keeps a grant for as long as the session is active. */
export async function authorizeSessionPush(work: Work, push: SessionPush): Promise<boolean> {
  const { networkId, tokenHash, purchaseId, isActive } = push;
  const session = await work.get(meterGrants, purchaseId);
  const tokenDigest = digest(purchaseId, tokenHash);
  const isGranted = session?.meterGrant?.tokenDigest === tokenDigest;
  if (!isGranted && !(await isTokenAccepted(work, networkId, tokenHash))) return false;
  if (session && isGranted !== isActive) {
    const meterGrant = isActive ? { networkId, tokenDigest } : null;
    await work.patch(meterGrants, purchaseId, { meterGrant });
  }
  return true;
}

export const revokeGrantsTask = task<{ networkId: string }>({
  name: 'network.revokeGrants',
  retry: true,
  async run({ db }, { networkId }) {
    const granted = meterGrants.in(db).where('meterGrant.networkId', '==', networkId);
    const { docs } = await granted.select().get();
    const limit = pLimit(MAX_CONCURRENT_WRITES);
    await Promise.all(docs.map(({ ref }) => limit(() => ref.update({ meterGrant: null }))));
    return 'done';
  },
});

export const tokenChangeListeners = [networkConnected, networkDisconnected].map((change) =>
  change.listen((work, { networkId }) => revokeGrantsTask.enqueue(work, { networkId })),
);
