import { SECOND, type Instant } from '@urjapath/domain/time';
import { useEffect, useState } from 'react';
import { getServerTime } from '../services/api';

const REFRESH_INTERVAL = 15 * SECOND;

/** The time on the server. */
export function useNow(): Instant {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), REFRESH_INTERVAL);
    return () => clearInterval(timer);
  }, []);
  return now;
}
