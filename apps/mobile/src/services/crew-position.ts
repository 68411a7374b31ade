import { toFailure } from '@urjapath/api';
import { roundPosition, type Position } from '@urjapath/domain/geo';
import { isPositionUpdateDue, type TimedPosition } from '@urjapath/domain/mobility';
import { mobilityPolicy } from '@urjapath/domain/policy';
import { AppState } from 'react-native';
import { store } from '@/store';
import { locationChanged } from '@/store/location';
import { backend } from './backend';
import { serverNow } from './connection';
import { updateOwnDoc } from './documents';
import { getCrewPositionPath } from './paths';

/** Writes the device's position to `crewPositions/{crewId}`. Returns a function that stops it. */
export function startPositionSharing(crewId: string): () => void {
  const { locationTracker } = backend().adapters;
  let lastShared: TimedPosition | null = null;

  async function sharePosition(position: Position): Promise<void> {
    const update = { ...roundPosition(position), at: serverNow() };
    if (!isPositionUpdateDue(lastShared, update)) return;
    lastShared = update;
    store.dispatch(locationChanged({ position }));
    try {
      await updateOwnDoc(getCrewPositionPath(crewId), update);
    } catch (error) {
      // The job has ended or the role is revoked, which a backgrounded listener can miss.
      if (toFailure(error).code === 'forbidden') await locationTracker.stop();
    }
  }

  async function startTracker(): Promise<void> {
    const hasStarted = await locationTracker.start(
      mobilityPolicy.positionSampleInterval,
      sharePosition,
    );
    store.dispatch(locationChanged({ trackingFailed: !hasStarted }));
  }

  void startTracker();
  // Android refuses to start from the background, and location may have been switched on since.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void startTracker();
  });
  return () => {
    subscription.remove();
    void locationTracker.stop();
  };
}
