import { useNavigation } from '@react-navigation/native';
import { tripPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import { canPlanFor, settingsOf, tripProblem, type TripSettings } from '@urjapath/domain/trips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { TaskFooter } from '@/components/task-footer';
import { VehicleChooser } from '@/components/vehicle-chooser';
import { useUser } from '@/hooks/use-user';
import { useVehicles } from '@/hooks/use-vehicles';
import { ChargeFields, type Levels } from './charge-fields';
import { DepartureField } from './departure-field';
import { EndFields, type Ends } from './end-fields';
import { LastPlanCard } from './last-plan-card';
import { SavedTripsControl } from './saved-trips';
import { usePlanTrip } from './use-trips';

function TripForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicles = useVehicles(canPlanFor);
  const planning = usePlanTrip();
  const [ends, setEnds] = useState<Ends>({ origin: null, destination: null });
  const [departAt, setDepartAt] = useState<Instant | null>(null);
  const [levels, setLevels] = useState<Levels>({
    startPercent: tripPolicy.startPercent.usual,
    minPercent: tripPolicy.minPercent.usual,
    marginPercent: tripPolicy.marginPercent.usual,
  });

  const { origin, destination } = ends;
  const vehicleId = vehicles.chosen?.id;
  const trip =
    origin && destination && vehicleId
      ? settingsOf({ ...levels, origin, destination, vehicleId })
      : null;
  const problem = trip && tripProblem(trip);
  const missing = t(origin && destination ? 'trips.form.needsVehicle' : 'trips.form.needsPlaces');

  async function plan() {
    if (!trip) return;
    const outcome = await planning.run({ ...trip, departAt });
    if ('error' in outcome) return;
    if ('gap' in outcome.result) navigation.navigate('TripGap', outcome.result.gap);
    else navigation.navigate('TripPlan');
  }

  function fillIn(saved: TripSettings) {
    setEnds(saved);
    setLevels(saved);
    vehicles.choose(saved.vehicleId);
  }

  return (
    <Page
      tab
      title={t('tabs.Trips')}
      subtitle={t('trips.subtitle')}
      action={<SavedTripsControl onPick={fillIn} />}
      footer={
        <TaskFooter
          label={t('trips.form.plan')}
          task={planning}
          blocker={trip ? problem && t(`errors.${problem}`) : missing}
          onPress={plan}
        />
      }
    >
      <LastPlanCard />
      <EndFields ends={ends} onChange={(change) => setEnds((last) => ({ ...last, ...change }))} />
      <VehicleChooser vehicles={vehicles} />
      <ChargeFields levels={levels} onChange={setLevels} />
      <DepartureField departAt={departAt} onChange={setDepartAt} />
    </Page>
  );
}

export function TripsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  if (user) return <TripForm key={user.id} />;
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
