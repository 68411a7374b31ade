import type { Favourite } from '@urjapath/domain/stations';
import { useEffect } from 'react';
import { adoptGuestFavourites, favouritesPath, setFavourite } from '@/services/favourites';
import { useAppSelector } from '@/store/hooks';
import { useLiveQuery } from './use-live';
import { useOnline } from './use-online';
import { useTask } from './use-task';
import { useUser } from './use-user';

const MOST_SHOWN = 200;

/** Newest first: the account's, or this phone's for a guest. */
export function useFavourites() {
  const userId = useUser()?.id;
  const online = useOnline();
  const onPhone = useAppSelector((state) => state.map.guestFavourites);
  const account = useLiveQuery<Favourite>(
    userId
      ? { path: favouritesPath(userId), orderBy: [['createdAt', 'desc']], limit: MOST_SHOWN }
      : null,
    { keep: 'personal' },
  );

  useEffect(() => {
    if (userId && online) void adoptGuestFavourites(userId);
  }, [userId, online]);

  return {
    favourites: userId ? account : { ...account, data: onPhone },
    setFavourite: useTask(setFavourite).run,
  };
}
