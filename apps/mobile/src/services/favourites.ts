import type { Favourite } from '@urjapath/domain/stations';
import { store } from '@/store';
import { guestFavouriteAdded, guestFavouriteRemoved } from '@/store/map';
import { serverNow } from './connection';
import { deleteOwnDoc, saveOwnDoc } from './documents';
import { getFavouritesPath } from './paths';

/** As the rules allow. */
const LONGEST_NAME = 300;

export async function setFavourite(
  station: Omit<Favourite, 'createdAt'>,
  wanted: boolean,
): Promise<void> {
  const { user } = store.getState().auth;
  const { id, kind, lat, lng } = station;
  const name = station.name.slice(0, LONGEST_NAME);
  const favourite: Favourite = { id, name, kind, lat, lng, createdAt: Math.round(serverNow()) };
  if (!user) store.dispatch(wanted ? guestFavouriteAdded(favourite) : guestFavouriteRemoved(id));
  else if (wanted) await saveOwnDoc(`${getFavouritesPath(user.id)}/${id}`, favourite);
  else await deleteOwnDoc(`${getFavouritesPath(user.id)}/${id}`);
}

/** Moves what was saved as a guest into the account. Any that fail stay for the next try. */
export async function adoptGuestFavourites(userId: string): Promise<void> {
  await Promise.allSettled(
    store.getState().map.guestFavourites.map(async (favourite) => {
      await saveOwnDoc(`${getFavouritesPath(userId)}/${favourite.id}`, favourite);
      store.dispatch(guestFavouriteRemoved(favourite.id));
    }),
  );
}
