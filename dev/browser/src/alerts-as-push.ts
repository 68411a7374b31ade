import type { Alert } from '@urjapath/domain/alerts';
import { onAuthStateChanged } from 'firebase/auth';
import type { PushChannel } from '@/adapters';
import { backend } from '@/services/backend';
import { watchQuery } from '@/services/live';

function watchNewAlerts(userId: string, listener: (alert: Alert) => void): () => void {
  let known: Set<string> | undefined;
  return watchQuery<Alert>(
    { path: `users/${userId}/alerts`, orderBy: [['createdAt', 'desc']], limit: 10 },
    {
      onData(alerts) {
        const arrived = alerts.filter(({ id }) => known && !known.has(id));
        known = new Set(alerts.map(({ id }) => id));
        for (const alert of arrived.reverse()) listener(alert);
      },
      // Push is silent while it is down.
      onDrop: () => undefined,
    },
  );
}

/** Push with no vendor: each alert that is stored while the app is open arrives as a message. */
export const alertsAsPush: PushChannel = {
  register: async (userId) => `local-${userId}`,

  onMessage(listener) {
    let stopWatching: (() => void) | undefined;
    const stopFollowing = onAuthStateChanged(backend().auth, (user) => {
      stopWatching?.();
      stopWatching = user ? watchNewAlerts(user.uid, listener) : undefined;
    });
    return () => {
      stopFollowing();
      stopWatching?.();
    };
  },
};
