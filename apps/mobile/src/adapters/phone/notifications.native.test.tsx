import { requireNativeModule } from 'expo';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n';
import marathi from '@/i18n/locales/mr.json';
import { notifications } from './notifications';

// Scheduling runs the library's own trigger validation, down to the mocked native module.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Expo);
const scheduleNatively = requireNativeModule('ExpoNotificationScheduler').scheduleNotificationAsync;
const notice = { id: 'slot', title: 'Booking', body: 'Starts soon', target: { purchaseId: 'p1' } };

beforeEach(() => jest.clearAllMocks());

test('schedule sets a date trigger', async () => {
  const timestamp = Date.parse('2030-01-07T10:00:00+05:30');
  await notifications.schedule(notice, timestamp);
  expect(scheduleNatively).toHaveBeenCalledWith(
    'slot',
    expect.objectContaining({ title: 'Booking', data: notice.target }),
    expect.objectContaining({ type: 'date', timestamp }),
  );
});

test("show uses the platform's immediate trigger", async () => {
  await notifications.show(notice);
  const expected = Platform.OS === 'android' ? { type: 'channel', channelId: 'alerts' } : null;
  expect(scheduleNatively).toHaveBeenCalledWith('slot', expect.anything(), expected);
});

test('show does nothing without permission', async () => {
  library.getPermissionsAsync.mockResolvedValueOnce({ granted: false } as any);
  await notifications.show(notice);
  expect(scheduleNatively).not.toHaveBeenCalled();
});

test('onTap consumes the tap that launched the app', () => {
  const response: any = { notification: { request: { content: { data: notice.target } } } };
  library.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();
  const unsubscribe = notifications.onTap(listener);
  unsubscribe();
  expect(listener.mock.calls).toEqual([[notice.target]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test("askPermission names the channel in the app's language", async () => {
    i18n.addResourceBundle('mr', 'translation', marathi);
    await i18n.changeLanguage('mr');
    await notifications.askPermission();
    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
      'alerts',
      expect.objectContaining({ name: marathi.device.notificationChannel }),
    );
  });
}
