import {
  awaitsService,
  checkInOpens,
  isNeededByOthers,
  owedSpan,
  spanOf,
  type Booking,
  type NetworkHold,
} from '@urjapath/domain/bookings';
import { bookingPolicy } from '@urjapath/domain/policy';
import { holdOf, reserveCharger, unreserveCharger } from '../charging/holds';
import type { Work } from '../core/work';
import {
  holdChanged,
  releaseHold,
  requestAdvanceBooking,
  requestReservation,
} from '../networks/reservations';
import { warnDriver } from './alerts';
import { excuseBooking } from './excuses';
import { bookings } from './records';

type Charge = Booking<'charge'>;

const tokenOrder = ({ id, connector, userId }: Charge) => ({ purchaseId: id, connector, userId });

function unheld(work: Work, booking: Charge): NetworkHold {
  return booking.connector.reservable && work.now < checkInOpens(booking) ? 'later' : 'none';
}

/** Asks the network for the charger, once check-in has opened. */
export async function reserveAtNetwork(work: Work, booking: Charge): Promise<void> {
  const { id, connector, networkHold } = booking;
  if (!connector.reservable || networkHold === 'held' || work.now < checkInOpens(booking)) return;
  if (work.now >= owedSpan(booking).until) return;
  // A reservation made during the previous driver's slot would lock that driver out.
  const hold = await holdOf(work, connector.evseKey);
  const mustWait = work.now < booking.slotStart && isNeededByOthers(hold, booking, work.now);
  await work.patch(bookings, id, { networkHold: mustWait ? 'later' : 'asked' });
  if (mustWait) return;
  await requestReservation(work, { ...tokenOrder(booking), until: owedSpan(booking).until });
}

/** Claims the charger for a slot that was just paid for, or moved. */
export async function claimCharger(work: Work, booking: Charge): Promise<void> {
  const { id, userId, connector } = booking;
  await reserveCharger(work, connector.evseKey, {
    bookingId: id,
    userId,
    from: checkInOpens(booking),
    // A driver who gets another bay at the end of their slot needs time to reach it.
    until: Math.max(owedSpan(booking).until, work.now + bookingPolicy.startGrace),
  });
  const asked =
    booking.slotStart >= work.now &&
    (await requestAdvanceBooking(work, { ...tokenOrder(booking), ...spanOf(booking) }));
  const networkHold = asked ? 'asked' : unheld(work, booking);
  await work.patch(bookings, id, { networkHold });
  if (!asked) await reserveAtNetwork(work, { ...booking, networkHold });
}

export async function releaseCharger(work: Work, { id, connector }: Charge): Promise<void> {
  await Promise.all([unreserveCharger(work, connector.evseKey, id), releaseHold(work, id)]);
}

export const followNetworkHold = holdChanged.listen(async (work, { purchaseId, status }) => {
  const booking = await work.get(bookings, purchaseId);
  if (booking?.type !== 'charge' || !awaitsService(booking)) return;
  const withdrawn = status === 'cancelled_by_network' && work.now < owedSpan(booking).until;
  work.put(bookings, {
    ...booking,
    networkHold: status === 'held' ? status : unheld(work, booking),
  });
  if (!withdrawn) return;
  await excuseBooking(work, purchaseId, null);
  if (!booking.trouble) await warnDriver(work, booking, 'booking_hold_lost');
});
