import { usePositionSharing } from './use-crew';

/** Always mounted, so that position sharing does not depend on which screen is open. */
export function CrewSync() {
  usePositionSharing();
  return null;
}
