import type { Alert } from '@urjapath/domain/alerts';
import type { PushChannel } from '@/adapters';
import { deviceLanguage } from '@/i18n/languages';
import { store } from '@/store';
import { pushRegistrationChanged } from '@/store/push';
import { readQuery, updateOwnDoc } from './documents';
import { getAlertsPath } from './paths';
import type { QuerySpec } from './query-spec';
import { send } from './requests';

const MARK_BATCH_SIZE = 50;

export function getUnreadAlertsQuery(userId: string, limit: number): QuerySpec {
  return { path: getAlertsPath(userId), where: [['read', '==', false]], limit };
}

export async function markRead(userId: string, alertIds: string[]): Promise<void> {
  await Promise.all(
    alertIds.map((id) => updateOwnDoc(`${getAlertsPath(userId)}/${id}`, { read: true })),
  );
}

/** Includes the alerts that are older than any loaded page. */
export async function markAllRead(userId: string): Promise<void> {
  let alertIds: string[];
  do {
    const unread = await readQuery<Alert>(getUnreadAlertsQuery(userId, MARK_BATCH_SIZE));
    alertIds = unread.map(({ id }) => id);
    await markRead(userId, alertIds);
  } while (alertIds.length === MARK_BATCH_SIZE);
}

/** Tokens can rotate between launches, so a stored registration is renewed once per launch. */
let userIdRegisteredSinceLaunch: string | null = null;

/** Points this phone's pushes at whoever is signed in, or at nobody. Safe to repeat. */
export async function followUserWithPush(push: PushChannel, userId: string | null): Promise<void> {
  const { registration } = store.getState().push;
  if (registration && registration.userId !== userId) {
    await send('push.forget', { token: registration.token });
    store.dispatch(pushRegistrationChanged(null));
    userIdRegisteredSinceLaunch = null;
  }
  if (!userId || userId === userIdRegisteredSinceLaunch) return;
  const token = await push.register(userId);
  if (!token) return;
  // Stored first, because the server may register the token even if its reply is lost.
  store.dispatch(pushRegistrationChanged({ userId, token }));
  await send('push.register', { token, deviceLanguage: deviceLanguage() });
  userIdRegisteredSinceLaunch = userId;
}
