import type { Paise } from '@urjapath/domain/money';
import type { Customer, ProviderOption } from '@urjapath/domain/purchases';
import type { Instant } from '@urjapath/domain/time';

/**
 * How the driver reaches the checkout. A `url` is a web address, a `upi://pay` intent, for which
 * the driver chooses an app, or one app's own link, such as `phonepe://pay`.
 */
export type CheckoutAction =
  { kind: 'url'; url: string } | { kind: 'form'; url: string; fields: Record<string, string> };

export interface ProviderPayment {
  /** `created` means that nobody has tried to pay, or that the reference is unknown. */
  status: 'created' | 'pending' | 'succeeded' | 'failed';
  amountPaise: Paise;
  /** The captured attempt, which refunds name. */
  providerPaymentId: string | null;
}

export interface ProviderRefund {
  /** `failed` must be final, because we then send the money again under a new id. */
  status: 'pending' | 'succeeded' | 'failed';
  bankReference: string | null;
}

export interface RefundOrder {
  /** The idempotency key: 20 letters and digits. */
  refundId: string;
  reference: string;
  providerPaymentId: string | null;
  amountPaise: Paise;
}

export interface ListedRefund {
  /** Our idempotency key, or the provider's own id for a refund that we did not request. */
  refundId: string;
  amountPaise: Paise;
  status: ProviderRefund['status'];
}

/** A webhook only says what to look at. Status and amount always come from asking the provider. */
export type ProviderEvent =
  { kind: 'payment'; reference: string } | { kind: 'refund'; refundId: string };

/** Any method may throw. That means "unknown", and the same call will be made again. */
export interface PaymentProvider extends ProviderOption {
  minRefundPaise: Paise;
  /** The shortest checkout lifetime that the provider accepts. `expiresAt` always exceeds it. */
  minExpiryMs?: number;
  /** Repeating a `reference` must return the same checkout. `expiresAt` is advisory. */
  createPayment(order: {
    reference: string;
    amountPaise: Paise;
    customer: Customer;
    /** Null if the client did not say. */
    platform: 'android' | 'ios' | null;
    returnUrl: string;
    expiresAt: Instant;
  }): Promise<{ providerRef: string; action: CheckoutAction }>;
  getPayment(reference: string): Promise<ProviderPayment>;
  /** Returns null when the signature is missing or wrong. */
  parseWebhook(request: {
    rawBody: Buffer;
    headers: Record<string, string | undefined>;
  }): ProviderEvent[] | null;
  /** Repeating a `refundId` must not refund twice. */
  refund(order: RefundOrder): Promise<ProviderRefund>;
  getRefund(order: RefundOrder): Promise<ProviderRefund>;
  /**
   * Every refund of a captured payment, whoever requested it. Omit it if the provider has no such
   * call. Reconciliation then uses `getRefund`, and cannot see refunds that we did not request.
   */
  listRefunds?(
    payment: Pick<RefundOrder, 'reference' | 'providerPaymentId'>,
  ): Promise<ListedRefund[]>;
}
