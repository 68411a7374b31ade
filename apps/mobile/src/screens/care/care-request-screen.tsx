import { driverMayCancel, type CareRequest } from '@urjapath/domain/care';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { FactRows } from '@/components/fact-rows';
import { OrderTimeline } from '@/components/order-timeline';
import { Outcome } from '@/components/outcome';
import { StoredPhotos } from '@/components/photos/stored-photos';
import { Ring } from '@/components/ring';
import { SectionHeading } from '@/components/section-heading';
import { CancelOrder } from '@/components/shop/cancel-order';
import { TrackedOrder } from '@/components/shop/tracked-order';
import { Text } from '@/components/text';
import type { ScreenProps } from '@/types/navigation';

const marks = {
  requested: { tone: 'green', icon: 'paper-plane-outline' },
  confirmed: { tone: 'green', icon: 'calendar-outline' },
  in_review: { tone: 'blue', icon: 'construct-outline' },
  completed: { tone: 'green', icon: 'checkmark' },
  cancelled: { tone: 'grey', icon: 'close' },
} as const;

function StaffNote({ request: { state, note, healthPercent } }: { request: CareRequest }) {
  const { t } = useTranslation();
  if (!note) return null;
  return (
    <Card>
      <SectionHeading
        icon="clipboard-outline"
        title={t(state === 'completed' ? 'care.result' : 'care.note')}
      />
      {healthPercent !== null && (
        <Ring tone="green" progress={healthPercent / 100} label={t('care.health')}>
          <Text variant="hero">{`${healthPercent}%`}</Text>
          <Text variant="note" color="quiet" center>
            {t('care.health')}
          </Text>
        </Ring>
      )}
      <Text selectable>{note}</Text>
    </Card>
  );
}

export function CareRequestScreen({ route }: ScreenProps<'CareRequest'>) {
  const { t } = useTranslation();
  const { purchaseId } = route.params;
  return (
    <TrackedOrder<CareRequest> title={t('care.title')} kind="care" purchaseId={purchaseId}>
      {(request, purchase) => (
        <>
          <Outcome
            {...marks[request.state]}
            title={t(`care.states.${request.state}.title`)}
            message={t(`care.states.${request.state}.message`)}
          />
          <StaffNote request={request} />
          <Card>
            <SectionHeading
              icon="battery-half-outline"
              title={t(`care.services.${request.service}.title`)}
            />
            <FactRows facts={[{ label: t('care.packId.label'), value: request.packId }]} />
            {!!request.details && <Text>{request.details}</Text>}
            <StoredPhotos photoIds={request.photoIds} />
          </Card>
          <OrderTimeline purchase={purchase} />
          {driverMayCancel(request) && (
            <CancelOrder
              subject="care"
              purchaseId={purchaseId}
              message={t('care.cancel.message')}
            />
          )}
        </>
      )}
    </TrackedOrder>
  );
}
