import { useNavigation } from '@react-navigation/native';
import type { Position } from '@urjapath/domain/geo';
import type { TripPlan } from '@urjapath/domain/trips';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker, MarkerLook } from '@/adapters/map-view';
import { InlineMap } from '@/components/inline-map';

const ENDS = ['origin', 'destination'] as const;

const marker = (
  id: string,
  { lat, lng }: Position,
  look: MarkerLook,
  caption?: string,
): MapMarker => ({ id, lat, lng, look, caption });

/** `browsing` adds the stations that the plan passes by. */
export function PlanMap({ plan, browsing }: { plan: TripPlan; browsing?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markers = useMemo(() => {
    const { trip, alongRoute } = plan;
    const stops = plan.stops.map(({ station }, index) =>
      marker(station.id, station, 'stop', String(index + 1)),
    );
    const passed = alongRoute
      .filter(({ station }) => browsing && stops.every(({ id }) => id !== station.id))
      .map(({ station }) => marker(station.id, station, 'place'));
    return [...passed, ...ENDS.map((end) => marker(end, trip[end], end)), ...stops];
  }, [plan, browsing]);

  function open(stationId: string) {
    if (ENDS.every((end) => end !== stationId)) navigation.navigate('Station', { stationId });
  }

  return (
    <InlineMap label={t('trips.map')} route={plan.route} markers={markers} onMarkerPress={open} />
  );
}
