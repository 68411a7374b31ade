import { gstinStateCode, parseGstin } from '@urjapath/domain/input';
import type { BillingDetails } from '@urjapath/domain/invoices';
import { useEffect } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/form-field';
import { StateField } from '@/components/state-field';

/** For a form whose resolver is `typedBilling`. */
export function BillingFields({
  control,
}: {
  control: Control<BillingDetails, unknown, BillingDetails>;
}) {
  const { t } = useTranslation();
  const { onChange: setStateCode } = useController({ control, name: 'stateCode' }).field;

  // The first two digits of a GSTIN are its state code.
  const gstin = parseGstin(useWatch({ control, name: 'gstin' }) ?? '');
  useEffect(() => {
    if (gstin) setStateCode(gstinStateCode(gstin));
  }, [gstin, setStateCode]);

  return (
    <>
      <FormField
        control={control}
        name="gstin"
        label={t('billing.gstin.label')}
        invalid={t('billing.gstin.invalid')}
        hint={t('billing.gstin.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="name"
        label={t('billing.name.label')}
        invalid={t('billing.name.invalid')}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="address"
        label={t('billing.address.label')}
        invalid={t('billing.address.invalid')}
        autoCapitalize="words"
        autoComplete="street-address"
        multiline
      />
      <StateField control={control} name="stateCode" invalid={t('billing.stateInvalid')} />
    </>
  );
}
