import type { Position } from '@urjapath/domain/geo';
import { sortMatches, sortOrders, type SortOrder } from '@urjapath/domain/pins';
import type { Mode } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '@/components/card-list';
import { EmptyState, type EmptyStateProps } from '@/components/empty-state';
import { Segments } from '@/components/segments';
import { CardSkeletons } from '@/components/skeleton';
import { Stack } from '@/components/stack';
import { NavigateButton } from '@/components/station/navigate-button';
import { StationCard } from '@/components/station/station-card';
import { Text } from '@/components/text';
import { useTheme } from '@/theme';
import type { MapStations } from './use-map-stations';

interface Props {
  mode: Mode;
  stations: MapStations;
  empty: EmptyStateProps | null;
  from: Position | null;
  /** Distance is sorted from here when the driver's position is not known. */
  middle: Position;
  now: Instant;
  onOpen: (stationId: string) => void;
}

export function StationList({ mode, stations: { inView, total }, empty, middle, ...card }: Props) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const [picked, setOrder] = useState<SortOrder>('distance');
  // Only chargers have a reliability score, and only fuels a reported queue.
  const orders = sortOrders.filter((each) => each !== (mode === 'fuel' ? 'reliability' : 'wait'));
  const order = orders.includes(picked) ? picked : 'distance';
  const origin = card.from ?? middle;
  const header = (
    <Stack gap="sm">
      <Segments
        label={t('map.sort.label')}
        options={orders.map((value) => ({ value, label: t(`map.sort.${value}`) }))}
        value={order}
        onChange={setOrder}
      />
      <Stack gap="none">
        <Text role="status" variant="note" color="quiet">
          {total > inView.length
            ? t('map.list.some', { count: inView.length })
            : t('map.list.all', { count: total })}
        </Text>
        <Text variant="note" color="quiet">
          {t(order === 'wait' ? 'map.sort.waitNote' : 'map.sort.note')}
        </Text>
      </Stack>
    </Stack>
  );
  return (
    <CardList
      data={sortMatches(inView, order, origin)}
      keyExtractor={({ pin }) => pin.id}
      ListHeaderComponent={inView.length > 0 ? header : null}
      ListEmptyComponent={empty ? <EmptyState {...empty} /> : <CardSkeletons />}
      // The last card scrolls clear of the button that returns to the map.
      ListFooterComponent={<View style={{ height: space.xxl }} />}
      renderItem={({ item }) => (
        <View role="article" aria-label={item.pin.name}>
          <StationCard match={item} {...card}>
            <NavigateButton kind="link" to={item.pin} />
          </StationCard>
        </View>
      )}
    />
  );
}
