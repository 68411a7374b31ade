import type { Session, StopReason } from '@urjapath/domain/charging';
import type { Purchase } from '@urjapath/domain/purchases';
import { addChargerNetwork, type TestCharger } from './charger-network';
import type { World } from './world';

const PREPAID_PAISE = 200_00;
/** Cloud Functions' default per instance. This process plays one instance. */
const MAX_CONCURRENT_REQUESTS = 80;

interface Ending {
  stopReason: StopReason;
  kwh: number;
  keptPaise: number;
}

const silentEnding: Ending = { stopReason: 'prepaid_used', kwh: 2, keptPaise: 47_20 };
/** Half of the meters go silent, and only the sweep can stop those sessions. */
const endings: Ending[] = [
  { stopReason: 'driver', kwh: 5, keptPaise: 118_00 },
  silentEnding,
  { stopReason: 'charger', kwh: 3, keptPaise: 70_80 },
  silentEnding,
  { stopReason: 'prepaid_used', kwh: 8.43, keptPaise: 198_95 },
  silentEnding,
];

function createConcurrencyLimiter(concurrency: number) {
  const queues = Array.from({ length: concurrency }, () => Promise.resolve<unknown>(0));
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = queues.shift()!.then(task);
    queues.push(result);
    return result;
  };
}

/** Starts `sessionCount` paid sessions on one network, and returns the steps that end them. */
export async function startConcurrentSessions(world: World, sessionCount: number) {
  const { network, chargers } = await addChargerNetwork(world, '2.2.1', sessionCount);
  const limitDrivers = createConcurrencyLimiter(MAX_CONCURRENT_REQUESTS);
  const limitPushes = createConcurrencyLimiter(MAX_CONCURRENT_REQUESTS);
  // In the emulator, transactions that query different stations' connectors block each other.
  const limitLocationPushes = createConcurrencyLimiter(1);
  network.courier = ({ module }, send) =>
    module === 'locations' ? limitLocationPushes(send) : limitPushes(send);

  async function buyCharge({ stationId, connectorId, evseUid }: TestCharger, ending: Ending) {
    const guest = world.guest();
    const order = { stationId, connectorId, amount: { paise: PREPAID_PAISE } };
    const purchase = await guest.call('charge.buy', {
      ...order,
      pay: { providerId: world.upi.id },
    });
    return { ...ending, guest, evseUid, purchase };
  }

  const charges = await Promise.all(
    chargers.map((charger, index) =>
      limitDrivers(() => buyCharge(charger, endings[index % endings.length]!)),
    ),
  );
  world.upi.webhooks.courier = (_webhook, deliver) => limitDrivers(deliver);
  for (const { purchase } of charges) world.upi.pay(purchase.payment!.id);
  await world.hub.settled();
  const networkSessionIds = new Map(network.sessions().map(({ evse_uid, id }) => [evse_uid, id]));

  async function chargeAndEnd(charge: (typeof charges)[number]): Promise<void> {
    const sessionId = networkSessionIds.get(charge.evseUid)!;
    await network.deliver(sessionId, charge.kwh);
    if (charge.stopReason === 'charger') await network.unplug(sessionId);
    if (charge.stopReason === 'driver') {
      await limitDrivers(() =>
        charge.guest.call('charge.stop', { purchaseId: charge.purchase.id }),
      );
    }
  }

  return {
    network,

    async countActive(): Promise<number> {
      const sessions = await world.list<Session>('sessions');
      return sessions.filter(({ status }) => status === 'active').length;
    },

    /** Sends every meter's reading at once. Half of the sessions then end, and half go silent. */
    async chargeAll(): Promise<void> {
      await Promise.all(charges.map(chargeAndEnd));
      await world.settle();
      network.setFaults({ silentMeter: true });
    },

    /** Counts the sessions with the expected stop reason, bill and completed refund. */
    async countSettledCorrectly(): Promise<number> {
      const sessions = await world.list<Session>('sessions');
      const purchases = await world.list<Purchase>('purchases');
      return charges.filter((expected) => {
        const session = sessions.find(({ id }) => id === expected.purchase.id)!;
        const { keptPaise, refunds } = purchases.find(({ id }) => id === expected.purchase.id)!;
        return (
          session.status === 'completed' &&
          session.stopReason === expected.stopReason &&
          keptPaise === expected.keptPaise &&
          refunds.length === 1 &&
          refunds[0]?.status === 'succeeded' &&
          refunds[0].amountPaise === PREPAID_PAISE - keptPaise
        );
      }).length;
    },
  };
}
