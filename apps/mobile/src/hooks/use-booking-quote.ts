import {
  getPackResourceKey,
  isShortOfPacks,
  quoteBooking,
  type BookingOrder,
  type BookingQuote,
} from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import { sumBy } from '@urjapath/domain/groups';
import type { Connector, PackStock, Station } from '@urjapath/domain/stations';
import type { Tariff } from '@urjapath/domain/tariffs';
import type { Vehicle } from '@urjapath/domain/vehicles';
import type { Failure } from '@urjapath/domain/wire';
import { getTariffPath } from '@/services/paths';
import { useLiveDocs } from './use-live';
import { useNow } from './use-now';
import { useOwnHolds } from './use-orders';

/** With neither, something that the price depends on is still missing. */
export interface Pricing {
  quote?: BookingQuote;
  refusal?: Failure;
}

/** The station's packs, with those that the driver's own unpaid orders hold counted as free. */
function useAvailablePacks({ id, packs }: Station): PackStock[] {
  const ownHolds = useOwnHolds();
  return packs.map((stock) => {
    const own = ownHolds.filter(({ key }) => key === getPackResourceKey(id, stock.packType));
    return { ...stock, held: stock.held - sumBy(own, ({ quantity = 1 }) => quantity) };
  });
}

/** Returns a function that prices an order by the rule that the server applies. */
export function useBookingQuote(
  station: Station,
  connector: Connector | null,
  vehicle: Vehicle | null,
): (order: BookingOrder) => Pricing {
  const now = useNow();
  const packs = useAvailablePacks(station);
  const paths = connector?.tariffIds.map((id) => getTariffPath(id)) ?? [];
  const { data: tariffs, error } = useLiveDocs<Tariff>(paths, { keep: 'public' });
  return (order) => {
    if (!vehicle || !tariffs) return { refusal: error ?? undefined };
    try {
      const quote = quoteBooking({ station, connector, vehicle, tariffs }, order);
      const { service } = quote;
      if (service.type === 'swap' && isShortOfPacks({ packs }, { ...order, ...service }, now)) {
        return { refusal: new Refusal('packs_unavailable') };
      }
      return { quote };
    } catch (thrown) {
      if (thrown instanceof Refusal) return { refusal: thrown };
      throw thrown;
    }
  };
}
