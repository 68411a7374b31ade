import type { BookingQuote } from '@urjapath/domain/bookings';
import type { InputOf } from '@urjapath/domain/requests';
import { useBuy } from './use-buy';
import { useSetting } from './use-setting';

/** Buys a booking at the prices of `quote`, and remembers a fill for Fill now. */
export function useBookingCheckout() {
  const buying = useBuy('booking.buy');
  const [, setLastFill] = useSetting('lastFill');

  function buy(order: InputOf<'booking.buy'>, { service, bill, unitPaise }: BookingQuote) {
    if (service.type === 'fuel') {
      setLastFill({ fuel: service.fuel, amountPaise: service.prepaidPaise });
    }
    return buying.buy({ ...order, shown: { totalPaise: bill.totalPaise, unitPaise } });
  }

  return { ...buying, buy };
}
