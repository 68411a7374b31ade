import type { FoundPlace } from '@urjapath/domain/places';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/menu-row';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { formatStateName } from '@/i18n';

interface Props {
  places: FoundPlace[];
  onPick: (place: FoundPlace) => void;
}

export function PlaceRows({ places, onPick }: Props) {
  const { t } = useTranslation();
  if (places.length === 0) return null;
  return (
    <Stack gap="xs" role="group" aria-label={t('search.places')}>
      {places.map((place) => {
        const { name, kind, lat, foundAs } = place;
        const region = kind === 'state' ? t('search.wholeState') : formatStateName(place.state);
        return (
          <MenuRow
            key={`${name} ${lat}`}
            icon={kind === 'state' ? 'map-outline' : 'location-outline'}
            tone="blue"
            title={kind === 'state' ? formatStateName(name) : name}
            detail={foundAs ? `${foundAs} · ${region}` : region}
            onPress={() => onPick(place)}
          />
        );
      })}
      <Text variant="note" color="quiet">
        {t('search.credit')}
      </Text>
    </Stack>
  );
}
