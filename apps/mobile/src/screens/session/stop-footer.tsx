import type { Session } from '@urjapath/domain/charging';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { Note } from '@/components/note';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { describeFailure } from '@/i18n';

export function StopFooter({ session }: { session: Session }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { run, busy, error } = useAction('charge.stop');
  const stopping = session.status === 'stopping';
  const consequence = t(stopping ? 'session.stopAsked' : 'session.stopConsequence');
  return (
    <Footer reason={online ? consequence : t('components.needsConnection')}>
      {error && !stopping && <Note tone="red" message={describeFailure(error)} />}
      <Button
        kind="danger"
        icon="stop-circle-outline"
        label={t(stopping ? 'session.bar.stopping' : 'session.stop')}
        busy={busy}
        disabled={stopping || !online}
        onPress={() => void run({ purchaseId: session.id })}
      />
    </Footer>
  );
}
