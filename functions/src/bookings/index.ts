import type { Booking } from '@urjapath/domain/bookings';
import type { bookingRequests } from '@urjapath/domain/requests';
import type { Call, Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { Work } from '../core/work';
import { checkIn } from './arrive';
import { changeBay } from './bays';
import { cabinetStockJob } from './cabinet-stock';
import { cancelBooking, termsNow } from './cancel';
import { followNetworkHold } from './charger';
import { counterHandlers } from './counter';
import { bookingDeadline, ownBooking } from './deadline';
import { followTripFailures } from './excuses';
import { moveBooking } from './move';
import { followCompletedServices } from './same-service';
import { buyBooking } from './sell';
import { followAbandonedStarts, startCharge } from './start-charge';
import { cabinetTask, swapDeadline, swapHandlers } from './swaps';
import { moveTrip } from './trip-moves';
import { followAvailability, followChargers, followSessionEnds, reviewTask } from './trouble';

function changeOwn(
  { caller, commit }: Call,
  id: string,
  change: (work: Work, booking: Booking) => Promise<Booking>,
): Promise<Booking> {
  return commit(async (work) => change(work, await ownBooking(work, caller, id)), id);
}

const handlers: Handlers<keyof typeof bookingRequests> = {
  'booking.buy': buyBooking,

  'booking.checkIn': (call, { purchaseId }) => changeOwn(call, purchaseId, checkIn),

  'booking.startCharge': (call, { purchaseId, pluggedIn }) =>
    changeOwn(call, purchaseId, (work, booking) => startCharge(work, booking, pluggedIn)),

  'booking.changeBay': (call, input) =>
    changeOwn(call, input.purchaseId, (work, booking) => changeBay(work, booking, input)),

  'booking.cancelTerms': ({ server, caller }, { purchaseId: id }) =>
    Work.run(server, async (work) => termsNow(work, await ownBooking(work, caller, id)), id),

  'booking.cancel': (call, { purchaseId, refundPaise }) =>
    changeOwn(call, purchaseId, (work, booking) => cancelBooking(work, booking, refundPaise)),

  'booking.move': (call, { purchaseId, slotStart }) =>
    changeOwn(call, purchaseId, (work, booking) => moveBooking(work, booking, slotStart)),

  'booking.moveTrip': moveTrip,

  ...swapHandlers,
  ...counterHandlers,
};

export const slotBooking: Feature = {
  handlers,
  deadlines: [bookingDeadline, swapDeadline],
  tasks: [reviewTask, cabinetTask],
  jobs: [cabinetStockJob],
  listeners: [
    followNetworkHold,
    followChargers,
    followAvailability,
    followSessionEnds,
    followAbandonedStarts,
    followCompletedServices,
    followTripFailures,
  ],
};
