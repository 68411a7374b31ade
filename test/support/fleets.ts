import type { Fleet, FleetLimits, FleetVehicleDetails } from '@urjapath/domain/fleets';
import { plainVehicle, vehiclePresets } from '@urjapath/domain/vehicles';
import type { DriverOptions } from './callers';
import type { World } from './world';

export const FLEET_BILLING = {
  name: 'Kaveri Cabs',
  address: '12 Lavelle Road, Bengaluru',
  gstin: '29AAGCB7383J1Z4',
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

export interface FleetOptions {
  creditLimitPaise?: number;
  asksOdometer?: boolean;
}

/** A fleet with its owner, and an electric and a CNG cab that every member may drive. */
export async function createFleet(
  world: Pick<World, 'driver' | 'db'>,
  { creditLimitPaise = 10_000_00, asksOdometer = false }: FleetOptions = {},
) {
  const owner = await world.driver({ name: 'Meera Rao' });
  const { fleetId } = await owner.call('fleet.create', { billing: FLEET_BILLING, asksOdometer });
  const fleetDocument = world.db.doc(`fleets/${fleetId}`);
  await fleetDocument.update({ creditLimitPaise });

  async function addVehicles(...vehicles: FleetVehicleDetails[]) {
    return (await owner.call('fleet.addVehicles', { fleetId, vehicles })).vehicleIds;
  }

  async function addMember(role: 'driver' | 'manager' = 'driver', options: DriverOptions = {}) {
    const user = await world.driver(options);
    const invitation = { fleetId, name: options.name ?? 'Ravi Kumar', phone: user.phone!, role };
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
    addMember,
    setLimits: (subjectId: string, limits: FleetLimits) =>
      owner.call('fleet.setLimits', { fleetId, subjectId, limits }),
    readFleet: async () => (await fleetDocument.get()).data() as Fleet,
  };
}

export type TestFleet = Awaited<ReturnType<typeof createFleet>>;
