import { cancelsFree } from '@urjapath/domain/bookings';
import type { TripGap, TripPlan } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconLine } from '@/components/icon-line';
import { ItemRow } from '@/components/item-row';
import { Note } from '@/components/note';
import { Stack } from '@/components/stack';
import { NavigateButton } from '@/components/station/navigate-button';
import { Text } from '@/components/text';
import { useOnline } from '@/hooks/use-online';
import { describeFailure, formatDateTime, formatDistance, joinFacts } from '@/i18n';
import { StalePositionNote } from './stale-position-note';
import type { CurrentTrip } from './use-current-trip';
import type { Replacement } from './use-replacement';
import { describeBackup, percentWords, serviceIcon, serviceWords } from './words';

interface Props {
  trip: CurrentTrip;
  replacement: Replacement;
}

function getActionKey({ booking, stop }: Replacement, now: number) {
  if (!booking || !cancelsFree(booking, now)) return 'switch';
  return stop?.station.bookable ? 'cancelAndBook' : 'cancelAndSwitch';
}

function PlanOffer({ trip, replacement, plan }: Props & { plan: TripPlan }) {
  const { t } = useTranslation();
  const { stop, booking, accept } = replacement;
  const arrival = stop ?? plan.end;
  return (
    <>
      {stop ? (
        <ItemRow
          icon={serviceIcon(stop.station)}
          title={t('trips.replacement.instead', { name: stop.station.name })}
          detail={joinFacts([formatDistance(stop.atKm), serviceWords(stop.station)])}
        />
      ) : (
        <ItemRow
          icon="flag"
          title={t('trips.replacement.skip')}
          detail={plan.trip.destination.name}
        />
      )}
      <Text>
        {t('trips.plan.arrive', {
          charge: percentWords(arrival.arrivePercent),
          when: formatDateTime(arrival.arriveAt, trip.now),
        })}
      </Text>
      {trip.progress && (
        <IconLine
          icon="battery-half-outline"
          text={t('trips.replacement.level', { charge: percentWords(plan.trip.startPercent) })}
        />
      )}
      <StalePositionNote trip={trip} />
      {trip.bookingsAhead.some((other) => other !== booking) && (
        <IconLine icon="time-outline" text={t('trips.replacement.moves')} />
      )}
      <Button
        small
        label={t(`trips.replacement.${getActionKey(replacement, trip.now)}`)}
        busy={accept.busy}
        onPress={() => accept.run()}
      />
    </>
  );
}

export function NearestStation({ nearest }: Required<Pick<TripGap, 'nearest'>>) {
  const { t } = useTranslation();
  const { station, km } = nearest;
  return (
    <>
      <ItemRow
        icon={serviceIcon(station)}
        title={t('trips.replacement.nearest', { name: station.name })}
        detail={joinFacts([formatDistance(km), serviceWords(station)])}
      />
      <NavigateButton small kind="outline" to={station} />
    </>
  );
}

function StoredBackup({ trip, replacement: { failed } }: Props) {
  const { t } = useTranslation();
  const { backup } = failed;
  if (!backup) return <Text>{t('trips.replacement.noBackup')}</Text>;
  return (
    <>
      <ItemRow
        icon="git-branch-outline"
        title={t('trips.backup.title', { name: backup.station.name })}
        detail={describeBackup(trip.plan, failed, backup, trip.progress?.atKm)}
      />
      <NavigateButton small kind="outline" to={backup.station} />
    </>
  );
}

/** Where to go in place of a failed stop, and the one action that switches to it. */
export function ReplacementCard(props: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const { plan, gap, isUnavailable, error, retry } = props.replacement;
  return (
    <Card>
      <Stack gap="md" role="group" aria-label={t('trips.replacement.title')}>
        {error && online && <Note tone="red" message={describeFailure(error)} />}
        {plan && <PlanOffer {...props} plan={plan} />}
        {gap && <Text>{t('trips.replacement.none')}</Text>}
        {gap?.nearest && <NearestStation nearest={gap.nearest} />}
        {isUnavailable && <StoredBackup {...props} />}
        {isUnavailable && online && (
          <Button small kind="link" label={t('components.retry')} onPress={retry} />
        )}
        {!plan && !gap && !isUnavailable && (
          <IconLine icon="search" text={t('trips.replacement.searching')} />
        )}
      </Stack>
    </Card>
  );
}
