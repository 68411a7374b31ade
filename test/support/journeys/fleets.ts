import { showcase } from '@urjapath/dev-server/sample/index';
import { staffedShowcase } from '@urjapath/dev-server/sample/staffed';
import type { Backend } from '.';
import type { FleetChoice } from '@urjapath/domain/pay-choice';
import type { TestUser } from '../callers';
import type { TestFleet } from '../fleets';

/** Orders ₹200 of charging for the fleet's electric cab, and returns the purchase's id. */
export async function orderFleetCharge(fleet: TestFleet, driver: TestUser, pay: FleetChoice) {
  const { stationId, connectorId } = showcase['2.2.1'].spares[0]!;
  const order = {
    stationId,
    connectorId,
    vehicleId: fleet.electricCabId,
    amount: { paise: 200_00 },
  };
  return (await driver.call('charge.buy', { ...order, pay })).id;
}

/** Puts 5 kWh, or ₹118, on the fleet's credit. */
export async function completeFleetCharge(
  backend: Backend,
  fleet: TestFleet,
  driver: TestUser,
  odometerKm: number,
) {
  const network = backend.networks['2.2.1'];
  const purchaseId = await orderFleetCharge(fleet, driver, { ...fleet.onCredit, odometerKm });
  await backend.settle();
  await network.deliver((await network.sessions()).at(-1)!.id, 5);
  await driver.call('charge.stop', { purchaseId });
  await backend.settle();
}

/** Has the showcase pump serve the booking with this `code`. */
export async function recordFill(backend: Backend, code: string, finalPaise: number) {
  const admin = await backend.staff('admin');
  const { id } = await admin.call('staff.booking.redeem', {
    stationId: staffedShowcase.fuel,
    code,
  });
  await admin.call('staff.booking.recordFill', { purchaseId: id, finalPaise });
}
