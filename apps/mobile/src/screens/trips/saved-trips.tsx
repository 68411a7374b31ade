import type { Mode } from '@urjapath/domain/stations';
import {
  getTripMode,
  savedTripId,
  settingsOf,
  type SavedTrip,
  type TripSettings,
} from '@urjapath/domain/trips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/menu-row';
import { Note } from '@/components/note';
import { QueryView } from '@/components/query-view';
import { RoundControl } from '@/components/round-control';
import { Sheet } from '@/components/sheet';
import { Row, Stack } from '@/components/stack';
import { useToast } from '@/hooks/use-toast';
import { describeFailure } from '@/i18n';
import { useRemoveSavedTrip, useSavedTrips, useSaveTrip } from './use-trips';
import { tripWords } from '@/components/trips/words';

export function SaveTripControl({ trip }: { trip: TripSettings }) {
  const { t } = useTranslation();
  const toast = useToast();
  const saving = useSaveTrip();
  const removing = useRemoveSavedTrip();
  const saved = useSavedTrips().data?.some(({ id }) => id === savedTripId(trip));

  async function toggle() {
    const outcome = await (saved ? removing.run(savedTripId(trip)) : saving.run(trip));
    if ('error' in outcome) toast({ tone: 'red', message: describeFailure(outcome.error) });
  }

  return (
    <RoundControl
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={saved ? t('trips.saved.remove', { trip: tripWords(trip) }) : t('trips.saved.save')}
      onPress={toggle}
    />
  );
}

interface ListProps {
  mode: Mode;
  onPick: (trip: TripSettings) => void;
}

export function SavedTripsControl({ mode, onPick }: ListProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const allTrips = useSavedTrips();
  const data = allTrips.data?.filter((trip) => getTripMode(trip) === mode);
  const trips = { ...allTrips, data, empty: data?.length === 0 };
  const removing = useRemoveSavedTrip();

  function pick(trip: SavedTrip) {
    onPick(settingsOf(trip));
    setOpen(false);
  }

  return (
    <>
      <RoundControl
        icon="bookmarks-outline"
        label={t('trips.saved.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('trips.saved.title')} onClose={() => setOpen(false)}>
        {removing.error && <Note tone="red" message={describeFailure(removing.error)} />}
        <QueryView
          query={trips}
          skeletons={2}
          empty={{ drawing: 'route', message: t('trips.saved.none') }}
        >
          {(saved) =>
            saved.map((trip) => (
              <Row key={trip.id}>
                <Stack grow>
                  <MenuRow
                    icon="bookmark-outline"
                    title={tripWords(trip)}
                    detail={t('trips.saved.levels', {
                      start: trip.startPercent,
                      least: trip.minPercent,
                    })}
                    onPress={() => pick(trip)}
                  />
                </Stack>
                <RoundControl
                  icon="trash-outline"
                  label={t('trips.saved.remove', { trip: tripWords(trip) })}
                  onPress={() => removing.run(trip.id)}
                />
              </Row>
            ))
          }
        </QueryView>
      </Sheet>
    </>
  );
}
