import { startHub } from '@urjapath/dev-server/hub/index';
import { remote } from '@urjapath/dev-server/hub/remote';
import { standIns } from '@urjapath/dev-server/stand-ins/index';
import { afterAll } from 'vitest';
import { testPaymentProvider } from './payment-provider';
import { testPushChannel } from './push-channel';
import { testSmsChannel } from './sms-channel';

// The couriers below intercept every webhook, so nothing is sent to `publicUrl`.
const hub = await startHub({ clock: { now: Date.now }, publicUrl: 'http://functions.invalid' });
afterAll(hub.close);

function connectAdapters(name: keyof typeof standIns) {
  return standIns[name].adapters(remote<any>(hub.url, name) as any);
}

for (const name of ['upi', 'cards'] as const) {
  const gateway = hub.services[name];
  let lastWebhook: { body: string; headers: Record<string, string> };
  gateway.webhooks.courier = (webhook) => (lastWebhook = webhook);

  testPaymentProvider(gateway.name, () => ({
    provider: connectAdapters(name).paymentProviders![0]!,
    async completePayment({ reference }) {
      gateway.pay(reference);
      return { rawBody: Buffer.from(lastWebhook.body), headers: lastWebhook.headers };
    },
    failPayment: async ({ reference }) => gateway.fail(reference),
    completeRefund: async () => gateway.finishRefunds(),
  }));
}

testSmsChannel('The SMS stand-in', () => ({
  channel: connectAdapters('sms').sms!,
  reachableNumber: '+919000000001',
  unreachableNumber: '+911100000001',
  readLastText: async () => hub.services.sms.getLastText('+919000000001'),
}));

testPushChannel('The push stand-in', () => ({
  channel: connectAdapters('push').push!,
  validToken: 'local-driver',
  expiredToken: 'uninstalled',
  readAlerts: async () => hub.services.push.sentTo('local-driver'),
}));
