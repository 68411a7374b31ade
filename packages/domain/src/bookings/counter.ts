import { compactText } from '../input/text';
import type { Paise } from '../money';
import type { Purchase } from '../purchases';
import type { Fuel } from '../stations';
import type { Instant } from '../time';
import type { Booking } from './model';
import { checkInOpens } from './terms';

export const BOOKING_CODE_LENGTH = 6;

/** A booking's code as it is stored, however it was typed, or null. */
export function parseBookingCode(text: string): string | null {
  const code = compactText(text);
  return code.length === BOOKING_CODE_LENGTH && /^[A-Z\d]+$/.test(code) ? code : null;
}

/** What staff see. It leaves out the code, which only the driver can give them. */
export interface CounterBooking extends Pick<
  Booking,
  'id' | 'type' | 'state' | 'slotStart' | 'slotMinutes' | 'checkInUntil'
> {
  checkInFrom: Instant;
  plate: string;
  parking: boolean;
  /** Its service has begun. A fill or a swap now waits for staff to record it. */
  redeemed: boolean;
  /** "Fill up to" this amount. */
  fill: { fuel: Fuel; limitPaise: Paise } | null;
  packs: { packType: string; count: number } | null;
  connectorLabel: string | null;
}

export function forCounter(booking: Booking, purchase: Purchase | null): CounterBooking {
  const { id, type, state, slotStart, slotMinutes, checkInUntil } = booking;
  return {
    id,
    type,
    state,
    slotStart,
    slotMinutes,
    checkInFrom: checkInOpens(booking),
    checkInUntil,
    plate: purchase?.vehicle?.plate ?? '',
    parking: booking.parkingPaise !== null,
    redeemed: booking.servedFrom !== null,
    fill: type === 'fuel' ? { fuel: booking.fuel, limitPaise: booking.prepaidPaise } : null,
    packs: type === 'swap' ? { packType: booking.packType, count: booking.packCount } : null,
    connectorLabel: type === 'charge' ? booking.connector.label : null,
  };
}
