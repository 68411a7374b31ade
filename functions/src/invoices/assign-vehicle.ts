import { Refusal } from '@urjapath/domain/errors';
import { getVehicleFleetId } from '@urjapath/domain/fleets';
import { canAssignVehicle } from '@urjapath/domain/spending';
import { ownVehicle } from '../accounts/records';
import type { Handlers } from '../core/call';
import { ownPurchase } from '../purchases/owner';
import { purchases } from '../purchases/records';
import { moveSpending } from '../spending/months';
import { invoices } from './records';

/** Moves a past order's spending to one of the driver's vehicles. Its invoice prints as before. */
export const assignVehicle: Handlers['invoice.assignVehicle'] = ({ caller, commit }, input) =>
  commit(async (work) => {
    const { purchaseId, vehicleId } = input;
    const purchase = await ownPurchase(work, caller, purchaseId);
    if (!canAssignVehicle(purchase)) throw new Refusal('wrong_state', { state: purchase.state });
    if (getVehicleFleetId(vehicleId)) throw new Refusal('vehicle_unknown');
    const { id, label, plate } = await ownVehicle(work, caller.userId, vehicleId);
    const vehicle = { id, label, plate };

    const documents = await work.find(invoices, (all) => all.where('purchaseId', '==', purchaseId));
    for (const invoice of documents) {
      moveSpending(work, invoice, work.put(invoices, { ...invoice, assignedVehicle: vehicle }));
    }
    await work.patch(purchases, purchaseId, { vehicle });
    return null;
  }, input.purchaseId);
