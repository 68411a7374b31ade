import { formatPhone } from '@urjapath/domain/input';
import { crewSteps, isWorking, type MobilityRequest } from '@urjapath/domain/mobility';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/call-button';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { FactRows } from '@/components/fact-rows';
import { InlineMap } from '@/components/inline-map';
import { createJobMarkers } from '@/components/mobility/format';
import { Note } from '@/components/note';
import { Row } from '@/components/stack';
import { NavigateButton } from '@/components/station/navigate-button';
import { vehicleName } from '@/components/vehicle-words';
import { useLocation } from '@/hooks/use-location';
import { JobSummary } from './job-card';
import { ReleaseButton } from './release-button';
import { UndoStepButton } from './undo-step-button';
import { useJobContact } from './use-crew';

/** The body of Job Detail for a job that is on offer or in progress. */
export function JobDetails({ job }: { job: MobilityRequest }) {
  const { t } = useTranslation();
  const { position, trackingFailed } = useLocation();
  const isAccepted = isWorking(job);
  const hasStarted = job.status === 'charging';
  const { data: contact } = useJobContact(isAccepted ? job.id : null);
  const currentStep = crewSteps.find((step) => step === job.status);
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
        {currentStep && <UndoStepButton key={currentStep} jobId={job.id} step={currentStep} />}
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
