import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Chip } from '@/components/chips';
import { ChoiceRow } from '@/components/choice-row';
import { Footer } from '@/components/footer';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';
import { languageNames } from '@/i18n/languages';
import { BarePage } from '@/launch/bare-page';
import type { RouteName } from '@/navigation/types';
import { LanguageSheet } from './language-sheet';
import { LocationRequest } from './location-request';
import { Welcome } from './welcome';

const modeChoices = [
  { value: 'electric', icon: 'flash-outline' },
  { value: 'fuel', icon: 'water-outline' },
] as const;

/** `onDone` leads to the map, or to the named screen over it. */
export function OnboardingScreen({ onDone }: { onDone: (opening?: RouteName) => void }) {
  const { t } = useTranslation();
  const [language] = useLanguage();
  const [mode, setMode] = useSetting('mode');
  const [choosingLanguage, setChoosingLanguage] = useState(false);

  return (
    <BarePage
      footer={
        <Footer>
          <Button label={t('onboarding.continueAsGuest')} onPress={() => onDone()} />
          <Button kind="outline" label={t('signIn.title')} onPress={() => onDone('SignIn')} />
        </Footer>
      }
    >
      <Stack gap="none" style={{ flexGrow: 1 }}>
        <Row style={{ justifyContent: 'flex-end' }}>
          <Chip
            icon="language-outline"
            label={languageNames[language]}
            onPress={() => setChoosingLanguage(true)}
          />
        </Row>
        <Welcome />
      </Stack>
      <Stack gap="sm" role="radiogroup" aria-label={t('onboarding.modeQuestion')}>
        <Text bold>{t('onboarding.modeQuestion')}</Text>
        {modeChoices.map(({ value, icon }) => (
          <ChoiceRow
            key={value}
            icon={icon}
            title={t(`modes.${value}`)}
            detail={t(`onboarding.modeDetail.${value}`)}
            selected={mode === value}
            onPress={() => setMode(value)}
          />
        ))}
      </Stack>
      <LocationRequest />
      <LanguageSheet open={choosingLanguage} onClose={() => setChoosingLanguage(false)} />
    </BarePage>
  );
}
