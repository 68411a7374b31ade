import { useNavigation } from '@react-navigation/native';
import type { ResultOf } from '@urjapath/domain/requests';
import { MINUTE } from '@urjapath/domain/time';
import { listBookingConflicts, type BookingConflict } from '@urjapath/domain/trips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { MenuRow } from '@/components/menu-row';
import { Sheet } from '@/components/sheet';
import { TaskSheet } from '@/components/task-sheet';
import { Text } from '@/components/text';
import type { CurrentTrip } from '@/components/trips/use-current-trip';
import { minutesWords } from '@/components/trips/words';
import { describeFailure, formatDateTime } from '@/i18n';
import { StepperRow } from './stepper-row';
import { useMoveBookings } from './use-trips';

const DELAY_MINUTES = { initial: 30, step: 15, max: 6 * 60 };

type MoveResult = ResultOf<'booking.moveTrip'>;

interface Props {
  trip: CurrentTrip;
  /** Whether a booking needs moving even with no further delay. */
  hasConflict: boolean;
  onClose: () => void;
}

interface RowProps extends Pick<Props, 'trip' | 'onClose'> {
  conflict: BookingConflict;
  result?: MoveResult;
}

/** What will happen to a booking, or with `result` what did. It opens the booking, to cancel it. */
function MoveRow({
  trip: { now },
  conflict: { booking, arriveAt, move },
  result,
  onClose,
}: RowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moved = result?.moved.find(({ id }) => id === booking.id);
  const refusal = result?.unmoved.find(({ purchaseId }) => purchaseId === booking.id);

  function describeMove() {
    if (refusal) {
      return t('trips.late.unmoved', {
        reason: describeFailure(refusal),
      });
    }
    if (!moved) return t(`trips.late.moves.${move}`, { when: formatDateTime(arriveAt, now) });
    const when = formatDateTime(moved.slotStart, now);
    const hasNewBay =
      moved.type === 'charge' &&
      booking.type === 'charge' &&
      moved.connector.id !== booking.connector.id;
    return hasNewBay
      ? t('trips.late.movedToBay', { when, bay: moved.connector.label })
      : t('trips.late.moved', { when });
  }

  function openBooking() {
    onClose();
    navigation.navigate('Booking', { purchaseId: booking.id });
  }

  return (
    <MenuRow
      icon={moved ? 'checkmark' : 'time-outline'}
      tone={refusal || move !== 'due' ? 'amber' : 'green'}
      title={booking.place.name}
      detail={describeMove()}
      onPress={openBooking}
    />
  );
}

export function LateSheet({ trip, hasConflict, onClose }: Props) {
  const { t } = useTranslation();
  const moving = useMoveBookings();
  const [delayMinutes, setDelayMinutes] = useState(hasConflict ? 0 : DELAY_MINUTES.initial);
  const [done, setDone] = useState<{ conflicts: BookingConflict[]; result: MoveResult }>();
  const { plan, progress, bookings, now } = trip;
  const delayed = progress && {
    ...progress,
    locatedAt: progress.locatedAt + delayMinutes * MINUTE,
  };
  const conflicts = done?.conflicts ?? listBookingConflicts(plan, delayed, bookings, now);
  const rows = conflicts.map((conflict) => (
    <MoveRow
      key={conflict.booking.id}
      trip={trip}
      conflict={conflict}
      result={done?.result}
      onClose={onClose}
    />
  ));

  async function move() {
    const outcome = await moving.run(conflicts);
    if ('result' in outcome) setDone({ conflicts, result: outcome.result });
  }

  if (done) {
    const footer = <Button label={t('trips.late.done')} onPress={onClose} />;
    return (
      <Sheet open title={t('trips.late.sheet')} footer={footer} onClose={onClose}>
        {rows}
      </Sheet>
    );
  }
  return (
    <TaskSheet
      open
      title={t('trips.late.sheet')}
      task={moving}
      confirm={{
        label: t('trips.late.move'),
        disabled: !moving.busy && conflicts.every((conflict) => conflict.move !== 'due'),
        onPress: move,
      }}
      onClose={onClose}
    >
      {progress && (
        <StepperRow
          label={t('trips.late.delay')}
          hint={t('trips.late.delayHint')}
          value={delayMinutes}
          min={0}
          max={DELAY_MINUTES.max}
          step={DELAY_MINUTES.step}
          format={(minutes) => (minutes > 0 ? minutesWords(minutes) : t('trips.form.none'))}
          onChange={setDelayMinutes}
        />
      )}
      {conflicts.length > 0 ? rows : <Text>{t('trips.late.allFit')}</Text>}
    </TaskSheet>
  );
}
