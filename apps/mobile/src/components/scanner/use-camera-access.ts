import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';

export type CameraState = 'asking' | 'ready' | 'denied' | 'blocked' | 'broken';

/** Asks for the camera on first use. Only the phone's settings can undo `blocked`. */
export function useCameraAccess() {
  const [permission, request, check] = useCameraPermissions({ get: false });
  const [broken, setBroken] = useState(false);

  useEffect(() => {
    const fail = () => setBroken(true);
    request().catch(fail);
    // The driver may be back from the phone's settings.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') check().catch(fail);
    });
    return () => listener.remove();
  }, [request, check]);

  function state(): CameraState {
    if (broken) return 'broken';
    if (!permission) return 'asking';
    if (permission.granted) return 'ready';
    return permission.canAskAgain ? 'denied' : 'blocked';
  }

  const markBroken = () => setBroken(true);
  return {
    state: state(),
    markBroken,
    retry() {
      setBroken(false);
      (state() === 'blocked' ? Linking.openSettings() : request()).catch(markBroken);
    },
  };
}
