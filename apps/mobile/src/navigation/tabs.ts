import type { ComponentType } from 'react';
import { AccountScreen } from '@/screens/account/account-screen';
import { MapScreen } from '@/screens/map/map-screen';
import { OrdersScreen } from '@/screens/orders/orders-screen';
import { TripsScreen } from '@/screens/trips/trips-screen';
import type { TabName } from '@/types/navigation';

export const tabRoutes: Record<TabName, { getComponent: () => ComponentType }> = {
  Map: { getComponent: () => MapScreen },
  Trips: { getComponent: () => TripsScreen },
  Orders: { getComponent: () => OrdersScreen },
  Account: { getComponent: () => AccountScreen },
};
