import { distanceKm, type Position } from '@urjapath/domain/geo';
import type { Feature } from 'geojson';
import type { MapViewProps } from '@/adapters/map-view';

export const CAMERA_MOVE_MS = 450;

export const positionOf = ([lng = 0, lat = 0]: number[]): Position => ({ lat, lng });

/** Gives a press to the nearest marker or cluster among the features under it, or to the map. */
export function handlePress(props: MapViewProps, at: Position, features: Feature[]): void {
  const away = ({ geometry }: Feature) =>
    geometry.type === 'Point' ? distanceKm(at, positionOf(geometry.coordinates)) : Infinity;
  const [nearest] = features
    .filter((feature) => feature.properties?.id !== undefined)
    .sort((a, b) => away(a) - away(b));
  const handler =
    nearest?.properties?.part === 'cluster' ? props.onClusterPress : props.onMarkerPress;
  if (nearest && handler) handler(String(nearest.properties?.id));
  else props.onPress?.(at);
}
