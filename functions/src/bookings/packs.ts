import {
  freePacks,
  getPackHoldStart,
  isShortOfPacks,
  type Booking,
} from '@urjapath/domain/bookings';
import { bookingPolicy } from '@urjapath/domain/policy';
import type { PackStock } from '@urjapath/domain/stations';
import type { Work } from '../core/work';
import { availabilityChanged } from '../stations/events';
import { stations } from '../stations/records';
import { markStation } from '../tiles/changes';
import { bookings } from './records';

type Swap = Booking<'swap'>;

/** A change from or to such a stock can fail a booking, or let one hold its packs. */
export function isLowStock(stock: PackStock): boolean {
  return freePacks(stock) < bookingPolicy.lowPackCount;
}

async function changeStock(work: Work, swap: Swap, delta: Pick<PackStock, 'held' | 'ready'>) {
  const station = await work.get(stations, swap.stationId);
  const before = station?.packs.find(({ packType }) => packType === swap.packType);
  if (!station || !before) return;
  const after = {
    ...before,
    held: Math.max(0, before.held + delta.held),
    ready: Math.max(0, before.ready + delta.ready),
  };
  const packs = station.packs.map((stock) => (stock === before ? after : stock));
  markStation(work, work.put(stations, { ...station, packs }));

  const isOverbooked = after.ready < after.held;
  const hasRecovered = isLowStock(before) && freePacks(after) > freePacks(before);
  if (isOverbooked || hasRecovered) await work.emit(availabilityChanged, { stationId: station.id });
}

/** Holds a swap's packs if they are due and free. Returns the booking as it then is. */
export async function holdDuePacks(work: Work, booking: Booking): Promise<Booking> {
  if (booking.type !== 'swap' || booking.packHold !== 'none') return booking;
  if (work.now < getPackHoldStart(booking)) return booking;
  const station = await work.get(stations, booking.stationId);
  if (!station || isShortOfPacks(station, booking, work.now)) return booking;
  await changeStock(work, booking, { held: booking.packCount, ready: 0 });
  return work.patch(bookings, booking.id, { packHold: 'held' });
}

/** Ends a swap's hold, if it has one. Packs that were handed over leave the stock too. */
export async function releasePacks(work: Work, swap: Swap, { isHandedOver = false } = {}) {
  const held = swap.packHold === 'none' ? 0 : -swap.packCount;
  const ready = isHandedOver ? -swap.packCount : 0;
  if (held === 0 && ready === 0) return;
  await changeStock(work, swap, { held, ready });
  await work.patch(bookings, swap.id, { packHold: 'none' });
}
