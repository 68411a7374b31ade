import {
  chargingPolicy,
  networkPolicy,
  reliabilityPolicy,
  requestPolicy,
  supportPolicy,
  type Rate,
} from '@urjapath/domain/policy';
import { GUEST_SECRET_HEADER } from '@urjapath/domain/wire';
import type { HttpRequest } from '@urjapath/functions/core/http';
import { spend } from '@urjapath/functions/core/limits';
import { Work } from '@urjapath/functions/core/work';
import { endpoints, type EndpointName } from '@urjapath/functions/endpoints';
import { afterAll, describe, expect, test } from 'vitest';
import { getExample } from '../../support/examples';
import { startExampleWorld } from '../../support/examples/world';
import { metered } from '../../support/meter';

const ADDRESS = '127.0.0.1';

const world = await startExampleWorld();
afterAll(world.close);

const routerLimits = { maxBytes: requestPolicy.maxBytes, rate: requestPolicy.perAddress };
const endpointLimits: Record<EndpointName, { path: string; maxBytes: number; rate: Rate }> = {
  driver: { path: '/billing.get', ...routerLimits },
  staff: { path: '/staff.me', ...routerLimits },
  atlas: { path: '/trip.plan', ...routerLimits },
  payments: {
    path: '/return',
    maxBytes: requestPolicy.maxWebhookBytes,
    rate: requestPolicy.paymentCallsPerAddress,
  },
  ocpi: {
    path: '/versions',
    maxBytes: networkPolicy.maxPushBytes,
    rate: networkPolicy.pushesPerAddress,
  },
};

/** Returns a function that calls a new instance of the endpoint, and resolves to the status. */
function createSender(name: EndpointName) {
  const endpoint = endpoints[name](world.server);
  const defaults: HttpRequest = {
    method: 'POST',
    path: endpointLimits[name].path,
    query: new URLSearchParams(),
    headers: {},
    rawBody: Buffer.alloc(0),
    address: ADDRESS,
  };
  return async (fields?: Partial<HttpRequest>) =>
    (await endpoint({ ...defaults, ...fields })).status;
}

async function countUntilThrottled(send: () => Promise<number>, maxCount: number) {
  let count = 0;
  while (count <= maxCount && (await send()) !== 429) count += 1;
  return count;
}

describe.each(Object.keys(endpoints) as EndpointName[])('the %s endpoint', (name) => {
  const { maxBytes, rate } = endpointLimits[name];

  test('refuses an oversized body before any read', async () => {
    const send = createSender(name);
    const outcome = await metered(() => send({ rawBody: Buffer.alloc(maxBytes + 1) }));
    expect(outcome).toMatchObject({ result: 413, reads: 0 });
  });

  test('throttles only the address that exceeds its rate', async () => {
    const send = createSender(name);
    expect(await countUntilThrottled(send, rate.count)).toBe(rate.count);
    expect(await send({ address: '127.0.0.2' })).not.toBe(429);
  });
});

test('a caller is throttled until the next period', async () => {
  const { count, per } = requestPolicy.perCaller;
  const send = createSender('driver');
  const headers = { [GUEST_SECRET_HEADER]: world.guest().secret };
  expect(await countUntilThrottled(() => send({ headers }), count)).toBe(count);
  world.clock.advance(per);
  expect(await send({ headers })).not.toBe(429);
});

test.each([
  ['charge.buy', 'charges', chargingPolicy.guestPurchasesPerAddress],
  ['station.reportFault', 'reports', reliabilityPolicy.guestReportsPerAddress],
  ['ticket.open', 'tickets', supportPolicy.guestTicketsPerAddress],
] as const)('at its address limit, %s refuses guests but not drivers', async (name, key, rate) => {
  await Work.run(world.server, async (work) => {
    for (let count = 0; count < rate.count; count += 1)
      await spend(work, `${key} ${ADDRESS}`, rate);
  });
  const { input } = await getExample(name).prepare(world);
  const sendAs = ({ headers }: { headers: object }) =>
    world
      .caller({ ...headers, 'x-forwarded-for': ADDRESS })
      .call(name, { ...input, purchaseId: null });

  await expect(sendAs(world.guest())).rejects.toThrow('too_many_requests');
  await expect(sendAs(await world.driver())).resolves.toBeDefined();
});
