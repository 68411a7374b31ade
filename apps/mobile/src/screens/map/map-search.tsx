import type { Position } from '@urjapath/domain/geo';
import { searchPolicy } from '@urjapath/domain/policy';
import type { FoundArea, StationEntry } from '@urjapath/domain/search';
import type { Mode } from '@urjapath/domain/stations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, ScrollView, TextInput } from 'react-native';
import type { Camera } from '@/adapters/map-view';
import { Icon } from '@/components/icon';
import { RoundControl } from '@/components/round-control';
import { SearchResults } from '@/components/search/search-results';
import { useSearch } from '@/components/search/use-search';
import { useSearchSubmit } from '@/components/search/use-search-submit';
import { Row, Stack } from '@/components/stack';
import { useAndroidBack } from '@/hooks/use-android-back';
import { makeStyles, useTheme } from '@/theme';
import { SearchFilterRow } from './search-filter-row';
import { useSearchFilter } from './use-search-filter';

const STATION_ZOOM = 15;
const MAX_AREAS = { withStations: 3, citySearch: 6 };

const toQuery = (text: string) =>
  text.trim().length >= searchPolicy.shortestText ? text.trim() : '';

interface Props {
  mode: Mode;
  /** The middle of the map. */
  near: Position | null;
  /** Location is denied, so this is the way to reach a city. */
  citySearch: boolean;
  onMove: (camera: Camera) => void;
  onOpenStation: (stationId: string) => void;
  /** Called when the results open or close. */
  onSearchingChange: (isSearching: boolean) => void;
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
  onSearchingChange,
  control,
  children,
}: Props) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [text, setText] = useState('');
  const query = toQuery(text);
  const search = useSearch(query, mode, near);
  const { filter } = search;
  const applyFilter = useSearchFilter(filter);
  const searching = !!query && search.state === 'searching';
  const label = t(citySearch ? 'search.cityField' : 'search.field');

  function changeText(nextText: string) {
    setText(nextText);
    onSearchingChange(toQuery(nextText) !== '');
  }

  useAndroidBack(text ? () => changeText('') : null);

  function finishSearch(camera?: Camera) {
    Keyboard.dismiss();
    changeText('');
    applyFilter();
    if (camera) onMove(camera);
  }

  const showArea = ({ bounds }: FoundArea) => finishSearch({ bounds });

  function openStation({ id, lat, lng }: StationEntry) {
    finishSearch({ centre: { lat, lng }, zoom: STATION_ZOOM });
    onOpenStation(id);
  }

  const submit = useSearchSubmit(query, search, () => {
    const { name, areas, stations, stationsLead } = search;
    if (!name) finishSearch();
    else if (stationsLead && stations[0]) openStation(stations[0]);
    else if (areas[0]) showArea(areas[0]);
  });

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
            placeholder={t(citySearch ? 'search.cityPrompt' : 'search.prompt')}
            placeholderTextColor={colors.quiet}
            keyboardAppearance={scheme}
            enterKeyHint="search"
            autoCorrect={false}
            maxFontSizeMultiplier={2}
            maxLength={searchPolicy.longestText}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submit}
            style={styles.input}
          />
          {text ? (
            <RoundControl icon="close" label={t('search.clear')} onPress={() => changeText('')} />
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
            {filter && (
              <SearchFilterRow filter={filter} name={search.name} onPress={finishSearch} />
            )}
            <SearchResults
              search={search}
              maxAreaCount={MAX_AREAS[citySearch ? 'citySearch' : 'withStations']}
              onPickArea={showArea}
              onPickStation={openStation}
            />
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
