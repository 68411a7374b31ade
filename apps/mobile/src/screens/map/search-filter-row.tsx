import type { SearchFilter } from '@urjapath/domain/search';
import { fuels, plugs } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/icon-line';
import { MenuRow } from '@/components/menu-row';
import { i18n } from '@/i18n';

interface Props {
  filter: SearchFilter;
  /** The place that the query also names, if any. */
  name: string;
  onPress: () => void;
}

function getFilterLabel({ mode, supply }: SearchFilter): string {
  const fuel = fuels.find((candidate) => candidate === supply);
  if (fuel) return i18n.t(`fuels.${fuel}`);
  const plug = plugs.find((candidate) => candidate === supply);
  if (plug) return i18n.t(`plugs.${plug}`);
  return i18n.t(`search.supplies.${supply === 'swap' ? supply : mode}`);
}

/** Alone, a filter is a result. Beside a place's name, it applies to whichever result is chosen. */
export function SearchFilterRow({ filter, name, onPress }: Props) {
  const { t } = useTranslation();
  const label = getFilterLabel(filter);
  if (name)
    return <IconLine icon="options-outline" text={t('search.filtered', { filter: label })} />;
  return (
    <MenuRow
      icon="options-outline"
      tone="green"
      title={label}
      detail={t('search.showOnMap')}
      onPress={onPress}
    />
  );
}
