import type { ChargerHold, Session } from '@urjapath/domain/charging';
import { collection } from '../core/collection';
import { topic } from '../core/topic';

export const sessions = collection<Session>('sessions');
export const chargerHolds = collection<ChargerHold>('chargerHolds');

/** A paid session has completed or failed, and its purchase is settled. */
export const sessionEnded = topic<Session>('session.ended');

/** A start failed without a refund, as `Session.refundOn` allows. Its purchase is still open. */
export const startAbandoned = topic<Session>('session.startAbandoned');
