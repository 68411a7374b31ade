import {
  countSlot,
  datesOf,
  resourcesOf,
  shortageIn,
  slotEnd,
  type Booking,
  type Slot,
  type SlotDay,
} from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import type { Station } from '@urjapath/domain/stations';
import { DAY, istMidnight } from '@urjapath/domain/time';
import type { Work } from '../core/work';
import { stations } from '../stations/records';
import { markStation } from '../tiles/changes';
import { slotDaysOf } from './records';
import { reviewBookings } from './trouble';

export function readSlotDays(
  work: Work,
  booking: Slot & Pick<Booking, 'stationId'>,
): Promise<SlotDay[]> {
  const days = slotDaysOf(booking.stationId);
  return Promise.all(
    datesOf(booking).map(async (id) => (await work.get(days, id)) ?? { id, taken: {} }),
  );
}

async function count(work: Work, booking: Booking, resources: string[], change: 1 | -1) {
  for (const day of await readSlotDays(work, booking)) {
    work.put(slotDaysOf(booking.stationId), {
      ...countSlot(day, resources, booking, change),
      deleteAt: new Date(istMidnight(day.id) + 2 * DAY),
    });
  }
}

export async function takeSlot(work: Work, booking: Booking, station: Station): Promise<void> {
  const resources = resourcesOf(booking);
  const shortage = shortageIn(await readSlotDays(work, booking), station, resources, booking);
  if (shortage) throw new Refusal(shortage);
  await count(work, booking, resources, 1);
}

export async function freeSlot(work: Work, booking: Booking, resources = resourcesOf(booking)) {
  if (slotEnd(booking) > work.now) await count(work, booking, resources, -1);
}

const stockChanges = {
  hold: { held: 1, ready: 0 },
  release: { held: -1, ready: 0 },
  handOver: { held: -1, ready: -1 },
};

export async function countPacks(
  work: Work,
  { stationId, packType, packCount }: Booking<'swap'>,
  change: keyof typeof stockChanges,
): Promise<void> {
  const station = await work.get(stations, stationId);
  if (!station) return;
  const packs = station.packs.map((stock) => {
    const after = (column: 'held' | 'ready') =>
      Math.max(0, stock[column] + stockChanges[change][column] * packCount);
    if (stock.packType !== packType) return stock;
    return { ...stock, held: after('held'), ready: after('ready') };
  });
  markStation(work, work.put(stations, { ...station, packs }));
  const isOverbooked = packs.some(({ ready, held }) => ready < held);
  if (change === 'handOver' && isOverbooked) reviewBookings(work, stationId);
}
