import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { Page } from '@/components/page';
import { useOnline } from '@/hooks/use-online';
import { useScanGate, type CodeHandler } from '@/hooks/use-scan-gate';
import { ThemeScope } from '@/theme';
import { CodeEntry } from './code-entry';
import { NfcButton } from './nfc-button';
import { useCameraAccess } from './use-camera-access';
import { Viewfinder } from './viewfinder';

interface Props {
  title: string;
  /** What to point the camera at. */
  hint: string;
  /** Names the field in which the code can be typed. */
  label: string;
  /** Hears one code at a time. Return a promise, and the scanner shows that it is working. */
  onCode: CodeHandler;
  /** Set while a sheet shows what the last code led to. */
  paused?: boolean;
}

/** A whole page, always dark, that reads a code by camera, keyboard, clipboard or NFC. */
export function CodeScanner({ title, hint, label, onCode, paused = false }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const focused = useIsFocused();
  const camera = useCameraAccess();
  const { report, working } = useScanGate(onCode, paused || !focused);
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [typed, setTyped] = useState('');
  const typing = prefersTyping || (camera.state !== 'ready' && camera.state !== 'asking');

  const submit = (text: string) => void report(text.trim(), 'typed');
  function backToCamera() {
    setPrefersTyping(false);
    camera.retry();
  }

  const footer = (
    <Footer reason={online ? null : t('components.needsConnection')}>
      <NfcButton onCode={(code) => void report(code, 'nfc')} />
      {typing ? (
        <Button
          label={t('scanner.submit')}
          busy={working}
          disabled={!online || typed.trim() === ''}
          onPress={() => submit(typed)}
        />
      ) : (
        <Button
          kind="outline"
          icon="keypad-outline"
          label={t('scanner.type')}
          onPress={() => setPrefersTyping(true)}
        />
      )}
    </Footer>
  );
  return (
    <ThemeScope scheme="dark">
      {focused && <StatusBar style="light" />}
      <Page title={title} scroll={typing} footer={footer}>
        {typing ? (
          <CodeEntry
            label={label}
            camera={camera.state}
            value={typed}
            onChange={setTyped}
            onSubmit={submit}
            onUseCamera={backToCamera}
          />
        ) : (
          <Viewfinder
            hint={hint}
            allowed={camera.state === 'ready'}
            working={working}
            onCode={(code) => void report(code, 'camera')}
            onBroken={camera.markBroken}
          />
        )}
      </Page>
    </ThemeScope>
  );
}
