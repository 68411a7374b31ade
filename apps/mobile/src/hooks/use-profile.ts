import { completeProfile, type Profile, type StoredProfile } from '@urjapath/domain/accounts';
import { useMemo } from 'react';
import { getProfilePath } from '@/services/paths';
import { saveProfile } from '@/services/profile';
import { useLiveDoc, type Live } from './use-live';
import { useTask } from './use-task';
import { useUser } from './use-user';

export function useStoredProfile() {
  const user = useUser();
  return useLiveDoc<StoredProfile>(user && getProfilePath(user.id), { keep: 'personal' });
}

/** The driver's profile, with defaults for whatever is not set. A guest has no `data`. */
export function useProfile(): Live<Profile> {
  const userId = useUser()?.id;
  const stored = useStoredProfile();
  const data = useMemo(
    () => (userId && stored.data !== undefined ? completeProfile(userId, stored.data) : undefined),
    [userId, stored.data],
  );
  return { ...stored, data };
}

export function useSaveProfile() {
  return useTask(saveProfile);
}
