import type { Favourite } from '@urjapath/domain/stations';
import { useEffect } from 'react';
import { adoptGuestFavourites, setFavourite } from '@/services/favourites';
import { getFavouritesQuery } from '@/services/queries';
import { useAppSelector } from '@/store/hooks';
import { useLiveQuery } from './use-live';
import { useOnline } from './use-online';
import { useTask } from './use-task';
import { useUser } from './use-user';

const MAX_SHOWN = 200;

/** Newest first: the account's, or this phone's for a guest. */
export function useFavourites() {
  const userId = useUser()?.id;
  const online = useOnline();
  const onPhone = useAppSelector((state) => state.map.guestFavourites);
  const account = useLiveQuery<Favourite>(userId ? getFavouritesQuery(userId, MAX_SHOWN) : null, {
    keep: 'personal',
  });

  useEffect(() => {
    if (userId && online) void adoptGuestFavourites(userId);
  }, [userId, online]);

  return {
    favourites: userId ? account : { ...account, data: onPhone },
    setFavourite: useTask(setFavourite).run,
  };
}
