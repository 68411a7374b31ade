import { showcase } from '@urjapath/dev-server/sample/index';
import { MINUTE, SECOND } from '@urjapath/domain/time';
import { expect, it, onTestFinished } from 'vitest';
import { startWorld } from '../../support/world';

it.each(['2.2.1', '2.3.0'] as const)(
  'waits at 5 kWh for a newcomer, who gets ₹82 of ₹200 back (%s)',
  async (version) => {
    const world = await startWorld({ networks: [version] });
    onTestFinished(world.close);
    const network = world.networks[version];
    network.meter = 'demo';
    delete network.plan.readingInterval;
    const guest = world.guest();
    const { stationId, connectorId } = showcase[version];
    const pay = { providerId: world.upi.id };
    const bought = await guest.call('charge.buy', {
      stationId,
      connectorId,
      pay,
      amount: { paise: 200_00 },
    });
    await world.pay(bought);

    // The demo meter outruns any real charger, which must not set off an early automatic stop.
    for (const step of [...Array(16).fill(2 * SECOND), MINUTE, 5 * MINUTE])
      await world.advance(step);
    expect(network.sessions()).toMatchObject([{ status: 'ACTIVE', kwh: 5 }]);

    await guest.call('charge.stop', { purchaseId: bought.id });
    await world.expectBooksToBalance();
    expect(world.upi.books().returnedPaise).toBe(82_00);
    expect(network.sent.filter(({ statusCode }) => statusCode !== 1000)).toEqual([]);
  },
);
