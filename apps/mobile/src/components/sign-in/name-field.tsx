import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/form-field';
import type { NameForm } from '@/hooks/use-name-form';

export function NameField({ form, onSubmit }: { form: NameForm; onSubmit: () => void }) {
  const { t } = useTranslation();
  return (
    <FormField
      control={form.control}
      name="name"
      label={t('profile.name')}
      invalid={t('profile.nameInvalid')}
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      onSubmitEditing={onSubmit}
    />
  );
}
