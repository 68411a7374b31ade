import { useInfiniteQuery } from '@tanstack/react-query';
import type { CounterBooking } from '@urjapath/domain/bookings';
import { refreshOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { OrderStatusBadge } from '../../components/badge';
import { Button, IconButton } from '../../components/button';
import { Section } from '../../components/layout';
import { ItemText, List } from '../../components/lists';
import { QueryState } from '../../components/query-state';
import { formatTime, joinParts } from '../../i18n/format';
import { sendRequest } from '../../services/api';
import { formatInstruction, formatProduct } from './booking-text';

export function TodaysBookings({
  stationId,
  onSelect,
}: {
  stationId: string;
  onSelect(booking: CounterBooking): void;
}) {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    queryKey: ['staff.booking.today', stationId],
    queryFn: ({ pageParam }) => sendRequest('staff.booking.today', { stationId, after: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ bookings, more }) => (more ? bookings.at(-1)?.id : undefined),
  });
  return (
    <Section
      title={t('counter.today')}
      actions={
        <IconButton
          icon={refreshOutline}
          label={t('common.refresh')}
          onClick={() => query.refetch()}
        />
      }
    >
      <QueryState query={query}>
        {({ pages }) => (
          <List emptyMessage={t('counter.noBookings')}>
            {pages
              .flatMap((page) => page.bookings)
              .map((booking) => (
                <li key={booking.id}>
                  <button
                    type="button"
                    onClick={() => onSelect(booking)}
                    className="flex w-full items-center justify-between gap-3 py-2 text-left hover:bg-inset active:opacity-80"
                  >
                    <ItemText
                      title={booking.plate || t('counter.noPlate')}
                      subtitle={joinParts(
                        formatTime(booking.slotStart),
                        formatProduct(booking) || formatInstruction(booking),
                      )}
                    />
                    <OrderStatusBadge status={booking.state} />
                  </button>
                </li>
              ))}
          </List>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Button
          className="mt-4 w-full"
          disabled={query.isFetching}
          onClick={() => query.fetchNextPage()}
        >
          {t('common.showMore')}
        </Button>
      )}
    </Section>
  );
}
