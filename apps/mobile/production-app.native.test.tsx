import { MapView } from '@rnmapbox/maps';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { pinOf } from '@urjapath/domain/pins';
import { encodeOutline, outlineId, patchTiles, pathOf, tileId } from '@urjapath/domain/tiles';
import type { ComponentType } from 'react';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { store } from '@/store';
import { mapMoved } from '@/store/map';
import { preferencesChanged } from '@/store/preferences';
import { stationFacts } from '../../test/support/stations';

// The production entry with its real adapters, against a backend that never answers.
const mockSend = jest.fn(() => new Promise(() => undefined));
jest.mock('@/services/requests', () => ({ send: mockSend, createMutationSender: () => mockSend }));
jest.mock('@/services/live', () => {
  const watch = () => () => undefined;
  return { watchDoc: watch, watchDocs: watch, watchQuery: watch };
});
jest.mock('@/services/documents', () => ({}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));
jest.useFakeTimers();

Object.assign(process.env, {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-native',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'native',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'native',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://urjapath.example/privacy',
  EXPO_PUBLIC_TERMS_URL: 'https://urjapath.example/terms',
});

let App: ComponentType;

/** Stores what an earlier run leaves behind: one station's tiles and the viewport around it. */
async function seedMapCache() {
  const pin = pinOf(stationFacts({ name: 'Cached Plaza', lat: 12.97, lng: 77.59 }), Date.now());
  const outline = new Map();
  const tiles = await patchTiles(outline, [{ id: pin.id, path: pathOf(pin), pin }], jest.fn());
  const documents = [
    { id: outlineId('electric'), content: encodeOutline(outline) },
    ...[...tiles].map(([key, content]) => ({ id: tileId('electric', key), content })),
  ];
  await AsyncStorage.multiSet(
    documents.map((tile) => [`tile:${tile.id}`, JSON.stringify({ ...tile, savedAt: Date.now() })]),
  );
  const bounds = { south: 12.9, west: 77.55, north: 13.04, east: 77.63 };
  store.dispatch(mapMoved({ centre: { lat: 12.97, lng: 77.59 }, zoom: 12, bounds }));
}

async function launchApp({ onboarded = true } = {}) {
  store.dispatch(preferencesChanged({ onboarded }));
  await renderAsync(<App />);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function pressControl(role: 'button' | 'tab', name: string) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

// The app reads the cache when its modules load, and their first transform is slow.
beforeAll(async () => {
  await seedMapCache();
  ({ App } = require('./production-app'));
}, 600_000);

test('Onboarding leads to the Mapbox map', async () => {
  await launchApp({ onboarded: false });
  await pressControl('button', 'Continue as guest');
  await screen.findByRole('tab', { name: 'Map', selected: true });
  expect(screen.UNSAFE_getAllByType(MapView)).toHaveLength(1);
});

test('cached stations show before the network or the map view answers', async () => {
  await launchApp();
  expect(await screen.findByText('Cached Plaza')).toBeOnTheScreen();
});

test.each(['Trips', 'Orders', 'Account'])('the %s tab renders', async (name) => {
  await launchApp();
  await pressControl('tab', name);
  expect(screen.getByRole('tab', { name })).toBeSelected();
});

test('a charger link looks up its code, even when a slow phone reports it late', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockReturnValueOnce(
      new Promise((resolve) => setTimeout(resolve, 400, 'urjapath://charger/IN*ABC*E1')),
    );
  await launchApp();
  const input = expect.objectContaining({ code: 'IN*ABC*E1' });
  expect(mockSend).toHaveBeenCalledWith('charge.lookUp', input);
});

test('a payment return link with no pending purchase opens the map', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('urjapath://payment');
  await launchApp();
  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

if (Platform.OS === 'android') {
  test('the back button returns from the list to the map', async () => {
    await launchApp();
    await pressControl('button', 'Show list');
    await pressAndroidBack();
    expect(screen.getByRole('button', { name: 'Show list' })).toBeOnTheScreen();
  });

  test('the back button clears the search text', async () => {
    await launchApp();
    await act(async () => fireEvent.changeText(screen.getByRole('searchbox'), 'P'));
    await pressAndroidBack();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
}
