import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { palettes, type Tone } from '@urjapath/tokens';
import { useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Stack } from './stack';
import { Text } from './text';

interface MarkProps {
  tone: Tone;
  /** Leave out for a spinner. */
  icon?: IconName;
}

function OutcomeMark({ tone, icon }: MarkProps) {
  const { t } = useTranslation();
  const { tones, radius, compact } = useTheme();
  const disc = (size: number, backgroundColor: string) => {
    const width = compact ? size * 0.75 : size;
    return { width, height: width, borderRadius: radius.pill, backgroundColor };
  };
  return (
    <Stack center style={disc(104, tones[tone].wash)}>
      {icon ? (
        // The light scheme's inks are deep enough for a white symbol in both schemes.
        <Stack center style={disc(72, palettes.light.tones[tone].ink)}>
          <Icon name={icon} size={compact ? 28 : 36} color="white" />
        </Stack>
      ) : (
        <ActivityIndicator
          aria-label={t('components.loading')}
          size="large"
          color={tones[tone].ink}
        />
      )}
    </Stack>
  );
}

/** How something turned out, or that it is still under way: a mark, a headline and a sentence. */
export function Outcome({
  title,
  message,
  ...mark
}: MarkProps & { title: string; message?: string }) {
  const { compact } = useTheme();
  return (
    <Stack center gap={compact ? 'sm' : 'lg'}>
      <OutcomeMark {...mark} />
      <Stack gap="xs" aria-live="polite" style={{ alignSelf: 'stretch' }}>
        <Text role="heading" aria-level={2} variant={compact ? 'section' : 'title'} center>
          {title}
        </Text>
        {!!message && (
          <Text center color="quiet">
            {message}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
