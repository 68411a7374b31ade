import type { Role } from '@urjapath/domain/access';
import type { FlagName } from '@urjapath/domain/flags';
import type { Tone } from '@urjapath/tokens';
import type { ParseKeys } from 'i18next';
import type { IconName } from '@/components/icon';
import type { RouteName, StackParams } from '@/types/navigation';

type PlainRoute = {
  [Name in RouteName]: undefined extends StackParams[Name] ? Name : never;
}[RouteName];

export interface MenuEntry {
  route: PlainRoute;
  icon: IconName;
  tone: Tone;
  title: ParseKeys;
  detail: ParseKeys;
  /** Shown only while this platform flag is on. */
  flag?: FlagName;
  /** Shown only to a user with this role. */
  role?: Role;
  /** Shown to guests too. */
  guests?: boolean;
}

export type MenuName = 'driving' | 'services' | 'money' | 'settings' | 'help';

/** The Account tab's menus. One with nothing to show is left out. */
export const menus: Record<MenuName, MenuEntry[]> = {
  driving: [
    {
      route: 'Alerts',
      icon: 'notifications-outline',
      tone: 'red',
      title: 'inbox.title',
      detail: 'inbox.menu',
    },
    {
      route: 'Vehicles',
      icon: 'car-outline',
      tone: 'green',
      title: 'vehicles.title',
      detail: 'vehicles.menu',
    },
    {
      route: 'Fleets',
      icon: 'business-outline',
      tone: 'amber',
      title: 'fleets.title',
      detail: 'fleets.menu',
      flag: 'fleets',
    },
    {
      route: 'Sessions',
      icon: 'flash-outline',
      tone: 'blue',
      title: 'orders.sessions.title',
      detail: 'orders.sessions.menu',
    },
  ],
  services: [
    {
      route: 'CrewJobs',
      icon: 'construct-outline',
      tone: 'amber',
      title: 'crew.title',
      detail: 'crew.menu',
      flag: 'crew',
      role: 'crew',
    },
    {
      route: 'MobilityLocation',
      icon: 'help-buoy-outline',
      tone: 'red',
      title: 'mobility.title',
      detail: 'mobility.menu',
      flag: 'crew',
    },
    {
      route: 'SharedVehicles',
      icon: 'bicycle-outline',
      tone: 'green',
      title: 'rides.title',
      detail: 'rides.menu',
      flag: 'sharedMobility',
    },
    {
      route: 'Marketplace',
      icon: 'storefront-outline',
      tone: 'blue',
      title: 'shop.title',
      detail: 'shop.menu',
      flag: 'marketplace',
    },
    {
      route: 'BatteryCare',
      icon: 'leaf-outline',
      tone: 'green',
      title: 'care.title',
      detail: 'care.menu',
      flag: 'batteryCare',
    },
    {
      route: 'Rewards',
      icon: 'gift-outline',
      tone: 'amber',
      title: 'rewards.title',
      detail: 'rewards.menu',
      flag: 'rewards',
    },
  ],
  money: [
    {
      route: 'PaymentHistory',
      icon: 'card-outline',
      tone: 'blue',
      title: 'orders.payments.title',
      detail: 'orders.payments.menu',
    },
    {
      route: 'Spending',
      icon: 'bar-chart-outline',
      tone: 'green',
      title: 'spending.title',
      detail: 'spending.menu',
    },
    {
      route: 'BillingDetails',
      icon: 'briefcase-outline',
      tone: 'amber',
      title: 'billing.title',
      detail: 'billing.menu',
    },
  ],
  settings: [
    {
      route: 'NotificationSettings',
      icon: 'options-outline',
      tone: 'amber',
      title: 'account.notifications.title',
      detail: 'account.notifications.menu',
    },
  ],
  help: [
    {
      route: 'Help',
      icon: 'help-circle-outline',
      tone: 'green',
      title: 'help.title',
      detail: 'help.menu',
      guests: true,
    },
    {
      route: 'Tickets',
      icon: 'chatbubbles-outline',
      tone: 'blue',
      title: 'support.title',
      detail: 'support.menu',
      guests: true,
    },
    {
      route: 'DeleteData',
      icon: 'trash-outline',
      tone: 'red',
      title: 'deletion.title',
      detail: 'deletion.menu',
    },
  ],
};
