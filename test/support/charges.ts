import { showcase } from '@urjapath/dev-server/sample/showcase';
import type { Session } from '@urjapath/domain/charging';
import type { Purchase } from '@urjapath/domain/purchases';
import type { InputOf } from '@urjapath/domain/requests';
import type { TestCaller } from './callers';
import type { World } from './world';

const used = new WeakMap<World, number>();

/** A ₹20/kWh charger that no other test in this world has touched, and the steps of a charge. */
export function freshCharger(world: World, version: keyof typeof showcase = '2.2.1') {
  const index = used.get(world) ?? 0;
  used.set(world, index + 1);
  const charger = showcase[version].spares[index]!;
  const network = world.networks[version];
  const { stationId, connectorId } = charger;
  const order = {
    stationId,
    connectorId,
    amount: { paise: 200_00 },
    pay: { providerId: world.upi.id },
  };

  const buy = (who: TestCaller, changes: Partial<InputOf<'charge.buy'>> = {}, id?: string) =>
    who.call('charge.buy', { ...order, ...changes }, { id });

  /** The network's own view of its latest session here. */
  const atNetwork = () => network.sessions().findLast((one) => one.evse_uid === charger.evseUid)!;

  /** Buys and pays. Whether the charger then starts is up to the network's faults. */
  async function start(who: TestCaller = world.guest(), changes?: Partial<InputOf<'charge.buy'>>) {
    const { id } = await world.pay(await buy(who, changes));
    return {
      id,
      session: () => world.read<Session>(`sessions/${id}`),
      purchase: () => world.read<Purchase>(`purchases/${id}`),
      deliver: (kwh: number) => network.deliver(atNetwork().id, kwh),
      async stop() {
        await who.call('charge.stop', { purchaseId: id });
        await network.settled();
      },
    };
  }

  return { ...charger, network, buy, start, atNetwork };
}
