import { quoteBooking, type BookingOrder, type BookingQuote } from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import type { Connector, Station } from '@urjapath/domain/stations';
import type { Tariff } from '@urjapath/domain/tariffs';
import type { Vehicle } from '@urjapath/domain/vehicles';
import type { Failure } from '@urjapath/domain/wire';
import { getTariffPath } from '@/services/paths';
import { useLiveDocs } from './use-live';

/** With neither, something that the price depends on is still missing. */
export interface Pricing {
  quote?: BookingQuote;
  refusal?: Failure;
}

/** Returns a function that prices an order by the rule that the server applies. */
export function useBookingQuote(
  station: Station,
  connector: Connector | null,
  vehicle: Vehicle | null,
): (order: BookingOrder) => Pricing {
  const paths = connector?.tariffIds.map((id) => getTariffPath(id)) ?? [];
  const { data: tariffs, error } = useLiveDocs<Tariff>(paths, { keep: 'public' });
  return (order) => {
    if (!vehicle || !tariffs) return { refusal: error ?? undefined };
    try {
      return { quote: quoteBooking({ station, connector, vehicle, tariffs }, order) };
    } catch (thrown) {
      if (thrown instanceof Refusal) return { refusal: thrown };
      throw thrown;
    }
  };
}

export function shownPrices({ bill, unitPaise }: BookingQuote) {
  return { totalPaise: bill.totalPaise, unitPaise };
}
