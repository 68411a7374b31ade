import { authorization } from '@urjapath/dev-server/network/transport';
import { MINUTE } from '@urjapath/domain/time';
import type { Message, SimulationContext } from './context';

const DELAYS = [1, 2, 5, 15, 40].map((minutes) => minutes * MINUTE);

/** Returns a function that sends messages unreliably. A message that fails is never retried. */
function createChannel(context: SimulationContext, type: 'webhook' | 'push') {
  const { faults, scheduler, random } = context;
  const heldMessages: Message[] = [];

  async function deliverMessage(message: Message): Promise<void> {
    if (faults.shouldInject(`${type}Delayed`)) await scheduler.sleep(random.pick(DELAYS));
    await context.sendMessage(message);
    for (const overtaken of heldMessages.splice(0)) await context.sendMessage(overtaken);
  }

  return (message: Message): void => {
    if (faults.shouldInject(`${type}Dropped`)) return;
    if (faults.shouldInject(`${type}Repeated`)) scheduler.spawnTask(() => deliverMessage(message));
    if (faults.shouldInject(`${type}Reordered`)) heldMessages.push(message);
    else scheduler.spawnTask(() => deliverMessage(message));
  };
}

/** Takes over the delivery of providers' webhooks and networks' OCPI pushes. */
export function interceptMessages(context: SimulationContext): void {
  for (const provider of context.world.hub.providers) {
    const sendWebhook = createChannel(context, 'webhook');
    provider.webhooks.courier = ({ url, headers, body }) =>
      sendWebhook({ method: 'POST', url, headers, body });
  }
  for (const network of context.fixtures.networks) {
    const sendPush = createChannel(context, 'push');
    const headers = { authorization: authorization(network.plan, network.state.link?.sends ?? '') };
    network.courier = ({ method, url, body }) =>
      sendPush({ method, url, headers, body: JSON.stringify(body) });
  }
}
