import { compactText } from '../input/text';
import { toPaise, toRupees, type Paise } from '../money';
import { officePolicy } from '../policy';
import type { Purchase } from '../purchases';
import type { Fuel } from '../stations';
import type { Instant } from '../time';
import type { Booking, Pack } from './model';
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
  fill: { fuel: Fuel; unit: 'litre' | 'kg'; pricePaise: Paise; limitPaise: Paise } | null;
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
    fill:
      type === 'fuel'
        ? {
            fuel: booking.fuel,
            unit: booking.unit,
            pricePaise: booking.pricePaise,
            limitPaise: booking.prepaidPaise,
          }
        : null,
    packs: type === 'swap' ? { packType: booking.packType, count: booking.packCount } : null,
    connectorLabel: type === 'charge' ? booking.connector.label : null,
  };
}

/** `counterSales/{purchaseId}`: a fill or a swap that staff recorded, for shift totals. */
export interface CounterSale {
  id: string;
  stationId: string;
  attendantId: string;
  at: Instant;
  /** A fuel or a pack type. */
  product: string;
  unit: 'litre' | 'kg' | 'pack';
  quantity: number;
  /** All that was handed over, whether it was prepaid or not. */
  totalPaise: Paise;
  /** The part of `totalPaise` that the attendant had to collect. */
  duePaise: Paise;
  refundPaise: Paise;
}

/** A quantity is charged at the booked unit price. */
export function getFillPaise(
  { finalPaise, quantity = 0 }: { finalPaise?: Paise; quantity?: number },
  pricePaise: Paise,
): Paise {
  return finalPaise ?? toPaise(toRupees(pricePaise).times(quantity));
}

export function isUnusualFill(totalPaise: Paise, prepaidPaise: Paise): boolean {
  return Math.abs(totalPaise - prepaidPaise) > prepaidPaise * officePolicy.unusualFillRatio;
}

export function findRepeatedPackId(packs: Pack[]): string | undefined {
  const keys = packs.map(({ packId }) => compactText(packId));
  return packs.find(({ packId }, index) => keys.indexOf(compactText(packId)) < index)?.packId;
}
