import type { CrewStep, MobilityRequest } from '@urjapath/domain/mobility';
import type { InputOf } from '@urjapath/domain/requests';
import type { TestUser } from '../../support/callers';
import { hubWorld, type TestHub } from '../../support/hubs';

type Order = Partial<InputOf<'mobility.buy'>>;

export function jobWorld() {
  const hubs = hubWorld();
  const { world } = hubs;
  const newDriver = () =>
    world().driver({ vehicles: [{ swapPackType: 'lfp-48v-2kwh', swapPackCount: 2 }] });

  /** A hub with one crew member on duty. */
  async function newHub(fields?: Parameters<typeof hubs.newHub>[0]) {
    const hub = await hubs.newHub(fields);
    return { ...hub, firstCrew: await hub.crew() };
  }

  /** The usual order is for 10 kWh, 5 km from the hub, which comes to ₹450. */
  const ask = async (hub: TestHub, order: Order = {}, driver?: TestUser) =>
    (driver ?? (await newDriver())).call('mobility.buy', {
      hubId: hub.hubId,
      vehicleId: 'vehicle-1',
      wanted: { type: 'charge', energyWh: 10_000 },
      pin: hub.north(5),
      landmark: 'By the flyover',
      phone: '098765 43210',
      pay: hubs.pay(),
      ...order,
    });

  async function paidJob(hub: TestHub, order: Order = {}, who?: TestUser) {
    const driver = who ?? (await newDriver());
    const { id: purchaseId } = await world().pay(await ask(hub, order, driver));
    const accept = (crew: TestUser) =>
      crew.call('crew.accept', { purchaseId, position: hub.north(0) });
    return {
      purchaseId,
      driver,
      accept,
      read: () => world().read<MobilityRequest>(`mobilityRequests/${purchaseId}`),
      purchase: () => hubs.purchase(purchaseId),
      cancel: (feePaise = 0) => driver.call('mobility.cancel', { purchaseId, feePaise }),
      /** A new crew member accepts it, and takes these steps. */
      async work(...steps: CrewStep[]) {
        const crew = await hub.crew();
        await accept(crew);
        for (const to of steps) await crew.call('crew.advance', { purchaseId, to });
        return crew;
      },
    };
  }

  const exists = async (path: string) => (await world().db.doc(path).get()).exists;
  return { ...hubs, newHub, newDriver, ask, paidJob, exists };
}
