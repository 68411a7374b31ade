import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n';
import marathi from '@urjapath/strings/locales/mr.json';
import { notifications } from './notifications';

const library = jest.mocked(Expo);
const notice = { id: 'slot', title: 'Booking', body: 'Starts soon', target: { purchaseId: 'p1' } };

beforeEach(() => jest.clearAllMocks());

test('schedule sets a date trigger', async () => {
  const timestamp = Date.parse('2030-01-07T10:00:00+05:30');
  await notifications.schedule(notice, timestamp);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'slot',
    content: expect.objectContaining({ title: 'Booking', data: notice.target }),
    trigger: { type: 'date', date: timestamp, channelId: 'alerts' },
  });
});

test('show sets an immediate trigger', async () => {
  await notifications.show(notice);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { channelId: 'alerts' } }),
  );
});

test('show does nothing without permission', async () => {
  library.getPermissionsAsync.mockResolvedValueOnce({ granted: false } as any);
  await notifications.show(notice);
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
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
