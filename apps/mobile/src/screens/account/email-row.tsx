import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ItemRow } from '@/components/item-row';
import { Note } from '@/components/note';
import { Row, Stack } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { describeFailure } from '@/i18n';
import { useEmailVerification } from './use-email-verification';

export function EmailRow({ email }: { email: string }) {
  const { t } = useTranslation();
  const { isVerified, isLinkSent, task, sendLink } = useEmailVerification();
  return (
    <Stack gap="sm">
      <ItemRow icon="mail-outline" tone="blue" title={t('signIn.email.label')} detail={email} />
      {isVerified && (
        <Row>
          <StatusPill tone="green" icon="checkmark" label={t('profile.verified')} />
        </Row>
      )}
      {!isVerified && (
        <Note
          tone={isLinkSent ? 'green' : 'amber'}
          message={
            isLinkSent ? t('profile.password.sent', { email }) : t('profile.email.unverified')
          }
        >
          <Button
            kind="outline"
            small
            label={t('profile.email.sendLink')}
            busy={task.busy}
            onPress={() => void sendLink()}
          />
        </Note>
      )}
      {!isVerified && task.error && <Note tone="red" message={describeFailure(task.error)} />}
    </Stack>
  );
}
