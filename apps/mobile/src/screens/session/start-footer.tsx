import type { Session } from '@urjapath/domain/charging';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { Note } from '@/components/note';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { describeFailure } from '@/i18n';

/** For a start that waits for the driver, to confirm it or to plug in. */
export function StartFooter({ session }: { session: Session }) {
  const { t } = useTranslation();
  const online = useOnline();
  const confirm = useAction('charge.confirmStart');
  const cancel = useAction('charge.stop');
  const input = { purchaseId: session.id };
  const error = confirm.error ?? cancel.error;
  return (
    <Footer reason={online ? null : t('components.needsConnection')}>
      {error && <Note tone="red" message={describeFailure(error)} />}
      {session.status === 'awaiting_confirmation' && (
        <Button
          icon="flash-outline"
          label={t('session.confirm.start')}
          busy={confirm.busy}
          disabled={!online || cancel.busy}
          onPress={() => void confirm.run(input)}
        />
      )}
      <Button
        kind="outline"
        label={t('session.cancelStart')}
        busy={cancel.busy}
        disabled={!online || confirm.busy}
        onPress={() => void cancel.run(input)}
      />
    </Footer>
  );
}
