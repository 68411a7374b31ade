import { toOutcome } from '@urjapath/api';
import type { Access } from '@urjapath/domain/access';
import { SECOND } from '@urjapath/domain/time';
import { useEffect } from 'react';
import { useLiveDoc } from '@/hooks/use-live';
import { usePoll } from '@/hooks/use-poll';
import { useStoredProfile } from '@/hooks/use-profile';
import { useUser } from '@/hooks/use-user';
import { savePreferences, takeAccountPreferences } from '@/services/account-preferences';
import { refreshRoles } from '@/services/auth-state';
import { getAccessPath } from '@/services/paths';
import { adoptGuestPurchases } from '@/services/sign-in';
import type { SignedInUser } from '@/store/auth';
import { useAppSelector } from '@/store/hooks';

function useTryWhile(needed: boolean, work: () => Promise<void>, everyMs = 15 * SECOND): void {
  usePoll(() => toOutcome(work()), needed ? everyMs : null);
}

function usePreferenceSync(user: SignedInUser | null): void {
  const { data, fresh } = useStoredProfile();
  const { heard, unsaved } = useAppSelector((state) => state.account);
  const { language, mode, theme } = data ?? {};
  useEffect(() => {
    if (fresh) takeAccountPreferences({ language, mode, theme });
  }, [fresh, language, mode, theme]);
  useTryWhile(user !== null && heard && Object.keys(unsaved).length > 0, savePreferences);
}

function useRoleSync(user: SignedInUser | null): void {
  const { data, fresh, error } = useLiveDoc<Access>(user && getAccessPath(user.id));
  const listed = (roles: string[] = []) => [...roles].sort().join();
  const changed = fresh && listed(data?.roles) !== listed(user?.roles);
  // Claims follow the document by a moment. A deleted account may not read it at all, and asking
  // for a new token then signs it out.
  useTryWhile(changed || error?.code === 'forbidden', refreshRoles, 3 * SECOND);
}

/** Keeps this phone and the signed-in account in step. */
export function useAccountSync(): void {
  const user = useUser();
  const adopted = useAppSelector((state) => state.account.adopted);
  useTryWhile(user !== null && !adopted, adoptGuestPurchases, 5 * SECOND);
  usePreferenceSync(user);
  useRoleSync(user);
}
