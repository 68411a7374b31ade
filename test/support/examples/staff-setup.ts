import { randomUUID } from 'node:crypto';
import { getNextRevisionAt } from '@urjapath/domain/office';
import { DAY } from '@urjapath/domain/time';
import { aLocation } from '../locations';
import { stockProduct } from '../shop';
import type { World } from '../world';
import type { ExampleTable } from './example';
import { createCharger, createHub } from './fixtures';
import { createAdminExample, createStaffExample, reason } from './staff-example';

const LOCATION = {
  name: 'Example Fuels',
  address: '1 Station Road',
  city: 'Pune',
  lat: 18.52,
  lng: 73.85,
};

/** A new operator with one fuel station that sells nothing yet. */
export async function createFuelStation(world: World) {
  const admin = await world.staff('admin');
  const { id: operatorId } = await admin.call('staff.operator.create', {
    name: randomUUID(),
    reason,
  });
  const { id: stationId } = await admin.call('staff.station.create', {
    operatorId,
    kind: 'fuel',
    location: LOCATION,
    reason,
  });
  return { operatorId, stationId };
}

function getPriceInput({ operatorId, stationId }: { operatorId: string; stationId: string }) {
  const changes = [{ stationId, product: 'petrol', pricePaise: 102_86, previousPaise: null }];
  return { operatorId, changes, effectiveAt: null, reason };
}

async function schedulePrice(world: World) {
  const [station, admin] = await Promise.all([createFuelStation(world), world.staff('admin')]);
  const effectiveAt = getNextRevisionAt(world.now());
  await admin.call('staff.prices.apply', { ...getPriceInput(station), effectiveAt });
  return station;
}

async function postAnnouncement(world: World) {
  const [{ operatorId }, admin] = await Promise.all([createHub(world), world.staff('admin')]);
  const input = {
    operatorId,
    message: { en: 'Use the rear gate.' },
    stationIds: null,
    expiresAt: world.now() + DAY,
  };
  await admin.call('staff.announcement.post', input);
  const [announcement] = await admin.call('staff.announcement.list', { operatorId });
  return { operatorId, input, announcementId: announcement!.id };
}

export async function createCrewMember(world: World) {
  const { operatorId, hubId } = await createHub(world);
  const { userId, phone } = await world.staff('crew', { operatorId, hubId });
  return { operatorId, hubId, userId, phone: phone! };
}

/** Serves a new network with one location, and returns the input that connects it. */
export async function createNetworkInput(world: World) {
  const name = randomUUID();
  const plan = {
    id: name,
    name,
    version: '2.2.1' as const,
    partyId: 'ABC',
    locations: [aLocation(name.slice(0, 8))],
  };
  const { versionsUrl, token } = (await world.addNetwork(plan, { connect: false })).invitation();
  return { name, versionsUrl, token, reason };
}

const networkExample = createAdminExample(async (world) => {
  const admin = await world.staff('admin');
  const { id: networkId } = await admin.call(
    'staff.network.connect',
    await createNetworkInput(world),
  );
  return { networkId, reason };
});

function createListInput() {
  const csv = `name,latitude,longitude\n${randomUUID()},26.9124,75.7873\n`;
  return { fileBase64: Buffer.from(csv).toString('base64'), kind: 'charging' as const };
}

