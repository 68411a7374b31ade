import type { ChargerHold, Session } from '@urjapath/domain/charging';
import { collection } from '../core/collection';
import { topic } from '../core/feature';

export const sessions = collection<Session>('sessions');
export const chargerHolds = collection<ChargerHold>('chargerHolds');

/** The network has reported the charge as running. */
export const sessionStarted = topic<Session>('session.started');

/** A paid session has completed or failed, and its purchase is settled. */
export const sessionEnded = topic<Session>('session.ended');
