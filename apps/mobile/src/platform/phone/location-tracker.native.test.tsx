import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { locationTracker } from './location-tracker';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => {
  let isRunning = false;
  return {
    ...jest.requireActual('expo-location'),
    startLocationUpdatesAsync: jest.fn(async () => void (isRunning = true)),
    stopLocationUpdatesAsync: async () => void (isRunning = false),
    hasStartedLocationUpdatesAsync: async () => isRunning,
  };
});

const INTERVAL_MS = 4000;
const [taskName, executor] = jest.mocked(TaskManager.defineTask).mock.calls[0]!;

const isTracking = () => Location.hasStartedLocationUpdatesAsync(taskName);

function deliverLatitudes(...latitudes: number[]) {
  const locations = latitudes.map((latitude) => ({ coords: { latitude, longitude: 77.6 } }));
  return executor({ data: { locations }, error: null, executionInfo: { eventId: '1', taskName } });
}

afterEach(() => locationTracker.stop());

test('starts a background task with a visible notification and indicator', async () => {
  await locationTracker.start(INTERVAL_MS, jest.fn());
  expect(Location.startLocationUpdatesAsync).toHaveBeenLastCalledWith(
    taskName,
    expect.objectContaining({
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({ notificationTitle: 'You are on a job' }),
    }),
  );
});

test('reports only the newest position of a batch', async () => {
  const onPosition = jest.fn();
  await locationTracker.start(INTERVAL_MS, onPosition);
  await deliverLatitudes(12.9, 13);
  expect(onPosition.mock.calls).toEqual([[{ lat: 13, lng: 77.6 }]]);
});

test('reports nothing after stop', async () => {
  const onPosition = jest.fn();
  await locationTracker.start(INTERVAL_MS, onPosition);
  await locationTracker.stop();
  await deliverLatitudes(13);
  expect(onPosition).not.toHaveBeenCalled();
});

test('stops a task that the system restored without a listener', async () => {
  await Location.startLocationUpdatesAsync(taskName);
  await deliverLatitudes(13);
  expect(await isTracking()).toBe(false);
});

test('a pending stop does not cancel the next start', async () => {
  await locationTracker.start(INTERVAL_MS, jest.fn());
  await Promise.all([locationTracker.stop(), locationTracker.start(INTERVAL_MS, jest.fn())]);
  expect(await isTracking()).toBe(true);
});

test('start resolves to false when the system refuses', async () => {
  jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValueOnce(new Error('Disabled'));
  expect(await locationTracker.start(INTERVAL_MS, jest.fn())).toBe(false);
});
