import type { Station } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { RoundControl } from '@/components/round-control';
import { useToast } from '@/components/toast';
import { useFavourites } from '@/hooks/use-favourites';
import { describeFailure } from '@/i18n';

export function FavouriteControl({ station }: { station: Station }) {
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
