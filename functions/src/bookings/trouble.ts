import {
  applyPlugConfirmation,
  awaitsService,
  isChargerTaken,
  isExcuseFinal,
  openStates,
  reviewed,
  type Booking,
  type SiteReport,
} from '@urjapath/domain/bookings';
import { noHold, type ChargerReservation } from '@urjapath/domain/charging';
import type { Station } from '@urjapath/domain/stations';
import pLimit from 'p-limit';
import { isDeepStrictEqual } from 'node:util';
import { holdOf } from '../charging/holds';
import { chargerHolds, sessionEnded } from '../charging/records';
import { task } from '../core/outbox';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { networks } from '../networks/records';
import { availabilityChanged, evseChanged } from '../stations/events';
import { connectorsOf, stations } from '../stations/records';
import { reviewTrips, reviewTripStop } from '../trips/watch';
import { tellDriver, warnDriver } from './alerts';
import { excuseLaterStops } from './excuses';
import { holdDuePacks } from './packs';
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

/** Stores what `site` means for a booking that awaits its service. */
export async function saveReview<Kind extends Booking>(work: Work, before: Kind, site: SiteReport) {
  const booking = reviewed(before, site, work.now);
  if (!isDeepStrictEqual(booking, before)) work.put(bookings, booking);
  const hasExcuseChanged =
    booking.excused !== before.excused || isExcuseFinal(booking) !== isExcuseFinal(before);
  if (hasExcuseChanged) await excuseLaterStops(work, booking);
  return booking;
}

export interface ReviewOptions {
  /** A vehicle that the network reports on the gun is the driver's own. */
  pluggedIn?: boolean;
}

/** Brings a booking up to date with its station, and alerts the driver to what has changed. */
export async function review(work: Work, id: string, { pluggedIn }: ReviewOptions = {}) {
  const stored = await work.get(bookings, id);
  if (!stored || !awaitsService(stored)) return;
  const [before, reported] = await Promise.all([
    holdDuePacks(work, stored),
    readSite(work, stored),
  ]);
  const site = pluggedIn ? applyPlugConfirmation(before, reported) : reported;
  const booking = await saveReview(work, before, site);
  if (booking.trouble === before.trouble) return;
  // A running trip has its own alert, which leads to a replacement.
  if (booking.tripId && (await reviewTripStop(work, booking.userId, booking.stationId))) return;
  if (booking.trouble) return warnDriver(work, booking, `booking_${booking.trouble}`);
  const isFree = site.charger !== null && !isChargerTaken(booking, site.charger, work.now);
  if (before.trouble === 'occupied' && isFree)
    await tellDriver(work, booking, 'booking_charger_free');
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
    if (!only) await reviewTrips(server, stationId);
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

function reviewReservations(work: Work, stationId: string, reservations: ChargerReservation[]) {
  const only = reservations.map(({ bookingId }) => bookingId);
  if (only.length > 0) reviewTask.enqueue(work, { stationId, only });
}

export const followChargers = evseChanged.listen(async (work, { stationId, evseKey, from, to }) => {
  const mayHaveMended = from === 'outoforder' || from === 'unknown';
  const mayHaveFailed = to === 'outoforder' || to === 'retired' || to === 'unknown';
  const concernsAll = mayHaveFailed || mayHaveMended;
  if (!concernsAll && from !== 'charging' && to !== 'charging') return;
  const hold = await chargerHolds.read(work.server.db, evseKey);
  const affected = (hold?.reservations ?? [])
    .filter((reservation) => concernsAll || reservation.from <= work.now)
    .filter(({ bookingId }) => bookingId !== hold?.holder?.purchaseId);
  reviewReservations(work, stationId, affected);
});

/** A network can report the gun free before or after it ends our session, and a booker needs both. */
export const followSessionEnds = sessionEnded.listen(async (work, { stationId, connector }) => {
  const { reservations } = await holdOf(work, connector.evseKey);
  const current = reservations.filter(({ from }) => from <= work.now);
  reviewReservations(work, stationId, current);
});
