import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type MigrationManifest, type Storage } from 'redux-persist';

/** Android cannot read back a value over 2 MB, so the last one that fitted is better. */
const MAX_SLICE_BYTES = 1_900_000;

export function byteSize(text: string): number {
  return new TextEncoder().encode(text).length;
}

const cappedStorage: Storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  async setItem(key: string, value: string) {
    if (byteSize(value) > MAX_SLICE_BYTES) throw new Error(`${key} is too large to store.`);
    await AsyncStorage.setItem(key, value);
  },
};

/**
 * Makes a slice survive a restart. Its state must be an object. A slice starts at version 1;
 * when its stored shape changes, add a migration under the next number.
 */
export function persisted<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  migrations: MigrationManifest = {},
) {
  return persistReducer(
    {
      key: slice.name,
      storage: cappedStorage,
      version: Math.max(1, ...Object.keys(migrations).map(Number)),
      migrate: createMigrate(migrations),
      // By default a slow read is given up after 5 seconds, and then overwritten with a blank state.
      timeout: 0,
    },
    slice.reducer,
  );
}
