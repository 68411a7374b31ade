import type { CounterBooking } from '@urjapath/domain/bookings';
import type { Station } from '@urjapath/domain/stations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Page } from '../../components/layout';
import { StationPicker } from '../../components/pickers';
import { QueryState } from '../../components/query-state';
import { RequestForm } from '../../forms/request-form';
import { TextField } from '../../forms/text-fields';
import { useRequestQuery } from '../../hooks/requests';
import { useSearchParam } from '../../hooks/search-param';
import { useStaff } from '../../hooks/staff';
import { Availability } from './availability';
import { BookingPanel } from './booking-panel';
import { QueueReports } from './queue-reports';
import { ShiftTotalsButton } from './shift-totals';
import { TodaysBookings } from './todays-bookings';

/** `code` is null for a booking opened from the list, because only the driver knows it. */
interface Selection {
  booking: CounterBooking;
  code: string | null;
}

function StationCounter({ station }: { station: Station }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<Selection | null>(null);
  const stationId = station.id;

  function openListedBooking(booking: CounterBooking): void {
    setSelection({ booking, code: null });
    window.scrollTo({ top: 0 });
  }

  return (
    <div className="grid items-start gap-4 md:grid-cols-2">
      <div className="min-w-0 space-y-4">
        <div className="card space-y-4 p-4 sm:p-5">
          {selection ? (
            <BookingPanel
              key={selection.booking.id}
              stationId={stationId}
              code={selection.code}
              initialBooking={selection.booking}
              onClose={() => setSelection(null)}
            />
          ) : (
            <RequestForm
              request="staff.booking.lookUp"
              defaultValues={{ stationId }}
              submitLabel={t('counter.find')}
              onSuccess={(booking, { code }) => setSelection({ booking, code })}
            >
              <TextField
                name="code"
                autoCapitalize="characters"
                className="min-h-16! text-center text-3xl! font-bold tracking-[0.25em] uppercase"
                label={t('counter.code')}
                hint={t('counter.codeHint')}
                error={t('counter.codeError')}
              />
            </RequestForm>
          )}
        </div>
        <QueueReports station={station} />
      </div>
      <div className="min-w-0 space-y-4">
        {station.source === 'staff' && <Availability station={station} />}
        <TodaysBookings stationId={stationId} onSelect={openListedBooking} />
      </div>
    </div>
  );
}

export default function CounterPage() {
  const { t } = useTranslation();
  const operatorId = useStaff().operator?.id;
  const [selectedId, selectId] = useSearchParam('id');
  const stations = useRequestQuery('staff.station.list', { operatorId }, { enabled: !selectedId })
    .data?.items;
  const stationId = selectedId ?? (stations?.length === 1 ? stations[0]?.id : undefined);
  const query = useRequestQuery(
    'staff.station.get',
    { stationId: stationId ?? '' },
    { enabled: Boolean(stationId) },
  );

  return (
    <Page
      title={t('counter.title')}
      subtitle={stationId ? query.data?.station.name : t('counter.chooseStation')}
      actions={
        <>
          {stationId && query.data?.station.source === 'staff' && (
            <ShiftTotalsButton stationId={stationId} />
          )}
          {selectedId && (
            <Button onClick={() => selectId(null)}>{t('counter.changeStation')}</Button>
          )}
        </>
      }
    >
      {stationId ? (
        <QueryState query={query}>
          {({ station }) => <StationCounter key={station.id} station={station} />}
        </QueryState>
      ) : (
        <StationPicker operatorId={operatorId} onSelect={({ id }) => selectId(id)} />
      )}
    </Page>
  );
}
