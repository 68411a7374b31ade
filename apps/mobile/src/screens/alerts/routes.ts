import type { Route } from '@/navigation/types';
import { AlertsScreen } from './alerts-screen';

declare module '@/navigation/types' {
  interface StackParams {
    Alerts: undefined;
  }
}

export const alertRoutes: Route[] = [{ name: 'Alerts', component: AlertsScreen }];
