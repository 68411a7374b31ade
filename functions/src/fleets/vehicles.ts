import { Refusal } from '@urjapath/domain/errors';
import {
  canDrive,
  canManageRole,
  createFleetVehicleId,
  getVehicleFleetId,
  type FleetMembership,
  type FleetVehicle,
} from '@urjapath/domain/fleets';
import { fleetPolicy } from '@urjapath/domain/policy';
import type { Vehicle } from '@urjapath/domain/vehicles';
import type { Handlers } from '../core/call';
import { readAll } from '../core/collection';
import { newReadableCode } from '../core/ids';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { getMembership, requireManager } from '../roster/access';
import { memberships, vehicleRosters } from '../roster/records';
import { getCurrentMember, listMembers, saveMember } from './members';

const VEHICLE_KEY_LENGTH = 10;

async function getVehicle(work: Work, fleetId: string, vehicleId: string): Promise<FleetVehicle> {
  const { vehicles } = await work.need(vehicleRosters, fleetId);
  const vehicle = Object.values(vehicles).find(({ id }) => id === vehicleId);
  if (!vehicle) throw new Refusal('not_found');
  return vehicle;
}

async function saveVehicles(work: Work, fleetId: string, changed: FleetVehicle[]): Promise<void> {
  const [roster, members] = await Promise.all([
    work.need(vehicleRosters, fleetId),
    listMembers(work, fleetId),
  ]);
  const memberIds = new Set(members.map(({ id }) => id));
  const vehicles = { ...roster.vehicles };
  for (const vehicle of changed) {
    if (vehicle.memberId && !memberIds.has(vehicle.memberId)) throw new Refusal('not_found');
    vehicles[vehicle.id] = vehicle;
  }

  if (Object.keys(vehicles).length > fleetPolicy.maxVehicles) {
    throw new Refusal('fleet_too_many', { maxCount: fleetPolicy.maxVehicles });
  }
  const plates = new Set<string>();
  for (const { plate } of Object.values(vehicles)) {
    if (plate && plates.has(plate)) throw new Refusal('fleet_plate_taken', { plate });
    plates.add(plate);
  }
  const entries = changed.map((vehicle): [string, FleetVehicle] => [vehicle.id, vehicle]);
  work.replaceEntries(vehicleRosters, fleetId, 'vehicles', entries);
}

async function listDrivableVehicles(
  { db }: Server,
  membership: FleetMembership,
): Promise<Vehicle[]> {
  const roster = membership.role && (await vehicleRosters.read(db, membership.fleetId));
  return (
    Object.values(roster?.vehicles ?? {})
      .filter((vehicle) => canDrive(membership.memberId, vehicle))
      // The first that fits is the app's default, so the driver's own come before shared ones.
      .sort((a, b) => Number(!a.memberId) - Number(!b.memberId) || a.plate.localeCompare(b.plate))
      .map(({ memberId, limits, tankCapacity, ...vehicle }) => vehicle)
  );
}

export const vehicleHandlers: Handlers<`fleet.${'addVehicles' | 'updateVehicle' | 'removeVehicle' | 'setLimits' | 'myVehicles'}`> =
  {
    'fleet.addVehicles': ({ caller, commit }, { fleetId, vehicles }) =>
      commit(async (work) => {
        requireManager(await getMembership(work, fleetId, caller.userId));
        const added = vehicles.map((details) => ({
          ...details,
          id: createFleetVehicleId(fleetId, newReadableCode(VEHICLE_KEY_LENGTH)),
          limits: {},
        }));
        await saveVehicles(work, fleetId, added);
        return { vehicleIds: added.map(({ id }) => id) };
      }, fleetId),

    'fleet.updateVehicle': ({ caller, commit }, { fleetId, vehicleId, vehicle }) =>
      commit(async (work) => {
        requireManager(await getMembership(work, fleetId, caller.userId));
        const stored = await getVehicle(work, fleetId, vehicleId);
        await saveVehicles(work, fleetId, [{ ...stored, ...vehicle }]);
        return null;
      }, fleetId),

    'fleet.removeVehicle': ({ caller, commit }, { fleetId, vehicleId }) =>
      commit(async (work) => {
        requireManager(await getMembership(work, fleetId, caller.userId));
        const { id } = await getVehicle(work, fleetId, vehicleId);
        work.replaceEntries(vehicleRosters, fleetId, 'vehicles', [[id, null]]);
        return null;
      }, fleetId),

    'fleet.setLimits': ({ caller, commit }, { fleetId, subjectId, limits }) =>
      commit(async (work) => {
        const manager = requireManager(await getMembership(work, fleetId, caller.userId));
        if (getVehicleFleetId(subjectId)) {
          const vehicle = await getVehicle(work, fleetId, subjectId);
          await saveVehicles(work, fleetId, [{ ...vehicle, limits }]);
          return null;
        }
        const member = await getCurrentMember(work, fleetId, subjectId);
        if (!canManageRole(manager.role, member.role)) throw new Refusal('forbidden');
        await saveMember(work, fleetId, { ...member, limits });
        return null;
      }, fleetId),

    async 'fleet.myVehicles'({ server, caller }) {
      const userMemberships = await readAll(
        memberships.in(server.db).where('userId', '==', caller.userId),
      );
      const lists = userMemberships.map((membership) => listDrivableVehicles(server, membership));
      return (await Promise.all(lists)).flat();
    },
  };
