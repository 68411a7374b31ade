import { useNavigation } from '@react-navigation/native';
import { tripPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { FactRows } from '@/components/fact-rows';
import { IconLine } from '@/components/icon-line';
import { MenuRow } from '@/components/menu-row';
import { Stack } from '@/components/stack';
import { StationStatus } from '@/components/station/station-status';
import { useStopStatus } from '@/components/trips/use-stop-status';
import {
  costWords,
  formatAmenities,
  minutesWords,
  percentWords,
  serviceIcon,
  serviceWords,
} from '@/components/trips/words';
import { formatDateTime, formatDistance, joinFacts } from '@/i18n';
import { BackupRow } from './backup-row';
import { StopActions, type StopProps } from './stop-actions';

export function StopCard({ trip, stop, index }: StopProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useStopStatus(stop);
  const { station, waitMinutes, costPaise } = stop;
  const name = t('trips.stop.number', { number: index + 1 });
  const rows = [
    { label: t('trips.stop.arrive'), value: formatDateTime(stop.arriveAt, trip.now) },
    { label: t(`trips.modes.${trip.mode}.onArrival`), value: percentWords(stop.arrivePercent) },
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
  const amenities = formatAmenities((status?.pin ?? station).amenities);

  return (
    <Card>
      <Stack gap="md" role="group" aria-label={name}>
        <MenuRow
          icon={serviceIcon(station)}
          title={station.name}
          detail={joinFacts([name, serviceWords(station)])}
          onPress={() => navigation.navigate('Station', { stationId: station.id })}
        />
        {status && <StationStatus match={status} now={trip.now} />}
        <IconLine icon="storefront-outline" text={amenities || t('trips.stop.noAmenities')} />
        <FactRows facts={rows} />
        {stop.warnings.map((warning) => (
          <IconLine
            key={warning}
            icon="warning-outline"
            color="amber"
            text={t(`trips.warnings.${warning}`, limits)}
          />
        ))}
        <StopActions trip={trip} stop={stop} index={index} />
        <Divider />
        <BackupRow trip={trip} stop={stop} />
      </Stack>
    </Card>
  );
}
