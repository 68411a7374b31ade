import { groupOfStatus, type OrderGroup, type OrderStatus } from '@urjapath/domain/purchases';
import type { Tone } from '@urjapath/tokens';
import { useTranslation } from 'react-i18next';
import { StatusPill } from './status-pill';

const groupTones: Record<OrderGroup, Tone> = {
  upcoming: 'green',
  on_delivery: 'blue',
  past: 'grey',
};

const statusTones: Partial<Record<OrderStatus, Tone>> = {
  pending_payment: 'amber',
  completed: 'green',
  failed: 'red',
  no_show: 'amber',
};

export function OrderStatusPill({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  const group = groupOfStatus[status];
  return (
    <StatusPill
      tone={statusTones[status] ?? groupTones[group]}
      label={t(`purchase.statuses.${status}`)}
      live={group === 'on_delivery'}
    />
  );
}
