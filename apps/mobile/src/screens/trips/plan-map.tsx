import { useNavigation } from '@react-navigation/native';
import { boundsOf, distanceKm, type Position } from '@urjapath/domain/geo';
import type { TripPlan } from '@urjapath/domain/trips';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker, MarkerLook } from '@/adapters/map-view';
import { InlineMap } from '@/components/inline-map';

/** About this many markers fit along the diagonal of the map without overlapping. */
const MARKERS_PER_DIAGONAL = 7;

const createMarker = (
  id: string,
  { lat, lng }: Position,
  look: MarkerLook,
  caption?: string,
): MapMarker => ({ id, lat, lng, look, caption });

function listMarkers(plan: TripPlan, showsOtherStations: boolean): MapMarker[] {
  const { trip, stops, alongRoute, route } = plan;
  const markers = [
    createMarker('origin', trip.origin, 'origin'),
    createMarker('destination', trip.destination, 'destination'),
    ...trip.vias.map((via, index) => createMarker(`via ${index}`, via, 'place')),
    ...stops.map(({ station }, index) =>
      createMarker(station.id, station, 'stop', String(index + 1)),
    ),
  ];
  if (!showsOtherStations) return markers;

  const { south, west, north, east } = boundsOf(route);
  const spacingKm =
    distanceKm({ lat: south, lng: west }, { lat: north, lng: east }) / MARKERS_PER_DIAGONAL;
  for (const { station } of alongRoute) {
    if (markers.some((marker) => distanceKm(marker, station) < spacingKm)) continue;
    markers.unshift(createMarker(station.id, station, station.status));
  }
  return markers;
}

interface Props {
  plan: TripPlan;
  position?: Position;
  /** Adds those of the stations along the route that there is room for. */
  showsOtherStations?: boolean;
}

export function PlanMap({ plan, position, showsOtherStations = false }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A round trip can call at one station twice, and marker ids must be unique.
  const markers = useMemo(
    () => [
      ...new Map(
        listMarkers(plan, showsOtherStations).map((marker) => [marker.id, marker]),
      ).values(),
    ],
    [plan, showsOtherStations],
  );

  function open(stationId: string) {
    const isStation = plan.alongRoute
      .concat(plan.stops)
      .some(({ station }) => station.id === stationId);
    if (isStation) navigation.navigate('Station', { stationId });
  }

  return (
    <InlineMap
      label={t('trips.map')}
      route={plan.route}
      markers={markers}
      userPosition={position}
      onMarkerPress={open}
    />
  );
}
