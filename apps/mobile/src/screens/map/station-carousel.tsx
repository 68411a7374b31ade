import type { Position } from '@urjapath/domain/geo';
import type { Match } from '@urjapath/domain/pins';
import type { Instant } from '@urjapath/domain/time';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { Button } from '@/components/button';
import { StationCard } from '@/components/station/station-card';
import { makeStyles, useTheme } from '@/theme';

/** How much of the screen's width is left for the gap and the edge of the next card. */
const PEEK = 36;
const WIDEST = 400;

interface Props {
  matches: Match[];
  chosen: Match;
  from: Position | null;
  now: Instant;
  onChoose: (stationId: string) => void;
  onOpen: (stationId: string) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function StationCarousel({ matches, chosen, onChoose, onLayout, ...card }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { compact } = useTheme();
  const { width } = useWindowDimensions();
  const step = Math.min(width - PEEK, WIDEST);
  const list = useRef<FlatList<Match>>(null);
  const inFront = useRef(0);
  const chosenIndex = matches.indexOf(chosen);

  useEffect(() => {
    if (chosenIndex === inFront.current) return;
    inFront.current = chosenIndex;
    list.current?.scrollToOffset({ offset: chosenIndex * step, animated: false });
  }, [chosenIndex, step]);

  function scrolledTo(offset: number) {
    const index = Math.round(offset / step);
    const match = matches[index];
    if (index === inFront.current || !match) return;
    inFront.current = index;
    onChoose(match.pin.id);
  }

  return (
    <FlatList
      ref={list}
      role="list"
      aria-label={t('map.inView')}
      horizontal
      pagingEnabled
      snapToInterval={step}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      initialNumToRender={3}
      windowSize={5}
      data={matches}
      keyExtractor={({ pin }) => pin.id}
      getItemLayout={(_, index) => ({ index, length: step, offset: index * step })}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => scrolledTo(nativeEvent.contentOffset.x)}
      onLayout={onLayout}
      style={styles.strip}
      contentContainerStyle={{ paddingRight: width - step }}
      renderItem={({ item }) => (
        <View role="listitem" style={[styles.cell, { width: step }]}>
          <StationCard
            match={item}
            {...card}
            isCondensed={compact}
            style={[styles.card, item === chosen && styles.chosen]}
          >
            <Button kind="link" label={t('map.details')} onPress={() => card.onOpen(item.pin.id)} />
          </StationCard>
        </View>
      )}
    />
  );
}

const useStyles = makeStyles(({ tones, shadows, space }) => ({
  strip: { flexGrow: 0 },
  cell: { justifyContent: 'flex-end', paddingLeft: space.lg, paddingBottom: space.md },
  card: { borderWidth: 1.5, boxShadow: shadows.overMap },
  chosen: { borderColor: tones.green.ink },
}));
