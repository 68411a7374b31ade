import type { Session } from '@urjapath/domain/charging';
import { useTranslation } from 'react-i18next';
import { Centered } from '@/components/centered';
import { Note } from '@/components/note';
import { Outcome } from '@/components/outcome';
import { formatTimer, sentence } from '@/i18n';

export function ConfirmStart({ session, left }: { session: Session; left: number }) {
  const { t } = useTranslation();
  return (
    <Centered>
      <Outcome
        tone="blue"
        icon="flash"
        title={t('session.confirm.title')}
        message={t('session.confirm.message', { charger: session.connector.label })}
      />
      <Note
        tone="green"
        icon="shield-checkmark-outline"
        message={sentence('session.confirm.promise', {
          paidPaise: session.prepaidPaise,
          timer: formatTimer(left),
        })}
      />
    </Centered>
  );
}
