import { distanceKm, type Position } from '@urjapath/domain/geo';
import { modeOf } from '@urjapath/domain/stations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chips';
import { MenuRow } from '@/components/menu-row';
import { QueryView } from '@/components/query-view';
import { Sheet } from '@/components/sheet';
import { kindIcons } from '@/components/station/words';
import { useFavourites } from '@/hooks/use-favourites';
import { useSetting } from '@/hooks/use-setting';
import { formatDistance, joinFacts } from '@/i18n';

interface Props {
  from: Position | null;
  onOpen: (stationId: string) => void;
}

function FavouriteRows({ from, onOpen }: Props) {
  const { t } = useTranslation();
  const { favourites } = useFavourites();
  const [mode] = useSetting('mode');
  const data = favourites.data?.filter(({ kind }) => modeOf(kind) === mode);
  const message = t(favourites.data?.length ? 'map.favourites.otherMode' : 'map.favourites.none');
  return (
    <QueryView query={{ ...favourites, data }} empty={{ drawing: 'map', message }}>
      {(all) =>
        all.map((station) => (
          <MenuRow
            key={station.id}
            icon={kindIcons[station.kind]}
            title={station.name}
            detail={joinFacts([
              t(`station.kinds.${station.kind}`),
              from && formatDistance(distanceKm(from, station)),
            ])}
            onPress={() => onOpen(station.id)}
          />
        ))
      }
    </QueryView>
  );
}

/** Favourites may be anywhere in the country, so they are a list of their own and not a filter. */
export function FavouritesChip({ from, onOpen }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function choose(stationId: string) {
    setOpen(false);
    onOpen(stationId);
  }

  return (
    <>
      <Chip icon="heart-outline" label={t('map.favourites.title')} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t('map.favourites.title')} onClose={() => setOpen(false)}>
        <FavouriteRows from={from} onOpen={choose} />
      </Sheet>
    </>
  );
}
