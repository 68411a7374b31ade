import { Refusal } from '@urjapath/domain/errors';
import type { NetworkSummary } from '@urjapath/domain/office';
import { networkPolicy } from '@urjapath/domain/policy';
import type { staffNetworkRequests } from '@urjapath/domain/requests';
import { MINUTE, type Instant } from '@urjapath/domain/time';
import type { Call, Handlers } from '../core/call';
import { readPage } from '../core/paging';
import { syncIdOf, syncs } from '../ingest/lease';
import { syncNetwork } from '../ingest/sync';
import {
  connectNetwork,
  disconnectNetwork,
  networkIdOf,
  rotateCredentials,
} from '../networks/connection';
import { NetworkError } from '../networks/errors';
import { networks, type Network } from '../networks/records';
import { runLogged } from './audit';

/** How long staff wait for a pull, before the scheduled job takes it over. */
const SYNC_TIMEOUT = MINUTE;

/** Names each field, so that no token or hash of one can follow. */
function toNetworkSummary(network: Network, now: Instant): NetworkSummary {
  const { id, name, versionsUrl, version, status, plainToken, parties, connectedAt } = network;
  const health = Object.entries(network.health).map(([module, { okAt, error }]) => ({
    module,
    okAt,
    error,
  }));
  const { lastRefusedPush } = network;
  if (lastRefusedPush && now < lastRefusedPush.at + networkPolicy.refusedPushShownFor) {
    health.push({ module: 'pushes', okAt: null, error: lastRefusedPush.detail });
  }
  return { id, name, versionsUrl, version, status, plainToken, parties, connectedAt, health };
}

function rethrowAsRefusal(error: unknown): never {
  if (!(error instanceof NetworkError)) throw error;
  throw new Refusal('network_error', { problem: error.problem, detail: error.message });
}

async function requireNetwork({ server }: Call, networkId: string): Promise<Network> {
  const network = await networks.read(server.db, networkId);
  if (!network) throw new Refusal('not_found');
  return network;
}

export const networkHandlers: Handlers<keyof typeof staffNetworkRequests> = {
  async 'staff.network.list'({ server }, { after }) {
    const { items, next } = await readPage(networks.in(server.db), 'name', 'asc', after);
    return { items: items.map((network) => toNetworkSummary(network, server.clock.now())), next };
  },

  async 'staff.network.get'(call, { networkId }) {
    const network = toNetworkSummary(
      await requireNetwork(call, networkId),
      call.server.clock.now(),
    );
    const pulls = ['locations', 'tariffs'].map(async (module) => {
      const sync = await syncs.read(call.server.db, syncIdOf(networkId, module));
      return [sync?.lastFull, sync?.lastDelta].flatMap((pull) => (pull ? { ...pull, module } : []));
    });
    return { network, pulls: (await Promise.all(pulls)).flat() };
  },

  async 'staff.network.connect'(call, details) {
    const id = networkIdOf(details.name);
    async function connectOnce(isRepeat: boolean): Promise<void> {
      // The first try has then used up the network's token.
      if (isRepeat && (await networks.read(call.server.db, id))?.status === 'connected') return;
      await connectNetwork(call.server, details).catch(rethrowAsRefusal);
    }
    await runLogged(call, connectOnce, id);
    return { id };
  },

  async 'staff.network.sync'(call, { networkId }) {
    await requireNetwork(call, networkId);
    const stopAt = performance.now() + SYNC_TIMEOUT;
    const hasTime = () => performance.now() < stopAt;
    const pulls = await runLogged(call, () =>
      syncNetwork(call.server, networkId, { full: true, hasTime }).catch(rethrowAsRefusal),
    );
    const outcomes = Object.values(pulls).map((pull) => pull?.outcome);
    const worst = (['failed', 'paused'] as const).find((outcome) => outcomes.includes(outcome));
    return { outcome: worst ?? 'done' };
  },

  async 'staff.network.rotate'(call, { networkId }) {
    await requireNetwork(call, networkId);
    await runLogged(call, () => rotateCredentials(call.server, networkId).catch(rethrowAsRefusal));
    return null;
  },

  async 'staff.network.disconnect'(call, { networkId }) {
    await requireNetwork(call, networkId);
    await runLogged(call, () => disconnectNetwork(call.server, networkId));
    return null;
  },
};
