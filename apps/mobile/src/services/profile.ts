import type { OwnProfileFields } from '@urjapath/domain/accounts';
import { Refusal } from '@urjapath/domain/errors';
import { store } from '@/store';
import { saveOwnDoc } from './documents';

function ownId(): string {
  const { user } = store.getState().auth;
  if (!user) throw new Refusal('sign_in_required');
  return user.id;
}

export const ownProfilePath = () => `users/${ownId()}`;

export async function saveProfile(fields: Partial<OwnProfileFields>): Promise<void> {
  await saveOwnDoc(ownProfilePath(), { ...fields, id: ownId() }, { merge: true });
}
