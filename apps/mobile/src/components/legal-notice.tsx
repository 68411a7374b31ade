import { space } from '@urjapath/tokens';
import { useTranslation } from 'react-i18next';
import { useExternalLink } from '@/hooks/use-external-link';
import { Row, Stack } from './stack';
import { Tappable } from './tappable';
import { Text } from './text';

const LINK_NAMES = ['privacyPolicy', 'terms'] as const;

/** A short notice on the use of personal data, with links to the privacy policy and the terms. */
export function LegalNotice({ context }: { context: 'signIn' | 'checkout' | 'account' }) {
  const { t } = useTranslation();
  const openLink = useExternalLink();
  return (
    <Stack gap="none">
      <Text variant="note" color="quiet" center>
        {t(`legal.notices.${context}`)}
      </Text>
      <Row center wrap gap="none" style={{ columnGap: space.lg }}>
        {LINK_NAMES.map((name) => (
          <Tappable key={name} role="link" style={{ flexShrink: 1 }} onPress={() => openLink(name)}>
            <Text variant="note" color="green" bold center>
              {t(`legal.${name}`)}
            </Text>
          </Tappable>
        ))}
      </Row>
    </Stack>
  );
}
