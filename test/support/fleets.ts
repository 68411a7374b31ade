import { randomInt } from 'node:crypto';
import type { Fleet, FleetLimits, FleetVehicleDetails } from '@urjapath/domain/fleets';
import { plainVehicle, vehiclePresets } from '@urjapath/domain/vehicles';
import type { DriverOptions, TestUser } from './callers';
import type { World } from './world';

export const FLEET_BILLING = {
  name: 'Kaveri Cabs',
  address: '12 Lavelle Road, Bengaluru',
  gstin: '29ZZZCK0007Z1Z5',
  stateCode: '29',
};

export const electricCab: FleetVehicleDetails = {
  ...vehiclePresets.find(({ label }) => label === 'Tata Tigor EV')!,
  plate: 'KA01EV0001',
  tankCapacity: null,
  memberId: null,
};

export const cngCab: FleetVehicleDetails = {
  ...plainVehicle('Dzire CNG', 'cng', 'car'),
  plate: 'KA01CN0002',
  tankCapacity: 10,
  memberId: null,
};

export const createPhone = () => `+918${randomInt(1e8, 1e9)}`;

export interface FleetOptions {
  creditLimitPaise?: number;
  asksOdometer?: boolean;
}

/** A fleet with its owner, and an electric and a CNG cab that every member may drive. */
export async function createFleet(
  world: Pick<World, 'driver' | 'db'>,
  { creditLimitPaise = 10_000_00, asksOdometer = false }: FleetOptions = {},
) {
  const owner = await world.driver({ name: 'Meera Rao', phone: createPhone() });
  const { fleetId } = await owner.call('fleet.create', { billing: FLEET_BILLING, asksOdometer });
  const fleetDocument = world.db.doc(`fleets/${fleetId}`);
  await fleetDocument.update({ creditLimitPaise });

  async function addVehicles(...vehicles: FleetVehicleDetails[]) {
    return (await owner.call('fleet.addVehicles', { fleetId, vehicles })).vehicleIds;
  }

  async function enrolUser(user: TestUser, role: 'driver' | 'manager' = 'driver') {
    const invitation = { fleetId, name: 'Ravi Kumar', phone: user.phone!, role };
    const { memberId } = await owner.call('fleet.invite', invitation);
    await user.call('fleet.respond', { invitationId: memberId, accepts: true });
    return { ...user, memberId };
  }

  const [electricCabId, cngCabId] = await addVehicles(electricCab, cngCab);
  return {
    fleetId,
    owner,
    electricCabId: electricCabId!,
    cngCabId: cngCabId!,
    onCredit: { fleetId, source: 'credit' } as const,
    askManager: { fleetId, source: 'manager' } as const,
    addVehicles,
    enrolUser,
    addMember: async (role?: 'driver' | 'manager', options?: DriverOptions) =>
      enrolUser(await world.driver({ phone: createPhone(), ...options }), role),
    setLimits: (subjectId: string, limits: FleetLimits) =>
      owner.call('fleet.setLimits', { fleetId, subjectId, limits }),
    readFleet: async () => (await fleetDocument.get()).data() as Fleet,
  };
}

export type TestFleet = Awaited<ReturnType<typeof createFleet>>;
