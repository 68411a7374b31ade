import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '@/adapters/map-view';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { Footer } from '@/components/footer';
import { InlineMap } from '@/components/inline-map';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { NearestStation } from '@/components/trips/replacement-card';
import { formatDistance } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';

export function GapScreen({ navigation, route }: ScreenProps<'TripGap'>) {
  const { t } = useTranslation();
  const { cause, from, to, km, rangeKm, nearest, mode } = route.params;
  const markers = useMemo(
    (): MapMarker[] => [
      { ...from, id: 'from', look: 'origin' },
      { ...to, id: 'to', look: 'destination' },
    ],
    [from, to],
  );

  return (
    <Page
      title={t('trips.gap.page')}
      footer={
        <Footer>
          <Button label={t('trips.gap.change')} onPress={navigation.goBack} />
        </Footer>
      }
    >
      <Note
        tone="red"
        title={t('trips.gap.title')}
        message={t(`trips.gap.${cause}`, { from: from.name, to: to.name })}
      />
      {nearest && (
        <Card>
          <NearestStation nearest={nearest} />
        </Card>
      )}
      <InlineMap label={t('trips.map')} markers={markers} />
      <FigureGrid>
        <FigureTile
          icon="cut-outline"
          tone="red"
          label={t('trips.gap.length')}
          value={formatDistance(Math.ceil(km))}
        />
        <FigureTile
          icon="battery-half-outline"
          label={t('trips.gap.yourRange')}
          value={formatDistance(Math.floor(rangeKm))}
        />
      </FigureGrid>
      <Note
        icon="bulb-outline"
        message={t(
          cause === 'no_road' ? 'trips.gap.advice.no_road' : `trips.modes.${mode}.advice.${cause}`,
        )}
      />
    </Page>
  );
}
