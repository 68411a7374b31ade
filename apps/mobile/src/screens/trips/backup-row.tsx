import { useNavigation } from '@react-navigation/native';
import { locateBackup, type TripStop } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/menu-row';
import { Note } from '@/components/note';
import { NavigateButton } from '@/components/station/navigate-button';
import type { CurrentTrip } from '@/components/trips/use-current-trip';
import { describeBackup, serviceWords } from '@/components/trips/words';
import { useOnline } from '@/hooks/use-online';
import { joinFacts } from '@/i18n';
import { ChangePlanButton } from './change-plan-button';

export function BackupRow({ trip, stop }: { trip: CurrentTrip; stop: TripStop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { plan, progress, mode } = trip;
  if (!stop.backup) return <Note tone="amber" message={t('trips.backup.none')} />;
  const { station } = stop.backup;
  const { atKm } = locateBackup(plan, stop, station);
  return (
    <>
      <MenuRow
        icon="git-branch-outline"
        tone="grey"
        title={t('trips.backup.title', { name: station.name })}
        detail={joinFacts([
          describeBackup(plan, stop, stop.backup, progress?.atKm),
          serviceWords(station),
        ])}
        onPress={() => navigation.navigate('Station', { stationId: station.id })}
      />
      {online ? (
        <ChangePlanButton
          kind="link"
          label={t(`trips.modes.${mode}.substitute`)}
          trip={trip}
          change={{ substitute: { stationId: station.id, atKm, replacedId: stop.station.id } }}
        />
      ) : (
        <NavigateButton small kind="link" to={station} />
      )}
    </>
  );
}
