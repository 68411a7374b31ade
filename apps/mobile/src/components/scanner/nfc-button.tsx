import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { useAdapters } from '@/hooks/use-adapters';

type Stage = 'idle' | 'waiting' | 'off' | 'empty' | 'failed';

/** Reads a code from an NFC tag. Draws nothing on a phone without NFC. */
export function NfcButton({ onCode }: { onCode: (code: string) => void }) {
  const { t } = useTranslation();
  const { nfc } = useAdapters();
  const [present, setPresent] = useState(false);
  const [stage, setStage] = useState<Stage>('idle');
  useEffect(() => {
    nfc.isPresent().then(setPresent, () => setPresent(false));
    return () => void nfc.cancel();
  }, [nfc]);

  async function read() {
    setStage('waiting');
    const reading = await nfc.read(t('scanner.nfc.waiting'));
    setStage(reading.status === 'read' || reading.status === 'cancelled' ? 'idle' : reading.status);
    if (reading.status === 'read') onCode(reading.text.trim());
  }

  if (!present) return null;
  const waiting = stage === 'waiting';
  return (
    <>
      {stage !== 'idle' && (
        <Note
          tone={waiting ? 'blue' : 'amber'}
          icon="radio-outline"
          message={t(`scanner.nfc.${stage}`)}
        >
          {stage === 'off' && (
            <Button
              kind="link"
              label={t('scanner.camera.blocked.action')}
              onPress={() => void nfc.openSettings()}
            />
          )}
        </Note>
      )}
      <Button
        kind="outline"
        icon="radio-outline"
        label={t(waiting ? 'scanner.nfc.cancel' : 'scanner.nfc.action')}
        onPress={() => void (waiting ? nfc.cancel() : read())}
      />
    </>
  );
}
