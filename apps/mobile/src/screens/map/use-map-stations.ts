import { useIsFocused } from '@react-navigation/native';
import { contains, distanceKm, type Bounds } from '@urjapath/domain/geo';
import {
  chooseNewerPin,
  matchPins,
  sortMatches,
  type Pin,
  type StationFilter,
} from '@urjapath/domain/pins';
import { mapPolicy } from '@urjapath/domain/policy';
import type { Mode } from '@urjapath/domain/stations';
import { arrange, countIn, dpPerDegree } from '@urjapath/domain/tiles';
import type { Instant } from '@urjapath/domain/time';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { Viewport } from '@/adapters/map-view';
import { useOnline } from '@/hooks/use-online';
import { mapService } from '@/services/map';
import { noContent, type MapContent } from '@/services/map/map-service';
import { useAppSelector } from '@/store/hooks';
import { getLatitudeScale } from '@/utils/map-viewport';

/** The band of the view, `height` dp high, that no control covers. */
function openPart({ bounds, centre, zoom }: Viewport, height: number): Bounds {
  const reach = height / 2 / dpPerDegree(zoom) / getLatitudeScale(centre);
  return { ...bounds, south: centre.lat - reach, north: centre.lat + reach };
}

function getHeightKm({ south, north }: Bounds): number {
  return distanceKm({ lat: south, lng: 0 }, { lat: north, lng: 0 });
}

function applyDetailPins(content: MapContent, detailPins: Pin[], now: Instant): MapContent {
  const detailPinsById = new Map(detailPins.map((pin) => [pin.id, pin]));
  const nearby = content.nearby.map((tilePin) => {
    const detailPin = detailPinsById.get(tilePin.id);
    return detailPin ? chooseNewerPin(tilePin, detailPin, now) : tilePin;
  });
  return { ...content, nearby };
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
  const inCells = nearby.filter(({ pin }) => !drawnIds.has(pin.id));
  const { single, clusters } = arrange(drawn, content.cells, filter, view.zoom, inCells);
  return {
    single,
    clusters,
    isTooWideForCards: clusters.length > 0 && getHeightKm(open) > mapPolicy.maxCardViewKm,
    /** The stations in view whose pins are on the phone: usable first, then nearest the middle. */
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
  viewport: Viewport,
  openHeight: number,
  filter: StationFilter,
  now: Instant,
) {
  const online = useOnline();
  const focused = useIsFocused();
  const latest = useSyncExternalStore(mapService.subscribe, mapService.current);
  const detailPins = useAppSelector((state) => state.map.detailPins);
  const content = latest.layer === mode ? latest : noContent;

  useEffect(() => mapService.setOnline(online), [online]);
  useEffect(() => {
    if (focused) mapService.show(mode, viewport.bounds);
    else mapService.hide();
  }, [mode, viewport, focused]);
  useEffect(() => mapService.hide, []);

  const found = useMemo(
    () => survey(applyDetailPins(content, detailPins, now), viewport, openHeight, filter, now),
    [content, detailPins, viewport, openHeight, filter, now],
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
