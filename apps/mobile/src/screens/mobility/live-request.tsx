import { listJobSteps, orderStatusOf, type OpenMobilityRequest } from '@urjapath/domain/mobility';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { FactRows } from '@/components/fact-rows';
import { FleetRefundLine } from '@/components/fleet-refund-line';
import { HelplineButton } from '@/components/helpline-button';
import { InlineMap } from '@/components/inline-map';
import { createJobMarkers, formatQuantity } from '@/components/mobility/format';
import { Note } from '@/components/note';
import { NavigateButton } from '@/components/station/navigate-button';
import { Timeline, type TimelineStep } from '@/components/timeline';
import { vehicleName } from '@/components/vehicle-words';
import { useCrewPosition } from '@/hooks/use-mobility';
import { usePurchase } from '@/hooks/use-purchase';
import { formatTime } from '@/i18n';
import { StatusCard } from './status-card';

export function LiveRequest({ request }: { request: OpenMobilityRequest }) {
  const { t } = useTranslation();
  const crewPosition = useCrewPosition(request);
  const { hub, mode, status } = request;
  const isWaiting = status !== 'charging';
  return (
    <>
      {request.overdue && isWaiting && (
        <Note tone="amber" message={t('mobility.tracking.overdue')} />
      )}
      {request.handedBack && status === 'requested' && (
        <Note tone="amber" message={t('mobility.tracking.handedBack')} />
      )}
      <StatusCard request={request} crewPosition={crewPosition} />
      <FleetRefundLine purchaseId={request.id} />
      {mode === 'on_spot' && isWaiting && (
        <Note title={t('mobility.tracking.goToHub', { hub: hub.name })} message={hub.address}>
          <NavigateButton to={hub} kind="outline" small />
        </Note>
      )}
      <InlineMap
        label={t('mobility.tracking.map')}
        markers={createJobMarkers(request, crewPosition)}
      />
      <RequestTimeline request={request} />
      <Card>
        <FactRows
          facts={[
            { label: t('receipt.vehicle'), value: vehicleName(request.vehicle) },
            { label: t('mobility.facts.ordered'), value: formatQuantity(request.help) },
            { label: t('mobility.facts.landmark'), value: request.landmark },
          ]}
        />
      </Card>
      <HelplineButton operatorId={request.operatorId} />
    </>
  );
}

function RequestTimeline({ request }: { request: OpenMobilityRequest }) {
  const { t } = useTranslation();
  const history = usePurchase(request.id).data?.timeline ?? [];
  const statuses = listJobSteps(request.mode);
  const currentIndex = statuses.indexOf(request.status);

  const steps = statuses.map((jobStatus, index): TimelineStep => {
    const status = orderStatusOf({ status: jobStatus, help: request.help });
    const title = t(`purchase.statuses.${status}`);
    if (index > currentIndex) return { title, state: 'ahead' };
    const entry = history.filter((past) => past.status === status).at(-1);
    const state = index === currentIndex ? 'current' : 'done';
    return { title, state, detail: entry && formatTime(entry.at) };
  });
  return (
    <Card>
      <Timeline steps={steps} />
    </Card>
  );
}
