import { zodResolver } from '@hookform/resolvers/zod';
import { gstinStateCode, parseGstin } from '@urjapath/domain/input';
import { typedBilling, type BillingDetails } from '@urjapath/domain/invoices';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAction } from '@/hooks/use-action';

const resolver = zodResolver(typedBilling);

function toFormValues(details: BillingDetails | null) {
  return { name: '', address: '', stateCode: '', ...details, gstin: details?.gstin ?? '' };
}

/** `onSaved` receives null after the details are removed. */
export function useBillingForm(
  storedDetails: BillingDetails | null,
  onSaved: (details: BillingDetails | null) => void,
) {
  const saveTask = useAction('billing.save', { refreshes: ['billing.get'] });
  const { control, handleSubmit, reset, setValue, formState } = useForm({
    defaultValues: toFormValues(storedDetails),
    resolver,
  });

  // The first two digits of a GSTIN are its state code.
  const gstin = parseGstin(useWatch({ control, name: 'gstin' }) ?? '');
  useEffect(() => {
    if (gstin) setValue('stateCode', gstinStateCode(gstin), { shouldValidate: true });
  }, [gstin, setValue]);

  async function saveDetails(details: BillingDetails | null) {
    const outcome = await saveTask.run({ details });
    if ('error' in outcome) return;
    reset(toFormValues(details));
    onSaved(details);
  }

  return {
    control,
    saveTask,
    isDirty: formState.isDirty,
    submitForm: () => void handleSubmit(saveDetails)(),
    removeDetails: () => void saveDetails(null),
  };
}
