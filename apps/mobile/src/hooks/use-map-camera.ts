import { distanceKm, type Position } from '@urjapath/domain/geo';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Camera, Viewport } from '@/adapters/map-view';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { mapMoved } from '@/store/map';
import { useOnline } from './use-online';

const INDIA: Camera = { bounds: { south: 8, west: 69, north: 33, east: 93 } };
export const NEIGHBOURHOOD_ZOOM = 12;

/** Where the map looks: at the driver once they are found, and until then where it was left. */
export function useMapCamera(position: Position | null) {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const lastView = useAppSelector((state) => state.map.lastView);
  // Offline, the saved stations are those of the last view.
  const atDriver =
    position && (online || !lastView) ? { centre: position, zoom: NEIGHBOURHOOD_ZOOM } : null;
  const lastCamera = lastView && { centre: lastView.centre, zoom: lastView.zoom };
  const [camera, moveTo] = useState<Camera>(atDriver ?? lastCamera ?? INDIA);
  // Starting from the stored viewport shows cached stations before the map view has loaded.
  const [viewport, setViewport] = useState<Viewport | null>(atDriver ? null : lastView);
  /** A late position must not pull the map away from where the driver has taken it. */
  const placed = useRef(atDriver !== null);

  const goToDriver = useEffectEvent(() => {
    if (!atDriver || placed.current) return;
    placed.current = true;
    moveTo(atDriver);
  });
  useEffect(() => goToDriver(), [position]);

  function onViewport(next: Viewport): void {
    if (viewport && distanceKm(viewport.centre, next.centre) > 0.1) placed.current = true;
    setViewport(next);
    dispatch(mapMoved(next));
  }

  return { camera, moveTo, viewport, onViewport };
}
