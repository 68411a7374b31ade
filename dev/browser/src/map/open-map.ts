import type { Scheme } from '@urjapath/tokens';
import type { GeoJSONSource, Map as LibreMap } from 'maplibre-gl';
import type { MapViewProps, Viewport } from '@/adapters/map-view';
import { MARKER, markerImages } from '@/platform/map/marker-art';
import { getCameraPadding, ZOOM_LIMITS } from '@/utils/map-viewport';
import { browserLayers, browserStyle } from './base-style';
import { streetsIn } from './streets';

const PIXEL_RATIO = 2;

async function drawMarker({ name, svg }: { name: string; svg: string }) {
  const image = new Image(MARKER.width * PIXEL_RATIO, MARKER.height * PIXEL_RATIO);
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return { name, image };
}

export function viewportOf(map: LibreMap): Viewport {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  const { lat, lng } = map.getCenter();
  return { bounds: { south, west, north, east }, centre: { lat, lng }, zoom: map.getZoom() };
}

export function moveCamera(
  map: LibreMap,
  props: Pick<MapViewProps, 'camera' | 'covered'>,
  duration: number,
) {
  const { camera } = props;
  const padding = getCameraPadding(props);
  if ('centre' in camera) {
    map.easeTo({ center: camera.centre, zoom: camera.zoom ?? map.getZoom(), padding, duration });
    return;
  }
  const { south, west, north, east } = camera.bounds;
  // Fitting adds its padding to the map's own.
  const { top = 0, bottom = 0, left = 0, right = 0 } = map.getPadding();
  const fit = map.cameraForBounds([west, south, east, north], {
    padding: {
      top: (padding.top + padding.bottom - top - bottom) / 2,
      bottom: (padding.top + padding.bottom - top - bottom) / 2,
      left: padding.left - left,
      right: padding.right - right,
    },
  });
  map.easeTo({ ...fit, padding, duration });
}

export function repaint(map: LibreMap, scheme: Scheme): void {
  for (const { id, paint = {} } of browserLayers(scheme)) {
    for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value);
  }
}

/** MapLibre and the base map load only when a map is first shown. */
export async function openMap(container: HTMLElement, scheme: Scheme, label: string) {
  const [{ default: maplibre }, { default: base }, markers] = await Promise.all([
    import('maplibre-gl'),
    import('./base-map.json'),
    Promise.all([...markerImages('light'), ...markerImages('dark')].map(drawMarker)),
  ]);
  const map = new maplibre.Map({
    container,
    style: browserStyle(base, scheme),
    minZoom: ZOOM_LIMITS.min,
    maxZoom: ZOOM_LIMITS.max,
    maxPitch: 0,
    dragRotate: false,
    renderWorldCopies: false,
    attributionControl: false,
    fadeDuration: 0,
    locale: { 'Map.Title': label },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  await map.once('style.load');
  for (const { name, image } of markers) map.addImage(name, image, { pixelRatio: PIXEL_RATIO });
  map.on('moveend', () => {
    const { bounds, zoom } = viewportOf(map);
    map.getSource<GeoJSONSource>('streets')?.setData(streetsIn(bounds, zoom));
  });
  return map;
}