export const staffSetupExamples = {
  'staff.me': {
    ...createStaffExample('attendant', createFuelStation, () => ({})),
    isScoped: false,
  },
  'staff.audit.list': createStaffExample('operator', createHub, ({ operatorId }) => ({
    operatorId,
  })),

  'staff.station.list': createStaffExample('attendant', createFuelStation, ({ operatorId }) => ({
    operatorId,
  })),
  'staff.station.get': createStaffExample('attendant', createCharger, ({ stationId }) => ({
    stationId,
  })),
  'staff.station.labels': createStaffExample('operator', createCharger, ({ stationId }) => ({
    stationId,
  })),
  'staff.station.create': createStaffExample('operator', createHub, ({ operatorId }) => ({
    operatorId,
    kind: 'fuel',
    location: LOCATION,
    reason,
  })),
  'staff.station.update': createStaffExample('operator', createFuelStation, ({ stationId }) => ({
    stationId,
    changes: { slotCapacity: 4 },
    reason,
  })),
  'staff.station.confirm': createStaffExample('attendant', createFuelStation, ({ stationId }) => ({
    stationId,
  })),
  'staff.station.remove': createStaffExample('operator', createFuelStation, ({ stationId }) => ({
    stationId,
    reason,
  })),
  'staff.prices.get': createStaffExample('operator', createFuelStation, ({ operatorId }) => ({
    operatorId,
  })),
  'staff.prices.apply': createStaffExample('operator', createFuelStation, getPriceInput),
  'staff.prices.cancel': createStaffExample('operator', schedulePrice, ({ operatorId }) => ({
    operatorId,
    reason,
  })),
  'staff.announcement.list': createStaffExample('operator', postAnnouncement, ({ operatorId }) => ({
    operatorId,
  })),
  'staff.announcement.post': createStaffExample('operator', postAnnouncement, ({ input }) => input),
  'staff.announcement.remove': createStaffExample(
    'operator',
    postAnnouncement,
    ({ operatorId, announcementId }) => ({ operatorId, announcementId }),
  ),
  'staff.list.preview': createAdminExample(createListInput),
  'staff.list.import': createAdminExample(() => ({
    ...createListInput(),
    fileName: 'stations.csv',
    reason,
  })),

  'staff.hub.get': createStaffExample('operator', createHub, ({ hubId }) => ({ hubId })),
  'staff.hub.setPrices': createStaffExample('operator', createHub, ({ hubId }) => ({
    hubId,
    prices: { callOutPaise: 100_00, perKwhPaise: 25_00, packs: [] },
    reason,
  })),
  'staff.hub.saveSupportVehicle': createStaffExample('operator', createHub, ({ hubId }) => ({
    hubId,
    vehicle: { plate: 'KA01ZZ0001', label: 'Van', plugs: ['ccs2'], packTypes: [], inService: true },
    reason,
  })),
  'staff.hub.saveSharedVehicle': createStaffExample(
    'operator',
    createHub,
    ({ hubId, bikeCode }) => ({
      hubId,
      intent: 'edit',
      vehicle: {
        code: bikeCode,
        kind: 'bike',
        label: 'Bike',
        ratePaise: 3_00,
        depositPaise: 100_00,
        inService: true,
      },
      reason,
    }),
  ),
  'staff.hub.removeVehicle': createStaffExample('operator', createHub, ({ hubId, bikeCode }) => ({
    hubId,
    fleet: 'sharedVehicles',
    vehicleId: bikeCode,
    reason,
  })),

  'staff.network.list': createAdminExample(() => ({})),
  'staff.network.connect': createAdminExample(createNetworkInput),
  'staff.network.get': networkExample,
  'staff.network.sync': networkExample,
  'staff.network.rotate': networkExample,
  'staff.network.disconnect': networkExample,

  'staff.platform.get': {
    ...createStaffExample('operator', createHub, () => ({})),
    isScoped: false,
  },
  'staff.platform.setFlag': createAdminExample(() => ({ flag: 'marketplace', on: true, reason })),
  'staff.platform.setContacts': createAdminExample(() => ({
    helpline: '1800 000 0000',
    grievanceContact: null,
    reason,
  })),
  'staff.platform.setMinAppVersion': createAdminExample(() => ({ minAppVersion: '1.0.0', reason })),
  'staff.operator.list': createAdminExample(() => ({})),
  'staff.operator.create': createAdminExample(() => ({ name: randomUUID(), reason })),
  'staff.operator.get': createStaffExample('operator', createHub, ({ operatorId }) => ({
    operatorId,
  })),
  'staff.operator.update': createStaffExample('operator', createHub, ({ operatorId }) => ({
    operatorId,
    changes: { message: { en: 'Tyre air is free.' } },
    reason,
  })),

  'staff.member.list': createStaffExample('operator', createCrewMember, ({ operatorId }) => ({
    operatorId,
  })),
  'staff.member.grant': createStaffExample(
    'operator',
    createCrewMember,
    ({ operatorId, hubId, phone }) => ({
      contact: phone,
      appointment: { grant: 'crew', operatorId, hubId },
      reason,
    }),
  ),
  'staff.member.update': createStaffExample(
    'operator',
    createCrewMember,
    ({ operatorId, hubId, userId }) => ({
      userId,
      appointment: { grant: 'crew', operatorId, hubId },
      reason,
    }),
  ),
  'staff.member.revoke': createStaffExample('operator', createCrewMember, ({ userId }) => ({
    userId,
    role: 'crew',
    reason,
  })),

  'staff.product.list': createAdminExample(() => ({})),
  'staff.product.save': createAdminExample(() => ({
    details: {
      name: { en: 'Cable bag' },
      description: { en: 'Holds a 5 m cable.' },
      category: 'accessory',
      pricePaise: 590_00,
      gstPercent: 18,
      hsn: '4202',
      warrantyMonths: 6,
      countryOfOrigin: 'India',
      listed: true,
    },
    reason,
  })),
  'staff.product.changeStock': createAdminExample(async (world) => ({
    productId: (await stockProduct(world.db)).productId,
    change: 5,
    reason,
  })),
} satisfies ExampleTable;
