import { isDefinite } from '@urjapath/api';
import type { Session, SessionStatus } from '@urjapath/domain/charging';
import { useEffect } from 'react';
import { getSessionPath } from '@/services/paths';
import { getSessionsQuery } from '@/services/queries';
import { useLiveDoc, useLiveQuery } from './use-live';
import { useOnline } from './use-online';
import { useGuestPurchases, usePurchaseRequest } from './use-purchase';
import { useRequest } from './use-request';
import { useUser } from './use-user';

const RUNNING = [
  'awaiting_confirmation',
  'starting',
  'active',
  'stopping',
] as const satisfies SessionStatus[];
const MAX_SHOWN = 2;

export type RunningSession = Session & { status: (typeof RUNNING)[number] };

export function isRunning(session: Session | null | undefined): session is RunningSession {
  return RUNNING.some((status) => status === session?.status);
}

export function useSession(purchaseId: string | null) {
  const live = useLiveDoc<Session>(purchaseId && getSessionPath(purchaseId), { keep: 'personal' });
  // The rules refuse a guest after `guestViewUntil`. Their secret still opens the session.
  const isRefused = purchaseId !== null && live.error !== null && isDefinite(live.error);
  const requested = useRequest('charge.get', isRefused ? { purchaseId } : null);
  return isRefused ? { ...live, ...requested } : live;
}

/** The signed-in driver's charges that are under way. */
export function useOwnRunningSessions(): RunningSession[] {
  const user = useUser();
  const { data } = useLiveQuery<RunningSession>(
    user && getSessionsQuery(user.id, RUNNING, MAX_SHOWN),
    { keep: 'personal' },
  );
  return data ?? [];
}

/** The ids of a guest's charges that had not ended when the phone last heard of them. */
export function useOpenGuestCharges(): string[] {
  return useGuestPurchases()
    .filter(({ product, closedAt }) => product === 'charge' && closedAt === null)
    .map(({ id }) => id);
}

/** Follows a guest's session, and renews the phone's copy of its purchase whenever that moves on. */
export function useGuestSession(purchaseId: string) {
  const { data } = useSession(purchaseId);
  const { run } = usePurchaseRequest();
  const online = useOnline();
  useEffect(() => {
    if (online) void run('purchase.get', purchaseId);
  }, [run, online, purchaseId, data?.status, data?.userId]);
  return data;
}
