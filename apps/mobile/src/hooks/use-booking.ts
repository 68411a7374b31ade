import { spanOf, type Booking, type Slot, type SwapRecord } from '@urjapath/domain/bookings';
import { isOverlapping, type Purchase } from '@urjapath/domain/purchases';
import type { Connector } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { getBookingPath, getConnectorPath, getSwapPath } from '@/services/paths';
import { getOpenBookingsQuery } from '@/services/queries';
import { useLiveDoc, useLiveQuery } from './use-live';
import { useCountdown } from './use-now';
import { usePurchaseRequest } from './use-purchase';
import { useUser } from './use-user';
import { useVehicles } from './use-vehicles';

const kept = { keep: 'personal' } as const;

export function useOpenBookings() {
  const user = useUser();
  return useLiveQuery<Booking>(user && getOpenBookingsQuery(user.id), kept);
}

/** An open booking shows offline even on a phone where its page was never opened. */
export function useBooking(id: string | null) {
  const live = useLiveDoc<Booking>(id && getBookingPath(id), kept);
  const saved = useOpenBookings().data?.find((booking) => booking.id === id);
  if (live.fresh || !saved) return live;
  return { ...live, data: saved, error: null, stale: live.stale || live.error !== null };
}

/** A paid booking that `vehicle` already has during `slot`. */
export function useOverlappingBooking(vehicle: Vehicle | null, slot: Slot): Booking | undefined {
  return useOpenBookings().data?.find(
    (booking) => booking.vehicleId === vehicle?.id && isOverlapping(spanOf(booking), spanOf(slot)),
  );
}

/** An order's vehicle. An open booking follows corrections to its name and plate. */
export function useOrderVehicle(purchase: Purchase | null | undefined): Purchase['vehicle'] {
  const vehicles = useVehicles().data;
  const stored = purchase?.vehicle ?? null;
  if (purchase?.product !== 'booking' || purchase.state !== 'paid') return stored;
  return vehicles?.find(({ id }) => id === stored?.id) ?? stored;
}

/** The booked connector with its current status. */
export function useBookedConnector({ stationId, connector }: Booking<'charge'>) {
  return useLiveDoc<Connector>(getConnectorPath(stationId, connector.id));
}

export function useSwapRecord(id: string | null) {
  return useLiveDoc<SwapRecord>(id && getSwapPath(id), kept);
}

/** The sweep would get there within a minute. Asking spares the driver that wait. */
export function useCheckWhenDue(purchaseId: string, dueAt: Instant | null | undefined): void {
  const { run } = usePurchaseRequest();
  useCountdown(dueAt, () => void run('purchase.check', purchaseId));
}
