import type { Route } from '@/navigation/types';
import { CrewJobScreen } from './job-screen';
import { CrewJobsScreen } from './jobs-screen';

declare module '@/navigation/types' {
  interface StackParams {
    CrewJobs: undefined;
    CrewJob: { jobId: string };
  }
}

export const crewRoutes: Route[] = [
  { name: 'CrewJobs', component: CrewJobsScreen, role: 'crew', flag: 'crew' },
  // No flag: a paid job can be finished after the feature is switched off.
  { name: 'CrewJob', component: CrewJobScreen, role: 'crew' },
];
