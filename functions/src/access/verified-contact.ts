import { Refusal } from '@urjapath/domain/errors';
import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';
import { users } from '../accounts/records';
import type { Server } from '../core/server';

/**
 * Refuses a role unless the holder of `user` has proved that `contact` is theirs. A phone number
 * reaches an account only through a one-time code, but anyone can register any e-mail address.
 */
export async function requireVerifiedContact(
  { db }: Server,
  user: UserRecord,
  contact: UserIdentifier,
): Promise<void> {
  if (!('email' in contact) && user.phoneNumber) return;
  if (!user.emailVerified) throw new Refusal('email_unverified');
  // An impostor's number would still sign in after the address's owner had reset the password.
  if (user.phoneNumber && (await users.read(db, user.uid))?.phonePredatesEmailVerification) {
    throw new Refusal('appoint_by_phone');
  }
}
