import { typedBilling, type BillingDetails } from '@urjapath/domain/invoices';
import { useForm } from 'react-hook-form';
import { useAction } from '@/hooks/use-action';
import { createSchemaResolver } from '@/utils/schema-resolver';

const resolver = createSchemaResolver(typedBilling);

function toFormValues(details: BillingDetails | null) {
  return { name: '', address: '', stateCode: '', ...details, gstin: details?.gstin ?? '' };
}

/** `onSaved` receives null after the details are removed. */
export function useBillingForm(
  storedDetails: BillingDetails | null,
  onSaved: (details: BillingDetails | null) => void,
) {
  const saveTask = useAction('billing.save', { refreshes: ['billing.get'] });
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: toFormValues(storedDetails),
    resolver,
  });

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
