import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged, type Preferences } from '@/store/preferences';

/** One of this phone's preferences, and a function that changes it. */
export function useSetting<Name extends keyof Preferences>(name: Name) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state): Preferences[Name] => state.preferences[name]);
  const change = useCallback(
    (next: Preferences[Name]) => {
      dispatch(preferencesChanged({ [name]: next }));
    },
    [dispatch, name],
  );
  return [value, change] as const;
}
