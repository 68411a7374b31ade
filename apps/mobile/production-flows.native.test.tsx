import { FUNCTIONS_REGION } from '@urjapath/domain/wire';
import { buildCharge, FakeBackend, UPI_QUERY } from '../../test/support/fake-backend';

// The production entry, services and adapters. Only native modules and the network are mocked.
// Each launch evaluates the app's modules afresh, so only the device's storage survives a kill.

const CHARGER_CODE = 'IN*ABC*E1';
const PRIVACY_POLICY_URL = 'https://urjapath.example/privacy';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REVOKED = { status: 'denied', granted: false, canAskAgain: false };

const mockAsyncStorage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);
jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('receipt pixels') }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  const digestStringAsync = async (_algorithm: string, text: string) =>
    createHash('sha256').update(text).digest('hex');
  return { CryptoDigestAlgorithm: {}, digestStringAsync, randomUUID };
});
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => mockPermissions.location,
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 12.97, longitude: 77.59 } }),
}));
jest.useFakeTimers();
// With a cold cache, the first launch transforms every module.
jest.setTimeout(600_000);

const keychain = new Map<string, string>();
const mockPermissions = { camera: GRANTED, location: GRANTED };
const shareAsync = jest.fn();

Object.assign((globalThis as any).expo.modules, {
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => keychain.set(key, value),
  },
  ExpoCamera: {
    getCameraPermissionsAsync: async () => mockPermissions.camera,
    requestCameraPermissionsAsync: async () => mockPermissions.camera,
  },
  ExpoSharing: { shareAsync },
});

Object.assign(process.env, {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-native',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'native',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'native',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: PRIVACY_POLICY_URL,
  EXPO_PUBLIC_TERMS_URL: 'https://urjapath.example/terms',
});

let backend: FakeBackend;
// These belong to the current launch's module registry.
let native: any;
let ui: typeof import('@testing-library/react-native');
const appStateListeners = new Set<(state: string) => void>();

