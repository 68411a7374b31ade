import { StackActions, useNavigation } from '@react-navigation/native';
import { isFleetChoice, type PayChoice } from '@urjapath/domain/pay-choice';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BillView } from '@/components/bill';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { FactRows } from '@/components/fact-rows';
import { ItemRow } from '@/components/item-row';
import { MenuGroup } from '@/components/menu-group';
import { MenuRow } from '@/components/menu-row';
import { Note } from '@/components/note';
import { OrderStatusPill } from '@/components/order-status-pill';
import { orderIcons } from '@/components/orders/order-icons';
import { Page } from '@/components/page';
import { PayFooter } from '@/components/pay-footer';
import { ProviderChoice } from '@/components/provider-choice';
import { QueryView } from '@/components/query-view';
import { RefundList } from '@/components/refund-list';
import { TaskFooter } from '@/components/task-footer';
import { TaskSheet } from '@/components/task-sheet';
import { vehicleName } from '@/components/vehicle-words';
import { useAction } from '@/hooks/use-action';
import { useCheckout } from '@/hooks/use-checkout';
import { useCountdown } from '@/hooks/use-now';
import { usePayChoice, type PayChoiceForm } from '@/hooks/use-pay-choice';
import { useUser } from '@/hooks/use-user';
import { formatDistance, formatFullDateTime, formatTimer, joinFacts } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { formatMemberName } from './format';
import { useFleetOrder, useMembers, type FleetOrder } from './use-fleet';

function OrderDetails({ order }: { order: FleetOrder }) {
  const { t } = useTranslation();
  const { funding, vehicle, kind } = order;
  const { odometerKm } = funding;
  const driver = useMembers(funding.fleetId).findMember(funding.memberId);
  const timeLeft = useCountdown(order.state === 'unpaid' ? order.dueAt : null);
  return (
    <Card>
      <ItemRow
        icon={orderIcons[kind]}
        title={order.title}
        detail={joinFacts([t(`purchase.kinds.${kind}`), formatFullDateTime(order.serviceAt)])}
      />
      <OrderStatusPill status={order.status} />
      <FactRows
        facts={[
          { label: t('fleets.roles.driver'), value: formatMemberName(driver) },
          { label: t('receipt.vehicle'), value: vehicle && vehicleName(vehicle) },
          { label: t('fleets.odometer'), value: odometerKm ? formatDistance(odometerKm) : null },
          {
            label: t('payment.title'),
            value: order.paidAt === null ? null : t(`fleets.sources.${funding.source}`),
          },
          { label: t('purchase.reference'), value: order.reference },
          {
            label: t('payment.timeLeft'),
            value: timeLeft > 0 ? formatTimer(timeLeft) : null,
            color: 'blue',
          },
        ]}
      />
      <Divider />
      <BillView bill={order.bill ?? order.quote} />
    </Card>
  );
}

function PaymentFooter({ order, choice }: { order: FleetOrder; choice: PayChoiceForm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const openCheckout = useCheckout();
  const payTask = useAction('fleet.payOrder');
  const declineTask = useAction('fleet.declineOrder');
  const [isDeclining, setDeclining] = useState(false);
  const purchaseId = order.id;

  async function payOrder(pay: PayChoice) {
    if (isFleetChoice(pay)) return;
    const outcome = await payTask.run({ purchaseId, pay });
    if ('error' in outcome) return;
    // A manager who is also the order's driver continues on its own screens.
    if (order.userId === user?.id)
      navigation.dispatch(StackActions.popTo('Payment', { purchaseId }));
    await openCheckout(outcome.result);
  }

  return (
    <PayFooter
      amountPaise={order.quote.totalPaise}
      formError={order.payment?.status === 'failed' ? t('payment.failed.title') : null}
      choice={choice}
      buying={{ ...payTask, checking: order.payment?.status === 'pending' }}
      onPay={payOrder}
    >
      <Button kind="link" label={t('fleets.decline')} onPress={() => setDeclining(true)} />
      <TaskSheet
        open={isDeclining}
        title={t('fleets.orders.declineTitle')}
        message={t('fleets.orders.declineMessage')}
        task={declineTask}
        confirm={{
          kind: 'danger',
          label: t('fleets.decline'),
          onPress: () => void declineTask.run({ purchaseId }),
        }}
        onClose={() => setDeclining(false)}
      />
    </PayFooter>
  );
}

function ReviewFooter({ purchaseId }: { purchaseId: string }) {
  const { t } = useTranslation();
  const task = useAction('fleet.reviewOrder');
  return (
    <TaskFooter
      label={t('fleets.orders.review')}
      task={task}
      onPress={() => void task.run({ purchaseId })}
    />
  );
}

export function FleetOrderScreen({ navigation, route }: ScreenProps<'FleetOrder'>) {
  const { t } = useTranslation();
  const { purchaseId } = route.params;
  const query = useFleetOrder(purchaseId);
  const choice = usePayChoice();
  const footer =
    query.data?.state === 'unpaid' ? (
      <PaymentFooter order={query.data} choice={choice} />
    ) : (
      query.data?.funding.isFlagged && <ReviewFooter purchaseId={purchaseId} />
    );
  return (
    <Page inset title={t('purchase.title')} stale={query.stale} footer={footer}>
      <QueryView query={query} skeletons={2}>
        {(order) => (
          <>
            {order.funding.anomalies.map((anomaly) => (
              <Note
                key={anomaly}
                tone="amber"
                icon="flag-outline"
                message={t(`fleets.anomalies.${anomaly}`)}
              />
            ))}
            <OrderDetails order={order} />
            {order.state === 'unpaid' && (
              <Card>
                <ProviderChoice choice={choice} />
                <Note message={t('fleets.orders.refundToYou')} />
              </Card>
            )}
            {order.funding.source === 'manager' && (
              <RefundList refunds={order.refunds} isForManager />
            )}
            {order.keptPaise > 0 && (
              <MenuGroup>
                <MenuRow
                  icon="document-text-outline"
                  title={t('invoice.title')}
                  detail={t('invoice.open')}
                  onPress={() => navigation.navigate('Invoice', { purchaseId })}
                />
              </MenuGroup>
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
