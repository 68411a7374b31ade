import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import type { OpenFirebase } from '@/adapters';
import { createFirebaseClients } from './clients';

// Firebase's React Native build exports this, but its published types are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const openFirebase: OpenFirebase = (options) =>
  createFirebaseClients(options, getReactNativePersistence(AsyncStorage));
