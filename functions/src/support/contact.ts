import type { Contact } from '@urjapath/domain/requests';
import { users } from '../accounts/records';
import type { Server } from '../core/server';

/** Null for a guest, and for a driver whose account is gone. */
export async function contactOf(server: Server, userId: string | null): Promise<Contact | null> {
  if (!userId) return null;
  const [profile, found] = await Promise.all([
    users.read(server.db, userId),
    server.auth.getUsers([{ uid: userId }]),
  ]);
  const [login] = found.users;
  if (!login) return null;
  return {
    name: profile?.name ?? '',
    phone: login.phoneNumber ?? null,
    email: login.email ?? null,
  };
}
