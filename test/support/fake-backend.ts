import type { Purchase } from '@urjapath/domain/purchases';
import { MINUTE } from '@urjapath/domain/time';
import { GUEST_SECRET_HEADER, type RequestBody } from '@urjapath/domain/wire';
import { stationFacts } from './stations';

export const UPI_QUERY = 'pa=urjapath@bank&am=200.00&tr=payment';

interface RecordedRequest extends RequestBody {
  name: string;
  guestSecret: string | undefined;
}

const { station, connectors, tariffs } = stationFacts();
const offer = { connector: connectors[0], tariff: tariffs[0], problem: null, bookingId: null };
const provider = { id: 'upi', name: 'Test UPI', methods: ['upi'], requiredCustomerFields: [] };

function buildBill(totalPaise: number) {
  return { lines: [], netPaise: totalPaise, taxPaise: 0, totalPaise };
}

/** A guest's ₹200 charge, which keeps ₹118 once it is settled. */
export function buildCharge(state: 'unpaid' | 'paid' | 'settled'): Purchase {
  const now = Date.now();
  const fieldsByState = {
    unpaid: { status: 'pending_payment', paidPaise: 0, paidAt: null, dueAt: now + 10 * MINUTE },
    paid: { status: 'starting' },
    settled: {
      status: 'completed',
      group: 'past',
      bill: buildBill(118_00),
      keptPaise: 118_00,
      refundedPaise: 82_00,
      closedAt: now,
    },
  };
  return {
    id: 'purchase',
    reference: 'REFERENCE1',
    product: 'charge',
    kind: 'charge',
    userId: null,
    guestKey: 'guest',
    operatorId: station.operatorId,
    stationId: station.id,
    title: station.name,
    vehicle: null,
    group: 'upcoming',
    timeline: [],
    hasSession: state !== 'unpaid',
    state,
    quote: buildBill(200_00),
    bill: null,
    paidPaise: 200_00,
    keptPaise: 0,
    refundedPaise: 0,
    lossPaise: 0,
    payment: {
      id: 'payment',
      providerId: provider.id,
      providerName: provider.name,
      status: state === 'unpaid' ? 'created' : 'succeeded',
      checkoutUrl: `upi://pay?${UPI_QUERY}`,
    },
    paymentIds: ['payment'],
    refunds: [],
    serviceAt: now,
    createdAt: now,
    paidAt: now,
    closedAt: null,
    dueAt: null,
    ...fieldsByState[state],
  } as Purchase;
}

/** One charger and one purchase behind a fake XMLHttpRequest, for tests under jest-expo. */
export class FakeBackend {
  purchase = buildCharge('unpaid');
  private readonly requests: RecordedRequest[] = [];
  private readonly namesToDrop = new Set<string>();

  constructor(private readonly functionsUrl: string) {}

  getRequests(name: string): RecordedRequest[] {
    return this.requests.filter((request) => request.name === name);
  }

  /** The next request with this name arrives, but the connection fails before its response. */
  dropNextResponse(name: string): void {
    this.namesToDrop.add(name);
  }

  /** Requests to any other address, such as Firestore's, stay pending. No socket is opened. */
  replaceNetworkGlobals(): void {
    const handleRequest = this.handleRequest.bind(this);
    class FakeXmlHttpRequest {
      url = '';
      headers: Record<string, string> = {};
      onloadend = null;
      open = (_method: string, url: string) => (this.url = url);
      setRequestHeader = (name: string, value: string) => (this.headers[name] = value);
      getAllResponseHeaders = () => 'content-type: application/json';
      send = (body: string) => setTimeout(handleRequest, 0, this, body);
      abort = () => undefined;
    }
    Object.assign(globalThis, {
      XMLHttpRequest: FakeXmlHttpRequest,
      fetch: () => new Promise(() => undefined),
    });
  }

  private handleRequest(xhr: any, body: string): void {
    if (!xhr.url.startsWith(this.functionsUrl)) return;
    const name = xhr.url.split('/').at(-1);
    this.requests.push({
      ...JSON.parse(body),
      name,
      guestSecret: xhr.headers[GUEST_SECRET_HEADER],
    });
    if (this.namesToDrop.delete(name)) return xhr.onerror();
    xhr.status = 200;
    xhr.responseText = JSON.stringify({ now: Date.now(), ...this.buildResponse(name) });
    xhr.onloadend();
  }

  private buildResponse(name: string) {
    const result = {
      'purchase.providers': [provider],
      'charge.lookUp': { station, offers: [offer] },
      'charge.offer': { station, offers: [offer] },
      'charge.buy': this.purchase,
      'purchase.get': this.purchase,
      'purchase.check': this.purchase,
    }[name];
    return result ? { result } : { error: { code: 'not_found', values: {} } };
  }
}
