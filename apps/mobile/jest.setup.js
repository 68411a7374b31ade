/* global jest */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

require('react-native-gesture-handler/jestSetup');
require('@rnmapbox/maps/setup-jest');
const { NativeModules } = require('react-native');

// The library's mock lacks the two camera events that its native module has.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'camerachanged',
  MapIdle: 'mapidle',
});

// Each native NFC method answers through a trailing (error, result) callback.
const nfcMethods = [
  'start',
  'isSupported',
  'isEnabled',
  'hasTagEventRegistration',
  'requestTechnology',
  'getTag',
  'cancelTechnologyRequest',
];
NativeModules.NfcManager = { addListener: jest.fn(), removeListeners: jest.fn() };
for (const method of nfcMethods) {
  NativeModules.NfcManager[method] = jest.fn((...args) => args.at(-1)(null, true));
}
