import { distanceKm } from '@urjapath/domain/geo';
import {
  minutesToArrive,
  orderStatusOf,
  type CrewPosition,
  type OpenMobilityRequest,
} from '@urjapath/domain/mobility';
import { MINUTE } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { FeatureCard } from '@/components/feature-card';
import { IconLine } from '@/components/icon-line';
import { ItemRow } from '@/components/item-row';
import { formatHeadline } from '@/components/mobility/format';
import { OrderStatusPill } from '@/components/order-status-pill';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useNow } from '@/hooks/use-now';
import { useOrderDeadline } from '@/hooks/use-order-progress';
import { formatAge, formatDistance, formatDuration, formatTimer } from '@/i18n';
import { CallCrewButton } from './call-crew-button';

interface Props {
  request: OpenMobilityRequest;
  crewPosition: CrewPosition | null;
}

export function StatusCard({ request, crewPosition }: Props) {
  const { t } = useTranslation();
  const remainingMs = useOrderDeadline(request.id, request.dueAt);
  const { crewId, mode, status, supportVehicle } = request;
  const isCrewComing = mode === 'on_call' && (status === 'assigned' || status === 'en_route');
  return (
    <FeatureCard>
      <Row spread wrap>
        <Text role="heading" aria-level={2} aria-live="polite" variant="section">
          {formatHeadline(request)}
        </Text>
        <OrderStatusPill status={orderStatusOf(request)} />
      </Row>
      {status === 'requested' && (
        <Figure value={formatTimer(remainingMs)} label={t('mobility.tracking.refundCountdown')} />
      )}
      {isCrewComing && crewPosition && <ArrivalEstimate request={request} crew={crewPosition} />}
      {supportVehicle && (
        <ItemRow
          icon="bus-outline"
          tone="blue"
          title={supportVehicle.id}
          detail={supportVehicle.label}
        />
      )}
      {crewId !== null && <CallCrewButton purchaseId={request.id} crewId={crewId} />}
    </FeatureCard>
  );
}

function ArrivalEstimate({ request, crew }: { request: OpenMobilityRequest; crew: CrewPosition }) {
  const { t } = useTranslation();
  const now = useNow();
  const minutes = minutesToArrive(crew, request, now);
  return (
    <>
      {minutes === null ? (
        <IconLine
          icon="warning-outline"
          color="amber"
          text={t('mobility.tracking.positionStale')}
        />
      ) : (
        <Figure value={formatDuration(minutes * MINUTE)} label={t('mobility.tracking.arrivesIn')} />
      )}
      <IconLine
        icon="navigate-outline"
        text={t('mobility.tracking.crewDistance', {
          distance: formatDistance(distanceKm(crew, request)),
          age: formatAge(crew.at, now),
        })}
      />
    </>
  );
}

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <Stack gap="none" role="group" aria-label={label}>
      <Text variant="figure">{value}</Text>
      <Text color="quiet">{label}</Text>
    </Stack>
  );
}
