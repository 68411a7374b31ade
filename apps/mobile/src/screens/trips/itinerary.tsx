import type { Arrival } from '@urjapath/domain/trips';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemRow } from '@/components/item-row';
import { Stack } from '@/components/stack';
import type { CurrentTrip } from '@/components/trips/use-current-trip';
import { percentWords } from '@/components/trips/words';
import { formatDateTime } from '@/i18n';
import { LegLine } from './leg-line';
import { StopCard } from './stop-card';

export function Itinerary({ trip }: { trip: CurrentTrip }) {
  const { t } = useTranslation();
  const { stops, end, viaKm } = trip.forecast;
  const { origin, vias, destination, departAt, startPercent } = trip.forecast.trip;
  const formatMoment = (at: number, percent: number) => ({
    when: formatDateTime(at, trip.now),
    charge: percentWords(percent),
  });
  const listVias = ({ atKm, leg }: Arrival) =>
    viaKm.flatMap((km, index) => (km > atKm - leg.km && km <= atKm && vias[index]) || []);

  return (
    <Stack gap="xs">
      <ItemRow
        icon="radio-button-on"
        tone="blue"
        title={origin.name}
        detail={t(
          'trips.plan.leave',
          formatMoment(trip.progress?.startedAt ?? departAt, startPercent),
        )}
      />
      {stops.map((stop, index) => (
        <Fragment key={`${stop.station.id} ${index}`}>
          <LegLine leg={stop.leg} vias={listVias(stop)} />
          {index < trip.stopIndex ? (
            <ItemRow
              icon="checkmark"
              tone="grey"
              title={stop.station.name}
              detail={t('trips.stop.passed')}
            />
          ) : (
            <StopCard trip={trip} stop={stop} index={index} />
          )}
        </Fragment>
      ))}
      <LegLine leg={end.leg} vias={listVias(end)} />
      <ItemRow
        icon="flag"
        title={destination.name}
        detail={t('trips.plan.arrive', formatMoment(end.arriveAt, end.arrivePercent))}
      />
    </Stack>
  );
}
