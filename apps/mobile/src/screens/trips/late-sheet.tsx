import { useNavigation } from '@react-navigation/native';
import type { ResultOf } from '@urjapath/domain/requests';
import { MINUTE } from '@urjapath/domain/time';
import { listMisfitBookings, type MisfitBooking } from '@urjapath/domain/trips';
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
  isMisfit: boolean;
  onClose: () => void;
}

interface RowProps extends Pick<Props, 'trip' | 'onClose'> {
  misfit: MisfitBooking;
  result?: MoveResult;
}

/** What will happen to a booking, or with `result` what did. It opens the booking, to cancel it. */
function MoveRow({
  trip: { now },
  misfit: { booking, arriveAt, move },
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
        reason: describeFailure({ code: refusal.code, values: {} }),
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

export function LateSheet({ trip, isMisfit, onClose }: Props) {
  const { t } = useTranslation();
  const moving = useMoveBookings();
  const [delayMinutes, setDelayMinutes] = useState(isMisfit ? 0 : DELAY_MINUTES.initial);
  const [done, setDone] = useState<{ misfits: MisfitBooking[]; result: MoveResult }>();
  const { plan, progress, bookings, now } = trip;
  const delayed = progress && {
    ...progress,
    locatedAt: progress.locatedAt + delayMinutes * MINUTE,
  };
  const misfits = done?.misfits ?? listMisfitBookings(plan, delayed, bookings, now);
  const rows = misfits.map((misfit) => (
    <MoveRow
      key={misfit.booking.id}
      trip={trip}
      misfit={misfit}
      result={done?.result}
      onClose={onClose}
    />
  ));

  async function move() {
    const outcome = await moving.run(misfits);
    if ('result' in outcome) setDone({ misfits, result: outcome.result });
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
        disabled: !moving.busy && misfits.every((misfit) => misfit.move !== 'due'),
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
      {misfits.length > 0 ? rows : <Text>{t('trips.late.allFit')}</Text>}
    </TaskSheet>
  );
}
