import type { BookingOrder, BookingType } from '@urjapath/domain/bookings';
import type { Paise } from '@urjapath/domain/money';
import type { Fuel } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import type { Route } from '@/navigation/types';
import { CabinetScanScreen } from '../swap/cabinet-scan-screen';
import { BookedScreen } from './booked-screen';
import { BookingScreen } from './booking-screen';
import { ConfirmScreen } from './confirm-screen';
import { MoveScreen } from './move-screen';
import { PickerScreen } from './picker-screen';

declare module '@/navigation/types' {
  interface StackParams {
    /** Whatever is left out gets a default. The type's is `charge`. */
    SlotPicker: {
      stationId: string;
      type?: BookingType;
      connectorId?: string;
      fuel?: Fuel;
      vehicleId?: string;
      /** The slot that it falls in starts out chosen, or else the next free one. */
      startAt?: Instant;
      /** Rounded up to whole slots. */
      minutes?: number;
      amountPaise?: Paise;
      parking?: boolean;
    };
    /** For the vehicle that was chosen last. */
    ConfirmBooking: Omit<BookingOrder, 'slotStart'> & {
      stationId: string;
      slotStart: Instant | 'now';
    };
    Booked: { purchaseId: string };
    /** `scanned` means that the driver is at the charger, which checks them in. */
    Booking: { purchaseId: string; scanned?: boolean };
    MoveBooking: { purchaseId: string };
    CabinetScan: { purchaseId: string; code?: string };
  }
}

export const bookingRoutes: Route[] = [
  { name: 'SlotPicker', component: PickerScreen },
  { name: 'ConfirmBooking', component: ConfirmScreen },
  { name: 'Booked', component: BookedScreen },
  { name: 'Booking', component: BookingScreen },
  { name: 'MoveBooking', component: MoveScreen },
  { name: 'CabinetScan', component: CabinetScanScreen },
];
