import {
  calculateRemainingToday,
  findCreditRefusal,
  getVehicleFleetId,
  type CreditOrder,
} from '@urjapath/domain/fleets';
import type { Purchase } from '@urjapath/domain/purchases';
import { istDate } from '@urjapath/domain/time';
import { useFlags } from './use-flags';
import { useFleetMemberships } from './use-fleet-memberships';
import { useNow } from './use-now';
import { useRequest } from './use-request';

/** An order that a fleet could pay for. `serviceAt` defaults to now. */
export interface FundableOrder extends Partial<CreditOrder> {
  vehicle: Purchase['vehicle'];
}

/** How the driver's fleet would pay for `order`. Null if they have no fleet. */
export function useFleetPayer(order: FundableOrder | undefined) {
  const isEnabled = useFlags().isOn('fleets');
  const memberships = useFleetMemberships().data ?? [];
  const now = useNow();
  const serviceAt = order?.serviceAt ?? now;
  const vehicleId = order?.vehicle?.id ?? '';
  const vehicleFleet = memberships.find(({ fleetId }) => fleetId === getVehicleFleetId(vehicleId));
  const input = isEnabled && vehicleFleet ? { vehicleId, date: istDate(serviceAt) } : null;
  const allowance = useRequest('fleet.allowance', input);

  const membership = vehicleFleet ?? memberships[0];
  if (!order || !isEnabled || !membership) return null;
  const { data } = allowance;
  const { kind, fuel, vehicle, amountPaise = 0 } = order;
  const creditRefusal =
    data && kind && findCreditRefusal(data, { kind, fuel, amountPaise, serviceAt });
  const suspension = data?.status === 'suspended' ? ('fleet_suspended' as const) : null;

  return {
    fleetId: membership.fleetId,
    firm: membership.fleetName,
    vehicle,
    allowance,
    /** Why not even a manager can pay. */
    blocker: vehicleFleet ? suspension : ('fleet_vehicle_needed' as const),
    /** Why a manager must be asked. */
    creditRefusal,
    remainingPaise: data ? calculateRemainingToday(data) : null,
    isForToday: istDate(serviceAt) === istDate(now),
    asksOdometer: !!data?.asksOdometer && kind !== 'parking',
  };
}

export type FleetPayer = NonNullable<ReturnType<typeof useFleetPayer>>;
