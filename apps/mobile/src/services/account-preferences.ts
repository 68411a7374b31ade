import type { AccountPreferences } from '@urjapath/domain/accounts';
import { store } from '@/store';
import { followed, preferencesAgreed } from '@/store/account';
import { preferencesChanged } from '@/store/preferences';
import { saveProfile } from './profile';

/** The account wins at sign-in. After that, a change that this phone has yet to save wins. */
export function takeAccountPreferences(stored: Partial<AccountPreferences>): void {
  const { account, preferences } = store.getState();
  const theirs = followed(stored, (name) => !account.heard || !(name in account.unsaved));
  // Whatever the account lacks is left as unsaved, so a new account takes this phone's choices.
  store.dispatch(preferencesChanged({ ...followed(preferences), ...theirs }));
  store.dispatch(preferencesAgreed(theirs));
}

/** One save at a time, so that quick changes arrive in order. */
export async function savePreferences(): Promise<void> {
  const { unsaved } = store.getState().account;
  if (Object.keys(unsaved).length === 0) return;
  await saveProfile(unsaved);
  store.dispatch(preferencesAgreed(unsaved));
  await savePreferences();
}
