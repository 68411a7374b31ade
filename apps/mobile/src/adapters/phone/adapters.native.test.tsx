import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Text } from 'react-native';
import { ErrorBoundary } from '@/launch/error-boundary';
import '@/i18n';
import { checkout } from './checkout';
import { startCrashReports } from './crash-reports';
import { DatePicker } from './date-picker';

let mockDeliver: (payload: any) => void;
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: (payload: any) => mockDeliver(payload),
}));
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));

test('a crash can be retried, and its report names nobody', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const delivered = new Promise((resolve) => (mockDeliver = resolve));
  let broken = true;
  function Receipt() {
    if (broken) throw new Error('No receipt for +91 98765 43210');
    return <Text>₹118</Text>;
  }

  render(
    <ErrorBoundary crashReports={startCrashReports('0'.repeat(32))}>
      <Receipt />
    </ErrorBoundary>,
  );
  const report = JSON.stringify(await act(() => delivered));
  const [event] = JSON.parse(report).events;
  expect(event.exceptions[0].message).toBe('No receipt for [removed]');
  expect([event.user, event.device.id]).toEqual([{}, undefined]);
  expect(report).not.toContain('98765');

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('₹118')).toBeOnTheScreen();
  logged.mockRestore();
});

test('a checkout page returns to the app, and a phone with no UPI app says so', async () => {
  expect(await checkout.open('https://pay.example/1')).toBe(true);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://pay.example/1',
    'urjapath://payment',
    expect.anything(),
  );

  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
  expect(await checkout.open('upi://pay?pa=shop@bank')).toBe(false);
  expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
});

test("the date picker answers with India's date", async () => {
  const [onPick, onClose] = [jest.fn(), jest.fn()];
  render(
    <DatePicker
      title="Day"
      value="2027-01-07"
      min="2027-01-07"
      max="2027-01-14"
      {...{ onPick, onClose }}
    />,
  );
  const { onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => onValueChange({}, new Date('2027-01-08T19:00:00Z')));
  expect(onPick).toHaveBeenCalledWith('2027-01-09');
  expect(onClose).toHaveBeenCalledTimes(1);
});
