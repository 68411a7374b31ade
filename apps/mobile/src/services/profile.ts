import type { OwnProfileFields } from '@urjapath/domain/accounts';
import { Refusal } from '@urjapath/domain/errors';
import { store } from '@/store';
import { saveOwnDoc } from './documents';
import { getProfilePath } from './paths';

export function requireUserId(): string {
  const { user } = store.getState().auth;
  if (!user) throw new Refusal('sign_in_required');
  return user.id;
}

export async function saveProfile(fields: Partial<OwnProfileFields>): Promise<void> {
  const id = requireUserId();
  await saveOwnDoc(getProfilePath(id), { ...fields, id }, { merge: true });
}
