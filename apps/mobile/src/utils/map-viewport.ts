import { centreOf, type Position } from '@urjapath/domain/geo';
import { dpPerDegree } from '@urjapath/domain/tiles';
import type { MapViewProps, Viewport } from '@/adapters/map-view';

type Framing = Pick<MapViewProps, 'camera' | 'covered'>;
type Size = { width: number; height: number };

export const INDIA_BOUNDS = { south: 8, west: 69, north: 33, east: 93 };
export const NEIGHBOURHOOD_ZOOM = 12;
export const ZOOM_LIMITS = { min: 2.5, max: 18 };

/** Half the width of a chosen marker, in dp. */
const MARKER_MARGIN = 21.5;

/** The app never asks for this latitude, so a map that reports it has lost its camera. */
export const isOnEquator = ({ lat }: Position) => Math.abs(lat) < 0.001;

/** Mercator's vertical stretch at `position`, treated as constant across a view. */
export const getLatitudeScale = (position: Position) =>
  1 / Math.cos((position.lat * Math.PI) / 180);

/** Fitted bounds also leave room for the pins that stand on their edges. */
export function getCameraPadding({ camera, covered }: Framing) {
  const edge = 'bounds' in camera ? MARKER_MARGIN : 0;
  return {
    top: (covered?.top ?? 0) + edge * 2,
    bottom: (covered?.bottom ?? 0) + edge,
    left: edge,
    right: edge,
  };
}

function resolveCamera(framing: Framing, size: Size, currentZoom: number) {
  const { camera } = framing;
  if ('centre' in camera) return { centre: camera.centre, zoom: camera.zoom ?? currentZoom };

  const { south, west, north, east } = camera.bounds;
  const { top, bottom, left, right } = getCameraPadding(framing);
  const centre = centreOf(camera.bounds);
  const scale = Math.min(
    (size.width - left - right) / (east - west),
    (size.height - top - bottom) / ((north - south) * getLatitudeScale(centre)),
  );
  const zoom = Math.log2(Math.max(scale, dpPerDegree(ZOOM_LIMITS.min)) / dpPerDegree(0));
  return { centre, zoom: Math.min(zoom, ZOOM_LIMITS.max) };
}

/** The viewport that a map view of this size would report for a camera. */
export function calculateViewport(framing: Framing, size: Size, currentZoom: number): Viewport {
  const { centre, zoom } = resolveCamera(framing, size, currentZoom);
  const { top, bottom } = getCameraPadding(framing);
  const centreY = (size.height + top - bottom) / 2;
  const scaleX = dpPerDegree(zoom);
  const scaleY = scaleX * getLatitudeScale(centre);
  const bounds = {
    north: centre.lat + centreY / scaleY,
    south: centre.lat - (size.height - centreY) / scaleY,
    west: centre.lng - size.width / 2 / scaleX,
    east: centre.lng + size.width / 2 / scaleX,
  };
  return { bounds, centre, zoom };
}
