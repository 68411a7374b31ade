import type { Position } from '@urjapath/domain/geo';
import type { InputOf } from '@urjapath/domain/requests';
import { MINUTE } from '@urjapath/domain/time';
import { hasTripExpired, listWatchedStops } from '@urjapath/domain/trips';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useLocation } from '@/hooks/use-location';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { isRunning, useOwnRunningSessions, useSession } from '@/hooks/use-session';
import { send } from '@/services/requests';
import { endTrip, reportPosition, reportSession, watchPosition } from '@/services/trip-progress';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { watchSent } from '@/store/trips';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Follows the position only while the app is in the foreground. */
export function usePositionTracking(): void {
  const isActive = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
  const isAllowed = useLocation().permission === 'granted';
  const now = useNow(MINUTE);
  const [position, setPosition] = useState<Position | null>(null);

  useEffect(() => {
    if (!isActive || !isAllowed) return;
    const stopWatching = watchPosition(setPosition);
    return () => {
      stopWatching();
      setPosition(null);
    };
  }, [isActive, isAllowed]);

  // A stationary vehicle gets no new position, but it does fall behind its plan.
  useEffect(() => {
    if (position) reportPosition(position);
  }, [position, now]);
}

export function useSessionTracking(): void {
  const trackedId = useAppSelector((state) => state.trips.progress?.sessionId);
  const runningId = useOwnRunningSessions()[0]?.id;
  const { data: session, fresh } = useSession(trackedId ?? runningId ?? null);
  const report = useEffectEvent(() => {
    if (session && (trackedId || isRunning(session))) reportSession(session, !isRunning(session));
  });
  useEffect(() => {
    if (fresh) report();
  }, [fresh, session?.id, session?.status, session?.batteryPercent]);
}

export function useTripExpiry(): void {
  const { lastPlan, progress } = useAppSelector((state) => state.trips);
  const now = useNow(MINUTE);
  const hasExpired = !!lastPlan && !!progress && hasTripExpired(lastPlan, progress, now);
  useEffect(() => {
    if (hasExpired) endTrip();
  }, [hasExpired]);
}

/** Tells the server which stops are ahead, and that none are once the trip has ended. */
export function useStopAlerts(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { lastPlan, progress, sentWatch } = useAppSelector((state) => state.trips);
  const stops = lastPlan && progress ? listWatchedStops(lastPlan, progress) : [];
  const tripId = lastPlan?.id;
  const watch = JSON.stringify(stops);

  useEffect(() => {
    if (!online || !tripId || watch === sentWatch) return;
    const input = { tripId, stops: JSON.parse(watch) as InputOf<'trip.watch'>['stops'] };
    function sendWatch() {
      // The interval retries a failure.
      send('trip.watch', input).then(
        () => dispatch(watchSent(watch)),
        () => undefined,
      );
    }
    sendWatch();
    const timer = setInterval(sendWatch, MINUTE);
    return () => clearInterval(timer);
  }, [dispatch, online, tripId, watch, sentWatch]);
}
