import type { OrderStatus } from '@urjapath/domain/purchases';
import type { Tone } from '@urjapath/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toneClasses } from '../theme/tokens';

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }) {
  return (
    <span
      className={`inline-block shrink-0 rounded-full px-2.5 py-1 text-xs font-semibold whitespace-nowrap ${toneClasses[tone]}`}
    >
      {children}
    </span>
  );
}

/** Every other status is in progress, and blue. */
const STATUS_TONES: Partial<Record<OrderStatus, Tone>> = {
  completed: 'green',
  pending_payment: 'amber',
  requested: 'amber',
  placed: 'amber',
  failed: 'red',
  no_show: 'grey',
  cancelled: 'grey',
  expired: 'grey',
};

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status] ?? 'blue'}>{t(`terms.orderStatuses.${status}`)}</Badge>;
}
