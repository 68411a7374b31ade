import { randomUUID } from 'node:crypto';
import { loopback } from '@urjapath/dev-server/hub/remote';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { buyCharge } from '../../support/examples/fixtures';
import { startExampleWorld } from '../../support/examples/world';

const PHONE = '+919876543210';
const API_KEY = 'sk_test_0123456789abcdef';

const world = await startExampleWorld();
afterAll(world.close);
afterEach(() => {
  vi.restoreAllMocks();
  world.takeErrors();
  world.logs.length = 0;
});

/** Like an HTTP client's error, it has secrets both in its message and in its properties. */
function createLeakyError(): Error {
  const error = new Error(`401 for Bearer ${API_KEY} and customer ${PHONE}`);
  return Object.assign(error, { config: { headers: { authorization: API_KEY } } });
}

test('an unexpected error is logged as fields, without secrets or the caller’s token', async () => {
  const driver = await world.driver();
  vi.spyOn(world.server.auth, 'verifyIdToken').mockRejectedValue(createLeakyError());
  await expect(driver.call('billing.get', {})).rejects.toThrow('server_error');

  const fields = {
    request: '/billing.get',
    detail: '401 for Bearer [redacted] and customer [redacted]',
    stack: expect.arrayContaining([expect.stringContaining('createLeakyError')]),
  };
  expect(world.logs).toEqual([{ level: 'error', message: 'A request failed', fields }]);
  expect(JSON.stringify(world.logs)).not.toContain(API_KEY);
});

test('a payment provider’s error is redacted', async () => {
  const provider = world.server.paymentProviders.find(({ id }) => id === world.upi.id)!;
  vi.spyOn(provider, 'createPayment').mockRejectedValue(createLeakyError());
  await buyCharge(world);
  expect(world.logs.map(({ fields }) => fields)).toEqual([
    { id: expect.any(String), detail: '401 for Bearer [redacted] and customer [redacted]' },
  ]);
});

test('an SMS channel’s error is logged without the number or the code', async () => {
  vi.spyOn(world.server.sms!, 'send').mockImplementation(async ({ to, variables }) => {
    throw new Error(`Could not send ${variables.code} to ${to}`);
  });
  const input = { phone: PHONE, attempt: randomUUID(), language: 'en' } as const;
  await expect(world.guest().call('account.sendCode', input)).rejects.toThrow('sms_failed');
  expect(world.logs.map(({ fields }) => fields)).toEqual([
    { detail: 'Could not send … to [redacted]' },
  ]);
});

test('a failed OCPI call is logged without the token uid in its path', async () => {
  vi.spyOn(world.db, 'collection').mockImplementationOnce(() => {
    throw new Error('Firestore is unavailable');
  });
  const headers = { authorization: `Token ${API_KEY}` };
  await loopback.post(`${world.url}/ocpi/receiver/tokens/SECRETUID/authorize`, {}, { headers });
  expect(world.logs.map(({ fields }) => fields)).toEqual([
    { path: 'receiver/tokens', detail: 'Firestore is unavailable' },
  ]);
});
