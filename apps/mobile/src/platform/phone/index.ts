import { getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Adapters } from '@/adapters';
import { createMapboxView } from '@/platform/map/mapbox-view';
import { openPublicDb } from '@/services/clients';
import { openFirebase } from '@/services/phone-clients';
import { assets } from './assets';
import { checkout } from './checkout';
import { DatePicker } from './date-picker';
import { files } from './files';
import { locationTracker } from './location-tracker';
import { nfc } from './nfc';
import { notifications } from './notifications';

export const phoneAdapters: Omit<Adapters, 'push'> = {
  openFirebase,
  openPublicDb,
  MapView: createMapboxView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? ''),
  DatePicker,
  nfc,
  locationTracker,
  checkout,
  files,
  assets,
  secrets: { get: getItemAsync, set: setItemAsync },
  notifications,
};
