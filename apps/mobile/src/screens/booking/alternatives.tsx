import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@urjapath/domain/bookings';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/note';
import { QueryView } from '@/components/query-view';
import { SectionHeading } from '@/components/section-heading';
import { Stack } from '@/components/stack';
import { NavigateButton } from '@/components/station/navigate-button';
import { StationCard } from '@/components/station/station-card';
import { useNow } from '@/hooks/use-now';
import { useRequest } from '@/hooks/use-request';

/** Where else to go when the booked station lets the driver down. */
export function Alternatives({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const found = useRequest('station.alternatives', { purchaseId: booking.id });
  return (
    <Stack gap="md">
      <SectionHeading icon="navigate-outline" title={t('alternatives.title')} />
      {found.empty ? (
        <Note message={t('alternatives.none')} />
      ) : (
        <QueryView query={found} skeletons={1}>
          {(matches) =>
            matches.map((match) => (
              <StationCard
                key={match.pin.id}
                match={match}
                from={booking.place}
                now={now}
                onOpen={(stationId) => navigation.navigate('Station', { stationId })}
              >
                <NavigateButton kind="link" to={match.pin} />
              </StationCard>
            ))
          }
        </QueryView>
      )}
    </Stack>
  );
}
