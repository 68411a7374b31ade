import type { CounterBooking } from '@urjapath/domain/bookings';
import { formatRupees } from '@urjapath/domain/money';
import type { ResultOf } from '@urjapath/domain/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusBadge } from '../../components/badge';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { RequestForm } from '../../forms/request-form';
import { formatShortDate, joinParts } from '../../i18n/format';
import { FailBookingButton, isBookingOpen, SwapFields } from './booking-forms';
import { formatInstruction, formatProduct, formatSlot } from './booking-text';
import { FillFields } from './fill-fields';

type FillResult = ResultOf<'staff.booking.recordFill'>;

function FillResultNotice({ duePaise, refundPaise }: FillResult) {
  const { t } = useTranslation();
  if (duePaise > 0)
    return <Notice tone="amber">{t('counter.collect', { amount: formatRupees(duePaise) })}</Notice>;
  return (
    <Notice tone="green">
      {refundPaise > 0
        ? t('counter.refunded', { amount: formatRupees(refundPaise) })
        : t('counter.settled')}
    </Notice>
  );
}

interface BookingPanelProps {
  stationId: string;
  code: string | null;
  initialBooking: CounterBooking;
  onClose(): void;
}

export function BookingPanel({ stationId, code, initialBooking, onClose }: BookingPanelProps) {
  const { t } = useTranslation();
  const [booking, setBooking] = useState(initialBooking);
  const [fillResult, setFillResult] = useState<FillResult | null>(null);
  const { id: purchaseId, fill, packs, redeemed, state } = booking;
  const isOpen = isBookingOpen(booking);

  function handleFillRecorded(result: FillResult): void {
    setFillResult(result);
    setBooking({ ...booking, state: 'completed' });
  }

  function renderStep() {
    if (fillResult) return <FillResultNotice {...fillResult} />;
    if (state === 'completed') return <Notice tone="green">{t('counter.completed')}</Notice>;
    if (!isOpen) return <Notice tone="red">{t('counter.notOpen')}</Notice>;
    if (redeemed && fill) {
      return (
        <RequestForm
          key="fill"
          request="staff.booking.recordFill"
          defaultValues={{ purchaseId }}
          submitLabel={t('counter.recordFill')}
          onSuccess={handleFillRecorded}
        >
          <FillFields fill={fill} />
        </RequestForm>
      );
    }
    if (redeemed && packs) {
      return (
        <RequestForm
          key="swap"
          request="staff.booking.recordSwap"
          defaultValues={{ purchaseId }}
          submitLabel={t('counter.recordSwap')}
          onSuccess={(result) => setBooking(result)}
        >
          <SwapFields packCount={packs.count} />
        </RequestForm>
      );
    }
    if (state === 'checked_in' && !fill && !packs)
      return <Notice tone="green">{t('counter.checkedIn')}</Notice>;
    if (code === null) return <Notice tone="blue">{t('counter.codeRequired')}</Notice>;
    return (
      <RequestForm
        key="redeem"
        request="staff.booking.redeem"
        defaultValues={{ stationId, code }}
        submitLabel={t('counter.checkIn')}
        onSuccess={(result) => setBooking(result)}
      />
    );
  }

  return (
    <>
      <div className="flex items-center justify-between gap-2">
        <p className="text-quiet">
          {joinParts(formatShortDate(booking.slotStart), formatSlot(booking))}
        </p>
        <OrderStatusBadge status={state} />
      </div>
      <div className="space-y-2 rounded-xl bg-inset px-3 py-5 text-center text-heading">
        <p className="inline-block max-w-full rounded-lg border-2 border-heading bg-card px-3 py-1 text-2xl font-bold tracking-wider">
          {booking.plate || t('counter.noPlate')}
        </p>
        {isOpen && <h2 className="text-3xl font-bold">{formatInstruction(booking)}</h2>}
        <p className="text-lg font-semibold">{formatProduct(booking)}</p>
      </div>
      {renderStep()}
      <div className="flex gap-2 *:grow">
        {isOpen && <FailBookingButton purchaseId={purchaseId} onSuccess={onClose} />}
        <Button variant={isOpen ? 'secondary' : 'primary'} onClick={onClose}>
          {isOpen ? t('common.back') : t('counter.nextDriver')}
        </Button>
      </div>
    </>
  );
}
