import type { Access, Scope } from '@urjapath/domain/access';
import { Refusal } from '@urjapath/domain/errors';
import type { RequestSpec } from '@urjapath/domain/requests';
import { GUEST_SECRET_HEADER } from '@urjapath/domain/wire';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { collection } from './collection';
import type { ReadDocument } from './document-loader';
import type { HttpRequest } from './http';
import { digest } from './ids';
import type { Server } from './server';

export const access = collection<Access>('access');

export interface Caller extends Scope {
  userId: string | null;
  /** The hash of the secret that a guest's phone made up. */
  guestKey: string | null;
  /** Verified by a one-time code. */
  phone: string | null;
  email: string | null;
  address: string;
}

/** Names a caller, for limits and repeated requests. */
export function callerKey(caller: Pick<Caller, 'userId' | 'guestKey'>): string | null {
  return caller.userId ?? caller.guestKey;
}

/** Null for a request that carries no token. */
export async function verifyToken(
  server: Server,
  { headers: { authorization } }: HttpRequest,
): Promise<DecodedIdToken | null> {
  if (!authorization) return null;
  try {
    return await server.auth.verifyIdToken(authorization.replace(/^Bearer /, ''));
  } catch (error) {
    // Trouble in reaching Auth is our fault, and must not look like a lapsed sign-in.
    const { code = '' } = error as { code?: string };
    if (!code.startsWith('auth/') || code === 'auth/internal-error') throw error;
    throw new Refusal('sign_in_required');
  }
}

export async function identify(
  request: HttpRequest,
  token: DecodedIdToken | null,
  read: ReadDocument,
): Promise<Caller> {
  const secret = request.headers[GUEST_SECRET_HEADER];
  if (secret !== undefined && !/^[\w-]{32,128}$/.test(secret)) {
    throw new Refusal('invalid_input', { field: GUEST_SECRET_HEADER });
  }
  const granted = token && (await read(access, token.uid));
  if (granted?.erased) throw new Refusal('sign_in_required');
  const claimed: unknown[] = Array.isArray(token?.roles) ? token.roles : [];
  return {
    userId: token?.uid ?? null,
    guestKey: secret ? digest('guest', secret) : null,
    phone: token?.phone_number ?? null,
    email: token?.email ?? null,
    address: request.address,
    roles: granted?.roles.filter((role) => claimed.includes(role)) ?? [],
    operatorId: granted?.operatorId ?? null,
    stationIds: granted?.stationIds ?? [],
    hubId: granted?.hubId ?? null,
  };
}

export function admit(caller: Caller, who: RequestSpec['who']): void {
  if (who === 'anyone' || (who === 'buyer' && caller.guestKey)) return;
  if (!caller.userId) throw new Refusal('sign_in_required');
  if (typeof who !== 'string' && !who.some((role) => caller.roles.includes(role))) {
    throw new Refusal('forbidden');
  }
}