function advanceTime(durationMs: number): Promise<void> {
  return ui.act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp({
  url,
  notificationData,
}: { url?: string; notificationData?: object } = {}) {
  jest.resetModules();
  // Expo installs its own fetch when it loads, so it must load first.
  require('expo');
  backend.replaceNetworkGlobals();
  native = require('react-native');
  ui = require('@testing-library/react-native/pure');
  native.AppState.currentState = 'active';
  native.AppState.addEventListener.mockImplementation((_event: string, listener: any) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  native.Linking.getInitialURL.mockResolvedValue(url);
  native.Linking.openURL.mockResolvedValue(true);
  jest
    .spyOn(native.ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation((_options, selectIndex: any) => selectIndex(0));
  require('expo-notifications').getLastNotificationResponse.mockReturnValueOnce(
    notificationData && { notification: { request: { content: { data: notificationData } } } },
  );

  const { App } = require('./production-app');
  const { preferencesChanged } = require('@/store/preferences');
  require('@/store').store.dispatch(preferencesChanged({ onboarded: true }));
  await ui.renderAsync(require('react').createElement(App));
  await advanceTime(500);
}

async function killApp(): Promise<void> {
  jest.clearAllTimers();
  await ui.screen.unmountAsync();
  jest.clearAllTimers();
}

function setAppState(state: 'active' | 'background'): Promise<void> {
  native.AppState.currentState = state;
  return ui.act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

function setConnected(isConnected: boolean): Promise<void> {
  const [listener] = require('@react-native-community/netinfo').addEventListener.mock.lastCall;
  return ui.act(async () => listener({ isConnected }));
}

async function pressControl(name: string, role = 'button'): Promise<void> {
  const control = await ui.screen.findByRole(role, { name, disabled: false });
  await ui.act(async () => ui.fireEvent.press(control));
  await advanceTime(100);
}

async function emitCameraEvent(handlerName: string, nativeEvent: object): Promise<void> {
  const { CameraView } = require('expo-camera');
  const camera = await ui.waitFor(() => ui.screen.UNSAFE_getByType(CameraView));
  const nativeView = camera.find((node) => typeof node.type === 'string');
  await ui.act(async () => nativeView.props[handlerName]({ nativeEvent }));
  await advanceTime(100);
}

function showToCamera(data: string): Promise<void> {
  return emitCameraEvent('onBarcodeScanned', { type: 'qr', data });
}

async function launchAndPay(): Promise<void> {
  await launchApp({ url: `urjapath://charger/${CHARGER_CODE}` });
  await pressControl('Pay ₹200');
}

async function launchScanner(): Promise<void> {
  await launchApp();
  await pressControl('Scan', 'tab');
}

beforeEach(async () => {
  backend = new FakeBackend(`https://${FUNCTIONS_REGION}-demo-native.cloudfunctions.net`);
  Object.assign(mockPermissions, { camera: GRANTED, location: GRANTED });
  keychain.clear();
  await mockAsyncStorage.clear();
});

afterEach(killApp);

describe('paying with a UPI app', () => {
  test("Pay sends the platform, and opens that platform's link", async () => {
    await launchAndPay();
    const platform = native.Platform.OS;
    expect(backend.getRequests('charge.buy')).toMatchObject([{ input: { pay: { platform } } }]);
    const scheme = platform === 'ios' ? 'phonepe' : 'upi';
    expect(native.Linking.openURL.mock.calls).toEqual([[`${scheme}://pay?${UPI_QUERY}`]]);
  });

  test('the return to the app checks the payment without waiting for the next poll', async () => {
    await launchAndPay();
    await ui.screen.findByText('Waiting for your payment');
    await setAppState('background');
    backend.purchase = buildCharge('paid');
    await setAppState('active');
    expect(await ui.screen.findByText('Payment received', {}, { timeout: 200 })).toBeTruthy();
  });

  test('a kill during checkout resumes the payment as the same guest', async () => {
    await launchAndPay();
    await killApp();
    backend.purchase = buildCharge('paid');
    await launchApp();
    expect(await ui.screen.findByText('Payment received')).toBeTruthy();
    const { guestSecret } = backend.getRequests('purchase.check').at(-1)!;
    expect(backend.getRequests('charge.buy')).toMatchObject([{ guestSecret }]);
  });

  test('a kill before the response repeats the request under its id', async () => {
    backend.dropNextResponse('charge.buy');
    await launchAndPay();
    await killApp();
    await launchApp();
    await ui.screen.findByText('Waiting for your payment');
    const [firstRequest, ...repeats] = backend.getRequests('charge.buy');
    expect(repeats).toEqual([firstRequest]);
  });

  test('a lost connection repeats the request under its id once it is back', async () => {
    backend.dropNextResponse('charge.buy');
    await launchAndPay();
    await setConnected(false);
    await advanceTime(4000);
    expect(ui.screen.getByText("Checking. Don't pay again")).toBeTruthy();
    await setConnected(true);
    await advanceTime(3000);
    await ui.screen.findByText('Waiting for your payment');
    const [firstRequest, ...repeats] = backend.getRequests('charge.buy');
    expect(repeats).toEqual([firstRequest]);
  });
});

describe('scanning', () => {
  test('a QR code is looked up, and its charger offered for confirmation', async () => {
    await launchScanner();
    await showToCamera(CHARGER_CODE);
    expect(await ui.screen.findByText('Is this your charger?')).toBeTruthy();
    expect(backend.getRequests('charge.lookUp')).toMatchObject([
      { input: { code: CHARGER_CODE, near: { lat: 12.97, lng: 77.59 } } },
    ]);
  });

  test('an NFC tag leads straight to the amount', async () => {
    await launchScanner();
    const ndefMessage = [require('react-native-nfc-manager').Ndef.textRecord(CHARGER_CODE)];
    native.NativeModules.NfcManager.getTag.mockImplementationOnce((...args: any[]) =>
      args.at(-1)(null, { ndefMessage }),
    );
    await pressControl('Tap with NFC');
    // On Android the library waits a second before it releases the reader.
    await advanceTime(1000);
    expect(await ui.screen.findByText('Pay ₹200')).toBeTruthy();
    expect(backend.getRequests('charge.lookUp')).toMatchObject([{ input: { code: CHARGER_CODE } }]);
  });
});

describe('a camera that fails to start', () => {
  beforeEach(async () => {
    await launchScanner();
    await emitCameraEvent('onMountError', { message: 'The camera is in use' });
  });

  test('gives way to the code field', async () => {
    expect(await ui.screen.findByText("The camera didn't start")).toBeTruthy();
    expect(ui.screen.getByLabelText('Charger code')).toBeTruthy();
  });

  test('scans after a retry', async () => {
    await pressControl('Try the camera again');
    await showToCamera(CHARGER_CODE);
    expect(await ui.screen.findByText('Is this your charger?')).toBeTruthy();
  });
});

describe('a permission revoked in the background', () => {
  test('the camera gives way to the code field', async () => {
    await launchScanner();
    expect(ui.screen.queryByLabelText('Charger code')).toBeNull();
    await setAppState('background');
    mockPermissions.camera = REVOKED;
    await setAppState('active');
    expect(await ui.screen.findByText('Camera access is off')).toBeTruthy();
    expect(ui.screen.getByLabelText('Charger code')).toBeTruthy();
  });

  test('the last position is no longer sent', async () => {
    await launchScanner();
    await setAppState('background');
    mockPermissions.location = REVOKED;
    await setAppState('active');
    await showToCamera(CHARGER_CODE);
    expect(backend.getRequests('charge.lookUp')[0]!.input).toEqual({ code: CHARGER_CODE });
  });
});

describe('a cold start from a notification about a finished charge', () => {
  beforeEach(async () => {
    backend.purchase = buildCharge('settled');
    await launchApp({ notificationData: { purchaseId: backend.purchase.id } });
  });

  test('opens the receipt', async () => {
    expect(await ui.screen.findByText(/so ₹82 goes back to you/)).toBeTruthy();
  });

  test('the receipt reaches the share sheet as a PNG file', async () => {
    await pressControl('Save or share');
    const [uri, options] = shareAsync.mock.lastCall;
    expect(options).toMatchObject({ mimeType: 'image/png' });
    const { File } = require('expo-file-system');
    expect(new File(uri).textSync()).toBe('receipt pixels');
  });
});

test("Account links to the build's privacy policy", async () => {
  await launchApp();
  await pressControl('Account', 'tab');
  await pressControl('Privacy policy', 'link');
  expect(native.Linking.openURL).toHaveBeenCalledWith(PRIVACY_POLICY_URL);
});
