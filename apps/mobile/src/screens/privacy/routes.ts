import type { Route } from '@/navigation/types';
import { DeletionScreen } from './deletion-screen';

declare module '@/navigation/types' {
  interface StackParams {
    DeleteData: undefined;
  }
}

export const privacyRoutes: Route[] = [{ name: 'DeleteData', component: DeletionScreen }];
