import type { Position } from '@urjapath/domain/geo';
import type { FoundPlace } from '@urjapath/domain/places';
import { searchPolicy } from '@urjapath/domain/policy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Field, type FieldProps } from '@/components/field';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { usePlaces } from '@/hooks/use-finder';
import { PlaceRows } from './place-rows';

const MOST_SUGGESTIONS = 4;

interface Props extends Pick<
  FieldProps,
  'label' | 'hint' | 'error' | 'icon' | 'placeholder' | 'trailing'
> {
  /** A chosen town, or any named position that the form sets, such as the driver's own. */
  value: (Position & { name: string; state?: string }) | null;
  /** Typing over a choice gives null, until a suggestion is chosen. */
  onChange: (town: FoundPlace | null) => void;
}

/** A form field that suggests towns as the driver types. It needs no connection. */
export function PlacePicker({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const asking = !value && typed.trim().length >= searchPolicy.shortestText;
  const towns = usePlaces(asking ? typed : '', searchPolicy.mostPlaces)
    ?.filter(({ kind }) => kind === 'town')
    .slice(0, MOST_SUGGESTIONS);

  function type(text: string) {
    setTyped(text);
    if (value) onChange(null);
  }

  function pick(town: FoundPlace | undefined) {
    if (!town) return;
    Keyboard.dismiss();
    setTyped('');
    onChange(town);
  }

  return (
    <Stack gap="sm">
      <Field
        icon="location-outline"
        placeholder={t('search.townField')}
        {...field}
        value={value ? [...new Set([value.name, value.state ?? value.name])].join(', ') : typed}
        onChangeText={type}
        onSubmitEditing={() => pick(towns?.[0])}
        selectTextOnFocus
        autoCorrect={false}
        maxLength={searchPolicy.longestText}
      />
      {asking && towns && <PlaceRows places={towns} onPick={pick} />}
      {asking && towns?.length === 0 && (
        <Text role="status" variant="note">
          {t('search.noTown')}
        </Text>
      )}
    </Stack>
  );
}
