import { toOutcome } from '@urjapath/api';
import { Refusal, type ErrorCode } from '@urjapath/domain/errors';
import type { CodeAnswer } from '@urjapath/domain/requests';
import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import { store } from '@/store';
import { guestAdopted } from '@/store/account';
import { backend } from './backend';
import { requireConnection } from './connection';
import { getDeviceKey } from './device-key';
import { send } from './requests';

const refusals: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'wrong_password',
  'auth/wrong-password': 'wrong_password',
  'auth/user-not-found': 'wrong_password',
  'auth/email-already-in-use': 'email_taken',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/invalid-email': 'invalid_input',
  'auth/user-disabled': 'account_disabled',
};

const codeOf = (error: unknown) => (error as { code?: string }).code ?? '';

async function askAuth(ask: (auth: Auth) => Promise<unknown>): Promise<void> {
  requireConnection();
  await ask(backend().auth).catch((error: unknown) => {
    const refusal = refusals[codeOf(error)];
    throw refusal ? new Refusal(refusal) : error;
  });
}

/** Sign-in works without the key, so a keychain error only omits it. */
export async function addDeviceKey<Input extends object>(input: Input) {
  return { ...input, deviceKey: await getDeviceKey().catch(() => undefined) };
}

export async function signInWithCode(answer: CodeAnswer): Promise<void> {
  const { token } = await send('account.signIn', await addDeviceKey(answer));
  await askAuth((auth) => signInWithCustomToken(auth, token));
}

export async function addPhone(answer: CodeAnswer): Promise<void> {
  await send('account.addPhone', await addDeviceKey(answer));
  await askAuth(async ({ currentUser }) => {
    // The server reads the number from the token, so that is renewed before any screen sees it.
    await currentUser?.getIdToken(true);
    await currentUser?.reload();
  });
}

async function signUp(auth: Auth, email: string, password: string): Promise<void> {
  const { user } = await createUserWithEmailAndPassword(auth, email, password);
  // The account works without verification, and Profile can send the link again.
  await toOutcome(sendEmailVerification(user));
}

export function sendVerificationLink(language: string): Promise<void> {
  return askAuth(async (auth) => {
    if (!auth.currentUser) throw new Refusal('sign_in_required');
    auth.languageCode = language;
    await sendEmailVerification(auth.currentUser);
  });
}

export function isEmailVerified(): boolean {
  return backend().auth.currentUser?.emailVerified ?? false;
}

/** The link is opened outside the app, so only a reload shows its result. */
export async function reloadUser(): Promise<void> {
  await askAuth(async ({ currentUser }) => currentUser?.reload());
}

export type EmailStep = 'signIn' | 'signUp' | 'reset';

export function submitEmail(
  step: EmailStep,
  { email, password }: { email: string; password: string },
  language: string,
): Promise<void> {
  return askAuth((auth) => {
    if (step === 'signIn') return signInWithEmailAndPassword(auth, email, password);
    auth.languageCode = language;
    if (step === 'signUp') return signUp(auth, email, password);
    return sendPasswordResetEmail(auth, email).catch((error: unknown) => {
      // The answer must not reveal who has an account.
      if (codeOf(error) !== 'auth/user-not-found') throw error;
    });
  });
}

export async function adoptGuestPurchases(): Promise<void> {
  const userId = () => store.getState().auth.user?.id;
  const adopter = userId();
  await send('purchase.adopt', {});
  if (userId() === adopter) store.dispatch(guestAdopted());
}

/** Works offline too. `followUser` then clears the phone, as it does when a sign-in lapses. */
export async function leaveAccount(): Promise<void> {
  // The guest secret is about to go, and with it the only way to reach a guest's purchases.
  if (!store.getState().account.adopted) await toOutcome(adoptGuestPurchases());
  // Otherwise their hub would go on selling help that nobody is there to give.
  const isCrew = store.getState().auth.user?.roles.includes('crew');
  if (isCrew) await toOutcome(send('crew.setDuty', { onDuty: false }));
  await signOut(backend().auth);
}
