import { accountPolicy } from '@urjapath/domain/policy';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { SignInPage } from '@/components/sign-in/sign-in-page';
import { VehiclePage } from '@/components/vehicles/vehicle-page';
import { useUser } from '@/hooks/use-user';
import { useOwnVehicles } from '@/hooks/use-vehicles';
import type { ScreenProps } from '@/types/navigation';

export function VehicleScreen({ navigation, route }: ScreenProps<'Vehicle'>) {
  const { t } = useTranslation();
  const user = useUser();
  const vehicles = useOwnVehicles();
  // The list as it first stood: saving or removing changes it while this screen is still showing.
  const [atFirst, setAtFirst] = useState<Vehicle[]>();
  if (!user) return <SignInPage />;
  if (!atFirst && vehicles.data) setAtFirst(vehicles.data);

  const vehicle = atFirst?.find(({ id }) => id === route.params?.vehicleId);
  const count = accountPolicy.mostVehicles;
  if (atFirst && (vehicle || atFirst.length < count)) {
    return <VehiclePage vehicle={vehicle} onDone={navigation.goBack} />;
  }
  return (
    <Page title={t('vehicles.title')}>
      <QueryView query={vehicles}>
        {() => <EmptyState drawing="vehicle" message={t('vehicles.full', { count })} />}
      </QueryView>
    </Page>
  );
}
