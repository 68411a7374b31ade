import type { Feature } from '../core/feature';
import { bookTask, cancelBooking, cancelBookingTask } from './booking-requests';
import { bookingRefused } from './bookings';
import { catchUpJob } from './catch-up';
import { cancelReservationTask, reserveTask } from './reserve-now';
import { sessionPullTask } from './session-pull';
import { startTask } from './start';
import { stopTask } from './stop';

export const networking: Feature = {
  tasks: [
    startTask,
    stopTask,
    sessionPullTask,
    reserveTask,
    cancelReservationTask,
    bookTask,
    cancelBookingTask,
  ],
  jobs: [catchUpJob],
  // After a declined move the network still holds the old period, which nobody will use.
  listeners: [bookingRefused.listen(cancelBooking)],
};
