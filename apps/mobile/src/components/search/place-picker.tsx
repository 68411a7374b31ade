import type { Position } from '@urjapath/domain/geo';
import { searchPolicy } from '@urjapath/domain/policy';
import type { FoundArea, StationEntry } from '@urjapath/domain/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Field, type FieldProps } from '@/components/field';
import { Stack } from '@/components/stack';
import { useLocation } from '@/hooks/use-location';
import { useSetting } from '@/hooks/use-setting';
import { SearchResults } from './search-results';
import { useSearch } from './use-search';
import { useSearchSubmit } from './use-search-submit';

const MAX_AREAS = 4;
const MAX_STATIONS = 3;

/** `state` is a town's state, or a locality's town. */
type NamedPosition = Position & { name: string; state?: string };

interface Props extends Pick<
  FieldProps,
  'label' | 'hint' | 'error' | 'icon' | 'placeholder' | 'trailing'
> {
  /** A chosen suggestion, or any named position that the form sets, such as the driver's own. */
  value: NamedPosition | null;
  /** Typing over a choice gives null, until a suggestion is chosen. */
  onChange: (place: NamedPosition | null) => void;
}

/** A form field that suggests towns, localities and stations. Towns need no connection. */
export function PlacePicker({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [mode] = useSetting('mode');
  const query = !value && typed.trim().length >= searchPolicy.shortestText ? typed.trim() : '';
  const search = useSearch(query, mode, useLocation().position);
  const areas = search.areas.filter(({ kind }) => kind !== 'state');

  function changeText(text: string) {
    setTyped(text);
    if (value) onChange(null);
  }

  function pickPlace(place: NamedPosition) {
    Keyboard.dismiss();
    setTyped('');
    onChange(place);
  }

  function pickArea(area: FoundArea) {
    const { name, lat, lng } = area;
    pickPlace({ name, lat, lng, state: area.kind === 'locality' ? area.town : area.state });
  }

  const pickStation = ({ name, lat, lng }: StationEntry) => pickPlace({ name, lat, lng });

  const submit = useSearchSubmit(query, search, () => {
    if (search.stationsLead && search.stations[0]) pickStation(search.stations[0]);
    else if (areas[0]) pickArea(areas[0]);
  });

  return (
    <Stack gap="sm">
      <Field
        icon="location-outline"
        placeholder={t('search.prompt')}
        {...field}
        value={value ? [...new Set([value.name, value.state ?? value.name])].join(', ') : typed}
        onChangeText={changeText}
        onSubmitEditing={submit}
        selectTextOnFocus
        autoCorrect={false}
        maxLength={searchPolicy.longestText}
      />
      {!!query && (
        <SearchResults
          search={{ ...search, areas }}
          maxAreaCount={MAX_AREAS}
          maxStationCount={MAX_STATIONS}
          onPickArea={pickArea}
          onPickStation={pickStation}
        />
      )}
    </Stack>
  );
}
