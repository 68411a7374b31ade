import { MINUTE } from '@urjapath/domain/time';
import { bookingsAt, isFor, moveBooking, TERMS } from './bookings';
import { sameEvse, type Spot } from './catalogue';
import type { Cpo, Reservation } from './cpo';
import { fold } from './wire';

const OUT_OF_USE = ['OUTOFORDER', 'INOPERATIVE', 'PLANNED', 'REMOVED'];
const IN_USE = ['CHARGING', 'BLOCKED', 'RESERVED'];

/** The command result that keeps a token off an EVSE. A hold admits only the token that it names. */
export function obstacleTo(cpo: Cpo, spot: Spot, tokenUid: string) {
  const { status } = spot.evse;
  if (OUT_OF_USE.includes(status)) return 'EVSE_INOPERATIVE';
  const now = cpo.clock.now();
  if (bookingsAt(cpo, spot, now, now + 1).some((booking) => !isFor(booking, tokenUid))) {
    return 'EVSE_OCCUPIED';
  }
  const held = cpo.state.reservations.find((reservation) => sameEvse(reservation, spot));
  if (status === 'RESERVED' && held && fold(held.tokenUid) === fold(tokenUid)) return null;
  if (status === 'BLOCKED' && cpo.state.pluggedIn.some((evse) => sameEvse(evse, spot))) return null;
  return IN_USE.includes(status) ? 'EVSE_OCCUPIED' : null;
}

/** A session has begun, which uses up its driver's reservation or booking. */
export function takeUpHolds(cpo: Cpo, spot: Spot, tokenUid: string): void {
  const { state } = cpo;
  const now = cpo.clock.now();
  state.reservations = state.reservations.filter((reservation) => !sameEvse(reservation, spot));
  state.pluggedIn = state.pluggedIn.filter((evse) => !sameEvse(evse, spot));
  for (const booking of bookingsAt(cpo, spot, now, now + TERMS.early_start_time * MINUTE + 1)) {
    if (isFor(booking, tokenUid)) moveBooking(cpo, booking, 'FULFILLED');
  }
}

export function dropReservation(cpo: Cpo, reservation: Reservation): void {
  cpo.state.reservations = cpo.state.reservations.filter((other) => other !== reservation);
  cpo.catalogue.release(reservation, 'RESERVED');
}
