import { parseName, parsePhone } from '@urjapath/domain/input';
import type { Customer, CustomerField, PaymentMethod } from '@urjapath/domain/purchases';
import { providerChoice, type PayChoice } from '@urjapath/domain/requests';
import { useState } from 'react';
import { useForm, type FieldErrors, type Resolver } from 'react-hook-form';
import { useRequest } from './use-request';
import { useSetting } from './use-setting';
import { useUser } from './use-user';

type Typed = Record<CustomerField, string>;

const readers: Record<CustomerField, (text: string) => string | null | undefined> = {
  name: parseName,
  phone: parsePhone,
  email: (text) => providerChoice.shape.customer.safeParse({ email: text.trim() }).data?.email,
};

/** A provider is told only the details that it requires. */
function customerWith(fields: CustomerField[]): Resolver<Typed, unknown, Customer> {
  return (typed) => {
    const values: Customer = {};
    const errors: FieldErrors<Typed> = {};
    for (const field of fields) {
      const value = readers[field](typed[field]);
      if (value) values[field] = value;
      else errors[field] = { type: 'validate' };
    }
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
  };
}

/** How the driver will pay. Hand it to `ProviderChoice` and `PayFooter`. */
export function usePayChoice(method?: PaymentMethod) {
  const user = useUser();
  const providers = useRequest('purchase.providers', { method });
  const [lastId] = useSetting('lastProviderId');
  const [chosenId, choose] = useState(lastId);
  const provider = providers.data?.find(({ id }) => id === chosenId) ?? providers.data?.[0];
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '', phone: user?.phone ?? '', email: user?.email ?? '' },
    resolver: customerWith(provider?.requiredCustomerFields ?? []),
  });

  return {
    providers,
    provider,
    choose,
    control,
    /** Calls `pay` if the details are complete, and otherwise points at what is missing. */
    submit: (pay: (choice: PayChoice) => unknown) =>
      handleSubmit((customer) => provider && pay({ providerId: provider.id, customer }))(),
  };
}

export type PayChoiceForm = ReturnType<typeof usePayChoice>;
