import { groupOfStatus, type Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '@/i18n';
import { Card } from './card';
import { SectionHeading } from './section-heading';
import { Timeline, type TimelineStep } from './timeline';

function stateOf({ status }: Purchase['timeline'][number], last: boolean): TimelineStep['state'] {
  if (groupOfStatus[status] !== 'past') return last ? 'current' : 'done';
  return status === 'completed' ? 'done' : 'failed';
}

/** Everything that has happened to an order, of any product. */
export function OrderTimeline({ purchase: { timeline } }: { purchase: Purchase }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeading icon="time-outline" title={t('orders.timeline')} />
      <Timeline
        steps={timeline.map((step, index) => ({
          // "Payment pending" beside a tick would read as money still owed.
          title: t(
            step.status === 'pending_payment'
              ? 'orders.created'
              : `purchase.statuses.${step.status}`,
          ),
          detail: formatDateTime(step.at),
          state: stateOf(step, index === timeline.length - 1),
        }))}
      />
    </Card>
  );
}
