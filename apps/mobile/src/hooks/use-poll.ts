import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useOnline } from './use-online';

/**
 * Asks when the screen comes into view, when the connection or the app comes back, and then every
 * `everyMs`, one question at a time. Infinity never repeats, and null never asks.
 */
export function usePoll(ask: () => Promise<unknown>, everyMs: number | null): void {
  const focused = useIsFocused();
  const online = useOnline();
  const askLatest = useEffectEvent(ask);

  useEffect(() => {
    if (everyMs === null || !focused || !online) return;
    let asking = false;
    function tick() {
      if (asking || AppState.currentState === 'background') return;
      asking = true;
      void askLatest().finally(() => (asking = false));
    }
    tick();
    const timer = Number.isFinite(everyMs) ? setInterval(tick, everyMs) : undefined;
    const listener = AppState.addEventListener('change', (state) => state === 'active' && tick());
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [everyMs, focused, online]);
}
