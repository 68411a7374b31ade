import type { Alert } from '@urjapath/domain/alerts';
import { useEffect } from 'react';
import { followUserWithPush, getUnreadAlertsQuery, markAllRead, markRead } from '@/services/alerts';
import { getAlertsQuery } from '@/services/queries';
import { useAdapters } from './use-adapters';
import { useLivePages, useLiveQuery } from './use-live';
import { useOnline } from './use-online';
import { useTask } from './use-task';
import { useUser } from './use-user';

const PAGE_SIZE = 20;

export function useAlerts() {
  const user = useUser();
  return useLivePages<Alert>(user && getAlertsQuery(user.id, PAGE_SIZE), { keep: 'personal' });
}

export function useMarkAlertsRead() {
  const user = useUser();
  return useTask(async (alerts: Alert[]) => {
    const unread = alerts.filter(({ read }) => !read).map(({ id }) => id);
    if (user) await markRead(user.id, unread);
  });
}

export function useMarkAllAlertsRead() {
  const user = useUser();
  return useTask(async () => {
    if (user) await markAllRead(user.id);
  });
}

/** Whether any alert is unread. It costs one read, however many there are. */
export function useHasNewAlert(): boolean {
  const user = useUser();
  const { data = [] } = useLiveQuery<Alert>(user && getUnreadAlertsQuery(user.id, 1), {
    keep: 'personal',
  });
  return data.length > 0;
}

/** Empty for an empty inbox, and undefined until it is known. */
export function useNewestAlertId(): string | undefined {
  const user = useUser();
  const { data } = useLiveQuery<Alert>(user && getAlertsQuery(user.id, 1));
  return data && (data[0]?.id ?? '');
}

export function usePushRegistration(): void {
  const { push } = useAdapters();
  const userId = useUser()?.id ?? null;
  const online = useOnline();
  useEffect(() => {
    // Push is an extra: after a failure, the next launch or reconnection tries again.
    if (push && online) followUserWithPush(push, userId).catch(() => undefined);
  }, [online, push, userId]);
}
