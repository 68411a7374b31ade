import type { Booking, SlotDay, SwapRecord } from '@urjapath/domain/bookings';
import { collection } from '../core/collection';

export const bookings = collection<Booking>('bookings');
export const swaps = collection<SwapRecord>('swaps');

/** `deleteAt` is for Firestore's time-to-live policy. */
export const slotDaysOf = (stationId: string) =>
  collection<SlotDay & { deleteAt: Date }>(`stations/${stationId}/slots`);
