import type { Position } from '@urjapath/domain/geo';
import { Linking, Platform } from 'react-native';

/** Hands a place to the phone's maps app. False when there is none. */
export function openDirections({ lat, lng, name }: Position & { name: string }): Promise<boolean> {
  const place = `${lat},${lng}`;
  // Brackets enclose the label, and `encodeURIComponent` leaves them as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const url = Platform.select({
    android: `geo:${place}?q=${place}(${label})`,
    ios: `https://maps.apple.com/?daddr=${place}&dirflg=d`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${place}`,
  });
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}
