import { useTranslation } from 'react-i18next';
import type { ListFilterState } from '@/hooks/use-list-filter';
import { Field } from './field';

/** The search field of a list. It draws nothing while the list is short. */
export function ListFilter({ filter }: { filter: ListFilterState<unknown> }) {
  const { t } = useTranslation();
  if (!filter.isAvailable) return null;
  return (
    <Field
      icon="search-outline"
      label={t('components.filter.label')}
      hint={filter.matches.length === 0 ? t('components.filter.noMatch') : undefined}
      value={filter.text}
      onChangeText={filter.setText}
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
