// The globals that React Native's Android host gives a bundle. No stub touches the network.

import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BENGALURU, PHONE } from '../../support/journeys/settings';
import { root } from '../sources';

const WINDOW = { ...PHONE, scale: 2, fontScale: 1 };

const addListener = () => ({ remove: () => undefined });

/** Adds every other member as a method whose promise never settles. */
export function createStub(members: object = {}): any {
  return new Proxy(members, {
    get(target, name) {
      if (name in target || typeof name === 'symbol') return Reflect.get(target, name);
      if (name === 'then' || name === '__esModule') return undefined;
      if (name === 'addListener') return addListener;
      return function pendingMethod() {
        return name === 'getConstants' ? target : new Promise(() => undefined);
      };
    },
  });
}

/** Has a stub under every name, except those that `modules` sets to null. */
function createRegistry(modules: Record<string, object | null>) {
  return new Proxy(modules, {
    get: (_, name: string) => (modules[name] === null ? null : createStub(modules[name])),
  });
}

function createAsyncStorage(storage: Map<string, string>) {
  type Callback = (error: null, result?: unknown) => void;
  const reply = (callback: Callback, result?: unknown) => setImmediate(callback, null, result);
  return {
    getAllKeys: (callback: Callback) => reply(callback, [...storage.keys()]),
    multiGet(keys: string[], callback: Callback) {
      const entries = keys.map((key) => [key, storage.get(key) ?? null]);
      reply(callback, entries);
    },
    multiSet(entries: [string, string][], callback: Callback) {
      for (const [key, value] of entries) storage.set(key, value);
      reply(callback);
    },
  };
}

export function createNativeModules(storage: Map<string, string>, isConnected: boolean) {
  const insets = { top: 24, right: 0, bottom: 0, left: 0 };
  return createRegistry({
    AppState: { initialAppState: 'active' },
    Appearance: { getColorScheme: () => 'light' },
    BlobModule: { BLOB_URI_SCHEME: null },
    DeviceInfo: { Dimensions: { window: WINDOW, screen: WINDOW } },
    EXDevLauncher: null,
    IntentAndroid: { getInitialURL: async () => null },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: null,
    // An undefined flag takes its default value.
    NativeReactNativeFeatureFlagsCxx: new Proxy(
      {},
      { get: () => () => undefined, has: () => true },
    ),
    PlatformConstants: { Version: 35, reactNativeVersion: { major: 0, minor: 86, patch: 0 } },
    PlatformLocalStorage: createAsyncStorage(storage),
    RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected }) },
    RNCSafeAreaContext: { initialWindowMetrics: { insets, frame: { x: 0, y: 0, ...PHONE } } },
    RNMBXModule: { StyleURL: {}, StyleSource: {}, EventTypes: {} },
    SourceCode: { scriptURL: 'assets://index.android.bundle' },
  });
}

/** Bugsnag looks for unsent reports at launch. */
class EmptyDirectory {
  exists = true;
  constructor(readonly uri: string) {}
  validatePath() {}
  listAsRecords() {
    return [];
  }
}

/** Reads the files that app.config.js embeds as Android assets. */
class AssetFile {
  constructor(readonly uri: string) {}
  validatePath() {}
  text() {
    const directory = this.uri.endsWith('/towns.json') ? 'domain/src/towns' : 'strings/locales';
    return readFile(join(root, 'packages', this.uri.replace('asset://', directory)), 'utf8');
  }
}

export function createExpoGlobal() {
  class EventEmitter {
    addListener = addListener;
  }
  const coords = { latitude: BENGALURU.lat, longitude: BENGALURU.lng };
  const modules = {
    ExpoAsset: { downloadAsync: async (url: string) => url },
    ExpoCrypto: { randomUUID },
    ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: async () => undefined },
    ExpoGo: null,
    ExpoLocalization: { getLocales: () => [{ languageCode: 'en' }] },
    ExpoLocation: {
      getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
      getLastKnownPositionAsync: async () => ({ coords }),
    },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    ExpoUpdates: { manifest: null, manifestString: null },
    ExponentConstants: { manifest: { version: '1.0.0' }, executionEnvironment: 'bare' },
    FileSystem: {
      cacheDirectory: 'file:///cache/',
      bundleDirectory: 'asset://',
      FileSystemDirectory: EmptyDirectory,
      FileSystemFile: AssetFile,
    },
  };
  return {
    modules: createRegistry(modules),
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}
