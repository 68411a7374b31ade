import { sampleHubs } from '@urjapath/dev-server/sample/hubs';
import { newOperator, type SiteService } from '@urjapath/domain/flags';
import type { Hub } from '@urjapath/domain/hubs';
import type { Purchase } from '@urjapath/domain/purchases';
import type { Station } from '@urjapath/domain/stations';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { TestUser } from './callers';
import { startWorld, type World } from './world';

/** One world for a test file, in which each test has a hub and an operator of its own. */
export function hubWorld() {
  let world: World;
  let serial = 0;
  const setFlags = (on: boolean) =>
    world.db.doc('settings/platform').set({ flags: { crew: on, sharedMobility: on } });
  beforeAll(async () => void (world = await startWorld()));
  beforeEach(async () => void (await setFlags(true)));
  afterAll(async () => {
    await world.expectBooksToBalance();
    await world.close();
  });

  /** Like the sample hub: a ₹150 call-out, ₹30 a kWh, two vans, and bikes at ₹2 with ₹100 down. */
  async function newHub(fields: Partial<Station> = {}) {
    const sample = sampleHubs('showcase', world.now())[0]!;
    const hubId = `hub-${++serial}`;
    const own = { id: hubId, operatorId: `operator-${serial}`, lat: 13, lng: 60 + serial };
    const station: Station = { ...sample.station, ...own, fleet: 'available', ...fields };
    const { operatorId, lat, lng } = station;
    const sharedVehicles = sample.hub.sharedVehicles.slice(0, 2).map((vehicle, index) => {
      const code = `BIKE-${serial}-${index}`;
      world.locks.fit(code, station, vehicle.battery!.percent);
      return { ...vehicle, id: code.replaceAll('-', ''), code, lat, lng };
    });
    const sharedIds = sharedVehicles.map(({ id }) => id);
    await world.db.doc(`stations/${hubId}`).set(station);
    await world.db
      .doc(`hubs/${hubId}`)
      .set({ ...sample.hub, id: hubId, sharedVehicles, sharedIds });
    const switchOff = (...servicesOff: SiteService[]) =>
      world.db
        .doc(`operators/${operatorId}`)
        .set({ ...newOperator(operatorId, 'Test'), servicesOff });
    await switchOff();
    return {
      hubId,
      operatorId,
      bikes: sharedIds as [string, string],
      switchOff,
      north: (km: number) => ({ lat: lat + km / 111.195, lng }),
      read: () => world.read<Hub>(`hubs/${hubId}`),
      station: () => world.read<Station>(`stations/${hubId}`),
      crew: () => world.staff('crew', { operatorId, hubId }, { vehicles: [{}] }),
      manager: () => world.staff('operator', { operatorId }),
    };
  }

  return {
    world: () => world,
    newHub,
    setFlags,
    pay: () => ({ providerId: world.upi.id }),
    purchase: (id: string) => world.read<Purchase>(`purchases/${id}`),
    alertsOf: async ({ userId }: TestUser) =>
      (await world.list(`users/${userId}/alerts`)).map(({ code }) => code as string),
    attentionTo: async (id: string) =>
      (await world.list('attention'))
        .filter((one) => one.purchaseId === id)
        .map(({ kind }) => kind),
  };
}

export type TestHub = Awaited<ReturnType<ReturnType<typeof hubWorld>['newHub']>>;
