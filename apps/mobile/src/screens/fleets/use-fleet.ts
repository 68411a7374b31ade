import { Refusal } from '@urjapath/domain/errors';
import type { Fleet, FleetReport, MemberRoster, VehicleRoster } from '@urjapath/domain/fleets';
import { fleetPolicy } from '@urjapath/domain/policy';
import type { Purchase } from '@urjapath/domain/purchases';
import { useMemo } from 'react';
import { useAdapters } from '@/hooks/use-adapters';
import { useFleetMemberships } from '@/hooks/use-fleet-memberships';
import { useLiveDoc, useLivePages } from '@/hooks/use-live';
import { useTask } from '@/hooks/use-task';
import {
  getFleetOrdersQuery,
  getFleetPath,
  getMemberRosterPath,
  getReportPath,
  getVehicleRosterPath,
  type FleetOrderList,
} from '@/services/fleets';
import { getPurchasePath } from '@/services/paths';

export type FleetOrder = Purchase & Required<Pick<Purchase, 'funding'>>;

export function useFleet(fleetId: string | undefined) {
  return useLiveDoc<Fleet>(fleetId ? getFleetPath(fleetId) : null);
}

export function useMembership(fleetId: string) {
  return useFleetMemberships().data?.find((membership) => membership.fleetId === fleetId);
}

/** `data` has the invited and active members, by name. `findMember` also finds former ones. */
export function useMembers(fleetId: string) {
  const roster = useLiveDoc<MemberRoster>(getMemberRosterPath(fleetId));
  const members = roster.data?.members;
  const data = useMemo(
    () =>
      members &&
      Object.values(members)
        .filter(({ status }) => status !== 'former')
        .sort((a, b) => a.name.localeCompare(b.name)),
    [members],
  );
  return { ...roster, data, findMember: (memberId: string) => members?.[memberId] };
}

export type Members = ReturnType<typeof useMembers>;

export function useVehicleRoster(fleetId: string) {
  const roster = useLiveDoc<VehicleRoster>(getVehicleRosterPath(fleetId));
  const vehicles = roster.data?.vehicles;
  const data = useMemo(
    () => vehicles && Object.values(vehicles).sort((a, b) => (a.plate < b.plate ? -1 : 1)),
    [vehicles],
  );
  return { ...roster, data };
}

export function useReport(fleetId: string, month: string) {
  return useLiveDoc<FleetReport>(getReportPath(fleetId, month));
}

export function useFleetOrders(fleetId: string, list: FleetOrderList) {
  return useLivePages<FleetOrder>(getFleetOrdersQuery(fleetId, list));
}

/** `data` is null once the order is no longer the fleet's. */
export function useFleetOrder(purchaseId: string) {
  const live = useLiveDoc<Purchase>(getPurchasePath(purchaseId));
  const funding = live.data?.funding;
  return { ...live, data: live.data && (funding ? { ...live.data, funding } : null) };
}

/** Resolves to the text of the file that the user picks, or to null if they pick none. */
export function useSheetPicker() {
  const { files } = useAdapters();
  return useTask(async () => {
    const file = await files.pickFile();
    if (!file) return null;
    if (file.size > fleetPolicy.maxSheetLength) {
      throw new Refusal('fleet_sheet_too_large', { maxCount: fleetPolicy.maxVehicles });
    }
    return file.text().catch(() => {
      throw new Refusal('fleet_sheet_not_text');
    });
  });
}
