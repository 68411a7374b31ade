import type { Route } from '@/navigation/types';
import { NotificationsScreen } from './notifications-screen';
import { ProfileScreen } from './profile-screen';

declare module '@/navigation/types' {
  interface StackParams {
    Profile: undefined;
    NotificationSettings: undefined;
  }
}

export const accountRoutes: Route[] = [
  { name: 'Profile', component: ProfileScreen },
  { name: 'NotificationSettings', component: NotificationsScreen },
];
