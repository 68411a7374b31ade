import type { PaymentProvider } from './adapters/payment-provider';

/**
 * The deployment's payment providers: see docs/going-live.md. The production entry and
 * `ops reconcile` both use this list. The latter reads their secrets from environment variables.
 */
export function createPaymentProviders(): PaymentProvider[] {
  return [];
}
