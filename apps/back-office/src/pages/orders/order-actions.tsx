import { formatRupees } from '@urjapath/domain/money';
import type { OrderDetail } from '@urjapath/domain/office';
import { refreshOutline, returnDownBackOutline, timeOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/button';
import { Toolbar } from '../../components/layout';
import { ActionButton } from '../../forms/action';
import { EnergyField, NumberField, RupeesField } from '../../forms/text-fields';
import { getAuditLink } from '../links';
import { FailBookingButton, isBookingOpen, SwapFields } from '../counter/booking-forms';
import { FillFields } from '../counter/fill-fields';

function SessionAction({ order: { id: purchaseId }, session }: OrderDetail) {
  const { t } = useTranslation();
  if (session?.status === 'active') {
    return (
      <ActionButton
        request="staff.session.stop"
        isDestructive
        title={t('orders.stop.title')}
        description={t('orders.stop.description')}
        successMessage={t('orders.stop.success')}
        defaultValues={{ purchaseId }}
      />
    );
  }
  if (session?.status !== 'stopping') return null;
  return (
    <ActionButton
      key="close"
      request="staff.session.close"
      isDestructive
      title={t('orders.closeSession.title')}
      description={t('orders.closeSession.description')}
      defaultValues={{ purchaseId, energyWh: Math.round(session.energyWh) }}
    >
      <EnergyField
        name="energyWh"
        label={t('orders.energy')}
        hint={t('orders.closeSession.hint')}
      />
    </ActionButton>
  );
}

function BookingActions({ order, booking }: OrderDetail) {
  const { t } = useTranslation();
  const defaultValues = { purchaseId: order.id };
  if (booking?.state === 'no_show' && order.keptPaise > 0) {
    return (
      <ActionButton
        request="staff.booking.waiveNoShow"
        title={t('orders.waive')}
        successMessage={t('common.refundStarted')}
        defaultValues={defaultValues}
      />
    );
  }
  if (!booking || !isBookingOpen(booking) || order.hasSession) return null;
  return (
    <>
      {booking.redeemed && booking.fill && (
        <ActionButton
          request="staff.booking.recordFill"
          isRoutine
          title={t('counter.recordFill')}
          defaultValues={defaultValues}
        >
          <FillFields fill={booking.fill} />
        </ActionButton>
      )}
      {booking.redeemed && booking.packs && (
        <ActionButton
          request="staff.booking.recordSwap"
          isRoutine
          title={t('counter.recordSwap')}
          defaultValues={defaultValues}
        >
          <SwapFields packCount={booking.packs.count} />
        </ActionButton>
      )}
      <FailBookingButton purchaseId={order.id} />
    </>
  );
}

function HubOrderAction({ order: { id: purchaseId, product, kind, state, status } }: OrderDetail) {
  const { t } = useTranslation();
  if (state !== 'paid') return null;
  if (product === 'ride') {
    return (
      <ActionButton
        request="staff.ride.close"
        isDestructive
        title={t('orders.closeRide.title')}
        description={t('orders.closeRide.description')}
        defaultValues={{ purchaseId }}
      >
        <NumberField
          name="minutes"
          label={t('orders.closeRide.minutes')}
          hint={t('orders.closeRide.hint')}
          error={t('common.integerError')}
        />
      </ActionButton>
    );
  }
  if (product !== 'mobility') return null;
  const hasStarted = status === 'charging' || status === 'swapping';
  return (
    <ActionButton
      request="staff.job.close"
      isDestructive
      title={t('orders.closeJob.title')}
      description={t('orders.closeJob.description')}
      defaultValues={{ purchaseId }}
    >
      {hasStarted && kind === 'mobility_charge' && (
        <EnergyField name="delivered" isOptional label={t('orders.energy')} />
      )}
      {hasStarted && kind === 'mobility_swap' && (
        <NumberField
          name="delivered"
          isOptional
          label={t('orders.closeJob.packs')}
          error={t('common.integerError')}
        />
      )}
    </ActionButton>
  );
}

export function OrderActions(detail: OrderDetail) {
  const { t } = useTranslation();
  const { id: purchaseId, keptPaise, refundedPaise, lossPaise } = detail.order;
  const refundLimit = t('orders.refund.limit', { amount: formatRupees(keptPaise) });
  return (
    <Toolbar>
      {keptPaise > 0 && (
        <ActionButton
          request="staff.order.refund"
          icon={returnDownBackOutline}
          title={t('orders.refund.title')}
          description={t('orders.refund.description')}
          successMessage={t('common.refundStarted')}
          defaultValues={{ purchaseId, shown: { refundedPaise, lossPaise } }}
        >
          <RupeesField
            name="amountPaise"
            label={t('orders.refund.amount')}
            hint={refundLimit}
            error={refundLimit}
          />
        </ActionButton>
      )}
      {detail.payments.length > 0 && (
        <ActionButton
          request="staff.order.recheck"
          isRoutine
          icon={refreshOutline}
          title={t('orders.recheck.title')}
          description={t('orders.recheck.description')}
          successMessage={t('orders.recheck.success')}
          defaultValues={{ purchaseId }}
        />
      )}
      <LinkButton icon={timeOutline} to={getAuditLink(purchaseId)}>
        {t('audit.title')}
      </LinkButton>
      <SessionAction {...detail} />
      <BookingActions {...detail} />
      <HubOrderAction {...detail} />
    </Toolbar>
  );
}
