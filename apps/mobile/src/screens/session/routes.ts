import type { Route } from '@/navigation/types';
import { SessionScreen } from './session-screen';

declare module '@/navigation/types' {
  interface StackParams {
    Session: { purchaseId: string };
  }
}

export const sessionRoutes: Route[] = [{ name: 'Session', component: SessionScreen }];
