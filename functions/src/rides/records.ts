import type { Values } from '@urjapath/domain/errors';
import type { RideAlertCode } from '@urjapath/domain/message-codes';
import type { Ride, RideDebt } from '@urjapath/domain/rides';
import { sendAlert } from '../alerts/send';
import { collection } from '../core/collection';
import type { Work } from '../core/work';

export const rides = collection<Ride>('rides');
export const rideDebts = collection<RideDebt>('rideDebts');

export function tellRider(work: Work, ride: Ride, code: RideAlertCode, more?: Values) {
  const { userId, vehicle, depositPaise, ratePaise } = ride;
  const values = { vehicle: vehicle.code, depositPaise, ratePaise, ...more };
  return sendAlert(work, userId, { type: 'session', code, values, purchaseId: ride.id });
}
