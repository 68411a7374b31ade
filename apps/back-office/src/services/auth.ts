import { toFailure } from '@urjapath/api';
import {
  browserLocalPersistence,
  inMemoryPersistence,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  setPersistence,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { getBackend } from './backend';

export interface User {
  id: string;
  /** The account's e-mail address or phone number. */
  login: string;
}

type Credentials = { email: string; password: string } | { token: string };

export function subscribeToUser(listener: (user: User | null) => void): () => void {
  return onAuthStateChanged(getBackend().auth, (user) =>
    listener(user && { id: user.uid, login: user.email ?? user.phoneNumber ?? '' }),
  );
}

/** Unless `isPersistent` is set, the session ends when the page is closed or reloaded. */
export async function signInUser(credentials: Credentials, isPersistent: boolean): Promise<void> {
  const { auth } = getBackend();
  await setPersistence(auth, isPersistent ? browserLocalPersistence : inMemoryPersistence);
  if ('token' in credentials) await signInWithCustomToken(auth, credentials.token);
  else await signInWithEmailAndPassword(auth, credentials.email, credentials.password);
}

export function signOutUser(): Promise<void> {
  return signOut(getBackend().auth);
}

export async function requestPasswordReset(email: string): Promise<void> {
  await sendPasswordResetEmail(getBackend().auth, email).catch((error: unknown) => {
    // The result must not reveal whether `email` has an account.
    if (toFailure(error).code !== 'wrong_password') throw error;
  });
}

/** Reloads the account, because its link is opened elsewhere. Null if there is nothing to verify. */
export async function fetchUnverifiedEmail(): Promise<string | null> {
  const user = getBackend().auth.currentUser;
  await user?.reload();
  return user && !user.emailVerified ? user.email : null;
}

export async function sendVerificationLink(): Promise<void> {
  const user = getBackend().auth.currentUser;
  if (user) await sendEmailVerification(user);
}

/** A newly granted role reaches the ID token only when the token is refreshed. */
export async function refreshIdToken(): Promise<void> {
  await getBackend().auth.currentUser?.getIdToken(true);
}
