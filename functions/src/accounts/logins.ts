import { Refusal } from '@urjapath/domain/errors';
import type { Auth, UserIdentifier, UserRecord } from 'firebase-admin/auth';

const isPhoneTaken = (error: unknown) =>
  (error as { code?: string }).code === 'auth/phone-number-already-exists';

export async function findUser(auth: Auth, by: UserIdentifier): Promise<UserRecord | null> {
  return (await auth.getUsers([by])).users[0] ?? null;
}

/** The number's account, which is opened if there is none. */
export async function userOfPhone(auth: Auth, phoneNumber: string): Promise<UserRecord> {
  return (await findUser(auth, { phoneNumber })) ?? auth.createUser({ phoneNumber });
}

export async function attachPhone(auth: Auth, userId: string, phoneNumber: string): Promise<void> {
  await auth.updateUser(userId, { phoneNumber }).catch((error: unknown) => {
    throw isPhoneTaken(error) ? new Refusal('phone_taken') : error;
  });
}
