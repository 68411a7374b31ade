import {
  awaitsService,
  openStates,
  reviewed,
  type Booking,
  type SiteReport,
} from '@urjapath/domain/bookings';
import { noHold } from '@urjapath/domain/charging';
import type { Station } from '@urjapath/domain/stations';
import pLimit from 'p-limit';
import { isDeepStrictEqual } from 'node:util';
import { chargerHolds } from '../charging/records';
import { task } from '../core/outbox';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { networks } from '../networks/records';
import { availabilityChanged, evseChanged } from '../stations/events';
import { connectorsOf, stations } from '../stations/records';
import { warnDriver } from './alerts';
import { bookings } from './records';

/** A disconnected network's stations are all unseen, so other stations cost no read. */
async function isNetworkDisconnected(work: Work, station: Station | null): Promise<boolean> {
  if (!station?.unseen || !station.networkId) return false;
  return (await work.getUnlocked(networks, station.networkId))?.status === 'disconnected';
}

/** Reads outside the transaction, so that bookings never lock a network's feed. */
export async function readSite(work: Work, booking: Booking): Promise<SiteReport> {
  const booked = booking.type === 'charge' ? booking.connector : null;
  const [station, connector, hold] = await Promise.all([
    work.getUnlocked(stations, booking.stationId),
    booked && work.getUnlocked(connectorsOf(booking.stationId), booked.id),
    booked && work.getUnlocked(chargerHolds, booked.evseKey),
  ]);
  if (await isNetworkDisconnected(work, station)) return { station, charger: null };
  return { station, charger: connector && { connector, hold: hold ?? noHold(connector.evseKey) } };
}

/** The booking as its station now leaves it. Nothing is stored. */
export async function inspect(work: Work, booking: Booking): Promise<Booking> {
  return reviewed(booking, await readSite(work, booking), work.now);
}

/** Stores what `inspect` finds, and alerts the driver to trouble that is new. */
export async function review(work: Work, id: string): Promise<void> {
  const before = await work.get(bookings, id);
  if (!before || !awaitsService(before)) return;
  const booking = await inspect(work, before);
  if (isDeepStrictEqual(booking, before)) return;
  work.put(bookings, booking);
  if (booking.trouble && booking.trouble !== before.trouble) {
    await warnDriver(work, booking, `booking_${booking.trouble}`);
  }
}

async function openBookingIds({ db }: Server, stationId: string): Promise<string[]> {
  const open = bookings.in(db).where('stationId', '==', stationId).where('state', 'in', openStates);
  return (await open.select().get()).docs.map(({ id }) => id);
}

/** A transaction for each booking, since a busy station has more than one could carry. */
export const reviewTask = task<{ stationId: string; only: string[] | null }>({
  name: 'bookings.review',
  retry: true,
  async run(server, { stationId, only }) {
    const limit = pLimit(8);
    const ids = only ?? (await openBookingIds(server, stationId));
    await Promise.all(
      ids.map((id) => limit(() => Work.run(server, (work) => review(work, id), id))),
    );
    return 'done';
  },
});

/**
 * Call it in any transaction that changes a station's reliability grade, hours, fuels, packs or
 * parking, or removes it. Each upcoming booking that the change fails becomes free to cancel, and
 * its driver is alerted once. Call it on recovery too, so that the next crossing alerts again.
 */
export function reviewBookings(work: Work, stationId: string): void {
  reviewTask.enqueue(work, { stationId, only: null });
}

export const followAvailability = availabilityChanged.listen((work, { stationId }) =>
  reviewBookings(work, stationId),
);

export const followChargers = evseChanged.listen(async (work, { stationId, evseKey, from, to }) => {
  const mayHaveMended = from === 'outoforder' || from === 'unknown';
  const mayHaveFailed = to === 'outoforder' || to === 'retired' || to === 'unknown';
  const concernsAll = mayHaveFailed || mayHaveMended;
  if (!concernsAll && to !== 'charging') return;
  const hold = await chargerHolds.read(work.server.db, evseKey);
  const only = (hold?.reservations ?? [])
    .filter((reservation) => concernsAll || reservation.from <= work.now)
    .map(({ bookingId }) => bookingId)
    .filter((id) => id !== hold?.holder?.purchaseId);
  if (only.length > 0) reviewTask.enqueue(work, { stationId, only });
});
