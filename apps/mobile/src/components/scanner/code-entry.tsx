import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Drawing } from '@/components/drawings/drawing';
import { Field } from '@/components/field';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useTheme } from '@/theme';
import type { CameraState } from './use-camera-access';

interface Props {
  label: string;
  camera: CameraState;
  value: string;
  onChange: (text: string) => void;
  onSubmit: (text: string) => void;
  onUseCamera: () => void;
}

/** The way in without a camera: type the printed code, or paste it. */
export function CodeEntry({ label, camera, value, onChange, onSubmit, onUseCamera }: Props) {
  const { t } = useTranslation();
  const { compact } = useTheme();
  const [nothingToPaste, setNothingToPaste] = useState(false);
  const state = camera === 'asking' ? 'ready' : camera;

  function change(text: string) {
    setNothingToPaste(false);
    onChange(text);
  }

  async function paste() {
    const text = (await getStringAsync().catch(() => '')).trim();
    if (text === '') return setNothingToPaste(true);
    change(text);
    onSubmit(text);
  }

  return (
    <>
      <Stack center gap="sm">
        {!compact && <Drawing name="scan" size={120} />}
        <Text role="heading" aria-level={2} variant={compact ? 'section' : 'title'} center>
          {t(`scanner.camera.${state}.title`)}
        </Text>
        <Text center color="quiet">
          {t('scanner.whereIsCode')}
        </Text>
      </Stack>
      <Field
        label={label}
        icon="qr-code-outline"
        value={value}
        onChangeText={change}
        onSubmitEditing={() => onSubmit(value)}
        error={nothingToPaste ? t('scanner.nothingToPaste') : undefined}
        autoFocus={state === 'ready'}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        trailing={<Button kind="link" label={t('scanner.paste')} onPress={() => void paste()} />}
      />
      <Button
        kind="outline"
        small
        icon="camera-outline"
        label={t(`scanner.camera.${state}.action`)}
        onPress={onUseCamera}
      />
    </>
  );
}
