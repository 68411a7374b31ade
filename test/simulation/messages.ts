import { authorization } from '@urjapath/dev-server/network/transport';
import { MINUTE } from '@urjapath/domain/time';
import type { Message, SimulationContext } from './context';
import type { Restore } from './interceptors';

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

function replaceCourier<Sender extends { courier: unknown }>(
  sender: Sender,
  courier: Sender['courier'],
): Restore {
  const original = sender.courier;
  sender.courier = courier;
  return () => (sender.courier = original);
}

/** Takes over the delivery of providers' webhooks and networks' OCPI pushes. */
export function interceptMessages(context: SimulationContext): Restore[] {
  const webhookRestores = context.world.hub.providers.map(({ webhooks }) => {
    const sendWebhook = createChannel(context, 'webhook');
    return replaceCourier(webhooks, ({ url, headers, body }) =>
      sendWebhook({ method: 'POST', url, headers, body }),
    );
  });
  const pushRestores = context.fixtures.networks.map((network) => {
    const sendPush = createChannel(context, 'push');
    const headers = { authorization: authorization(network.plan, network.state.link?.sends ?? '') };
    return replaceCourier(network, ({ method, url, body }) =>
      sendPush({ method, url, headers, body: JSON.stringify(body) }),
    );
  });
  return [...webhookRestores, ...pushRestores];
}
