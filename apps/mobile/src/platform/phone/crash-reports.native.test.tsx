import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import '@/i18n';
import { ErrorBoundary } from '@/launch/error-boundary';
import { store } from '@/store';
import { startCrashReports } from './crash-reports';

let mockDeliver: (payload: unknown) => void;
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: (payload: unknown) => mockDeliver(payload),
}));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
for (const level of ['debug', 'warn', 'error'] as const)
  jest.spyOn(console, level).mockReturnValue();

const PHONE_NUMBER = '+91 98765 43210';
const crashReports = startCrashReports('0'.repeat(32));

/** Returns the event as Bugsnag would upload it. */
async function captureEvent(thrown: any) {
  const delivered = new Promise((resolve) => (mockDeliver = resolve));
  crashReports.report(thrown);
  return JSON.parse(JSON.stringify(await delivered)).events[0];
}

test('a report has a redacted message', async () => {
  const event = await captureEvent(new Error(`No receipt for ${PHONE_NUMBER}`));
  expect(event.exceptions[0].message).toBe('No receipt for [removed]');
});

test('a report has no user or device id', async () => {
  const event = await captureEvent(new Error('Failed'));
  expect(event.user).toEqual({});
  expect(event.device).not.toHaveProperty('id');
});

test.each([
  ['a thrown object', { phone: PHONE_NUMBER }],
  ['a cause that is an object', new Error('Failed', { cause: { phone: PHONE_NUMBER } })],
  ['a cause that is an Error', new Error('Failed', { cause: new Error(PHONE_NUMBER) })],
])('a report omits personal data in %s', async (_description, thrown) => {
  expect(JSON.stringify(await captureEvent(thrown))).not.toContain(PHONE_NUMBER);
});

test('a report omits earlier console output', async () => {
  console.warn(PHONE_NUMBER);
  expect(JSON.stringify(await captureEvent(new Error('Failed')))).not.toContain(PHONE_NUMBER);
});

describe('a render error', () => {
  const report = jest.fn();
  let shouldThrow: boolean;
  function Receipt() {
    if (shouldThrow) throw new Error('No receipt');
    return <Text>₹118</Text>;
  }

  beforeEach(async () => {
    shouldThrow = true;
    render(
      <Provider store={store}>
        <ErrorBoundary crashReports={{ report }}>
          <Receipt />
        </ErrorBoundary>
      </Provider>,
    );
    await act(async () => undefined);
  });

  test('is reported', () => {
    expect(report).toHaveBeenCalledWith(new Error('No receipt'));
  });

  test('can be retried', () => {
    shouldThrow = false;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByText('₹118')).toBeOnTheScreen();
  });
});
