import { networkPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import { collection } from '../core/collection';
import type { Job, Server } from '../core/server';
import { arrivalOf } from './arrival';
import { takeBooking } from './bookings';
import { takeCdr } from './cdrs';
import { createClient, type Client } from './client';
import { noteHealth, recordSuccess } from './health';
import { fetchPage, firstPage, type PageCursor } from './paging';
import { connectedNetworks, type Network } from './records';
import { takePulledSession } from './sessions';

const takers = { sessions: takePulledSession, cdrs: takeCdr, bookings: takeBooking };
type Pulled = keyof typeof takers;

/** `networkCatchUps/{networkId~module}` */
interface CatchUp {
  id: string;
  /** All that changed before this has been taken. It moves only after a last page. */
  coveredUntil: Instant;
  underWay: { cursor: PageCursor; startedAt: Instant } | null;
}

const catchUps = collection<CatchUp>('networkCatchUps');

/** Returns whether it reached the last page. */
async function pull(server: Server, client: Client, module: Pulled, hasTime: () => boolean) {
  const { network } = client;
  const id = `${network.id}~${module}`;
  const last = await catchUps.read(server.db, id);
  const startedAt = last?.underWay?.startedAt ?? server.clock.now();
  const coveredUntil = last?.coveredUntil ?? network.connectedAt ?? startedAt;
  const from = coveredUntil - networkPolicy.windowOverlap;
  let cursor: PageCursor | null = last?.underWay?.cursor ?? firstPage(client, module, { from });
  // After a failure the same window is read again from its start, since a stored link may be stale.
  let progress: CatchUp = { id, coveredUntil, underWay: null };
  const failures: unknown[] = [];
  try {
    do {
      const { items, next } = await fetchPage(client, cursor);
      for (const item of items) {
        const arrival = arrivalOf(server, network, item);
        if (arrival) await takers[module](arrival).catch((error: unknown) => failures.push(error));
      }
      cursor = next;
    } while (cursor && hasTime());
    if (failures.length > 0) throw failures[0];
    progress = cursor
      ? { id, coveredUntil, underWay: { cursor, startedAt } }
      : { id, coveredUntil: startedAt, underWay: null };
    return cursor === null;
  } finally {
    await catchUps.in(server.db).doc(id).set(progress);
  }
}

async function catchUpWith(server: Server, network: Network, jobHasTime: () => boolean) {
  const turnEnd = performance.now() + networkPolicy.catchUpTurn;
  const hasTime = () => jobHasTime() && performance.now() < turnEnd;
  const client = await createClient(server, network);
  if (!client) return true;
  let finished = true;
  for (const module of Object.keys(takers) as Pulled[]) {
    if (!network.modules.includes(module)) continue;
    try {
      if (!(await pull(server, client, module, hasTime))) finished = false;
      await recordSuccess(server, network, module);
    } catch (error) {
      await noteHealth(server, network.id, module, error);
    }
  }
  return finished;
}

/** Networks do not retry a failed push, so this pulls what changed, from all of them side by side. */
export const catchUpJob: Job = {
  name: 'network.catchUp',
  every: networkPolicy.catchUpEvery,
  async run(server, hasTime) {
    const all = await connectedNetworks(server);
    const finished = await Promise.all(all.map((network) => catchUpWith(server, network, hasTime)));
    return finished.every(Boolean) ? 'done' : 'later';
  },
};
