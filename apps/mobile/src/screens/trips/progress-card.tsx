import {
  estimateLevel,
  isPositionStale,
  isRunningLow,
  type TripProgress,
} from '@urjapath/domain/trips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FactRows } from '@/components/fact-rows';
import { FeatureCard } from '@/components/feature-card';
import { Note } from '@/components/note';
import { Row, Stack } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import type { CurrentTrip } from '@/components/trips/use-current-trip';
import { percentWords } from '@/components/trips/words';
import { useLocation } from '@/hooks/use-location';
import { formatAge, formatDateTime, formatDistance, formatTime, joinFacts } from '@/i18n';
import { ReplanSheet } from './replan-sheet';

interface Props {
  trip: CurrentTrip;
  progress: TripProgress;
}

/** The most pressing reason to replan, if there is one. */
function getAdviceKey({ trip: { plan, forecast }, progress }: Props) {
  if (isRunningLow(plan, forecast, progress)) return 'runningLow';
  if (progress.isOffRoute) return 'offRoute';
  return progress.level.isAssumed ? 'assumedLevel' : null;
}

function LocationNote({ trip: { now }, progress }: Props) {
  const { t } = useTranslation();
  const { permission, locate, locating } = useLocation();
  const isDenied = permission !== 'granted' && permission !== 'unknown';
  if (!isDenied && !isPositionStale(progress, now)) return null;
  return (
    <Note icon="locate" message={t('trips.live.noPosition')}>
      <Button
        small
        kind="outline"
        label={t('trips.live.locate')}
        busy={locating}
        onPress={locate}
      />
    </Note>
  );
}

export function ProgressCard({ trip, progress }: Props) {
  const { t } = useTranslation();
  const [isReplanning, setReplanning] = useState(false);
  const { plan, forecast, mode, now } = trip;
  const stop = forecast.stops[progress.stopIndex];
  const next = stop ?? forecast.end;
  const level = estimateLevel(plan, progress);
  const adviceKey = getAdviceKey({ trip, progress });
  const rows = [
    {
      label: t(`trips.modes.${mode}.levelNow`),
      value: t('trips.live.about', { charge: percentWords(level) }),
    },
    { label: t(`trips.modes.${mode}.onArrival`), value: percentWords(next.arrivePercent) },
    {
      label: plan.trip.destination.name,
      value: stop ? formatDateTime(forecast.end.arriveAt, now) : null,
    },
  ];

  return (
    <>
      <FeatureCard>
        <Stack gap="md" role="group" aria-label={t('trips.live.title')}>
          <Row spread wrap>
            <StatusPill live tone="green" label={t('trips.live.title')} />
            <Text variant="note" color="quiet">
              {formatAge(progress.locatedAt, now)}
            </Text>
          </Row>
          <Stack gap="none">
            <Text variant="title">
              {joinFacts([
                formatTime(next.arriveAt),
                formatDistance(Math.max(0, next.atKm - progress.atKm)),
              ])}
            </Text>
            <Text>{(stop?.station ?? plan.trip.destination).name}</Text>
          </Stack>
          <FactRows facts={rows} />
          <Button
            small
            kind="outline"
            label={t('trips.live.replan')}
            onPress={() => setReplanning(true)}
          />
        </Stack>
      </FeatureCard>
      {adviceKey && (
        <Note
          tone={adviceKey === 'assumedLevel' ? 'blue' : 'amber'}
          message={t(`trips.live.${adviceKey}`)}
        />
      )}
      <LocationNote trip={trip} progress={progress} />
      {isReplanning && (
        <ReplanSheet trip={trip} estimate={level} onClose={() => setReplanning(false)} />
      )}
    </>
  );
}
