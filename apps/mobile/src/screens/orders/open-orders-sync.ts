import { useOrderList } from '@/hooks/use-orders';

/** Keeps the stored copy of the open orders current, so that Orders has them with no connection. */
export function OpenOrdersSync() {
  useOrderList('upcoming');
  useOrderList('on_delivery');
  return null;
}
