import { roles, type Role } from '@urjapath/domain/access';
import { onIdTokenChanged, signOut, type AuthError, type User } from 'firebase/auth';
import { store } from '@/store';
import { signedOut, userSeen } from '@/store/auth';
import { requestCache } from '@/store/request-cache';
import { backend } from './backend';
import { replaceGuestSecret } from './guest-secret';

/** Null when the token has lapsed and there is no connection to renew it. */
async function claimedRoles(user: User): Promise<Role[] | null> {
  const token = await user.getIdTokenResult().catch(() => null);
  if (!token) return null;
  const claimed = token.claims.roles;
  return Array.isArray(claimed) ? roles.filter((role) => claimed.includes(role)) : [];
}

async function cancelReminders(): Promise<void> {
  const { notifications } = backend().adapters;
  for (const id of await notifications.scheduledIds()) await notifications.cancel(id);
}

function forgetUser(): void {
  store.dispatch(signedOut());
  store.dispatch(requestCache.util.resetApiState());
  void Promise.allSettled([replaceGuestSecret(), cancelReminders()]);
}

async function noteUser(user: User | null): Promise<void> {
  const before = store.getState().auth.user;
  if (before && before.id !== user?.uid) forgetUser();
  if (!user) return;
  const claimed = await claimedRoles(user);
  if (backend().auth.currentUser?.uid !== user.uid) return;
  store.dispatch(
    userSeen({
      id: user.uid,
      phone: user.phoneNumber,
      email: user.email,
      roles: claimed ?? store.getState().auth.user?.roles ?? [],
    }),
  );
}

/** Keeps the store in step with Firebase Auth. */
export function followUser(): () => void {
  return onIdTokenChanged(backend().auth, (user) => void noteUser(user));
}

/** A token carries its roles for an hour. A new one shows a role granted or revoked since. */
export async function refreshRoles(): Promise<void> {
  const { auth } = backend();
  await auth.authStateReady();
  try {
    await auth.currentUser?.getIdToken(true);
  } catch (error) {
    // The SDK signs out on `auth/user-token-expired`, but not on this equally permanent error.
    if ((error as AuthError).code !== 'auth/invalid-refresh-token') throw error;
    await signOut(auth);
  }
}
