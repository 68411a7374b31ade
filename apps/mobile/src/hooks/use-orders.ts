import { toOutcome } from '@urjapath/api';
import type { OrderGroup, Purchase, Resource } from '@urjapath/domain/purchases';
import { SECOND } from '@urjapath/domain/time';
import { ordersQuery, type OrderListName } from '@/services/order-queries';
import { refreshGuestPurchases } from '@/services/purchases';
import { useLivePages } from './use-live';
import { usePoll } from './use-poll';
import { useGuestPurchases } from './use-purchase';
import { useUser } from './use-user';

export function useOrderList(name: OrderListName) {
  const user = useUser();
  return useLivePages<Purchase>(user && ordersQuery(user.id, name), { keep: 'personal' });
}

export type OrderList = ReturnType<typeof useOrderList>;

/** What the driver's unpaid orders hold. It is still on sale to them. */
export function useOwnHolds(): Resource[] {
  const { data = [] } = useOrderList('upcoming');
  return data.flatMap(({ hold }) => hold?.resources ?? []);
}

/** The three lists of the Orders tab: the account's, or this phone's for a guest. */
export function useOrders(): Record<OrderGroup, OrderList> {
  const isGuest = useUser() === null;
  const onPhone = useGuestPurchases();
  // An ended order changes too: with a late payment, a further refund or a corrected bill.
  usePoll(
    () => toOutcome(refreshGuestPurchases()),
    isGuest && onPhone.length > 0 ? 15 * SECOND : null,
  );

  const orGuests = (group: OrderGroup, list: OrderList) =>
    isGuest ? { ...list, data: onPhone.filter((purchase) => purchase.group === group) } : list;
  return {
    upcoming: orGuests('upcoming', useOrderList('upcoming')),
    on_delivery: orGuests('on_delivery', useOrderList('on_delivery')),
    past: orGuests('past', useOrderList('past')),
  };
}
