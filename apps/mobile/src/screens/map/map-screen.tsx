import { useNavigation } from '@react-navigation/native';
import { needsPins } from '@urjapath/domain/pins';
import { zoomToOpen } from '@urjapath/domain/tiles';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlatformAnnouncement } from '@/components/announcements';
import { ChipRow } from '@/components/chips';
import { Deferred } from '@/components/deferred';
import { LocateControl } from '@/components/map/locate-control';
import { StaleBanner } from '@/components/stale-banner';
import { StatusPill } from '@/components/status-pill';
import { useTabBarClearance } from '@/components/tab-bar';
import { useAdapters } from '@/hooks/use-adapters';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useLocation } from '@/hooks/use-location';
import { useMapCamera } from '@/hooks/use-map-camera';
import { useMapFilter } from '@/hooks/use-map-filter';
import { useNow } from '@/hooks/use-now';
import { useSetting } from '@/hooks/use-setting';
import { makeStyles, useTheme } from '@/theme';
import { AlertsControl } from './alerts-control';
import { FavouritesChip } from './favourites-chip';
import { AvailabilityChips, FuelChips, SwapChip, VehicleChips } from './filter-chips';
import { FilterControl } from './filter-control';
import { HubServiceControls } from './hub-service-controls';
import { MapNotice } from './map-notice';
import { MapSearch } from './map-search';
import { buildMarkers } from './markers';
import { ModeSwitch } from './mode-switch';
import { StationCarousel } from './station-carousel';
import { StationList } from './station-list';
import { useEmptyNotice } from './use-empty-notice';
import { useMapStations } from './use-map-stations';
import { ViewToggle } from './view-toggle';

const CONTROLS_HEIGHT = 112;
const CARDS_HEIGHT = 132;

export function MapScreen() {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { scheme, touch } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const clearance = useTabBarClearance();
  const covered = { top: insets.top + CONTROLS_HEIGHT, bottom: clearance + CARDS_HEIGHT };
  const { height } = useWindowDimensions();
  const openHeight = height - covered.top - covered.bottom;

  // Wrapped or enlarged text makes the cards taller, and they must not hide the map's credits.
  const [cardsHeight, setCardsHeight] = useState(CARDS_HEIGHT);
  const [controlsHeight, setControlsHeight] = useState(CONTROLS_HEIGHT);
  // On a short screen, a banner and an activity bar can leave room only for the list's toggle.
  const hasRoomForCards = insets.top + controlsHeight + touch + cardsHeight + clearance <= height;
  const coveredBottom = clearance + (hasRoomForCards ? Math.max(cardsHeight, CARDS_HEIGHT) : 0);
  const now = useNow();
  const [mode] = useSetting('mode');
  const { permission, position } = useLocation();
  const { filter } = useMapFilter(mode);
  const { camera, moveTo, viewport, onViewport } = useMapCamera(position, covered);
  const stations = useMapStations(mode, viewport, openHeight, filter, now);
  const empty = useEmptyNotice(mode, stations, moveTo);
  const [listed, setListed] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  const [chosenId, choose] = useState<string | null>(null);
  useAndroidBack(listed ? () => setListed(false) : null);

  const { single, clusters, inView, total, isTooWideForCards } = stations;
  const { bounds, centre: middle, zoom } = viewport;
  const chosen = isTooWideForCards
    ? undefined
    : (inView.find(({ pin }) => pin.id === chosenId) ?? inView[0]);
  const markers = useMemo(() => buildMarkers(single, chosen, bounds), [single, chosen, bounds]);
  const denied = permission === 'denied' || permission === 'blocked';

  function open(stationId: string) {
    choose(stationId);
    navigation.navigate('Station', { stationId });
  }

  function zoomInto(clusterId: string) {
    const cluster = clusters.find(({ id }) => id === clusterId);
    if (cluster)
      moveTo({ centre: { lat: cluster.lat, lng: cluster.lng }, zoom: zoomToOpen(cluster, zoom) });
  }

  function cardsOrNotice() {
    if (chosen) {
      if (!hasRoomForCards) return null;
      return (
        <StationCarousel
          matches={inView}
          chosen={chosen}
          from={position}
          now={now}
          onChoose={choose}
          onLayout={({ nativeEvent }) => setCardsHeight(nativeEvent.layout.height)}
          onOpen={open}
        />
      );
    }
    if (total > 0) {
      const message = t(denied ? 'map.wide.denied' : 'map.wide.zoomIn');
      return (
        <MapNotice drawing="map" title={t('map.wide.title', { count: total })} message={message} />
      );
    }
    return empty ? (
      <MapNotice {...empty} />
    ) : (
      <MapNotice drawing="search" message={t('map.finding')} />
    );
  }

  return (
    <View style={styles.page}>
      <View aria-hidden={listed} style={[styles.map, listed && styles.hidden]}>
        <Deferred>
          <MapView
            label={t('map.label')}
            scheme={scheme}
            camera={camera}
            covered={{ ...covered, bottom: coveredBottom }}
            markers={markers}
            clusters={clusters}
            userPosition={position}
            onViewport={onViewport}
            onMarkerPress={open}
            onClusterPress={zoomInto}
            onPress={Keyboard.dismiss}
          />
        </Deferred>
      </View>
      <View
        onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        style={[styles.controls, { marginTop: insets.top }]}
      >
        <MapSearch
          mode={mode}
          near={middle}
          citySearch={denied}
          onMove={moveTo}
          onOpenStation={open}
          onSearchingChange={setIsSearching}
          control={<FilterControl mode={mode} />}
        >
          <ChipRow>
            <ModeSwitch />
            {mode === 'fuel' && <FuelChips />}
            <AvailabilityChips mode={mode} />
            <VehicleChips mode={mode} />
            {mode === 'electric' && <SwapChip />}
            <FavouritesChip from={position} onOpen={open} />
          </ChipRow>
          {!stations.unreachable && <StaleBanner stale={stations.stale} />}
          <PlatformAnnouncement />
          {!listed && needsPins(filter) && total > inView.length && (
            <StatusPill
              tone="blue"
              icon="information-circle-outline"
              label={t('map.filters.zoomToApply')}
            />
          )}
          {!listed && (
            <View style={styles.shortcuts}>
              <View style={[styles.shortcutGroup, styles.services]}>
                {mode === 'electric' && <HubServiceControls />}
              </View>
              <View style={styles.shortcutGroup}>
                <LocateControl onMove={moveTo} />
                <AlertsControl />
              </View>
            </View>
          )}
        </MapSearch>
      </View>
      {listed && (
        <StationList
          mode={mode}
          stations={stations}
          empty={empty}
          from={position}
          middle={middle}
          now={now}
          onOpen={open}
        />
      )}
      {!isSearching && (
        <View style={[styles.foot, { bottom: clearance }]}>
          <ViewToggle listed={listed} onPress={() => setListed(!listed)} />
          {!listed && cardsOrNotice()}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, compact, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  map: { position: 'absolute', inset: 0 },
  // The map keeps its size under the list, so that a search can still move it.
  hidden: { opacity: 0, pointerEvents: 'none' },
  controls: {
    zIndex: 1,
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    pointerEvents: 'box-none',
  },
  foot: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  shortcutGroup: { flexDirection: compact ? 'row' : 'column' },
  services: {
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.xs,
    pointerEvents: 'box-none',
  },
  shortcuts: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
}));
