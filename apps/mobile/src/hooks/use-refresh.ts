import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

/** Calls `refresh` when the driver comes back to this screen, from another or from another app. */
export function useRefreshOnReturn(refresh: () => void): void {
  const navigation = use(NavigationContext);
  const refreshLatest = useEffectEvent(refresh);

  useEffect(() => navigation?.addListener('focus', () => refreshLatest()), [navigation]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && navigation?.isFocused()) refreshLatest();
    });
    return () => subscription.remove();
  }, [navigation]);
}

/** Calls `refresh` when `revision` changes from one known value to another. */
export function useRefreshOnChange(revision: string | number | undefined, refresh: () => void) {
  const previous = useRef(revision);
  const refreshLatest = useEffectEvent(refresh);

  useEffect(() => {
    if (revision === undefined) return;
    if (previous.current !== undefined && previous.current !== revision) refreshLatest();
    previous.current = revision;
  }, [revision]);
}
