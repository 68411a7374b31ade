import type { OrderKind } from '@urjapath/domain/purchases';
import type { IconName } from '@/components/icon';

export const orderIcons: Record<OrderKind, IconName> = {
  charge: 'flash-outline',
  charge_booking: 'flash-outline',
  fuel: 'water-outline',
  parking: 'car-outline',
  swap: 'battery-charging-outline',
  mobility_charge: 'bus-outline',
  mobility_swap: 'bus-outline',
  ride: 'bicycle-outline',
  fleet_payment: 'business-outline',
  ride_debt: 'bicycle-outline',
  goods: 'cube-outline',
  care: 'leaf-outline',
};
