import type { ComponentType } from 'react';
import { AccountScreen } from '@/screens/account/account-screen';
import { MapScreen } from '@/screens/map/map-screen';
import { OrdersScreen } from '@/screens/orders/orders-screen';
import { TripsScreen } from '@/screens/trips/trips-screen';
import type { TabName } from './types';

export const tabScreens: Partial<Record<TabName, ComponentType>> = {
  Map: MapScreen,
  Trips: TripsScreen,
  Orders: OrdersScreen,
  Account: AccountScreen,
};
