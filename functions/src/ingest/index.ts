import type { Feature } from '../core/feature';
import { pullAfterConnecting, scheduledSyncs, syncAfterDisconnecting } from './sync';
import { repricePins } from './tariffs';
import { unseenStaffStations } from './unseen';

export const ingest: Feature = {
  jobs: [scheduledSyncs, unseenStaffStations],
  tasks: [repricePins],
  listeners: [pullAfterConnecting, syncAfterDisconnecting],
};
