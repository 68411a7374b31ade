import { useNavigation } from '@react-navigation/native';
import { tripPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import type { Backup, TripStop } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { FactRows } from '@/components/fact-rows';
import { IconLine } from '@/components/icon-line';
import { MenuRow } from '@/components/menu-row';
import { Note } from '@/components/note';
import { Stack } from '@/components/stack';
import { formatDateTime, formatDistance, joinFacts } from '@/i18n';
import { StopActions } from './stop-actions';
import { costWords, minutesWords, percentWords, serviceIcon, serviceWords } from './words';

function BackupRow({ backup }: { backup: Backup | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!backup) return <Note tone="amber" message={t('trips.backup.none')} />;
  const { station, km, arrivePercent } = backup;
  const distance = formatDistance(km);
  const where =
    arrivePercent === null
      ? t('trips.backup.before', { distance })
      : t('trips.backup.away', { distance, charge: percentWords(Math.floor(arrivePercent)) });
  return (
    <MenuRow
      icon="git-branch-outline"
      tone="grey"
      title={t('trips.backup.title', { name: station.name })}
      detail={joinFacts([where, serviceWords(station)])}
      onPress={() => navigation.navigate('Station', { stationId: station.id })}
    />
  );
}

interface Props {
  stop: TripStop;
  number: number;
  vehicleId: string;
  now: Instant;
}

export function StopCard({ stop, number, vehicleId, now }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { station, waitMinutes, costPaise } = stop;
  const name = t('trips.stop.number', { number });
  const facts = [
    { label: t('trips.stop.arrive'), value: formatDateTime(stop.arriveAt, now) },
    { label: t('trips.stop.onArrival'), value: percentWords(stop.arrivePercent) },
    // Rounded up, so that a driver who goes by it has at least the planned charge.
    { label: t('trips.stop.leaveWith'), value: percentWords(Math.ceil(stop.leavePercent - 1e-6)) },
    { label: t('trips.stop.wait'), value: waitMinutes >= 1 ? minutesWords(waitMinutes) : null },
    { label: t('trips.stop.time'), value: minutesWords(stop.minutes) },
    {
      label: t('trips.plan.cost'),
      value: costPaise === null ? t('trips.plan.costUnknown') : costWords(costPaise),
    },
  ];
  const limits = { distance: formatDistance(stop.detourKm), score: tripPolicy.reliableFrom };

  return (
    <Card>
      <Stack gap="md" role="group" aria-label={name}>
        <MenuRow
          icon={serviceIcon(station)}
          title={station.name}
          detail={joinFacts([name, serviceWords(station)])}
          onPress={() => navigation.navigate('Station', { stationId: station.id })}
        />
        <FactRows facts={facts} />
        {stop.warnings.map((warning) => (
          <IconLine
            key={warning}
            icon="warning-outline"
            color="amber"
            text={t(`trips.warnings.${warning}`, limits)}
          />
        ))}
        <StopActions stop={stop} vehicleId={vehicleId} />
        <Divider />
        <BackupRow backup={stop.backup} />
      </Stack>
    </Card>
  );
}
