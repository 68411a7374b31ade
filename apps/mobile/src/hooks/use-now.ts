import { SECOND, type Instant } from '@urjapath/domain/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppSelector } from '@/store/hooks';
import { useOnline } from './use-online';

/** The time on the server, renewed every `everyMs`. */
export function useNow(everyMs = 15 * SECOND): Instant {
  const offset = useAppSelector((state) => state.connection.clockOffset);
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);

  return phoneTime + offset;
}

/**
 * The milliseconds left until a deadline on the server's clock, or 0 without one.
 * `onEnd` is for telling the server, so it waits for a connection. It runs once for each deadline.
 */
export function useCountdown(dueAt: Instant | null | undefined, onEnd?: () => void): number {
  const now = useNow(SECOND);
  const online = useOnline();
  const ended = dueAt != null && now >= dueAt;
  const reported = useRef<Instant>(null);
  const end = useEffectEvent(() => onEnd?.());

  useEffect(() => {
    if (!ended || !online || reported.current === dueAt) return;
    reported.current = dueAt;
    end();
  }, [ended, online, dueAt]);

  return Math.max(0, (dueAt ?? now) - now);
}
