import { Refusal } from '@urjapath/domain/errors';
import type { Rate } from '@urjapath/domain/policy';
import { SECOND, type Instant } from '@urjapath/domain/time';
import type { Caller } from './caller';
import { collection } from './collection';
import { digest } from './ids';
import type { Work } from './work';

interface LimitCounter {
  id: string;
  used: number;
  until: Instant;
  /** For Firestore's time-to-live policy. */
  deleteAt: Date;
}

const limits = collection<LimitCounter>('limits');

function tooMany(until: Instant, now: Instant): Refusal {
  return new Refusal('too_many_requests', { seconds: Math.ceil((until - now) / SECOND) });
}

export function readLimitCounter(work: Work, key: string, rate: Rate) {
  return work.get(limits, digest(key, rate.per));
}

/** It takes no lock, so it does not contend with the callers that spend from the limit. */
export async function isLimitReached(work: Work, key: string, rate: Rate): Promise<boolean> {
  const counter = await work.getUnlocked(limits, digest(key, rate.per));
  return counter !== null && counter.until > work.now && counter.used >= rate.count;
}

/** Counts one use against a limit that all instances share. It costs a read and a write. */
export async function spend(work: Work, key: string, rate: Rate) {
  const id = digest(key, rate.per);
  const last = await readLimitCounter(work, key, rate);
  const { used, until } =
    last && last.until > work.now ? last : { used: 0, until: work.now + rate.per };
  if (used >= rate.count) throw tooMany(until, work.now);
  const deleteAt = new Date(work.now + rate.per);
  work.put(limits, { id, used: used + 1, until, deleteAt });
}

/** Reverses one `spend`, for an action that then failed through no fault of the caller. */
export async function refundUse(work: Work, key: string, rate: Rate): Promise<void> {
  const counter = await readLimitCounter(work, key, rate);
  if (counter && counter.used > 0) work.put(limits, { ...counter, used: counter.used - 1 });
}

/** A guest can generate any number of secrets, so `action` is also limited by their address. */
export async function limitGuestAddress(work: Work, action: string, caller: Caller, rate: Rate) {
  if (!caller.userId && caller.address) await spend(work, `${action} ${caller.address}`, rate);
}

/** A limit kept in one instance's memory. It costs nothing, so it can guard every request. */
export function throttle(rate: Rate): (key: string, now: Instant) => void {
  const used = new Map<string, number>();
  let until = 0;
  return (key, now) => {
    if (now >= until || now < until - rate.per) {
      used.clear();
      until = now + rate.per;
    }
    const count = (used.get(key) ?? 0) + 1;
    if (count > rate.count) throw tooMany(until, now);
    used.set(key, count);
  };
}
