import { savedTripId, type TripSettings } from '@urjapath/domain/trips';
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
import { useSavedTrips, useSaveTrip } from './use-trips';
import { tripWords } from './words';

export function SaveTripControl({ trip }: { trip: TripSettings }) {
  const { t } = useTranslation();
  const toast = useToast();
  const saving = useSaveTrip();
  const saved = useSavedTrips().data?.some(({ id }) => id === savedTripId(trip));

  async function toggle() {
    const outcome = await saving.run(trip, !saved);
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

export function SavedTripsControl({ onPick }: { onPick: (trip: TripSettings) => void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const trips = useSavedTrips();
  const saving = useSaveTrip();

  function pick(trip: TripSettings) {
    onPick(trip);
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
        {saving.error && <Note tone="red" message={describeFailure(saving.error)} />}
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
                  onPress={() => saving.run(trip, false)}
                />
              </Row>
            ))
          }
        </QueryView>
      </Sheet>
    </>
  );
}
