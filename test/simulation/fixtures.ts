import { sampleHubs } from '@urjapath/dev-server/sample/hubs';
import { sampleCabinets } from '@urjapath/dev-server/stand-ins/cabinets';
import type { SharedVehicle } from '@urjapath/domain/hubs';
import type { Station } from '@urjapath/domain/stations';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { addChargerNetwork } from '../support/charger-network';
import { setFlags, stockProduct } from '../support/shop';
import { stationFacts } from '../support/stations';
import type { World } from '../support/world';
import { createFleetFixture } from './fleet';

const PACK_TYPE = 'lfp-48v-2kwh';
const CHARGERS_PER_NETWORK = 14;
const BIKE_COUNT = 12;

const vehicles: Partial<Vehicle>[] = [
  { id: 'car' },
  { id: 'fuel-car', kind: 'cng', connectorTypes: [] },
  { id: 'scooter', body: 'two_wheeler', swapPackType: PACK_TYPE, swapPackCount: 1 },
];

function createMany<Item>(count: number, create: () => Promise<Item>): Promise<Item[]> {
  return Promise.all(Array.from({ length: count }, create));
}

async function addStaffedStation(world: World, fields: Partial<Station>): Promise<string> {
  const { station } = stationFacts({ source: 'staff', slotCapacity: 6, ...fields }, []);
  await world.db.doc(`stations/${station.id}`).set(station);
  return station.id;
}

async function addHub(world: World) {
  const { station, hub } = sampleHubs('showcase', world.now())[0]!;
  const bikes = Array.from({ length: BIKE_COUNT }, (_, index): SharedVehicle => {
    const code = `BIKE${index}`;
    world.locks.fit(code, station, 90);
    // The deposit covers five minutes, so that many rides end in a debt.
    return { ...hub.sharedVehicles[0]!, id: code, code, ratePaise: 10_00, depositPaise: 50_00 };
  });
  const sharedIds = bikes.map(({ id }) => id);
  await world.db.doc(`stations/${station.id}`).set({ ...station, hours: null });
  await world.db.doc(`hubs/${station.id}`).set({ ...hub, sharedVehicles: bikes, sharedIds });
  const scope = { operatorId: station.operatorId, hubId: station.id };
  return { station, bikes, crew: await createMany(3, () => world.staff('crew', scope)) };
}

/** Everything on sale is scarce, so that customers compete for it and some of it sells out. */
export async function createFixtures(world: World, purchaseCount: number) {
  await setFlags(world.db);
  const chargerNetworks = [
    await addChargerNetwork(world, '2.2.1', CHARGERS_PER_NETWORK),
    await addChargerNetwork(world, '2.3.0', CHARGERS_PER_NETWORK),
  ];
  for (const { network } of chargerNetworks) network.meter = 'running';
  const initialStock = 2 + Math.ceil(purchaseCount / 18);
  const cabinet = sampleCabinets[0]!;
  const drivers = await createMany(5 + Math.ceil(purchaseCount / 6), () =>
    world.driver({ vehicles }),
  );

  return {
    initialStock,
    networks: chargerNetworks.map(({ network }) => network),
    chargers: chargerNetworks.flatMap(({ chargers }) => chargers),
    fuelStationId: await addStaffedStation(world, {
      id: 'fuel-station',
      kind: 'fuel',
      parking: { feePaise: 30_00, capacity: 6 },
      fuels: [{ fuel: 'cng', pricePerUnit: '80', unit: 'kg', available: true, updatedAt: 0 }],
    }),
    swapStationId: await addStaffedStation(world, {
      id: cabinet.stationId,
      kind: 'swap',
      slotCapacity: 8,
      packs: [{ packType: PACK_TYPE, pricePaise: 90_00, ready: initialStock, held: 0 }],
    }),
    cabinetCode: cabinet.code,
    hub: await addHub(world),
    products: await createMany(2, () => stockProduct(world.db, { stock: initialStock })),
    admin: await world.staff('admin'),
    drivers,
    fleet: await createFleetFixture(world, drivers.slice(0, drivers.length / 2)),
  };
}

export type Fixtures = Awaited<ReturnType<typeof createFixtures>>;
