import { useNavigation } from '@react-navigation/native';
import {
  cancelsFree,
  getMovesLeft,
  resourcesOf,
  slotEnd,
  type Booking,
} from '@urjapath/domain/bookings';
import { bookingPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { slotWords } from '@/components/booking/words';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { TaskFooter } from '@/components/task-footer';
import { Text } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useBooking } from '@/hooks/use-booking';
import type { StationDetails } from '@/hooks/use-station';
import { formatTime } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { AtStation } from './at-station';
import { DayStrip } from './day-strip';
import { TimeGrid } from './time-grid';
import { useSlotChoice } from './use-slot-choice';

function MovePage({ booking, details }: { booking: Booking; details: StationDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const task = useAction('booking.move');
  const { station, choices } = details;
  const connectorId = booking.type === 'charge' ? booking.connector.id : null;
  const movesLeft = getMovesLeft(booking);
  const choice = useSlotChoice({
    station,
    connector: choices.find(({ connector }) => connector.id === connectorId)?.connector ?? null,
    resources: resourcesOf(booking),
    minutes: booking.slotMinutes,
    startAt: booking.slotStart,
    moving: booking,
  });
  const { chosen, now } = choice;

  async function move() {
    if (!chosen) return;
    const outcome = await task.run({ purchaseId: booking.id, slotStart: chosen.slotStart });
    if ('result' in outcome) navigation.goBack();
  }

  return (
    <Page
      title={t('booking.move.title')}
      subtitle={station.name}
      footer={
        <TaskFooter
          label={t('booking.move.confirm')}
          task={task}
          onPress={move}
          blocker={chosen ? null : t('booking.picker.needsTime')}
          hint={chosen && t('booking.move.to', { slot: slotWords(chosen, now) })}
        />
      }
    >
      <Note
        title={t('booking.move.from', { slot: slotWords(booking, now) })}
        message={
          movesLeft === Infinity
            ? t('booking.move.unlimited')
            : t('booking.move.left', { movesLeft })
        }
      >
        {!cancelsFree(booking, now) && (
          <Text>
            {t('booking.move.late', { percent: 100 - bookingPolicy.lateCancelFeePercent })}
          </Text>
        )}
      </Note>
      <DayStrip choice={choice} />
      <TimeGrid
        choice={choice}
        describe={(slot) => t('booking.move.until', { time: formatTime(slotEnd(slot)) })}
      />
    </Page>
  );
}

export function MoveScreen({ route }: ScreenProps<'MoveBooking'>) {
  const { t } = useTranslation();
  const query = useBooking(route.params.purchaseId);
  const booking = query.data;
  const title = t('booking.move.title');
  return booking ? (
    <AtStation stationId={booking.stationId} title={title}>
      {(details) => <MovePage booking={booking} details={details} />}
    </AtStation>
  ) : (
    <Page title={title}>
      <QueryView query={query} />
    </Page>
  );
}
