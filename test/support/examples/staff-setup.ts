import { randomUUID } from 'node:crypto';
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
