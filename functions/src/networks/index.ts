import type { Feature } from '../core/feature';
import { bookTask } from './booking-requests';
import { cancelBookingTask } from './bookings';
import { catchUpJob } from './catch-up';
import { cancelReservationTask, reserveTask } from './reserve-now';
import { revokeGrantsTask, tokenChangeListeners } from './revocation';
import { startTask } from './start';
import { singleStopTask, stopTask } from './stop';

export const networking: Feature = {
  tasks: [
    startTask,
    stopTask,
    singleStopTask,
    reserveTask,
    cancelReservationTask,
    bookTask,
    cancelBookingTask,
    revokeGrantsTask,
  ],
  listeners: tokenChangeListeners,
  jobs: [catchUpJob],
};
