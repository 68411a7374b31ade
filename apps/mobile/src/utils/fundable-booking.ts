import type { BookingQuote } from '@urjapath/domain/bookings';
import type { Instant } from '@urjapath/domain/time';
import type { Vehicle } from '@urjapath/domain/vehicles';

/** A booking as `usePayChoice` takes it. Until there is a quote, only its vehicle is known. */
export function toFundableBooking(
  vehicle: Vehicle | null,
  quote?: BookingQuote,
  serviceAt?: Instant,
) {
  const service = quote?.service;
  return {
    vehicle,
    kind: service?.type === 'charge' ? ('charge_booking' as const) : service?.type,
    fuel: service?.type === 'fuel' ? service.fuel : undefined,
    amountPaise: quote?.bill.totalPaise,
    serviceAt,
  };
}
