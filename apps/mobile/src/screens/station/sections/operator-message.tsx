import { textIn } from '@urjapath/domain/languages';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/note';
import { useLanguage } from '@/hooks/use-language';
import type { SectionProps } from './props';

export function OperatorMessage({ operator }: SectionProps) {
  const { t } = useTranslation();
  const [language] = useLanguage();
  if (!operator?.message) return null;
  return (
    <Note
      icon="megaphone-outline"
      title={t('station.messageFrom', { operator: operator.name })}
      message={textIn(language, operator.message)}
    />
  );
}
