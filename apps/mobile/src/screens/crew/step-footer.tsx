import { nextCrewStep, type CrewStep, type MobilityRequest } from '@urjapath/domain/mobility';
import { useTranslation } from 'react-i18next';
import { TaskFooter } from '@/components/task-footer';
import { useAction } from '@/hooks/use-action';
import { useLocation } from '@/hooks/use-location';
import { useToast } from '@/hooks/use-toast';
import { useStepCooldown } from './use-step-cooldown';

/** The job's next step, from Accept to Start. */
export function StepFooter({ job }: { job: MobilityRequest }) {
  const step = nextCrewStep(job);
  return step ? (
    <AdvanceFooter key={step} job={job} step={step} />
  ) : (
    <AcceptFooter jobId={job.id} />
  );
}

function AcceptFooter({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const location = useLocation();
  const { run, busy, error } = useAction('crew.accept');

  async function acceptJob() {
    const position = location.position ?? (await location.locate());
    if (position) await run({ purchaseId: jobId, position });
    else toast({ tone: 'amber', message: t('crew.location.notFound') });
  }

  return (
    <TaskFooter
      label={t('crew.job.accept')}
      hint={t('crew.location.willShare')}
      task={{ busy: busy || (location.locating && !location.position), error }}
      onPress={() => void acceptJob()}
    />
  );
}

/** Mounted anew for each step. */
function AdvanceFooter({ job, step }: { job: MobilityRequest; step: CrewStep }) {
  const { t } = useTranslation();
  const { run, busy, error } = useAction('crew.advance');
  const isCoolingDown = useStepCooldown();
  return (
    <TaskFooter
      label={t(`crew.job.steps.${step}`)}
      hint={t('crew.location.sharing')}
      task={{ busy: busy || isCoolingDown, error }}
      onPress={() => void run({ purchaseId: job.id, to: step })}
    />
  );
}
