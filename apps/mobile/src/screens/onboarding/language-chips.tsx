import { languages } from '@urjapath/domain/languages';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chips';
import { Row } from '@/components/stack';
import { useLanguage } from '@/hooks/use-language';
import { languageNames } from '@/i18n/languages';

/** Shows every language at once, for a driver who cannot read the current one. */
export function LanguageChips() {
  const { t } = useTranslation();
  const [currentLanguage, setLanguage] = useLanguage();
  return (
    <Row wrap center role="radiogroup" aria-label={t('language.title')} style={{ rowGap: 0 }}>
      {languages.map((language) => (
        <Chip
          key={language}
          exclusive
          language={language}
          label={languageNames[language]}
          selected={language === currentLanguage}
          onPress={() => setLanguage(language)}
        />
      ))}
    </Row>
  );
}
