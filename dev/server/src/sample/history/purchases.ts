import type { Operator } from '@urjapath/domain/flags';
import { groupBy, sumBy } from '@urjapath/domain/groups';
import { draftInvoice, draftNote, getSeller, invoiceNumber } from '@urjapath/domain/invoices';
import { capBill, shareOfBill, type Bill, type Paise } from '@urjapath/domain/money';
import {
  amountToKeep,
  type LedgerEntry,
  type Payment,
  type Purchase,
  type Refund,
  type RefundReason,
} from '@urjapath/domain/purchases';
import { MINUTE, type Instant } from '@urjapath/domain/time';
import { newId, newReadableCode, shardOf } from '@urjapath/functions/core/ids';
import { invoices, invoiceSeries } from '@urjapath/functions/invoices/records';
import { progressOf } from '@urjapath/functions/purchases/payment-record';
import { ledger, payments, purchases, refunds } from '@urjapath/functions/purchases/records';
import type { Settlement } from '@urjapath/functions/purchases/settle';
import { MIN_REFUND_PAISE } from '../../stand-ins/payments/brand';
import type { DocumentSet } from './documents';

const MAX_REFUND_MINUTES = 20;

type OrderDetails = Pick<
  Purchase,
  'id' | 'product' | 'kind' | 'operatorId' | 'stationId' | 'title' | 'quote' | 'createdAt'
> &
  Partial<Pick<Purchase, 'serviceAt' | 'hasSession'>>;

interface PaidPurchase {
  purchase: Purchase;
  payment: Payment;
}

export interface PastOutcome extends Settlement {
  closedAt: Instant;
  /** When support gave back a quarter of the bill, if it did. */
  goodwillAt: Instant | null;
}

/** A purchase just after its payment. It belongs to no account, like one of a deleted driver. */
export function buildPaidPurchase(
  order: OrderDetails,
  provider: { id: string; name: string },
): PaidPurchase {
  const { id: purchaseId, operatorId, createdAt, quote } = order;
  const payment: Payment = {
    id: newId(),
    purchaseId,
    operatorId,
    providerId: provider.id,
    providerName: provider.name,
    amountPaise: quote.totalPaise,
    receivedPaise: quote.totalPaise,
    returnedPaise: 0,
    status: 'succeeded',
    providerRef: `order_${purchaseId}`,
    providerPaymentId: `pay_${purchaseId}`,
    checkoutUrl: null,
    checkoutForm: null,
    createdAt,
    dueAt: null,
  };
  const purchase: Purchase = {
    serviceAt: createdAt,
    hasSession: false,
    ...order,
    reference: newReadableCode(10),
    userId: null,
    guestKey: null,
    vehicle: null,
    status: 'confirmed',
    group: 'upcoming',
    timeline: [{ status: 'pending_payment', at: createdAt }],
    state: 'paid',
    bill: null,
    paidPaise: quote.totalPaise,
    keptPaise: 0,
    refundedPaise: 0,
    lossPaise: 0,
    payment: progressOf(payment),
    paymentIds: [payment.id],
    refunds: [],
    paidAt: createdAt,
    closedAt: null,
    dueAt: null,
  };
  return { purchase, payment };
}

function addLedgerEntry(
  documents: DocumentSet,
  { id, purchaseId, operatorId }: Payment,
  entry: Pick<LedgerEntry, 'kind' | 'amountPaise' | 'at'>,
): void {
  if (entry.amountPaise === 0) return;
  const paymentId = entry.kind === 'kept' || entry.kind === 'loss' ? null : id;
  documents.put(ledger, { id: newId(), purchaseId, operatorId, paymentId, ...entry });
}

function addRefund(
  documents: DocumentSet,
  payment: Payment,
  amountPaise: Paise,
  reason: RefundReason,
  createdAt: Instant,
): Refund {
  const id = newId();
  const completedAt = createdAt + (1 + shardOf(id, MAX_REFUND_MINUTES)) * MINUTE;
  addLedgerEntry(documents, payment, { kind: 'refunded', amountPaise, at: createdAt });
  addLedgerEntry(documents, payment, { kind: 'returned', amountPaise, at: completedAt });
  return documents.put(refunds, {
    id,
    purchaseId: payment.purchaseId,
    paymentId: payment.id,
    operatorId: payment.operatorId,
    amountPaise,
    reason,
    status: 'succeeded',
    bankReference: newReadableCode(12),
    key: newId(),
    accepted: true,
    failures: 0,
    createdAt,
    completedAt,
  });
}

