import { useNavigation } from '@react-navigation/native';
import { crewFailures, type CrewFailure } from '@urjapath/domain/mobility';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChoiceRow } from '@/components/choice-row';
import { Stack } from '@/components/stack';
import { TaskSheet } from '@/components/task-sheet';
import { useAction } from '@/hooks/use-action';

interface Props {
  jobId: string;
  /** `handBack` offers the job to the other crew. `fail` ends it with a full refund. */
  action: 'handBack' | 'fail';
}

/** Gives up a job after asking for the reason. */
export function ReleaseButton({ jobId, action }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const release = useAction(`crew.${action}`);
  const [isOpen, setIsOpen] = useState(false);
  const [failure, setFailure] = useState<CrewFailure | null>(null);

  async function releaseJob() {
    if (!failure) return;
    const outcome = await release.run({ purchaseId: jobId, failure });
    if ('result' in outcome && action === 'handBack') navigation.goBack();
  }

  return (
    <>
      <Button
        kind={action === 'fail' ? 'dangerOutline' : 'outline'}
        small
        grow
        label={t(`crew.release.${action}.action`)}
        onPress={() => setIsOpen(true)}
      />
      <TaskSheet
        open={isOpen}
        task={release}
        title={t(`crew.release.${action}.title`)}
        message={t(`crew.release.${action}.message`)}
        confirm={{
          kind: 'danger',
          label: t(`crew.release.${action}.confirm`),
          disabled: !failure,
          onPress: () => void releaseJob(),
        }}
        onClose={() => setIsOpen(false)}
      >
        <Stack gap="sm" role="radiogroup" aria-label={t('crew.release.reason')}>
          {crewFailures.map((reason) => (
            <ChoiceRow
              key={reason}
              title={t(`crew.release.reasons.${reason}`)}
              selected={reason === failure}
              onPress={() => setFailure(reason)}
            />
          ))}
        </Stack>
      </TaskSheet>
    </>
  );
}
