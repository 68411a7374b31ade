import type { Position } from '@urjapath/domain/geo';
import type { Pin } from '@urjapath/domain/pins';
import type { Mode } from '@urjapath/domain/stations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import type { Camera } from '@/adapters/map-view';
import { Icon } from '@/components/icon';
import { MenuRow } from '@/components/menu-row';
import { RoundControl } from '@/components/round-control';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { kindIcons } from '@/screens/station/words';
import { makeStyles, useTheme } from '@/theme';
import { useSearch } from './use-search';

const STATION_ZOOM = 15;

interface Props {
  mode: Mode;
  /** The middle of the map. */
  near: Position | null;
  /** Location is denied, so this is the way to reach a city. */
  citySearch: boolean;
  onMove: (camera: Camera) => void;
  onOpenStation: (stationId: string) => void;
  /** A control at the end of the pill, shown while nothing is typed. */
  children: ReactNode;
}

export function MapSearch({ mode, near, citySearch, onMove, onOpenStation, children }: Props) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [text, setText] = useState('');
  const results = useSearch(text, mode, near);
  const label = t(citySearch ? 'search.cityField' : 'search.field');

  function pick({ id, lat, lng }: Pin) {
    Keyboard.dismiss();
    setText('');
    onMove({ centre: { lat, lng }, zoom: STATION_ZOOM });
    onOpenStation(id);
  }

  return (
    <Stack gap="none" style={styles.pill}>
      <Row style={styles.field}>
        <Icon name="search-outline" color="quiet" />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={scheme}
          enterKeyHint="search"
          autoCorrect={false}
          maxLength={80}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        {text ? (
          <RoundControl icon="close" label={t('search.clear')} onPress={() => setText('')} />
        ) : (
          children
        )}
      </Row>
      {!!text.trim() && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.results}
          contentContainerStyle={styles.rows}
        >
          {results.map((pin) => (
            <MenuRow
              key={pin.id}
              icon={kindIcons[pin.kind]}
              title={pin.name}
              detail={pin.address}
              onPress={() => pick(pin)}
            />
          ))}
          {results.length === 0 && <Text role="status">{t('search.nothing')}</Text>}
        </ScrollView>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, compact, font, shadows, space, touch }) => ({
  pill: {
    borderRadius: touch / 2 + 1,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.overMap,
  },
  field: { paddingLeft: space.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch,
    color: colors.heading,
    fontFamily: font('lead').fontFamily,
    fontSize: font('lead').fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Short enough to stay above the keyboard.
  results: { maxHeight: compact ? 200 : 340, borderTopWidth: 1, borderColor: colors.hairline },
  rows: { gap: space.sm, padding: space.md },
}));
