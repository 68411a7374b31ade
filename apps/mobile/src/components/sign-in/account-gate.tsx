import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { VehiclePage } from '@/components/vehicles/vehicle-page';
import { useProfile } from '@/hooks/use-profile';
import { useUser } from '@/hooks/use-user';
import { useVehicles } from '@/hooks/use-vehicles';
import { AddPhonePage } from './phone-page';
import { ProfileSetupPage } from './profile-setup-page';
import { SignInPage } from './sign-in-page';

interface Props {
  /** Also needs at least one vehicle. */
  vehicle?: boolean;
  /** Also needs a verified phone number. */
  phone?: boolean;
  children: ReactNode;
}

/**
 * Wraps a screen that needs an account. Each missing step is shown in the screen's place, so the
 * driver stays on its route, with its parameters, and Back leads to where they came from.
 */
export function AccountGate({ vehicle, phone, children }: Props) {
  const { t } = useTranslation();
  const user = useUser();
  const profile = useProfile();
  const vehicles = useVehicles();
  const [addingVehicle, setAddingVehicle] = useState(false);

  if (!user) return <SignInPage />;
  if (!profile.data) {
    return (
      <Page title={t('tabs.Account')}>
        <QueryView query={profile} />
      </Page>
    );
  }
  if (!profile.data.name) return <ProfileSetupPage onChoice={setAddingVehicle} />;
  if (addingVehicle && !vehicles.data?.length) {
    return <VehiclePage onPutOff={() => setAddingVehicle(false)} />;
  }
  if (addingVehicle) setAddingVehicle(false);
  if (vehicle && !vehicles.data?.length) {
    return (
      <Page title={t('vehicles.title')}>
        <QueryView
          query={vehicles}
          empty={{
            drawing: 'vehicle',
            title: t('vehicles.addFirst'),
            message: t('vehicles.why'),
            action: { label: t('vehicles.add'), onPress: () => setAddingVehicle(true) },
          }}
        />
      </Page>
    );
  }
  return phone && !user.phone ? <AddPhonePage /> : children;
}
