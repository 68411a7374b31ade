import { Refusal } from '@urjapath/domain/errors';
import type { ProviderChoice } from '@urjapath/domain/pay-choice';
import { paymentPolicy } from '@urjapath/domain/policy';
import type { PaymentProvider } from '../adapters/payment-provider';
import type { Server } from '../core/server';
import { answerWithin } from '../core/timeout';

export function findProvider(server: Server, providerId?: string): PaymentProvider | undefined {
  return server.paymentProviders.find(({ id }) => id === providerId);
}

/** Checks a driver's choice before anything is held for them. */
export function chosenProvider(server: Server, pay: ProviderChoice): PaymentProvider {
  if (server.paymentProviders.length === 0) throw new Refusal('payments_unavailable');
  const provider = findProvider(server, pay.providerId);
  if (!provider) throw new Refusal('provider_unknown');
  const field = provider.requiredCustomerFields.find((name) => !pay.customer?.[name]);
  if (field) throw new Refusal('customer_details_needed', { field });
  return provider;
}

/** Calls a provider, and gives up on one that hangs so that it holds up no sweep. */
export async function askProvider<Answer>(
  server: Server,
  providerId: string,
  question: (provider: PaymentProvider) => Promise<Answer>,
): Promise<Answer> {
  const provider = findProvider(server, providerId);
  if (!provider) throw new Error(`The payment provider ${providerId} is no longer set up`);
  const name = `The payment provider ${providerId}`;
  return answerWithin(paymentPolicy.providerTimeout, name, question(provider));
}
