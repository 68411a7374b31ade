import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { openFirebase } from '@/services/phone-clients';
import type { Adapters } from '..';
import { createMapboxView } from '../map/mapbox-view';
import { checkout } from './checkout';
import { DatePicker } from './date-picker';
import { files } from './files';
import { locationTracker } from './location-tracker';
import { nfc } from './nfc';
import { notifications } from './notifications';

export const phoneAdapters: Omit<Adapters, 'push'> = {
  openFirebase,
  MapView: createMapboxView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? ''),
  DatePicker,
  nfc,
  locationTracker,
  checkout,
  files,
  secrets: { get: getItemAsync, set: setItemAsync },
  notifications,
};
