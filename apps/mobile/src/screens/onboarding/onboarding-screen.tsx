import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChoiceRow } from '@/components/choice-row';
import { Footer } from '@/components/footer';
import { Page } from '@/components/page';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useSetting } from '@/hooks/use-setting';
import type { RouteName } from '@/types/navigation';
import { LanguageChips } from './language-chips';
import { LocationRequest } from './location-request';
import { Welcome } from './welcome';

const modeChoices = [
  { value: 'electric', icon: 'flash-outline' },
  { value: 'fuel', icon: 'water-outline' },
] as const;

/** `onDone` leads to the map, or to the named screen over it. */
export function OnboardingScreen({ onDone }: { onDone: (opening?: RouteName) => void }) {
  const { t } = useTranslation();
  const [mode, setMode] = useSetting('mode');

  return (
    <Page
      footer={
        <Footer>
          <Button label={t('onboarding.continueAsGuest')} onPress={() => onDone()} />
          <Button kind="outline" label={t('signIn.title')} onPress={() => onDone('SignIn')} />
        </Footer>
      }
    >
      <Stack gap="sm" style={{ flexGrow: 1 }}>
        <LanguageChips />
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
    </Page>
  );
}
