import type { CrewStep } from '@urjapath/domain/mobility';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { useAction } from '@/hooks/use-action';
import { describeFailure } from '@/i18n';
import { useStepCooldown } from './use-step-cooldown';

/** Takes back the job's current `step`. Mounted anew for each step. */
export function UndoStepButton({ jobId, step }: { jobId: string; step: CrewStep }) {
  const { t } = useTranslation();
  const { run, busy, error } = useAction('crew.undoStep');
  const isCoolingDown = useStepCooldown();
  return (
    <>
      <Button
        kind="link"
        icon="arrow-undo-outline"
        label={t('crew.job.undo', { step: t(`crew.job.steps.${step}`) })}
        busy={busy}
        disabled={isCoolingDown}
        onPress={() => void run({ purchaseId: jobId, step })}
      />
      {error && <Note tone="red" message={describeFailure(error)} />}
    </>
  );
}
