import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { launchCameraAsync } from 'expo-image-picker';
import * as Location from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { ActionSheetIOS, Linking, NativeModules, Platform } from 'react-native';
import { Ndef } from 'react-native-nfc-manager';
import '@/i18n';
import { checkLocation, locate } from '@/services/location';
import { pickPhotos } from '@/services/photos';
import { store } from '@/store';
import { locationChanged } from '@/store/location';
import { checkout } from './checkout';
import { DatePicker } from './date-picker';
import { files } from './files';
import { nfc } from './nfc';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({
  async printToFileAsync({ html }: { html: string }) {
    const fileSystem = require('expo-file-system');
    const file = new fileSystem.File(fileSystem.Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri };
  },
}));

beforeEach(() => jest.clearAllMocks());

describe('checkout', () => {
  test('opens a web page in a session that returns to the app', async () => {
    expect(await checkout.open('https://pay.example/1')).toBe(true);
    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      'https://pay.example/1',
      'urjapath://payment',
      expect.anything(),
    );
  });

  test("opens a UPI app's own link directly", async () => {
    await checkout.open('tez://upi/pay?pa=shop@bank');
    expect(Linking.openURL).toHaveBeenCalledWith('tez://upi/pay?pa=shop@bank');
  });

  test('returns false when no UPI app is installed', async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
    expect(await checkout.open('upi://pay?pa=shop@bank')).toBe(false);
  });
});

// Android has a chooser of its own.
if (Platform.OS === 'ios') {
  describe('the UPI app chooser', () => {
    const showActionSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions');

    function openAndChoose(option: string): Promise<boolean> {
      jest.mocked(Linking.canOpenURL).mockImplementation(async (url) => /^(tez|bhim):/.test(url));
      showActionSheet.mockImplementation(({ options }, select) => select(options.indexOf(option)));
      return checkout.open('upi://pay?pa=shop@bank');
    }

    test('lists only the installed apps', async () => {
      await openAndChoose('Close');
      const expected = ['Google Pay', 'BHIM', 'Another UPI app', 'Close'];
      expect(showActionSheet.mock.lastCall![0].options).toEqual(expected);
    });

    test.each([
      ['Google Pay', 'tez://upi/pay?pa=shop@bank'],
      ['Another UPI app', 'upi://pay?pa=shop@bank'],
    ])('%s opens %s', async (option, expectedUrl) => {
      await openAndChoose(option);
      expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
    });

    test('cancelling opens nothing, and is not a failure', async () => {
      expect(await openAndChoose('Close')).toBe(true);
      expect(Linking.openURL).not.toHaveBeenCalled();
    });
  });
}

describe('files', () => {
  function getSharedFile(): File {
    return new File(jest.mocked(shareAsync).mock.lastCall![0]);
  }

  test("sharePdf replaces the slashes of an invoice's number", async () => {
    await files.sharePdf({ name: 'UP/29-30/7.pdf', html: '<h1>Invoice</h1>' });
    expect(getSharedFile().name).toBe('UP-29-30-7.pdf');
    expect(getSharedFile().textSync()).toBe('<h1>Invoice</h1>');
  });

  test('shareText overwrites an earlier file of the same name', async () => {
    await files.shareText({ name: 'spending.csv', mimeType: 'text/csv', text: '₹100' });
    await files.shareText({ name: 'spending.csv', mimeType: 'text/csv', text: '₹2' });
    expect(getSharedFile().textSync()).toBe('₹2');
  });
});

test("pickPhotos reports a denial of the picker's own prompt as a denied permission", async () => {
  jest.mocked(launchCameraAsync).mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(pickPhotos('camera', 1)).rejects.toMatchObject({ code: 'photo_camera_denied' });
});

describe('DatePicker', () => {
  const handlers = { onPick: jest.fn(), onClose: jest.fn() };
  function renderPicker() {
    render(
      <DatePicker title="Day" value="2027-01-07" min="2027-01-07" max="2027-01-14" {...handlers} />,
    );
    return screen.UNSAFE_getByType(DateTimePicker).props;
  }

  test("reports the picked date in India's time zone", async () => {
    const { onValueChange } = renderPicker();
    await act(async () => onValueChange({}, new Date('2027-01-08T19:00:00Z')));
    expect(handlers.onPick).toHaveBeenCalledWith('2027-01-09');
    expect(handlers.onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a pick when dismissed', async () => {
    const { onDismiss } = renderPicker();
    await act(async () => onDismiss());
    expect(handlers.onPick).not.toHaveBeenCalled();
    expect(handlers.onClose).toHaveBeenCalledTimes(1);
  });
});

describe('nfc', () => {
  const nativeModule = NativeModules.NfcManager;
  function mockNativeReply(method: string, error: string | null, result?: unknown) {
    nativeModule[method].mockImplementationOnce((...args: any[]) => args.at(-1)(error, result));
  }

  test.each([
    ['URI', Ndef.uriRecord('https://cpo.example/IN*ABC*E1'), 'https://cpo.example/IN*ABC*E1'],
    ['text', Ndef.textRecord('IN*ABC*E1'), 'IN*ABC*E1'],
  ])('decodes a %s record after one of another type', async (_type, record, text) => {
    const ndefMessage = [Ndef.androidApplicationRecord('example.cpo'), record];
    mockNativeReply('getTag', null, { ndefMessage });
    expect(await nfc.read('Tap')).toEqual({ status: 'read', text });
  });

  test('reports a tag without an NDEF message as empty', async () => {
    mockNativeReply('getTag', null, { id: '04A1' });
    expect(await nfc.read('Tap')).toEqual({ status: 'empty' });
  });

  test("recognises the platform's cancellation error", async () => {
    mockNativeReply('requestTechnology', Platform.OS === 'ios' ? 'NFCError:200' : 'cancelled');
    expect(await nfc.read('Tap')).toEqual({ status: 'cancelled' });
  });

  test('releases the reader after a failed read', async () => {
    mockNativeReply('getTag', 'Tag was lost.');
    expect(await nfc.read('Tap')).toEqual({ status: 'failed' });
    expect(nativeModule.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
  });

  // iOS has no NFC switch.
  if (Platform.OS === 'android') {
    test('reports that NFC is switched off', async () => {
      mockNativeReply('isEnabled', null, false);
      expect(await nfc.read('Tap')).toEqual({ status: 'off' });
    });
  }
});

describe('location', () => {
  const library = jest.mocked(Location);
  function mockPermission(status: string, canAskAgain = true) {
    const response: any = { status, canAskAgain };
    library.getForegroundPermissionsAsync.mockResolvedValue(response);
    library.requestForegroundPermissionsAsync.mockResolvedValue(response);
  }

  beforeEach(() => void store.dispatch(locationChanged({ permission: 'unknown', position: null })));

  test('checkLocation shows no permission prompt', async () => {
    mockPermission('undetermined');
    await checkLocation();
    expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('locate returns the position once permission is granted', async () => {
    mockPermission('granted');
    const fix: any = { coords: { latitude: 18.52, longitude: 73.86 } };
    library.getCurrentPositionAsync.mockResolvedValueOnce(fix);
    expect(await locate()).toEqual({ lat: 18.52, lng: 73.86 });
  });

  test('locate returns null when location services are off', async () => {
    mockPermission('granted');
    library.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Unsatisfied device settings'));
    expect(await locate()).toBeNull();
  });

  test('locate opens the settings after a permanent denial', async () => {
    mockPermission('denied', false);
    await checkLocation();
    await locate();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
