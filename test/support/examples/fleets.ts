import { randomUUID } from 'node:crypto';
import { monthOf } from '@urjapath/domain/spending';
import { istDate } from '@urjapath/domain/time';
import type { TestCaller } from '../callers';
import { cngCab, createFleet, createPhone, FLEET_BILLING, type TestFleet } from '../fleets';
import type { World } from '../world';
import { createDriverExample, type ExampleTable } from './example';
import { completeCharge, createCharger, getPayChoice } from './fixtures';
import { createAdminExample, reason } from './staff-example';

const extraVehicleCounts = new WeakMap<World, number>();

/** Gives every example fleet of `world` this many vehicles. By default they have two. */
export function setExampleFleetSize(world: World, vehicleCount: number): void {
  extraVehicleCounts.set(world, vehicleCount - 2);
}

async function createExampleFleet(world: World) {
  const fleet = await createFleet(world);
  const extraVehicles = Array.from({ length: extraVehicleCounts.get(world) ?? 0 }, (_, index) => ({
    ...cngCab,
    plate: `KA02AA${1000 + index}`,
  }));
  if (extraVehicles.length > 0) await fleet.addVehicles(...extraVehicles);
  return { ...fleet, driver: await fleet.addMember() };
}

type ExampleFleet = Awaited<ReturnType<typeof createExampleFleet>>;

/** An example sent by the fleet's owner or driver. Its `fleet` is for the fleet access matrix. */
function createFleetExample<const Input>(
  callerRole: 'owner' | 'driver',
  createInput: (fleet: ExampleFleet, world: World) => Input | Promise<Input>,
) {
  return {
    isScoped: true,
    async prepare(world: World): Promise<{ caller: TestCaller; input: Input; fleet: TestFleet }> {
      const fleet = await createExampleFleet(world);
      return { caller: fleet[callerRole], input: await createInput(fleet, world), fleet };
    },
  };
}

async function getChargeOrder(fleet: ExampleFleet, world: World) {
  const { stationId, connectorId, evseUid } = await createCharger(world);
  const order = {
    stationId,
    connectorId,
    vehicleId: fleet.electricCabId,
    amount: { paise: 200_00 },
  };
  return { order, evseUid };
}

async function requestPayment(fleet: ExampleFleet, world: World) {
  const { order } = await getChargeOrder(fleet, world);
  const { id } = await fleet.driver.call('charge.buy', { ...order, pay: fleet.askManager });
  return { purchaseId: id };
}

/** Leaves the fleet owing ₹118. */
async function completeCreditCharge(fleet: ExampleFleet, world: World) {
  const { order, evseUid } = await getChargeOrder(fleet, world);
  const { id } = await fleet.driver.call('charge.buy', { ...order, pay: fleet.onCredit });
  const network = world.networks['2.2.1'];
  await world.hub.settled();
  await network.deliver(network.sessions().find(({ evse_uid }) => evse_uid === evseUid)!.id, 5);
  await fleet.driver.call('charge.stop', { purchaseId: id });
  await world.hub.settled();
  return { purchaseId: id };
}

/** `charge.buy` on credit. It is not in the table, which has one example for each request. */
export const creditChargeExample = createFleetExample('driver', async (fleet, world) => ({
  ...(await getChargeOrder(fleet, world)).order,
  pay: fleet.onCredit,
}));

const settings = { billing: FLEET_BILLING, asksOdometer: true };
const createFleetId = async (world: World) => (await createExampleFleet(world)).fleetId;

