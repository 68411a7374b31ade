import { bookingTransitions, type Booking } from '@urjapath/domain/bookings';
import { isFinal } from '@urjapath/domain/states';
import { bookings } from '../../bookings/records';
import type { MigrationStep } from '../step';

export const addBookingFields: MigrationStep<Booking> = {
  id: 'booking-fields',
  collection: bookings,
  migrate(work, booking) {
    if (Object.hasOwn(booking, 'tripId')) return;
    // In data format 1, a swap held its packs from booking until it ended.
    const holdsPacks = booking.type === 'swap' && !isFinal(bookingTransitions, booking.state);
    const defaults: Partial<Booking> = {
      tripId: null,
      packHold: holdsPacks ? 'held' : 'none',
      excuseReason: null,
      provisionalExcuseId: null,
      handoverAt: null,
      pumpPaise: null,
    };
    work.put(bookings, { ...defaults, ...booking, moveCount: booking.moved === 'no' ? 0 : 1 });
  },
};
