import { distanceKm, type Position } from '@urjapath/domain/geo';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Camera, Viewport } from '@/adapters/map-view';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { mapMoved } from '@/store/map';
import { calculateViewport, INDIA_BOUNDS, NEIGHBOURHOOD_ZOOM } from '@/utils/map-viewport';
import { useOnline } from './use-online';

const INDIA: Camera = { bounds: INDIA_BOUNDS };

/** Where the map looks: at the driver once they are found, and until then where it was left. */
export function useMapCamera(position: Position | null, { top, bottom } = { top: 0, bottom: 0 }) {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { width, height } = useWindowDimensions();
  const lastView = useAppSelector((state) => state.map.lastView);
  // Offline, the saved stations are those of the last view.
  const atDriver =
    position && (online || !lastView) ? { centre: position, zoom: NEIGHBOURHOOD_ZOOM } : null;
  const lastCamera = lastView && { centre: lastView.centre, zoom: lastView.zoom };
  const [camera, setCamera] = useState<Camera>(atDriver ?? lastCamera ?? INDIA);
  const [reportedViewport, setReportedViewport] = useState<Viewport | null>(null);
  // Stations load for the calculated viewport until the map view reports one, which may be never.
  const viewport = useMemo(
    () =>
      reportedViewport ??
      calculateViewport(
        { camera, covered: { top, bottom } },
        { width, height },
        NEIGHBOURHOOD_ZOOM,
      ),
    [reportedViewport, camera, top, bottom, width, height],
  );
  /** A late position must not pull the map away from where the driver has taken it. */
  const placed = useRef(atDriver !== null);

  function moveTo(next: Camera): void {
    placed.current = true;
    setCamera(next);
  }

  const goToDriver = useEffectEvent(() => {
    if (atDriver && !placed.current) moveTo(atDriver);
  });
  useEffect(() => goToDriver(), [position]);

  function onViewport(next: Viewport): void {
    if (reportedViewport && distanceKm(reportedViewport.centre, next.centre) > 0.1) {
      placed.current = true;
    }
    setReportedViewport(next);
    dispatch(mapMoved(next));
  }

  return { camera, moveTo, viewport, onViewport };
}
