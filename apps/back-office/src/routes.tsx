import { lazy } from 'react';
import { Navigate, type RouteObject } from 'react-router-dom';
import { DeletionPage } from './pages/deletion';
import { CrashPage } from './shell/crash-page';
import { navigationGroups } from './shell/navigation';
import { RequireRole, StaffSession } from './shell/staff-session';

const subpages = [
  {
    path: '/stations/import',
    minimumRole: 'admin',
    Component: lazy(() => import('./pages/station-import')),
  },
  {
    path: '/stations/labels',
    minimumRole: 'operator',
    Component: lazy(() => import('./pages/stations/labels')),
  },
] as const;

const staffPages = [...navigationGroups.flatMap(({ pages }) => [...pages]), ...subpages];

export const routes: RouteObject[] = [
  {
    ErrorBoundary: CrashPage,
    children: [
      { path: '/delete-account', Component: DeletionPage },
      {
        Component: StaffSession,
        children: staffPages.map(({ path, minimumRole, Component }) => ({
          path,
          element: (
            <RequireRole minimumRole={minimumRole}>
              <Component />
            </RequireRole>
          ),
        })),
      },
      { path: '*', element: <Navigate to="/" replace /> },
    ],
  },
];
