import { formatPhone } from '@urjapath/domain/input';
import { isWorking, type JobContact, type MobilityRequest } from '@urjapath/domain/mobility';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/call-button';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { FactRows } from '@/components/fact-rows';
import { InlineMap } from '@/components/inline-map';
import { Note } from '@/components/note';
import { Row } from '@/components/stack';
import { vehicleName } from '@/components/vehicle-words';
import { useLiveDoc } from '@/hooks/use-live';
import { useLocation } from '@/hooks/use-location';
import { createJobMarkers } from '../mobility/format';
import { NavigateButton } from '../station/navigate-button';
import { JobSummary } from './job-card';
import { ReleaseButton } from './release-button';

/** The body of Job Detail for a job that is on offer or in progress. */
export function JobDetails({ job }: { job: MobilityRequest }) {
  const { t } = useTranslation();
  const { position, trackingFailed } = useLocation();
  const isAccepted = isWorking(job);
  const hasStarted = job.status === 'charging';
  const { data: contact } = useLiveDoc<JobContact>(isAccepted ? `jobContacts/${job.id}` : null);
  const destination = { lat: job.lat, lng: job.lng, name: job.vehicle.plate };
  return (
    <>
      {isAccepted && trackingFailed && <Note tone="red" message={t('crew.location.startFailed')} />}
      <Card>
        <JobSummary job={job} crewPosition={hasStarted ? null : position} />
        <Divider />
        <FactRows
          facts={[
            { label: t('receipt.vehicle'), value: vehicleName(job.vehicle) },
            { label: t('mobility.facts.landmark'), value: job.landmark },
            { label: t('mobility.facts.supportVehicle'), value: job.supportVehicle?.id },
          ]}
        />
        {isAccepted && (
          <Row wrap>
            {contact && (
              <CallButton grow number={formatPhone(contact.phone)} label={t('crew.job.call')} />
            )}
            {!hasStarted && <NavigateButton to={destination} kind="outline" small grow />}
          </Row>
        )}
      </Card>
      {!hasStarted && (
        <InlineMap label={t('crew.job.map')} markers={createJobMarkers(job, position)} />
      )}
      {isAccepted && (
        <Row wrap>
          {!hasStarted && <ReleaseButton jobId={job.id} action="handBack" />}
          <ReleaseButton jobId={job.id} action="fail" />
        </Row>
      )}
    </>
  );
}
