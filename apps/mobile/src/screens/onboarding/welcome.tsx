import { useTranslation } from 'react-i18next';
import { Drawing } from '@/components/drawings/drawing';
import { Logo } from '@/components/logo';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useTheme } from '@/theme';

const promises = ['map', 'scan', 'pay'] as const;

/** A short screen leaves the pictures out, so that the choices show without scrolling. */
export function Welcome() {
  const { t } = useTranslation();
  const { compact } = useTheme();
  return (
    <Stack gap="xl" style={{ flexGrow: 1, justifyContent: 'center' }}>
      <Stack gap="sm" center>
        {!compact && <Logo size={64} />}
        <Text role="heading" variant={compact ? 'title' : 'hero'} center>
          {t('onboarding.title')}
        </Text>
        <Text color="quiet" center>
          {t('onboarding.subtitle')}
        </Text>
      </Stack>
      {!compact && (
        <Row top>
          {promises.map((name) => (
            <Stack key={name} gap="sm" center grow>
              <Drawing name={name} size={80} />
              <Text variant="note" center>
                {t(`onboarding.promises.${name}`)}
              </Text>
            </Stack>
          ))}
        </Row>
      )}
    </Stack>
  );
}
