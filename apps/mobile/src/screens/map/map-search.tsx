import type { Position } from '@urjapath/domain/geo';
import type { Place } from '@urjapath/domain/places';
import { searchPolicy } from '@urjapath/domain/policy';
import type { StationEntry } from '@urjapath/domain/search';
import type { Mode } from '@urjapath/domain/stations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, ScrollView, TextInput } from 'react-native';
import type { Camera } from '@/adapters/map-view';
import { Divider } from '@/components/divider';
import { Icon } from '@/components/icon';
import { RoundControl } from '@/components/round-control';
import { PlaceRows } from '@/components/search/place-rows';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useAndroidBack } from '@/hooks/use-android-back';
import { usePlaces } from '@/hooks/use-finder';
import { makeStyles, useTheme } from '@/theme';
import { StationRows } from './station-rows';
import { useStationSearch } from './use-station-search';

const ZOOM = { state: 6, town: 11, station: 15 };
const MOST_PLACES = { withStations: 3, citySearch: 6 };
const MIDDLE_OF_INDIA = { lat: 22, lng: 79 };

interface Props {
  mode: Mode;
  /** The middle of the map. */
  near: Position | null;
  /** Location is denied, so this is the way to reach a city. */
  citySearch: boolean;
  onMove: (camera: Camera) => void;
  onOpenStation: (stationId: string) => void;
  /** A control at the end of the pill, shown while nothing is typed. */
  control: ReactNode;
  /** What lies under the pill. Results take its place. */
  children: ReactNode;
}

export function MapSearch({
  mode,
  near,
  citySearch,
  onMove,
  onOpenStation,
  control,
  children,
}: Props) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [text, setText] = useState('');
  const query = text.trim().length >= searchPolicy.shortestText ? text.trim() : '';
  const places = usePlaces(text, MOST_PLACES[citySearch ? 'citySearch' : 'withStations']);
  const search = useStationSearch(query, mode, near ?? MIDDLE_OF_INDIA);
  const searching = !!query && (search.state === 'searching' || !places);
  const nothing = !places?.length && search.stations.length === 0;
  const label = t(citySearch ? 'search.cityField' : 'search.field');
  useAndroidBack(text ? () => setText('') : null);

  function goTo({ lat, lng }: Position, zoom: number) {
    Keyboard.dismiss();
    setText('');
    onMove({ centre: { lat, lng }, zoom });
  }

  const goToPlace = (place: Place) => goTo(place, ZOOM[place.kind]);

  function openStation(station: StationEntry) {
    goTo(station, ZOOM.station);
    onOpenStation(station.id);
  }

  function pickFirst() {
    if (places?.[0]) goToPlace(places[0]);
  }

  return (
    <>
      <Stack gap="none" style={styles.pill}>
        <Row style={styles.field}>
          {searching ? (
            <ActivityIndicator aria-label={t('search.searching')} color={colors.quiet} />
          ) : (
            <Icon name="search-outline" color="quiet" />
          )}
          <TextInput
            role="searchbox"
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.quiet}
            keyboardAppearance={scheme}
            enterKeyHint="search"
            autoCorrect={false}
            maxFontSizeMultiplier={2}
            maxLength={searchPolicy.longestText}
            value={text}
            onChangeText={setText}
            onSubmitEditing={citySearch ? pickFirst : undefined}
            style={styles.input}
          />
          {text ? (
            <RoundControl icon="close" label={t('search.clear')} onPress={() => setText('')} />
          ) : (
            control
          )}
        </Row>
        {!!query && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.results}
            contentContainerStyle={styles.rows}
          >
            <PlaceRows places={places ?? []} onPick={goToPlace} />
            {!!places?.length && search.stations.length > 0 && <Divider />}
            <StationRows search={search} onPick={openStation} />
            {nothing && (searching || search.state === 'complete') && (
              <Text role="status">{t(searching ? 'search.searching' : 'search.nothing')}</Text>
            )}
          </ScrollView>
        )}
      </Stack>
      {!query && children}
    </>
  );
}

const useStyles = makeStyles(({ colors, compact, font, shadows, space, touch }) => ({
  pill: {
    borderRadius: touch / 2 + 1,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.overMap,
    overflow: 'hidden',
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
