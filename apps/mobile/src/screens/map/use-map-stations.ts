import { useIsFocused } from '@react-navigation/native';
import { contains, type Bounds } from '@urjapath/domain/geo';
import { matchPins, sortMatches, type StationFilter } from '@urjapath/domain/pins';
import type { Mode } from '@urjapath/domain/stations';
import { arrange, countIn, dpPerDegree } from '@urjapath/domain/tiles';
import type { Instant } from '@urjapath/domain/time';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { Viewport } from '@/adapters/map-view';
import { useOnline } from '@/hooks/use-online';
import { mapService } from '@/services/map';
import { noContent, type MapContent } from '@/services/map/map-service';

const nowhere: Viewport = {
  bounds: { south: 0, west: 0, north: 0, east: 0 },
  centre: { lat: 0, lng: 0 },
  zoom: 0,
};

/** The band of the view, `height` dp high, that no control covers. */
function openPart({ bounds, centre, zoom }: Viewport, height: number): Bounds {
  const reach = (height / 2 / dpPerDegree(zoom)) * Math.cos((centre.lat * Math.PI) / 180);
  return { ...bounds, south: centre.lat - reach, north: centre.lat + reach };
}

function survey(
  content: MapContent,
  view: Viewport,
  openHeight: number,
  filter: StationFilter,
  now: Instant,
) {
  const open = openPart(view, openHeight);
  const nearby = sortMatches(matchPins(content.nearby, filter, now), 'distance', view.centre);
  const drawnIds = new Set(content.pins.map((pin) => pin.id));
  // In a fixed order, so that a pan does not regroup the clusters.
  const drawn = nearby
    .filter(({ pin }) => drawnIds.has(pin.id))
    .sort((a, b) => a.pin.lat - b.pin.lat);
  const inView = nearby.filter(({ pin }) => contains(open, pin));
  const counted = content.cells
    .filter((cell) => contains(open, cell))
    .reduce(
      (sum, cell) => sum + countIn(cell, filter),
      inView.filter(({ pin }) => drawnIds.has(pin.id)).length,
    );
  return {
    ...arrange(drawn, content.cells, filter, view.zoom),
    /** The stations in view whose pins are on the phone, nearest the middle first. */
    inView,
    /** Those, and the ones that are only counted in clusters. */
    total: Math.max(counted, inView.length),
    /** It may lie outside the view. */
    nearest: nearby[0] ?? null,
  };
}

/** The stations of a view, kept live while the screen is in front. */
export function useMapStations(
  mode: Mode,
  viewport: Viewport | null,
  openHeight: number,
  filter: StationFilter,
  now: Instant,
) {
  const online = useOnline();
  const focused = useIsFocused();
  const latest = useSyncExternalStore(mapService.subscribe, mapService.current);
  const content = viewport && latest.layer === mode ? latest : noContent;

  useEffect(() => mapService.setOnline(online), [online]);
  useEffect(() => {
    if (viewport && focused) mapService.show(mode, viewport.bounds);
    else mapService.hide();
  }, [mode, viewport, focused]);
  useEffect(() => mapService.hide, []);

  const found = useMemo(
    () => survey(content, viewport ?? nowhere, openHeight, filter, now),
    [content, viewport, openHeight, filter, now],
  );
  const cutOff = !online || content.state === 'stale';
  return {
    ...found,
    loading: !cutOff && content.state === 'loading',
    stale: cutOff && content.saved,
    /** The server cannot be reached, and nothing is saved. */
    unreachable: cutOff && !content.saved,
    retry: mapService.retry,
  };
}

export type MapStations = ReturnType<typeof useMapStations>;
