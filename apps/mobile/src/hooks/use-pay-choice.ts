import { parseDecimal, parseName, parsePhone } from '@urjapath/domain/input';
import { fleetChoice, providerChoice, type PayChoice } from '@urjapath/domain/pay-choice';
import type { Customer, CustomerField, PaymentMethod } from '@urjapath/domain/purchases';
import { useState } from 'react';
import { useForm, type FieldErrors, type Resolver } from 'react-hook-form';
import { Platform } from 'react-native';
import { useFleetPayer, type FundableOrder } from './use-fleet-payer';
import { useRequest } from './use-request';
import { useSetting } from './use-setting';
import { useUser } from './use-user';

type PayerDetails = Customer & { odometerKm?: number };
type DetailName = CustomerField | 'odometerKm';
type TypedDetails = Record<DetailName, string>;

const platform = Platform.select({ android: 'android', ios: 'ios' } as const);

function parseOdometer(text: string): number | undefined {
  const kilometres = parseDecimal(text.replace(/kms?\s*$/i, ''), 1) ?? NaN;
  return fleetChoice.shape.odometerKm.safeParse(Math.floor(kilometres)).data;
}

const parsers = {
  name: parseName,
  phone: parsePhone,
  email: (text) => providerChoice.shape.customer.safeParse({ email: text.trim() }).data?.email,
  odometerKm: parseOdometer,
} satisfies Record<DetailName, (text: string) => unknown>;

/** A payer is told only the details that it requires. */
function createResolver(names: DetailName[]): Resolver<TypedDetails, unknown, PayerDetails> {
  return (typed) => {
    const values: PayerDetails = {};
    const errors: FieldErrors<TypedDetails> = {};
    for (const name of names) {
      const value = parsers[name](typed[name]) ?? null;
      if (value === null) errors[name] = { type: 'validate' };
      else Object.assign(values, { [name]: value });
    }
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
  };
}

interface Options {
  /** The only method that may pay. */
  method?: PaymentMethod;
  /** With it, the driver's fleet is offered, and is the default for a fleet vehicle. */
  order?: FundableOrder;
}

/** How the driver will pay. Hand it to `ProviderChoice` and `PayFooter`. */
export function usePayChoice({ method, order }: Options = {}) {
  const user = useUser();
  const providers = useRequest('purchase.providers', { method });
  const [lastId] = useSetting('lastProviderId');
  const [chosenId, choose] = useState<string | null>(null);

  const fleetOption = useFleetPayer(order);
  const fleet = chosenId === null && !fleetOption?.blocker ? fleetOption : null;
  const providerId = chosenId ?? lastId;
  const provider = fleet
    ? undefined
    : (providers.data?.find(({ id }) => id === providerId) ?? providers.data?.[0]);
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '', phone: user?.phone ?? '', email: user?.email ?? '', odometerKm: '' },
    resolver: createResolver(
      fleet?.asksOdometer ? ['odometerKm'] : (provider?.requiredCustomerFields ?? []),
    ),
  });

  /** Calls `pay` if the details are complete, and otherwise points at what is missing. */
  function submit(pay: (choice: PayChoice) => unknown) {
    return handleSubmit(async ({ odometerKm, ...customer }) => {
      if (provider) await pay({ providerId: provider.id, customer, platform });
      if (!fleet) return;
      const source = fleet.creditRefusal ? 'manager' : 'credit';
      await pay({ fleetId: fleet.fleetId, source, odometerKm });
      // Whether the order used credit or was refused it, the allowance is now out of date.
      fleet.allowance.retry();
    })();
  }

  return {
    providers,
    fleetOption,
    /** At most one of `provider` and `fleet` is set. */
    provider,
    fleet,
    payerName: fleet?.firm ?? provider?.name,
    isReady: fleet ? fleet.allowance.data !== undefined : provider !== undefined,
    /** Takes a provider's id, or null for the fleet. */
    choose,
    control,
    submit,
  };
}

export type PayChoiceForm = ReturnType<typeof usePayChoice>;
