import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { Spinner } from '@/components/spinner';
import { useLocation } from '@/hooks/use-location';

/** Renders `children` only while the location permission is granted. */
export function LocationGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { permission, locate } = useLocation();
  if (permission === 'granted') return children;
  const actionKey = permission === 'blocked' ? 'locationSettings' : 'allowLocation';
  return (
    <Page title={t('crew.title')}>
      {permission === 'unknown' ? (
        <Spinner />
      ) : (
        <EmptyState
          drawing="map"
          title={t('crew.location.title')}
          message={t('crew.location.message')}
          action={{ label: t(`onboarding.${actionKey}`), onPress: () => void locate() }}
        />
      )}
    </Page>
  );
}
