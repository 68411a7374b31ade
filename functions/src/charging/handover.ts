import { isCharging, type ChargerHold, type Session } from '@urjapath/domain/charging';
import type { Instant } from '@urjapath/domain/time';
import type { Work } from '../core/work';
import { askStop } from './end';
import { holdOf } from './holds';
import { sessions } from './records';

// What bookings need to know about, and do to, a charge of ours that is in their way.

export function getRunningSessionId(hold: ChargerHold): Session['id'] | null {
  return hold.holder && isCharging(hold) ? hold.holder.purchaseId : null;
}

/** Null if no charge of ours runs on the EVSE. The present time if it is idle or overdue. */
export async function readExpectedEnd(work: Work, hold: ChargerHold): Promise<Instant | null> {
  const id = getRunningSessionId(hold);
  // Unlocked, so that a buyer never contends with the session's meter readings.
  const session = id ? await work.getUnlocked(sessions, id) : null;
  return session && Math.max(work.now, session.expectedEndAt ?? work.now);
}

/**
 * Stops our earlier charge for a booking that was paid at `paidAt`, if its driver was told of a
 * booking before paying. Returns whether that charge is now stopping.
 */
export async function stopForBooking(
  work: Work,
  { evseKey, paidAt }: { evseKey: string; paidAt: Instant },
): Promise<boolean> {
  const id = getRunningSessionId(await holdOf(work, evseKey));
  const session = id ? await work.get(sessions, id) : null;
  if (session?.status !== 'active') return session?.status === 'stopping';
  const wasWarned = paidAt <= session.quotedAt && work.now >= (session.bookedFrom ?? Infinity);
  if (wasWarned) await askStop(work, session, 'booking');
  return wasWarned;
}
