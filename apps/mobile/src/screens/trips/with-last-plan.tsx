import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import type { KeptPlan } from '@/store/trips';
import { useLastPlan } from './use-trips';

/** Signing out removes the plan, even from under an open screen. */
export function WithLastPlan({ children }: { children: (plan: KeptPlan) => ReactNode }) {
  const { t } = useTranslation();
  const plan = useLastPlan();
  if (plan) return children(plan);
  return (
    <Page title={t('tabs.Trips')}>
      <EmptyState drawing="route" message={t('trips.plan.none')} />
    </Page>
  );
}
