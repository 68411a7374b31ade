import type { Favourite } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { RoundControl } from '@/components/round-control';
import { useFavourites } from '@/hooks/use-favourites';
import { useToast } from '@/hooks/use-toast';
import { describeFailure } from '@/i18n';

export function FavouriteControl({ station }: { station: Omit<Favourite, 'createdAt'> }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { favourites, setFavourite } = useFavourites();
  const saved = favourites.data?.some(({ id }) => id === station.id) ?? false;

  async function toggle() {
    const outcome = await setFavourite(station, !saved);
    if ('error' in outcome) toast({ tone: 'red', message: describeFailure(outcome.error) });
  }

  return (
    <RoundControl
      solid
      icon={saved ? 'heart' : 'heart-outline'}
      label={t(saved ? 'map.favourites.remove' : 'map.favourites.add')}
      onPress={toggle}
    />
  );
}

/** Lets a driver drop a favourite whose station is gone. */
export function FormerFavouriteControl({ stationId }: { stationId: string }) {
  const saved = useFavourites().favourites.data?.find(({ id }) => id === stationId);
  return saved ? <FavouriteControl station={saved} /> : null;
}
