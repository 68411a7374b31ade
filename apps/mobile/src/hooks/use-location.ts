import { useEffect } from 'react';
import { AppState } from 'react-native';
import { checkLocation, locate } from '@/services/location';
import { useAppSelector } from '@/store/hooks';

/** The device's position. Nothing asks for permission until `locate` is called. */
export function useLocation() {
  const location = useAppSelector((state) => state.location);

  useEffect(() => {
    void checkLocation();
    // The user may be back from the phone's settings, or from a drive.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkLocation();
    });
    return () => subscription.remove();
  }, []);

  return { ...location, locate };
}
