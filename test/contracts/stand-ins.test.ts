import { startHub } from '@urjapath/dev-server/hub/index';
import { remote } from '@urjapath/dev-server/hub/remote';
import { packPrices } from '@urjapath/dev-server/sample/staffed';
import { sampleCabinets } from '@urjapath/dev-server/stand-ins/cabinets';
import { standIns } from '@urjapath/dev-server/stand-ins/index';
import { afterAll } from 'vitest';
import { testPaymentProvider } from './payment-provider';
import { testPushChannel } from './push-channel';
import { testSmsChannel } from './sms-channel';
import { testSwapCabinet } from './swap-cabinet';
import { testVehicleLock } from './vehicle-lock';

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
  readTexts: async () => hub.services.push.getTexts('local-driver'),
}));

const { cabinets, locks } = hub.services;
const { code, stationId } = sampleCabinets[0]!;
cabinets.faults.waitForDriver = true;

testSwapCabinet('The cabinet stand-in', () => ({
  cabinets: connectAdapters('cabinets').cabinets!,
  code,
  stationId,
  packType: Object.keys(packPrices)[0]!,
  insertPacks: async ({ swapId }) => cabinets.insertPack(swapId),
  setStock: async (readyCount) => cabinets.reportStock(stationId, readyCount),
}));

testVehicleLock('The lock stand-in', () => ({
  locks: connectAdapters('locks').locks!,
  async parkVehicle() {
    locks.fit('TEST1', { lat: 12.97, lng: 77.59 }, 80);
    return 'TEST1';
  },
  startMoving: async (vehicleId) => locks.rideAway(vehicleId),
}));
