import type { Payment, Refund } from '@urjapath/domain/purchases';
import type {
  ListedRefund,
  PaymentProvider,
  ProviderPayment,
  RefundOrder,
} from '../adapters/payment-provider';
import { readAll } from '../core/collection';
import { describeError, type Server } from '../core/server';
import { askProvider } from '../purchases/providers';
import { refunds } from '../purchases/records';
import { sumAmounts, type Discrepancy } from './discrepancy';
import type { PurchaseRecords } from './purchase-records';

/** Lists the payment's refunds or, if the provider cannot, gets each one that it has accepted. */
function fetchRefunds(
  provider: PaymentProvider,
  payment: Pick<RefundOrder, 'reference' | 'providerPaymentId'>,
  recordedRefunds: Refund[],
): Promise<ListedRefund[]> {
  if (provider.listRefunds) return provider.listRefunds(payment);
  return Promise.all(
    recordedRefunds
      .filter(({ accepted, status }) => accepted || status === 'succeeded')
      .map(async ({ key: refundId, amountPaise }) => {
        const { status } = await provider.getRefund({ ...payment, refundId, amountPaise });
        return { refundId, amountPaise, status };
      }),
  );
}

function fetchProviderRecords(
  server: Server,
  { id: reference, providerId }: Payment,
  recordedRefunds: Refund[],
) {
  return askProvider(server, providerId, async (provider) => {
    const payment = await provider.getPayment(reference);
    if (payment.status !== 'succeeded') return { payment, refunds: [] };
    const paymentIds = { reference, providerPaymentId: payment.providerPaymentId };
    return { payment, refunds: await fetchRefunds(provider, paymentIds, recordedRefunds) };
  });
}

function comparePayment(payment: Payment, remote: ProviderPayment): Discrepancy[] {
  const capturedPaise = remote.status === 'succeeded' ? remote.amountPaise : 0;
  if (capturedPaise === payment.receivedPaise) return [];
  return [
    {
      kind: payment.dueAt === null ? 'provider_mismatch' : 'awaiting_poll',
      path: `payments/${payment.id}`,
      detail: `the provider captured ${capturedPaise} paise, and we recorded ${payment.receivedPaise}`,
      amountPaise: Math.abs(capturedPaise - payment.receivedPaise),
    },
  ];
}

function compareRefund(refund: Refund, remote: ListedRefund[]): Discrepancy[] {
  const sentPaise = sumAmounts(
    remote.filter(({ refundId, status }) => refundId === refund.key && status === 'succeeded'),
  );
  const recordedPaise = refund.status === 'succeeded' ? refund.amountPaise : 0;
  if (sentPaise === recordedPaise) return [];
  const isPolled = refund.status === 'started' && sentPaise === refund.amountPaise;
  return [
    {
      kind: isPolled ? 'awaiting_poll' : 'provider_mismatch',
      path: `refunds/${refund.id}`,
      detail: `the provider refunded ${sentPaise} paise, and we recorded ${recordedPaise}`,
      amountPaise: Math.abs(sentPaise - recordedPaise),
    },
  ];
}

function selectUnknownRefunds(remote: ListedRefund[], known: Refund[]): ListedRefund[] {
  return remote.filter(
    ({ refundId, status }) => status !== 'failed' && !known.some(({ key }) => key === refundId),
  );
}

async function checkUnknownRefunds(
  { db }: Server,
  payment: Payment,
  candidates: ListedRefund[],
): Promise<Discrepancy[]> {
  if (candidates.length === 0) return [];
  // The provider responded after the snapshot was taken, so it may list a newer refund of ours.
  const latest = await readAll(refunds.in(db).where('paymentId', '==', payment.id));
  const unknown = selectUnknownRefunds(candidates, latest);
  if (unknown.length === 0) return [];
  const amountPaise = sumAmounts(unknown);
  const ids = unknown.map(({ refundId }) => refundId).join(', ');
  const detail = `the provider has ${amountPaise} paise of refunds that we never recorded: ${ids}`;
  return [{ kind: 'provider_mismatch', path: `payments/${payment.id}`, detail, amountPaise }];
}

async function checkPaymentAtProvider(
  server: Server,
  payment: Payment,
  paymentRefunds: Refund[],
): Promise<Discrepancy[]> {
  let remote;
  try {
    remote = await fetchProviderRecords(server, payment, paymentRefunds);
  } catch (error) {
    const detail = describeError(error);
    return [{ kind: 'provider_unavailable', path: `payments/${payment.id}`, detail }];
  }
  const unknownRefunds = selectUnknownRefunds(remote.refunds, paymentRefunds);
  return [
    ...comparePayment(payment, remote.payment),
    ...paymentRefunds.flatMap((refund) => compareRefund(refund, remote.refunds)),
    ...(await checkUnknownRefunds(server, payment, unknownRefunds)),
  ];
}

/** Compares each payment attempt of a purchase, and its refunds, with the provider's records. */
export async function checkProviders(server: Server, records: PurchaseRecords) {
  const discrepancies: Discrepancy[] = [];
  for (const payment of records.payments) {
    const paymentRefunds = records.refunds.filter(({ paymentId }) => paymentId === payment.id);
    discrepancies.push(...(await checkPaymentAtProvider(server, payment, paymentRefunds)));
  }
  return discrepancies;
}
