import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { LocationTracker, PositionListener } from '@/adapters/device';
import { i18n } from '@/i18n/instance';

const TASK_NAME = 'crew-position';

let listener: PositionListener | null = null;
let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs native calls in order, so that a slow stop cannot cancel the next start. False on error. */
function enqueueOperation(operation: () => Promise<void>): Promise<boolean> {
  const succeeded = lastOperation.then(operation).then(
    () => true,
    () => false,
  );
  lastOperation = succeeded;
  return succeeded;
}

/**
 * Uses an Android foreground service and the iOS location background mode. Both start while the
 * app is open, so the "while using the app" permission is sufficient.
 */
export const locationTracker: LocationTracker = {
  start(intervalMs, onPosition) {
    listener = onPosition;
    return enqueueOperation(() =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.High,
        timeInterval: intervalMs,
        distanceInterval: 0,
        activityType: Location.ActivityType.AutomotiveNavigation,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: i18n.t('crew.location.notificationTitle'),
          notificationBody: i18n.t('crew.location.sharing'),
          killServiceOnDestroy: true,
        },
      }),
    );
  },

  async stop() {
    listener = null;
    await enqueueOperation(async () => {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    });
  },
};

TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    // The system restores a registered task after the process dies, even when its job has ended.
    if (!listener) return locationTracker.stop();
    if (error) return;
    const latest = data.locations.at(-1);
    if (latest) await listener({ lat: latest.coords.latitude, lng: latest.coords.longitude });
  },
);