/** Stores the purchase and its payment with the totals of `bill` and `purchaseRefunds`. */
function storeTotals(
  documents: DocumentSet,
  { purchase, payment }: PaidPurchase,
  bill: Bill,
  purchaseRefunds: Refund[],
): void {
  const refundedPaise = sumBy(purchaseRefunds, ({ amountPaise }) => amountPaise);
  const status = refundedPaise === payment.receivedPaise ? 'refunded' : payment.status;
  documents.put(purchases, {
    ...purchase,
    bill,
    keptPaise: bill.totalPaise,
    refundedPaise,
    payment: progressOf(
      documents.put(payments, { ...payment, status, returnedPaise: refundedPaise }),
    ),
    refunds: purchaseRefunds.map(
      ({ purchaseId, paymentId, operatorId, key, accepted, failures, ...progress }) => progress,
    ),
  });
}

/** Adds the documents that the purchase path would have written, from payment to the last refund. */
export function addSettledPurchase(
  documents: DocumentSet,
  paid: PaidPurchase,
  { status, reason, closedAt, goodwillAt, bill: deliveredBill }: PastOutcome,
  { operator, stateCode }: { operator: Operator; stateCode: string },
): void {
  const { payment } = paid;
  const { paidPaise, createdAt, timeline } = paid.purchase;
  const keptPaise = amountToKeep(paidPaise, deliveredBill.totalPaise, MIN_REFUND_PAISE);
  const purchase = {
    ...paid.purchase,
    status,
    group: 'past' as const,
    timeline: [...timeline, { status, at: closedAt }],
    state: 'settled' as const,
    bill: capBill(deliveredBill, keptPaise),
    lossPaise: deliveredBill.totalPaise - keptPaise,
    closedAt,
  };
  addLedgerEntry(documents, payment, { kind: 'paid', amountPaise: paidPaise, at: createdAt });
  addLedgerEntry(documents, payment, { kind: 'kept', amountPaise: keptPaise, at: closedAt });
  addLedgerEntry(documents, payment, {
    kind: 'loss',
    amountPaise: purchase.lossPaise,
    at: closedAt,
  });
  const unusedPaise = paidPaise - keptPaise;
  const purchaseRefunds =
    unusedPaise > 0 ? [addRefund(documents, payment, unusedPaise, reason, closedAt)] : [];
  storeTotals(documents, { purchase, payment }, purchase.bill, purchaseRefunds);
  if (keptPaise === 0) return;

  const seller = getSeller(operator, stateCode);
  const sale = { purchase, seller, billing: null, delivery: null, stationStateCode: stateCode };
  const invoice = documents.put(invoices, draftInvoice(sale, closedAt));
  const goodwillPaise = Math.floor(keptPaise / 4_00) * 1_00;
  if (goodwillAt === null || goodwillPaise === 0) return;

  addLedgerEntry(documents, payment, { kind: 'kept', amountPaise: -goodwillPaise, at: goodwillAt });
  const goodwill = addRefund(documents, payment, goodwillPaise, 'support', goodwillAt);
  const credit = shareOfBill(purchase.bill, 'waived', goodwillPaise);
  documents.put(
    invoices,
    draftNote(invoice, { id: goodwill.id, bill: credit, energyWh: 0 }, goodwillAt),
  );
  const loweredBill = capBill(purchase.bill, keptPaise - goodwillPaise);
  storeTotals(documents, { purchase, payment }, loweredBill, [...purchaseRefunds, goodwill]);
}

export function numberInvoices(documents: DocumentSet): void {
  const inOrder = documents.list(invoices).sort((a, b) => a.issuedAt - b.issuedAt);
  for (const [id, series] of groupBy(inOrder, (invoice) => invoice.series)) {
    for (const [index, invoice] of series.entries()) {
      documents.put(invoices, {
        ...invoice,
        number: invoiceNumber(invoice, index + 1),
        dueAt: null,
      });
    }
    documents.put(invoiceSeries, { id, last: series.length });
  }
}
