import type { Booking } from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import type { Purchase } from '@urjapath/domain/purchases';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { ownVehicle } from '../accounts/records';
import type { Work } from '../core/work';
import { purchases } from '../purchases/records';

/** The booked vehicle as it is now, or null if the driver no longer has it. */
export async function findVehicle(work: Work, booking: Booking): Promise<Vehicle | null> {
  try {
    return await ownVehicle(work, booking.userId, booking.vehicleId);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Copies a corrected name or plate to the booking's purchase, and so to its receipt. */
export async function refreshPurchaseVehicle(work: Work, booking: Booking): Promise<void> {
  const vehicle = await findVehicle(work, booking);
  if (!vehicle) return;
  const { id, label, plate } = vehicle;
  await work.patch(purchases, booking.id, { vehicle: { id, label, plate } });
}

/** Drivers write their vehicles directly, so an open purchase's copy of the plate can be stale. */
export async function addCurrentPlate(work: Work, booking: Booking, purchase: Purchase | null) {
  if (purchase?.state !== 'paid' || !purchase.vehicle) return purchase;
  const { plate } = (await findVehicle(work, booking)) ?? purchase.vehicle;
  return { ...purchase, vehicle: { ...purchase.vehicle, plate } };
}
