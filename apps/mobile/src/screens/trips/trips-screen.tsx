import { useNavigation } from '@react-navigation/native';
import type { Mode } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import { tripProblem } from '@urjapath/domain/trips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { TaskFooter } from '@/components/task-footer';
import { useIsTripRunning } from '@/components/trips/use-current-trip';
import { VehicleChooser } from '@/components/vehicle-chooser';
import { useSetting } from '@/hooks/use-setting';
import { useUser } from '@/hooks/use-user';
import { DepartureField } from './departure-field';
import { EndFields } from './end-fields';
import { LastPlanCard } from './last-plan-card';
import { SavedTripsControl } from './saved-trips';
import { ComfortFields, LevelFields, TankFields } from './setting-fields';
import { useTripForm } from './use-trip-form';
import { usePlanTrip } from './use-trips';
import { VehicleQuestion } from './vehicle-question';

function TripForm({ mode }: { mode: Mode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planning = usePlanTrip();
  const isRunning = useIsTripRunning();
  const form = useTripForm(mode);
  const [departAt, setDepartAt] = useState<Instant | null>(null);
  const { settings, vehicle, tank, preferences } = form;

  function getBlocker(): string | null {
    if (isRunning) return t('trips.form.running');
    if (!form.hasPlaces) {
      const { origin, destination } = form.ends;
      return t(origin && destination ? 'trips.form.needsVias' : 'trips.form.needsPlaces');
    }
    if (form.isVehicleGone) return t('vehicles.choose');
    if (!settings) return t(`trips.modes.${mode}.needsVehicle`);
    const problem = tripProblem(settings);
    return problem && t(`errors.${problem}`);
  }

  async function plan() {
    if (!settings) return;
    const outcome = await planning.run(settings, departAt);
    if ('error' in outcome) return;
    if ('gap' in outcome.result) navigation.navigate('TripGap', { ...outcome.result.gap, mode });
    else navigation.navigate('TripPlan');
  }

  return (
    <Page
      tab
      title={t('tabs.Trips')}
      subtitle={t('trips.subtitle')}
      action={<SavedTripsControl mode={mode} onPick={form.fillIn} />}
      footer={
        <TaskFooter
          label={t('trips.form.plan')}
          task={planning}
          blocker={getBlocker()}
          onPress={plan}
        />
      }
    >
      {form.isVehicleGone && (
        <VehicleQuestion vehicles={form.vehicles} onChoose={form.chooseVehicle} />
      )}
      <LastPlanCard />
      <EndFields ends={form.ends} onChange={form.changeEnds} />
      {!form.isVehicleGone && <VehicleChooser vehicles={form.vehicles} />}
      {vehicle && tank && (
        <TankFields
          vehicle={vehicle}
          tank={tank}
          onChange={(next) => form.setTank(vehicle.id, next)}
        />
      )}
      <LevelFields mode={mode} preferences={preferences} onChange={form.setPreferences} />
      <ComfortFields preferences={preferences} onChange={form.setPreferences} />
      <DepartureField departAt={departAt} onChange={setDepartAt} />
    </Page>
  );
}

export function TripsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const [mode] = useSetting('mode');
  if (user) return <TripForm key={user.id} mode={mode} />;
  return (
    <Page tab title={t('tabs.Trips')} subtitle={t('trips.subtitle')}>
      <EmptyState
        drawing="route"
        title={t('trips.guest.title')}
        message={t('trips.guest.message')}
        action={{ label: t('trips.guest.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    </Page>
  );
}
