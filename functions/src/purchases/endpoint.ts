import { Refusal } from '@urjapath/domain/errors';
import { requestPolicy } from '@urjapath/domain/policy';
import type { PaymentProvider, ProviderEvent } from '../adapters/payment-provider';
import { readAll } from '../core/collection';
import { json, type Endpoint, type HttpReply, type HttpRequest } from '../core/http';
import { throttle } from '../core/limits';
import { describeError, type Server } from '../core/server';
import { formPage } from './form-page';
import { checkPayment } from './payments';
import { findProvider } from './providers';
import { payments, refunds } from './records';
import { checkRefund } from './refunds';

const isOurId = (text: string) => /^[A-Za-z0-9]{20}$/.test(text);

/** False when the provider should send the event again. Events that are not ours are let go. */
async function follow(server: Server, event: ProviderEvent): Promise<boolean> {
  if (event.kind === 'payment') {
    const payment = isOurId(event.reference) && (await payments.read(server.db, event.reference));
    return payment ? checkPayment(server, payment) : true;
  }
  const byKey = refunds.in(server.db).where('key', '==', event.refundId).limit(1);
  const [refund] = await readAll(byKey);
  if (!refund) return true;
  try {
    await checkRefund(server, refund);
    return true;
  } catch (error) {
    // The outbox retries every refund, and raises attention if it keeps failing.
    server.log.warn('A refund was not checked', { id: refund.id, detail: describeError(error) });
    return false;
  }
}

function verifiedEvents(provider: PaymentProvider, request: HttpRequest): ProviderEvent[] | null {
  try {
    return provider.parseWebhook(request);
  } catch {
    return null;
  }
}

async function webhook(server: Server, providerId: string, request: HttpRequest) {
  const provider = findProvider(server, providerId);
  if (!provider) return json(404, { error: 'not_found' });
  const events = verifiedEvents(provider, request);
  if (!events) {
    server.log.warn('A webhook signature is invalid', { providerId });
    return json(401, { error: 'bad_signature' });
  }
  const followed = await Promise.all(events.map((event) => follow(server, event)));
  return followed.every(Boolean) ? json(200, {}) : json(503, { error: 'server_busy' });
}

/** Providers' webhooks, and the two pages that a driver passes through on the way to pay and back. */
export function paymentsEndpoint(server: Server): Endpoint {
  // Providers return only to web addresses. What they append is ignored: it proves nothing.
  const backToApp: HttpReply = { status: 303, headers: { location: server.config.appReturnUrl } };
  const limitAddress = throttle(requestPolicy.paymentCallsPerAddress);

  async function answer(request: HttpRequest): Promise<HttpReply> {
    if (request.rawBody.length > requestPolicy.maxWebhookBytes) {
      return json(413, { error: 'too_large' });
    }
    if (request.address) limitAddress(request.address, server.clock.now());
    const [, page, id = ''] = request.path.split('/');
    if (page === 'webhook' && request.method === 'POST') return webhook(server, id, request);
    if (page === 'return') return backToApp;
    if (page !== 'checkout' || !isOurId(id)) return json(404, { error: 'not_found' });
    const payment = await payments.read(server.db, id);
    return payment?.checkoutForm ? formPage(payment.checkoutForm) : backToApp;
  }

  return (request) =>
    answer(request).catch((error: unknown) => {
      if (error instanceof Refusal && error.code === 'too_many_requests') {
        return json(429, { error: error.code });
      }
      server.log.error('A payment callback failed', { detail: describeError(error) });
      return json(503, { error: 'server_busy' });
    });
}
