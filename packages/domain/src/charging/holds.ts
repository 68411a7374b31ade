import { isOpenAt } from '../hours';
import type { ChargerProblem } from '../message-codes';
import { bookingPolicy, chargingPolicy } from '../policy';
import {
  getStartBlocker,
  type Connector,
  type ConnectorStatus,
  type Span,
  type Station,
} from '../stations';
import type { Instant } from '../time';

/** From when a paid booking's check-in opens until the booking stops needing the charger. */
export interface ChargerReservation extends Span {
  bookingId: string;
  userId: string;
}

/** `chargerHolds/{evseKey}`: our own claims on an EVSE, on top of what its network reports. */
export interface ChargerHold {
  id: string;
  /** Someone is paying until `payingUntil`, or charging if that is null. */
  holder: { purchaseId: string; buyer: string; payingUntil: Instant | null } | null;
  reservations: ChargerReservation[];
  lateStarts: Instant[];
  offSale: boolean;
  /** When an off-sale EVSE goes back on sale. */
  dueAt: Instant | null;
}

export function noHold(evseKey: string): ChargerHold {
  return {
    id: evseKey,
    holder: null,
    reservations: [],
    lateStarts: [],
    offSale: false,
    dueAt: null,
  };
}

export function isCharging({ holder }: ChargerHold): boolean {
  return holder?.payingUntil === null;
}

const statusProblems: Record<ConnectorStatus, ChargerProblem | null> = {
  available: null,
  charging: 'charger_busy',
  reserved: 'charger_reserved',
  outoforder: 'charger_broken',
  unknown: 'charger_status_unknown',
};

/** Why our own claims keep this buyer from walking up to the charger. */
export function holdProblem(
  hold: ChargerHold,
  buyer: string | null,
  now: Instant,
): ChargerProblem | null {
  const { holder, reservations } = hold;
  if (hold.offSale) return 'charger_broken';
  if (isCharging(hold)) return 'charger_busy';
  if (holder && holder.buyer !== buyer && now < (holder.payingUntil ?? 0)) return 'charger_busy';
  const reserved = reservations.some(({ from, until }) => from <= now && now <= until);
  return reserved ? 'charger_reserved' : null;
}

/**
 * Why the site or its network keeps anyone from starting this charger. Many networks report a
 * plugged-in vehicle as busy, so with `pluggedIn` the network decides.
 */
export function siteProblem(
  station: Station,
  connector: Connector,
  now: Instant,
  { pluggedIn = false }: { pluggedIn?: boolean } = {},
): ChargerProblem | null {
  const blocker = getStartBlocker(connector);
  if (blocker) return blocker;
  if (station.hours && !isOpenAt(station.hours, now, station.timeZone)) return 'station_closed';
  const status = station.unseen ? 'unknown' : connector.status;
  return status === 'charging' && pluggedIn ? null : statusProblems[status];
}

/** The start of the next booked slot that a charge bought now could run into. */
export function getNextBookedSlot({ reservations }: ChargerHold, now: Instant): Instant | null {
  const starts = reservations
    .map(({ from }) => from + bookingPolicy.checkInOpensBefore)
    .filter((start) => start > now && start <= now + chargingPolicy.bookingNoticeHorizon);
  return starts.length > 0 ? Math.min(...starts) : null;
}

/** The booking that a driver who scans this charger has already paid for, even past its slot. */
export function ownBooking(hold: ChargerHold, userId: string | null, now: Instant): string | null {
  const soon = now + chargingPolicy.ownBookingLookahead;
  const [next] = hold.reservations
    .filter((held) => held.userId === userId && held.from <= soon)
    .sort((a, b) => a.from - b.from);
  return next?.bookingId ?? null;
}
