import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/form-field';
import { StateField } from '@/components/state-field';
import type { AddressControl } from './use-address-form';

const fields = [
  { name: 'name', autoComplete: 'name', autoCapitalize: 'words' },
  { name: 'phone', autoComplete: 'tel', inputMode: 'tel' },
  { name: 'street', autoComplete: 'street-address', autoCapitalize: 'words' },
  { name: 'landmark' },
  { name: 'city', autoCapitalize: 'words' },
  { name: 'pinCode', autoComplete: 'postal-code', inputMode: 'numeric' },
] as const;

export function AddressFields({ control }: { control: AddressControl }) {
  const { t } = useTranslation();
  return (
    <>
      {fields.map((field) => (
        <FormField
          key={field.name}
          control={control}
          label={t(`shop.address.${field.name}.label`)}
          invalid={t(`shop.address.${field.name}.invalid`)}
          {...field}
        />
      ))}
      <StateField control={control} name="stateCode" invalid={t('shop.address.state.invalid')} />
    </>
  );
}
