import type { Scope } from '@urjapath/domain/access';
import { access } from '@urjapath/functions/core/caller';
import type { Server } from '@urjapath/functions/core/server';

/** Gives a user roles in both places that count: the token's claim and the access document. */
export async function grant(
  { auth, db }: Pick<Server, 'auth' | 'db'>,
  userId: string,
  { roles = [], operatorId = null, stationIds = [], hubId = null }: Partial<Scope>,
): Promise<void> {
  await auth.setCustomUserClaims(userId, { roles });
  await access
    .in(db)
    .doc(userId)
    .set({ id: userId, roles, operatorId, stationIds, hubId, erased: false });
}
