import type { OrderGroup, Purchase } from '@urjapath/domain/purchases';
import { SECOND } from '@urjapath/domain/time';
import { ordersQuery, type OrderListName } from '@/services/order-queries';
import { askAboutPurchase } from '@/services/purchases';
import { useLivePages } from './use-live';
import { usePoll } from './use-poll';
import { useGuestPurchases } from './use-purchase';
import { useUser } from './use-user';

export function useOrderList(name: OrderListName) {
  const user = useUser();
  return useLivePages<Purchase>(user && ordersQuery(user.id, name), { keep: 'personal' });
}

export type OrderList = ReturnType<typeof useOrderList>;

const mayStillChange = ({ group, refunds }: Purchase) =>
  group !== 'past' || refunds.some(({ status }) => status !== 'succeeded');

/** The three lists of the Orders tab: the account's, or this phone's for a guest. */
export function useOrders(): Record<OrderGroup, OrderList> {
  const isGuest = useUser() === null;
  const onPhone = useGuestPurchases();
  const open = onPhone.filter(mayStillChange);
  usePoll(
    () => Promise.allSettled(open.map(({ id }) => askAboutPurchase('purchase.get', id))),
    isGuest && open.length > 0 ? 15 * SECOND : null,
  );

  const orGuests = (group: OrderGroup, list: OrderList) =>
    isGuest ? { ...list, data: onPhone.filter((purchase) => purchase.group === group) } : list;
  return {
    upcoming: orGuests('upcoming', useOrderList('upcoming')),
    on_delivery: orGuests('on_delivery', useOrderList('on_delivery')),
    past: orGuests('past', useOrderList('past')),
  };
}
