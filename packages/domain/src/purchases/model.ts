import type { LocalText } from '../languages';
import type { Bill, Paise } from '../money';
import type { Instant } from '../time';
import type { FleetFunding } from './funding';
import type { PurchaseHold } from './holds';

/** What is being bought. Each has a record of its own that shares the purchase's id. */
export type ProductName =
  'charge' | 'booking' | 'mobility' | 'ride' | 'ride_debt' | 'goods' | 'care' | 'fleet_payment';

/** How an order is named to the driver. */
export type OrderKind =
  | 'charge'
  | 'charge_booking'
  | 'fuel'
  | 'parking'
  | 'swap'
  | 'mobility_charge'
  | 'mobility_swap'
  | 'ride'
  | 'ride_debt'
  | 'goods'
  | 'care'
  | 'fleet_payment';

export const orderGroups = ['upcoming', 'on_delivery', 'past'] as const;
export type OrderGroup = (typeof orderGroups)[number];

/** The states of all products, as an order's pill and timeline show them. */
export type OrderStatus =
  | 'pending_payment'
  | 'confirmed'
  | 'requested'
  | 'placed'
  | 'checked_in'
  | 'assigned'
  | 'en_route'
  | 'arrived'
  | 'starting'
  | 'charging'
  | 'swapping'
  | 'stopping'
  | 'unlocking'
  | 'riding'
  | 'shipped'
  | 'in_review'
  | 'completed'
  | 'failed'
  | 'cancelled'
  | 'no_show'
  | 'expired';

export type PurchaseState = 'unpaid' | 'paid' | 'settled' | 'void';
export type PaymentStatus = 'created' | 'pending' | 'succeeded' | 'failed' | 'refunded';
export type PaymentMethod = 'upi' | 'card' | 'netbanking';
export type CustomerField = 'name' | 'phone' | 'email';
export type Customer = Partial<Record<CustomerField, string>>;

export interface ProviderOption {
  id: string;
  name: string;
  methods: PaymentMethod[];
  requiredCustomerFields: CustomerField[];
}

export type RefundReason =
  | 'unused'
  | 'not_delivered'
  | 'station_failed'
  | 'cancelled'
  | 'no_show'
  | 'late_payment'
  | 'duplicate_payment'
  | 'wrong_amount'
  | 'meter_correction'
  | 'fee_waived'
  | 'support';

/** `refunds/{id}` */
export interface Refund {
  id: string;
  purchaseId: string;
  paymentId: string;
  operatorId: string;
  amountPaise: Paise;
  reason: RefundReason;
  /** `failed` is still owed: it waits in the back office for another try. */
  status: 'started' | 'succeeded' | 'failed';
  bankReference: string | null;
  /** The provider's idempotency key. It changes only after the provider reports a failure. */
  key: string;
  /** Whether the provider has acknowledged this key. */
  accepted: boolean;
  failures: number;
  createdAt: Instant;
  completedAt: Instant | null;
}

export type RefundProgress = Pick<
  Refund,
  'id' | 'amountPaise' | 'reason' | 'status' | 'bankReference' | 'createdAt' | 'completedAt'
> & {
  /** It goes to the fleet's credit or to its manager, not to the buyer. */
  isForFleet?: boolean;
};

/** `payments/{id}`: one attempt to pay. Its id is our reference at the provider. */
export interface Payment {
  id: string;
  purchaseId: string;
  operatorId: string;
  providerId: string;
  providerName: string;
  amountPaise: Paise;
  /** What the provider says it took. */
  receivedPaise: Paise;
  /** What the provider has confirmed giving back. */
  returnedPaise: Paise;
  status: PaymentStatus;
  providerRef: string | null;
  providerPaymentId: string | null;
  /** A web address or a `upi://` intent. Null until the provider has answered. */
  checkoutUrl: string | null;
  /** What our checkout page posts to a provider that wants a form. Dropped once it is of no use. */
  checkoutForm: { url: string; fields: Record<string, string> } | null;
  /** On a fleet manager's attempt: the purchase's funding if this attempt pays, and the manager. */
  funding?: FleetFunding;
  userId?: string | null;
  createdAt: Instant;
  dueAt: Instant | null;
}

export type PaymentProgress = Pick<
  Payment,
  'id' | 'providerId' | 'providerName' | 'status' | 'checkoutUrl'
>;

/** `purchases/{id}`: the money side of anything bought, and its row under Orders. */
export interface Purchase {
  id: string;
  /** Short enough to read out to support. */
  reference: string;
  product: ProductName;
  kind: OrderKind;
  userId: string | null;
  /** The hash of a guest's secret. */
  guestKey: string | null;
  operatorId: string;
  stationId: string | null;
  /** The station, hub or goods. */
  title: string;
  /** `title` with its translations, where staff gave any. */
  localTitle?: LocalText;
  vehicle: { id: string; label: string; plate: string } | null;
  /** The slot's start for a booking, otherwise when it was ordered. Orders sort by it. */
  serviceAt: Instant;
  status: OrderStatus;
  group: OrderGroup;
  timeline: { status: OrderStatus; at: Instant }[];
  /** True once a charger was asked to start, which lists it under Sessions. */
  hasSession: boolean;
  state: PurchaseState;
  /** Why the server cancelled it unpaid. */
  voidReason?: 'replaced' | 'sold_out';
  /** The digest of the request, less its `pay`. An equal one resumes this purchase while unpaid. */
  fingerprint?: string;
  /** Its courtesy hold, until it is paid. */
  hold?: PurchaseHold;
  /** True while it has not acquired what it buys, which then goes to the first buyer to pay. */
  isUnheld?: boolean;
  /** What the driver is asked to prepay. */
  quote: Bill;
  /** What was kept, from settlement on. */
  bill: Bill | null;
  /** All money received, late and duplicate payments included. */
  paidPaise: Paise;
  keptPaise: Paise;
  /** All refunds decided, whether or not they have arrived. */
  refundedPaise: Paise;
  /** What we delivered and did not charge for. */
  lossPaise: Paise;
  /** The part of `lossPaise` from a booking's abandoned starts, before its latest one. */
  earlierLossPaise?: Paise;
  /** The attempt that paid, or else the latest. */
  payment: PaymentProgress | null;
  paymentIds: string[];
  refunds: RefundProgress[];
  /** Absent when the buyer pays. */
  funding?: FleetFunding;
  createdAt: Instant;
  /** When money first arrived. Payment history sorts by it. */
  paidAt: Instant | null;
  closedAt: Instant | null;
  /** When it expires unpaid. */
  dueAt: Instant | null;
}

/**
 * `ledger/{id}`, append-only. `refunded` is a refund decided and `returned` one that the provider
 * confirmed. A later refund writes a negative `kept`. `difference` is an accepted CDR difference.
 */
export interface LedgerEntry {
  id: string;
  purchaseId: string;
  operatorId: string;
  kind: 'paid' | 'kept' | 'refunded' | 'returned' | 'loss' | 'difference';
  amountPaise: Paise;
  paymentId: string | null;
  at: Instant;
}
