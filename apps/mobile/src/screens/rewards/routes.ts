import type { Route } from '@/navigation/types';
import { RewardsScreen } from './rewards-screen';

declare module '@/navigation/types' {
  interface StackParams {
    Rewards: undefined;
  }
}

export const rewardRoutes: Route[] = [
  { name: 'Rewards', component: RewardsScreen, flag: 'rewards' },
];
