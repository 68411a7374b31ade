import { languages } from '@urjapath/domain/languages';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/choice-row';
import { Sheet } from '@/components/sheet';
import { Stack } from '@/components/stack';
import { useLanguage } from '@/hooks/use-language';
import { deviceLanguage, languageNames } from '@/i18n/languages';

export function LanguageSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const [current, choose] = useLanguage();
  const suggested = deviceLanguage();
  return (
    <Sheet open={open} title={t('language.title')} onClose={onClose}>
      <Stack gap="sm" role="radiogroup" aria-label={t('language.title')}>
        {languages.map((language) => (
          <ChoiceRow
            key={language}
            language={language}
            title={languageNames[language]}
            detail={language === suggested ? t('language.suggested') : undefined}
            selected={language === current}
            onPress={() => {
              choose(language);
              onClose();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
