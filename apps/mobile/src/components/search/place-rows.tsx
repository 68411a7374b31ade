import type { FoundArea } from '@urjapath/domain/search';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/menu-row';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { formatStateName, i18n, joinFacts } from '@/i18n';

interface Props {
  areas: FoundArea[];
  onPick: (area: FoundArea) => void;
}

const AREA_ICONS = {
  state: 'map-outline',
  town: 'business-outline',
  locality: 'location-outline',
} as const;

function getRegionName(area: FoundArea): string {
  if (area.kind === 'locality') return area.town;
  return area.kind === 'state' ? i18n.t('search.wholeState') : formatStateName(area.state);
}

/** Each row leads with the spelling that the reader typed. */
export function PlaceRows({ areas, onPick }: Props) {
  const { t } = useTranslation();
  if (areas.length === 0) return null;
  return (
    <Stack gap="xs" role="group" aria-label={t('search.places')}>
      {areas.map((area) => {
        const name = area.kind === 'state' ? formatStateName(area.name) : area.name;
        const title = area.foundAs ?? name;
        return (
          <MenuRow
            key={`${area.name} ${area.lat}`}
            icon={AREA_ICONS[area.kind]}
            tone="blue"
            title={title}
            detail={joinFacts([title !== name && name, getRegionName(area)])}
            onPress={() => onPick(area)}
          />
        );
      })}
      {areas.some(({ kind }) => kind !== 'locality') && (
        <Text variant="note" color="quiet">
          {t('search.credit')}
        </Text>
      )}
    </Stack>
  );
}
