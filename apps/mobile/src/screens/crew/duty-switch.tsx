import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Note } from '@/components/note';
import { SwitchRow } from '@/components/switch-row';
import { useAction } from '@/hooks/use-action';
import { describeFailure } from '@/i18n';

export function DutySwitch({ isOnDuty }: { isOnDuty: boolean }) {
  const { t } = useTranslation();
  const { run, busy, error } = useAction('crew.setDuty');
  return (
    <Card>
      <SwitchRow
        icon="radio-outline"
        tone={isOnDuty ? 'green' : 'grey'}
        title={t('crew.duty.title')}
        detail={isOnDuty ? t('crew.duty.on') : undefined}
        value={isOnDuty}
        disabled={busy}
        onChange={(onDuty) => void run({ onDuty })}
      />
      {error && <Note tone="red" message={describeFailure(error)} />}
    </Card>
  );
}
