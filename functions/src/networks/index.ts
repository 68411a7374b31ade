import type { Feature } from '../core/feature';
import { bookTask } from './booking-requests';
import { cancelBookingTask } from './bookings';
import { catchUpJob } from './catch-up';
import { cancelReservationTask, reserveTask } from './reserve-now';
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
  ],
  jobs: [catchUpJob],
};
