import { formatRupees } from '@urjapath/domain/money';
import { getRefundAmounts, type OrderDetail } from '@urjapath/domain/office';
import { useTranslation } from 'react-i18next';
import { Badge, OrderStatusBadge } from '../../components/badge';
import { MetricTile, Section } from '../../components/layout';
import { List, ListItem, Property, PropertyList } from '../../components/lists';
import { Drawer } from '../../components/modal';
import { QueryState } from '../../components/query-state';
import { useRequestQuery } from '../../hooks/requests';
import {
  formatContact,
  formatDate,
  formatDateTime,
  formatEnergy,
  joinParts,
} from '../../i18n/format';
import { formatProduct, formatSlot } from '../counter/booking-text';
import { OrderActions } from './order-actions';

const TRANSFER_TONES = {
  created: 'grey',
  pending: 'amber',
  started: 'blue',
  succeeded: 'green',
  failed: 'red',
  refunded: 'grey',
} as const;

function TransferAmount({
  amountPaise,
  status,
}: {
  amountPaise: number;
  status: keyof typeof TRANSFER_TONES;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Badge tone={TRANSFER_TONES[status]}>{t(`orders.transferStatuses.${status}`)}</Badge>
      <span className="min-w-16 text-right font-semibold text-heading">
        {formatRupees(amountPaise)}
      </span>
    </>
  );
}

function OrderHistory({ order, fleetPayer, payments, ledger }: OrderDetail) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('orders.timeline')}>
        <ol className="ml-1 space-y-3 border-l-2">
          {order.timeline.map(({ status, at }, index) => (
            <li key={index} className="flex items-center gap-3">
              <span className="-ml-1.5 size-2.5 shrink-0 rounded-full bg-brand" />
              <span className="grow font-semibold text-heading">
                {t(`terms.orderStatuses.${status}`)}
              </span>
              <span className="text-quiet">{formatDateTime(at)}</span>
            </li>
          ))}
        </ol>
      </Section>
      <Section title={t('orders.transfers')}>
        <List emptyMessage={t(fleetPayer ? 'orders.paidOnCredit' : 'orders.noPayments')}>
          {payments.map(
            ({ id, providerName, providerPaymentId, createdAt, amountPaise, status }) => (
              <ListItem
                key={id}
                title={t('orders.payment', { providerName })}
                subtitle={joinParts(formatDateTime(createdAt), providerPaymentId)}
              >
                <TransferAmount amountPaise={amountPaise} status={status} />
              </ListItem>
            ),
          )}
          {order.refunds.map(
            ({ id, reason, bankReference, createdAt, amountPaise, status, isForFleet }) => (
              <ListItem
                key={id}
                title={t(`orders.refundReasons.${reason}`)}
                subtitle={joinParts(
                  formatDateTime(createdAt),
                  isForFleet ? t('orders.refundToFleet') : null,
                  bankReference,
                )}
              >
                <TransferAmount amountPaise={-amountPaise} status={status} />
              </ListItem>
            ),
          )}
        </List>
      </Section>
      <Section title={t('orders.ledger')}>
        <List emptyMessage={t('orders.noEntries')}>
          {ledger.map(({ id, kind, at, amountPaise }) => (
            <ListItem
              key={id}
              title={t(`orders.ledgerKinds.${kind}`)}
              subtitle={formatDateTime(at)}
            >
              <span className="font-semibold text-heading">{formatRupees(amountPaise)}</span>
            </ListItem>
          ))}
        </List>
      </Section>
    </>
  );
}

export function OrderDrawer({ purchaseId, onClose }: { purchaseId: string; onClose(): void }) {
  const { t } = useTranslation();
  const query = useRequestQuery('staff.order.get', { purchaseId });
  return (
    <Drawer
      title={t('orders.drawerTitle', { reference: query.data?.order.reference ?? '' })}
      onClose={onClose}
    >
      <QueryState query={query}>
        {({ contact, ...detail }) => {
          const { order, fleetPayer, session, booking } = detail;
          const { refundedPaise, owedPaise } = getRefundAmounts(order);
          return (
            <>
              <OrderActions {...detail} />
              <div className="grid gap-3 sm:auto-cols-fr sm:grid-flow-col">
                <MetricTile label={t('orders.paid')} value={formatRupees(order.paidPaise)} />
                <MetricTile label={t('orders.kept')} value={formatRupees(order.keptPaise)} />
                <MetricTile label={t('orders.refunded')} value={formatRupees(refundedPaise)} />
                {owedPaise > 0 && (
                  <MetricTile
                    label={t('orders.owed')}
                    value={formatRupees(owedPaise)}
                    note={t('orders.owedNote')}
                  />
                )}
              </div>
              <Section
                title={t(`terms.orderKinds.${order.kind}`)}
                subtitle={order.title}
                actions={<OrderStatusBadge status={order.status} />}
              >
                <PropertyList>
                  <Property label={t('common.driver')}>
                    {contact && formatContact(contact)}
                  </Property>
                  <Property label={t('orders.paidBy')}>
                    {fleetPayer &&
                      t(`orders.fleetPayers.${fleetPayer.source}`, { name: fleetPayer.name })}
                  </Property>
                  <Property label={t('orders.vehicle')}>
                    {joinParts(order.vehicle?.plate, order.vehicle?.label)}
                  </Property>
                  <Property label={t('orders.booking')}>
                    {booking &&
                      joinParts(
                        formatDate(booking.slotStart),
                        formatSlot(booking),
                        formatProduct(booking),
                      )}
                  </Property>
                  <Property label={t('orders.meter')}>
                    {session?.readingAt &&
                      joinParts(
                        formatEnergy(session.energyWh),
                        formatRupees(session.costPaise),
                        formatDateTime(session.readingAt),
                      )}
                  </Property>
                </PropertyList>
              </Section>
              <OrderHistory {...detail} />
            </>
          );
        }}
      </QueryState>
    </Drawer>
  );
}
