import type { PushChannel } from '@/adapters';
import { updateOwnDoc } from './documents';
import { send } from './requests';

export const alertsPath = (userId: string) => `users/${userId}/alerts`;

export async function markRead(userId: string, alertIds: string[]): Promise<void> {
  await Promise.all(
    alertIds.map((id) => updateOwnDoc(`${alertsPath(userId)}/${id}`, { read: true })),
  );
}

let registered: { userId: string; token: string } | null = null;

/** Points this phone's pushes at whoever is signed in, or at nobody. Safe to repeat. */
export async function followUserWithPush(push: PushChannel, userId: string | null): Promise<void> {
  if (registered?.userId === userId) return;
  if (registered) await send('push.forget', { token: registered.token });
  registered = null;
  const token = userId && (await push.register(userId));
  if (!token) return;
  await send('push.register', { token });
  registered = { userId, token };
}
