import type { SessionFailure } from '../charging';
import type { Span } from '../stations';
import { readDateTime, readEnum, readFields, readList, readText } from '../ocpi-values';

const startFailures = new Map<string, SessionFailure>([
  ['EVSE_OCCUPIED', 'occupied'],
  ['EVSE_INOPERATIVE', 'inoperative'],
  ['TIMEOUT', 'timeout'],
]);

/** OCPI has no result for it, so networks say it in the free-text `message`. */
const NOT_PLUGGED_IN =
  /not.plugged|unplugged|\bno.(ev|vehicle|car|cable)\b|\b(ev|vehicle|car|cable|gun).(is.)?(not.|dis)connected/i;

/** Why a start failed, from its CommandResponse or CommandResult. Null when it was accepted. */
export function getStartFailure(result: string, message?: unknown): SessionFailure | null {
  if (result === 'ACCEPTED') return null;
  const texts = [message].flat().map((entry) => readText(readFields(entry).text ?? entry, 512));
  if (texts.some((text) => text && NOT_PLUGGED_IN.test(text))) return 'not_plugged_in';
  return startFailures.get(result) ?? 'rejected';
}

export type HoldStatus = 'held' | 'refused' | 'cancelled_by_network';

/** What the CommandResult of RESERVE_NOW means. */
export function reservationStatusOf(result: string): HoldStatus {
  if (result === 'ACCEPTED') return 'held';
  return result === 'CANCELED_RESERVATION' ? 'cancelled_by_network' : 'refused';
}

/** What a network's Booking means for the period that we want. Null while it decides nothing. */
export function bookingStatusOf(raw: unknown, wanted: Span): HoldStatus | null {
  const booking = readFields(raw);
  const status = readEnum(booking.reservation_status);
  if (status === 'REJECTED' || status === 'FAILED') return 'refused';
  if (status === 'CANCELED') return 'cancelled_by_network';
  if (status !== 'RESERVED') return null;

  const period = readFields(booking.period);
  const from = readDateTime(period.start_date_time) ?? wanted.from;
  const until = readDateTime(period.end_date_time) ?? wanted.until;
  if (from <= wanted.from && until >= wanted.until) return 'held';
  // A booking stays RESERVED for its old period while a move is pending, and after one is declined.
  const move = readEnum(readFields(readList(booking.booking_requests).at(-1)).request_status);
  return move === 'DECLINED' || move === 'FAILED' ? 'refused' : null;
}