export const fleetExamples = {
  'fleet.create': createDriverExample(settings),
  'fleet.update': createFleetExample('owner', ({ fleetId }) => ({ fleetId, ...settings })),
  'fleet.invite': createFleetExample('owner', ({ fleetId }) => ({
    fleetId,
    name: 'Asha',
    phone: createPhone(),
    role: 'driver',
  })),
  'fleet.respond': {
    isScoped: true,
    async prepare(world) {
      const [fleet, caller] = await Promise.all([createExampleFleet(world), world.driver()]);
      const { memberId } = await fleet.owner.call('fleet.invite', {
        fleetId: fleet.fleetId,
        name: 'Asha',
        phone: caller.phone!,
        role: 'manager',
      });
      return { caller, input: { invitationId: memberId, accepts: true }, fleet };
    },
  },
  'fleet.removeMember': createFleetExample('owner', ({ fleetId, driver }) => ({
    fleetId,
    memberId: driver.memberId,
  })),
  'fleet.leave': createFleetExample('driver', ({ fleetId }) => ({ fleetId })),
  'fleet.addVehicles': createFleetExample('owner', ({ fleetId }) => ({
    fleetId,
    vehicles: [{ ...cngCab, plate: 'KA03ZZ0001' }],
  })),
  'fleet.updateVehicle': createFleetExample('owner', ({ fleetId, cngCabId, driver }) => ({
    fleetId,
    vehicleId: cngCabId,
    vehicle: { ...cngCab, memberId: driver.memberId },
  })),
  'fleet.removeVehicle': createFleetExample('owner', ({ fleetId, cngCabId }) => ({
    fleetId,
    vehicleId: cngCabId,
  })),
  'fleet.setLimits': createFleetExample('owner', ({ fleetId, driver }) => ({
    fleetId,
    subjectId: driver.memberId,
    limits: { dayPaise: 1000_00 },
  })),
  'fleet.myVehicles': { ...createFleetExample('driver', () => ({})), isScoped: false },
  'fleet.allowance': createFleetExample('driver', ({ electricCabId }, world) => ({
    vehicleId: electricCabId,
    date: istDate(world.now()),
  })),
  'fleet.payOrder': createFleetExample('owner', async (fleet, world) => ({
    ...(await requestPayment(fleet, world)),
    pay: getPayChoice(world),
  })),
  'fleet.declineOrder': createFleetExample('owner', requestPayment),
  'fleet.reviewOrder': createFleetExample('owner', completeCreditCharge),
  'fleet.repay': createFleetExample('owner', async (fleet, world) => {
    await completeCreditCharge(fleet, world);
    return { fleetId: fleet.fleetId, amountPaise: 118_00, pay: getPayChoice(world) };
  }),
  'fleet.invoices': createFleetExample('owner', async (fleet, world) => {
    await completeCreditCharge(fleet, world);
    return { fleetId: fleet.fleetId, month: monthOf(world.now()) };
  }),

  'invoice.assignVehicle': {
    isScoped: true,
    async prepare(world) {
      const { driver, purchaseId } = await completeCharge(world);
      const { tankCapacity, memberId, ...vehicle } = { ...cngCab, id: 'cab' };
      await world.db.doc(`users/${driver.userId}/vehicles/cab`).set(vehicle);
      return { caller: driver, input: { purchaseId, vehicleId: 'cab' } };
    },
  },

  'staff.fleet.list': createAdminExample(() => ({ sortBy: 'owedPaise' })),
  'staff.fleet.get': createAdminExample(async (world) => ({ fleetId: await createFleetId(world) })),
  'staff.fleet.setCredit': createAdminExample(async (world) => ({
    fleetId: await createFleetId(world),
    creditLimitPaise: 50_000_00,
    reason,
  })),
  'staff.fleet.suspend': createAdminExample(async (world) => ({
    fleetId: await createFleetId(world),
    isSuspended: true,
    reason,
  })),
  'staff.fleet.recordTransfer': createAdminExample(async (world) => {
    const fleet = await createExampleFleet(world);
    await completeCreditCharge(fleet, world);
    const transfer = {
      direction: 'received',
      amountPaise: 118_00,
      reference: randomUUID(),
    } as const;
    return { fleetId: fleet.fleetId, ...transfer };
  }),
} satisfies ExampleTable;
