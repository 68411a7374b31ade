import { Refusal } from '@urjapath/domain/errors';
import type { SyncReport } from '@urjapath/domain/locations';
import { ingestPolicy } from '@urjapath/domain/policy';
import { MINUTE, SECOND, type Instant } from '@urjapath/domain/time';
import { setTimeout as wait } from 'node:timers/promises';
import { readAll } from '../core/collection';
import { describeError, type Job, type Server } from '../core/server';
import { networkConnected, networkDisconnected, networks, type Network } from '../networks/records';
import { NEVER_SYNCED, syncIdOf, syncs, withLease, type Sync } from './lease';
import { locationCatalogue } from './locations';
import { feeds } from './records';
import { tariffCatalogue } from './tariffs';
import { takeTurn } from './turn';
import { markNetworkUnseen } from './unseen';

type Options = Parameters<typeof takeTurn>[4];
type Turn = (
  server: Server,
  networkId: string,
  sync: Sync,
  options: Options,
) => Promise<SyncReport>;

const turns = {
  tariffs: (server, networkId, sync, options) =>
    takeTurn(server, tariffCatalogue, networkId, sync, options),

  async locations(server, networkId, sync, options) {
    const report = await takeTurn(server, locationCatalogue, networkId, sync, options);
    const cutoff = server.clock.now() - ingestPolicy.unseenAfter;
    if (report.outcome === 'done') {
      await feeds.in(server.db).doc(networkId).set({ id: networkId, heardAt: report.startedAt });
    } else if (report.outcome === 'failed' && (sync.coveredAt ?? 0) <= cutoff) {
      await markNetworkUnseen(server, networkId, sync, cutoff);
    }
    return report;
  },
} satisfies Record<string, Turn>;

/** Tariffs come first, so that a new station's pin has its price. */
const MODULES = ['tariffs', 'locations'] as const;
type Module = (typeof MODULES)[number];

function timeLimit(limit: number): () => boolean {
  const stopAt = performance.now() + limit;
  return () => performance.now() < stopAt;
}

/**
 * Pulls a network now, after any turn that is under way. A module that the network does not offer
 * has no report. A pull that is `paused` when time runs out is finished by the scheduled job.
 */
export async function syncNetwork(
  server: Server,
  networkId: string,
  { full = false, hasTime = timeLimit(7 * MINUTE) }: Partial<Options> = {},
): Promise<Record<Module, SyncReport | null>> {
  const network = await networks.read(server.db, networkId);
  if (!network) throw new Refusal('not_found');
  if (network.status !== 'connected') throw new Refusal('wrong_state');

  async function pullToEnd(module: Module): Promise<SyncReport> {
    for (;;) {
      const report = await withLease(
        server,
        syncIdOf(networkId, module),
        () => true,
        (sync) => turns[module](server, networkId, sync, { full, hasTime }),
      );
      if (report && (report.outcome !== 'paused' || !hasTime())) return report;
      if (report) continue;
      if (!hasTime()) throw new Refusal('server_busy');
      await wait(SECOND);
    }
  }

  const reports: Record<Module, SyncReport | null> = { tariffs: null, locations: null };
  for (const module of MODULES) {
    if (network.modules.includes(module)) reports[module] = await pullToEnd(module);
  }
  return reports;
}

async function syncIfDue(server: Server, network: Network, hasTime: () => boolean): Promise<void> {
  const isDue = (sync: Sync, now: Instant) => sync.pull !== null || sync.dueAt <= now;
  for (const module of MODULES) {
    await withLease(server, syncIdOf(network.id, module), isDue, async (sync) => {
      if (network.status === 'connected' && network.modules.includes(module)) {
        await turns[module](server, network.id, sync, { full: false, hasTime });
        return;
      }
      const now = server.clock.now();
      Object.assign(sync, { pull: null, dueAt: now + ingestPolicy.deltaEvery });
      if (module !== 'locations') return;
      // Nothing more will come from a network that has left. One that only pushes gets its day.
      const grace = network.status === 'disconnected' ? 0 : ingestPolicy.unseenAfter;
      await markNetworkUnseen(server, network.id, sync, now - grace);
    });
  }
}

/** Networks take their turns side by side, and one's trouble never reaches another. */
export const scheduledSyncs: Job = {
  name: 'ingest',
  every: MINUTE,
  async run(server, hasTime) {
    const due = await syncs.in(server.db).where('dueAt', '<=', server.clock.now()).select().get();
    if (due.empty) return 'done';
    const hasDueSync = ({ id }: Network) =>
      due.docs.some((doc) => doc.id.startsWith(syncIdOf(id, '')));
    const all = (await readAll(networks.in(server.db))).filter(hasDueSync);
    await Promise.all(
      all.map((network) =>
        syncIfDue(server, network, hasTime).catch((error: unknown) =>
          server.log.error('A sync broke off', { id: network.id, detail: describeError(error) }),
        ),
      ),
    );
    return 'done';
  },
};

/** A network that connects again may have changed in any way meanwhile. */
export const pullAfterConnecting = networkConnected.listen(async (work, { networkId }) => {
  for (const module of MODULES) {
    const id = syncIdOf(networkId, module);
    const sync = (await work.get(syncs, id)) ?? { ...NEVER_SYNCED, id };
    work.put(syncs, { ...sync, dueAt: work.now, needsFull: true, pull: null });
  }
});

/** The next run of the job then marks the network's stations unseen, which stops their sales. */
export const syncAfterDisconnecting = networkDisconnected.listen(async (work, { networkId }) => {
  const sync = await work.get(syncs, syncIdOf(networkId, 'locations'));
  if (sync) work.put(syncs, { ...sync, dueAt: work.now });
});
