import type { Position } from '@urjapath/domain/geo';
import { MINUTE, SECOND } from '@urjapath/domain/time';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { store } from '@/store';
import { locationChanged, type LocationPermission } from '@/store/location';
import { within } from './within';

const FIX_WAIT = 15 * SECOND;

async function notePermission(asked: Promise<Location.PermissionResponse>): Promise<boolean> {
  const answer = await asked.catch(() => null);
  let permission: LocationPermission = answer?.status ?? 'denied';
  if (permission === 'denied' && answer?.canAskAgain === false) permission = 'blocked';
  const granted = permission === 'granted';
  store.dispatch(locationChanged(granted ? { permission } : { permission, position: null }));
  return granted;
}

/** Null when location is switched off or there is no signal. The last position then stands. */
async function findPosition({ tapped }: { tapped: boolean }): Promise<Position | null> {
  store.dispatch(locationChanged({ locating: true }));
  try {
    const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: tapped };
    const recent = tapped ? null : await Location.getLastKnownPositionAsync({ maxAge: MINUTE });
    const { coords } =
      recent ?? (await within(FIX_WAIT, Location.getCurrentPositionAsync(options)));
    const position = { lat: coords.latitude, lng: coords.longitude };
    const before = store.getState().location.position;
    if (before?.lat !== position.lat || before.lng !== position.lng) {
      store.dispatch(locationChanged({ position }));
    }
    return position;
  } catch {
    return null;
  } finally {
    store.dispatch(locationChanged({ locating: false }));
  }
}

/** Brings the permission and the position up to date without showing the user anything. */
export async function checkLocation(): Promise<void> {
  const granted = await notePermission(Location.getForegroundPermissionsAsync());
  if (granted && !store.getState().location.locating) await findPosition({ tapped: false });
}

/** For a tap: asks for permission if need be, or opens the settings once the phone won't ask. */
export async function locate(): Promise<Position | null> {
  if (store.getState().location.permission === 'blocked') {
    await Linking.openSettings();
    return null;
  }
  const granted = await notePermission(Location.requestForegroundPermissionsAsync());
  return granted ? findPosition({ tapped: true }) : null;
}
