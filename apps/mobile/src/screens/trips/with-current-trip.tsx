import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { useCurrentTrip, type CurrentTrip } from '@/components/trips/use-current-trip';

/** Signing out removes the plan, even from under an open screen. */
export function WithCurrentTrip({ children }: { children: (trip: CurrentTrip) => ReactNode }) {
  const { t } = useTranslation();
  const trip = useCurrentTrip();
  if (trip) return children(trip);
  return (
    <Page title={t('tabs.Trips')}>
      <EmptyState drawing="route" message={t('trips.plan.none')} />
    </Page>
  );
}
