import { totalsOf, type TripPlan } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { formatDistance, formatDuration } from '@/i18n';
import { costWords, minutesWords } from '@/components/trips/words';

export function PlanFigures({ plan }: { plan: TripPlan }) {
  const { t } = useTranslation();
  const { trip, stops, end } = plan;
  const { stoppedMinutes, costPaise, unpricedStops } = totalsOf(plan);
  const noPrices = unpricedStops > 0 && unpricedStops === stops.length;
  return (
    <FigureGrid>
      <FigureTile
        icon="speedometer-outline"
        label={t('trips.plan.distance')}
        value={formatDistance(end.atKm)}
      />
      <FigureTile
        icon="time-outline"
        label={t('trips.plan.time')}
        value={formatDuration(end.arriveAt - trip.departAt)}
      />
      <FigureTile
        icon={trip.tank ? 'water-outline' : 'flash-outline'}
        label={t('trips.plan.stops')}
        value={String(stops.length)}
        unit={stops.length > 0 ? `· ${minutesWords(stoppedMinutes)}` : undefined}
      />
      <FigureTile
        icon="cash-outline"
        label={t(unpricedStops > 0 && !noPrices ? 'trips.plan.costAtLeast' : 'trips.plan.cost')}
        value={noPrices ? t('trips.plan.costUnknown') : costWords(costPaise)}
      />
    </FigureGrid>
  );
}
