import {
  countSlot,
  datesOf,
  getRemainingSlot,
  isShortOfPacks,
  resourcesOf,
  shortageIn,
  slotEnd,
  type Booking,
  type Slot,
  type SlotDay,
} from '@urjapath/domain/bookings';
import type { Shortage } from '@urjapath/domain/message-codes';
import { DAY, istMidnight } from '@urjapath/domain/time';
import { readExpectedEnd } from '../charging/handover';
import { holdOf } from '../charging/holds';
import type { Work } from '../core/work';
import { stations } from '../stations/records';
import { slotDaysOf } from './records';

export function readSlotDays(
  work: Work,
  booking: Slot & Pick<Booking, 'stationId'>,
): Promise<SlotDay[]> {
  const days = slotDaysOf(booking.stationId);
  return Promise.all(
    datesOf(booking).map(async (id) => (await work.get(days, id)) ?? { id, taken: {} }),
  );
}

/** Only a swap locks the station, on which its packs are counted. */
export function readStation(work: Work, { type, stationId }: Pick<Booking, 'type' | 'stationId'>) {
  return type === 'swap' ? work.get(stations, stationId) : work.getUnlocked(stations, stationId);
}

async function overlapsRunningCharge(work: Work, booking: Booking<'charge'>): Promise<boolean> {
  const expectedEnd = await readExpectedEnd(work, await holdOf(work, booking.connector.evseKey));
  return expectedEnd !== null && expectedEnd > booking.slotStart;
}

/** Why `booking` cannot have its slot. For a move, what `previous` holds counts as free. */
export async function findBookingShortage(
  work: Work,
  booking: Booking,
  previous?: Booking,
): Promise<Shortage | 'packs_unavailable' | 'not_bookable' | null> {
  const [station, storedDays] = await Promise.all([
    readStation(work, booking),
    readSlotDays(work, booking),
  ]);
  if (!station) return 'not_bookable';
  const needsPacks = booking.type === 'swap' && booking.packHold === 'none';
  if (needsPacks && isShortOfPacks(station, booking, work.now)) return 'packs_unavailable';
  if (booking.type === 'charge' && (await overlapsRunningCharge(work, booking)))
    return 'slot_taken';

  const days = previous
    ? storedDays.map((day) => countSlot(day, resourcesOf(previous), previous, -1))
    : storedDays;
  return shortageIn(days, station, resourcesOf(booking), getRemainingSlot(booking, work.now));
}

async function count(work: Work, booking: Booking, resources: string[], change: 1 | -1) {
  if (slotEnd(booking) <= work.now) return;
  for (const day of await readSlotDays(work, booking)) {
    work.put(slotDaysOf(booking.stationId), {
      ...countSlot(day, resources, booking, change),
      deleteAt: new Date(istMidnight(day.id) + 2 * DAY),
    });
  }
}

/** The caller has checked `findBookingShortage`. */
export function takeSlot(work: Work, booking: Booking): Promise<void> {
  return count(work, booking, resourcesOf(booking), 1);
}

export function freeSlot(work: Work, booking: Booking, resources = resourcesOf(booking)) {
  return count(work, booking, resources, -1);
}
