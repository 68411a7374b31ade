import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { openFirebase } from '@/services/firebase-phone';
import type { Adapters } from '..';
import MapView from '../map/MapboxView';
import { checkout } from './checkout';
import { DatePicker } from './date-picker';
import { files } from './files';
import { nfc } from './nfc';
import { notifications } from './notifications';

export const phoneAdapters: Omit<Adapters, 'push'> = {
  openFirebase,
  MapView,
  DatePicker,
  nfc,
  checkout,
  files,
  secrets: { get: getItemAsync, set: setItemAsync },
  notifications,
};
