import { noFilter, standingOf } from '@urjapath/domain/pins';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { StaleBanner } from '@/components/stale-banner';
import { NavigateButton } from '@/components/station/navigate-button';
import { StationCard } from '@/components/station/station-card';
import { useNow } from '@/hooks/use-now';
import { useSavedPins } from '@/hooks/use-saved-pins';
import { useStation, type ConnectorChoice } from '@/hooks/use-station';
import type { ScreenProps } from '@/types/navigation';
import { FormerFavouriteControl } from './favourite-control';
import { sections } from './sections';
import type { SectionProps } from './sections/props';
import { StationFooter } from './station-footer';
import { StationFrame } from './station-frame';

/** In order of importance. */
const preferences: ((choice: ConnectorChoice) => unknown)[] = [
  ({ wanted }) => wanted,
  ({ startBlocker }) => !startBlocker,
  ({ status }) => status !== 'outoforder',
  ({ fitsVehicle }) => fitsVehicle,
  ({ status }) => status === 'available',
  ({ price }) => price,
];

function getDefaultChoice(choices: ConnectorChoice[]): ConnectorChoice | undefined {
  let candidates = choices;
  for (const isPreferred of preferences) {
    if (candidates.some(isPreferred)) candidates = candidates.filter(isPreferred);
  }
  return candidates[0];
}

/** What the map knows of a station whose details cannot be fetched: enough to drive there. */
function SavedCard({ stationId }: { stationId: string }) {
  const now = useNow();
  const savedPins = useSavedPins();
  const pin = savedPins().find(({ id }) => id === stationId);
  if (!pin) return null;
  return (
    <StationCard match={{ pin, standing: standingOf(pin, noFilter, now) }} from={null} now={now}>
      <NavigateButton kind="link" to={pin} />
    </StationCard>
  );
}

export function StationScreen({ route }: ScreenProps<'Station'>) {
  const { t } = useTranslation();
  const { stationId } = route.params;
  const query = useStation(stationId);
  const [pickedId, pick] = useState<string | null>(null);
  const details = query.data;

  if (!details) {
    return (
      <Page
        title={t('station.title')}
        action={details === null && <FormerFavouriteControl stationId={stationId} />}
      >
        {query.error && <SavedCard stationId={stationId} />}
        <QueryView query={query} empty={{ drawing: 'map', message: t('station.gone') }} />
      </Page>
    );
  }

  const picked = details.choices.find(({ connector }) => connector.id === pickedId);
  const props: SectionProps = {
    ...details,
    selected: picked ?? getDefaultChoice(details.choices) ?? null,
    onSelect: pick,
  };
  return (
    <StationFrame station={details.station} footer={<StationFooter {...props} />}>
      <StaleBanner stale={query.stale} />
      {sections.map((Section, index) => (
        <Section key={index} {...props} />
      ))}
    </StationFrame>
  );
}
