import { MINUTE } from '@urjapath/domain/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findDiscrepancies } from '../../support/books';
import { freshCharger } from '../../support/charges';
import { startWorld } from '../../support/world';

const world = await startWorld({ networks: ['2.2.1'] });
afterAll(world.close);

test("the provider is told the phone's platform", async () => {
  const pay = { providerId: world.upi.id, platform: 'ios' } as const;
  const { payment } = await freshCharger(world).buy(world.guest(), { pay });
  expect(world.upi.find(payment!.id)).toMatchObject({ platform: 'ios' });
});

test('minExpiryMs extends the checkout, but not the purchase', async () => {
  const { payment, dueAt } = await freshCharger(world).buy(world.guest());
  expect(world.upi.find(payment!.id)?.expiresAt).toBe(world.clock.now() + 16 * MINUTE);
  expect(dueAt).toBeLessThanOrEqual(world.clock.now() + 10 * MINUTE);
});

describe('reconciliation with a provider that cannot list refunds', () => {
  beforeAll(async () => {
    const pay = { providerId: world.cards.id, customer: { phone: '+919000000001' } };
    const charge = await freshCharger(world).start(world.guest(), { pay });
    await charge.deliver(5);
    await charge.stop();
    await world.settle();
    await world.advance(0);
  });

  test('accepts a refund that the provider confirms', async () => {
    expect(world.cards.books().returnedPaise).toBe(82_00);
    expect(await findDiscrepancies(world.server)).toEqual([]);
  });

  test('reports a refund that the provider says has failed', async () => {
    const paymentProviders = world.server.paymentProviders.map((provider) => ({
      ...provider,
      getRefund: async () => ({ status: 'failed', bankReference: null }) as const,
    }));
    expect(await findDiscrepancies({ ...world.server, paymentProviders })).toMatchObject([
      { kind: 'provider_mismatch', amountPaise: 82_00 },
    ]);
  });
});
