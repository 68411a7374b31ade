import { mayMove, type Booking } from '@urjapath/domain/bookings';
import { formatRupees } from '@urjapath/domain/money';
import { bookingPolicy } from '@urjapath/domain/policy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Divider } from '@/components/divider';
import { FactRows } from '@/components/fact-rows';
import { Note } from '@/components/note';
import { QueryView } from '@/components/query-view';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { describeFailure, sentence } from '@/i18n';

interface Props {
  booking: Booking;
  isPaidByFleet: boolean;
}

function Refund({ booking, isPaidByFleet, refundPaise }: Props & { refundPaise: number }) {
  const { t } = useTranslation();
  const paid = booking.quote.totalPaise;
  const percent = 100 - bookingPolicy.lateCancelFeePercent;
  return (
    <>
      {refundPaise === paid ? (
        <Note
          tone="green"
          message={t(isPaidByFleet ? 'fleets.pay.notCharged' : 'booking.cancel.free')}
        />
      ) : (
        <Note
          tone="amber"
          message={t(`booking.cancel.${booking.moved === 'late' ? 'movedLate' : 'late'}`, {
            percent,
          })}
        >
          {mayMove(booking) && <Text>{t('booking.cancel.moveInstead')}</Text>}
        </Note>
      )}
      <Card>
        <FactRows
          facts={[
            { label: t('booking.paid'), value: formatRupees(paid) },
            {
              label: t('components.bill.lines.cancellation_fee'),
              value: formatRupees(refundPaise - paid),
            },
          ]}
        />
        <Divider />
        <Row spread testID="cancel-refund">
          <Text variant="lead" bold grow>
            {t(isPaidByFleet ? 'fleets.pay.fleetGets' : 'booking.cancel.youGet')}
          </Text>
          <Text variant="title" color="green">
            {formatRupees(refundPaise)}
          </Text>
        </Row>
      </Card>
      {!isPaidByFleet && (
        <Text variant="note" color="quiet">
          {t('booking.cancel.goesBack')}
        </Text>
      )}
    </>
  );
}

/**
 * Shows the server's own figure, which knows whether the station is failing. The figure changes
 * only when the server turns it down, so the driver is always asked about the refund they get.
 */
export function CancelSheet({ booking, isPaidByFleet, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const purchaseId = booking.id;
  const { run: askTerms, error } = useAction('booking.cancelTerms');
  const cancel = useAction('booking.cancel');
  const [refundPaise, setRefund] = useState<number>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    void askTerms({ purchaseId }).then((outcome) => {
      if ('result' in outcome) setRefund(outcome.result.refundPaise);
    });
  }, [askTerms, purchaseId, attempt]);

  async function confirm() {
    if (refundPaise === undefined) return;
    const outcome = await cancel.run({ purchaseId, refundPaise });
    if ('result' in outcome) onClose();
    else if (outcome.error.code === 'refund_changed') {
      setRefund(Number(outcome.error.values.refundPaise));
    }
  }

  return (
    <ConfirmSheet
      open
      title={t('booking.cancel.title')}
      onClose={onClose}
      cancelLabel={t('booking.cancel.keep')}
      error={
        online ? cancel.error && describeFailure(cancel.error) : t('components.needsConnection')
      }
      confirm={{
        kind: 'danger',
        label:
          refundPaise === undefined
            ? t('booking.cancel.action')
            : sentence('booking.cancel.confirm', { refundPaise }),
        busy: cancel.busy,
        disabled: !online || refundPaise === undefined,
        onPress: confirm,
      }}
    >
      <QueryView
        query={{ data: refundPaise, error, retry: () => setAttempt(attempt + 1) }}
        skeletons={2}
      >
        {(refund) => (
          <Refund booking={booking} isPaidByFleet={isPaidByFleet} refundPaise={refund} />
        )}
      </QueryView>
    </ConfirmSheet>
  );
}
