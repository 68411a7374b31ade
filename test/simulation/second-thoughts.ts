import type { Purchase } from '@urjapath/domain/purchases';
import type { InputOf, RequestName } from '@urjapath/domain/requests';
import type { Discrepancy } from '@urjapath/functions/reconcile/discrepancy';
import type { SimulationContext } from './context';

type Variations = {
  [Name in RequestName]?: (context: SimulationContext, paise: number) => Partial<InputOf<Name>>;
};

/** `paise` is above every price, and unique, so that no other customer resumes the order. */
const variations: Variations = {
  'charge.buy'({ random, fixtures }, paise) {
    const { stationId, connectorId } = random.pick(fixtures.chargers);
    return { stationId, connectorId, shownPerKwhPaise: paise };
  },
  'booking.buy': (_context, paise) => ({ shown: { totalPaise: paise, unitPaise: paise } }),
  'mobility.buy': (_context, paise) => ({ shownPaise: paise }),
  'ride.buy': (_context, paise) => ({ shown: { ratePaise: paise, depositPaise: paise } }),
  'shop.buy': (_context, paise) => ({ shownPaise: paise }),
};

/** The changes that turn a request into an order which that request then replaces. */
export function createVariation(context: SimulationContext, name: RequestName) {
  return variations[name]?.(context, context.random.between(20_000_00, 90_000_00));
}

/** Goes by what the customers did, not by what the server says that it replaced. */
export function checkReplacedOrders({ replacedIds }: SimulationContext, purchases: Purchase[]) {
  return purchases
    .filter(({ id }) => replacedIds.has(id))
    .flatMap(({ id, state, paidPaise, refundedPaise }): Discrepancy[] => {
      const amountPaise = paidPaise - refundedPaise;
      if (state === 'void' && amountPaise === 0) return [];
      const detail = `its buyer replaced it, but it is ${state} with ${amountPaise} paise not refunded`;
      return [
        { kind: 'ledger_mismatch', path: `purchases/${id}`, purchaseId: id, detail, amountPaise },
      ];
    });
}
