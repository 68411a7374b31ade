import { networkPolicy } from '@urjapath/domain/policy';
import { clearAttention, raiseAttention } from '../core/attention';
import { describeError, type Server } from '../core/server';
import { Work } from '../core/work';
import { networks, type Health, type Module, type Network } from './records';

const subjectOf = (networkId: string, module: Module) => `${networkId}~${module}`;

export function clearFailing(work: Work, networkId: string, module: Module): void {
  clearAttention(work, 'network_failing', subjectOf(networkId, module));
}

/** Like `noteHealth` for a success, without a read if `network` was already healthy. */
export async function recordSuccess(
  server: Server,
  network: Network,
  module: Module,
): Promise<void> {
  if (network.health[module]?.error !== null) return noteHealth(server, network.id, module, null);
  const health: Health = { okAt: server.clock.now(), failingSince: null, error: null };
  await networks.in(server.db).doc(network.id).update(`health.${module}`, health);
}

/** Records how a pull went; `error` is null for a success. A lasting failure raises attention. */
export async function noteHealth(
  server: Server,
  networkId: string,
  module: Module,
  error: unknown,
): Promise<void> {
  const detail = error === null ? null : describeError(error);
  if (detail !== null) server.log.warn('A network failed', { networkId, module, detail });
  const note = async (work: Work) => {
    const network = await work.get(networks, networkId);
    if (network?.status !== 'connected') return;
    const last = network.health[module];
    const failingSince = last?.failingSince ?? work.now;
    const health: Health =
      detail === null
        ? { okAt: work.now, failingSince: null, error: null }
        : { okAt: last?.okAt ?? null, failingSince, error: detail };
    work.put(networks, { ...network, health: { ...network.health, [module]: health } });

    if (detail === null) {
      if (last?.failingSince) clearFailing(work, networkId, module);
    } else if (work.now - failingSince >= networkPolicy.attentionAfter) {
      raiseAttention(work, 'network_failing', subjectOf(networkId, module), {
        detail: `${network.name}: ${detail}`,
      });
    }
  };
  await Work.run(server, note, networkId);
}
