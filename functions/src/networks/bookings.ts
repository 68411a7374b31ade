import {
  bookingStatusOf,
  isFields,
  objectKey,
  readDateTime,
  readFields,
  readText,
  writeDateTime,
  type Fields,
  type HoldStatus,
} from '@urjapath/domain/ocpi';
import { readAll } from '../core/collection';
import { task } from '../core/outbox';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import type { Arrival } from './arrival';
import { findClient, type Client } from './client';
import { falseIfRefused } from './errors';
import { ourParty } from './identity';
import { storable } from './json';
import {
  accepted,
  invalid,
  notAllowed,
  ownParty,
  unknownObject,
  type Answer,
  type Receiver,
} from './receiver';
import { holdChanged } from './reports';
import { chargeTokens, tokenName, type AdvanceBooking, type ChargeToken } from './tokens';

// The state of our advance bookings at networks. The text lets a path name one by either side's id.

const unknownBooking = unknownObject('Unknown booking');

async function bookedToken({ server, networkId, party, id, fields }: Arrival) {
  const name = objectKey(networkId, party, readText(fields.request_id) ?? id);
  const named = chargeTokens.in(server.db).where('booking.names', 'array-contains', name);
  return (await readAll(named.limit(1)))[0];
}

/** Stores a booking, and tells of its status if that is news. */
export async function saveBooking(
  work: Work,
  token: ChargeToken,
  booking: AdvanceBooking,
  status: HoldStatus | null,
): Promise<void> {
  const saved = work.put(chargeTokens, {
    ...token,
    booking: { ...booking, status: status ?? booking.status },
  });
  if (!status || status === booking.status || token.session?.begun) return;
  // After a declined move the network still holds the old period, which nobody will use.
  if (status === 'refused') await cancelBooking(work, saved);
  await work.emit(holdChanged, { purchaseId: token.purchaseId, status });
}

/** Takes a Booking that was pushed, pulled or returned by our request. */
export async function takeBooking(arrival: Arrival, partial = false): Promise<Answer> {
  const { server, networkId, party, fields } = arrival;
  const found = await bookedToken(arrival);
  if (!found) return unknownBooking;
  const take = async (work: Work) => {
    const token = await work.need(chargeTokens, found.id);
    const { booking } = token;
    if (!booking || booking.id !== found.booking?.id) return unknownBooking;
    const before = JSON.parse(booking.json ?? '{}') as Fields;
    const updatedAt = readDateTime(fields.last_updated);
    if (updatedAt === null) return invalid('A booking needs its last_updated');
    if (updatedAt < (readDateTime(before.last_updated) ?? updatedAt)) return accepted();

    const merged = partial ? { ...before, ...fields } : fields;
    const json = storable(merged);
    if (!json) return invalid('The booking is too large');
    const ids = [booking.id, readText(merged.id) ?? booking.id];
    const names = ids.map((id) => objectKey(networkId, party, id));
    const closed = booking.status === 'released' || booking.status === 'cancelled_by_network';
    const status = closed ? null : bookingStatusOf(merged, booking);
    await saveBooking(work, token, { ...booking, names, json }, status);
    return accepted();
  };
  return Work.run(server, take, found.purchaseId);
}

export type BookedToken = ChargeToken & { booking: AdvanceBooking };

/** Sends a booking request, and stores the Booking that the network returns. */
export async function postBooking(
  server: Server,
  client: Client,
  token: BookedToken,
  extra: object = {},
) {
  const { charger, booking } = token;
  const body = {
    ...ourParty(server),
    request_id: booking.id,
    location_id: charger.locationId,
    booking_location_id: booking.bookingLocationId,
    booking_option: { evse_uid: charger.evseUid, connector_id: charger.connectorId },
    tokens: [tokenName(server, token)],
    period: {
      start_date_time: writeDateTime(booking.from),
      end_date_time: writeDateTime(booking.until),
    },
    authorization_reference: token.id,
    ...extra,
  };
  const url = client.urlOf('bookings');
  const fields = readFields((await client.call({ method: 'POST', url, body }, charger)).data);
  await takeBooking({
    server,
    networkId: charger.networkId,
    party: charger,
    id: booking.id,
    fields,
  });
}

/** It carries the token as it was, since that may have moved to another charger. */
export const cancelBookingTask = task<BookedToken>({
  name: 'network.cancelBooking',
  retry: true,
  async run(server, token) {
    const client = await findClient(server, token.charger.networkId);
    if (!client || token.booking.until <= server.clock.now()) return 'done';
    const canceled = { cancellation_reason: 'NO_CANCELED', who_canceled: 'EMSP' };
    await postBooking(server, client, token, { canceled }).catch(falseIfRefused);
    return 'done';
  },
});

/** Whether the network may have it. */
export function isAlive({ status, json }: AdvanceBooking): boolean {
  if (status !== 'refused') return status === 'asked' || status === 'held';
  return readFields(JSON.parse(json ?? '{}')).reservation_status === 'RESERVED';
}

export async function cancelBooking(work: Work, token: ChargeToken): Promise<void> {
  const { booking, purchaseId } = token;
  if (!booking || !isAlive(booking)) return;
  await work.patch(chargeTokens, token.id, { booking: { ...booking, status: 'released' } });
  if (booking.bookingLocationId) {
    cancelBookingTask.enqueue(
      work,
      { ...token, booking },
      { purchaseId, partnerId: token.charger.networkId },
    );
  }
}

export const bookingsReceiver: Receiver = async (push) => {
  const { server, network, method, ids, body } = push;
  const party = ownParty(push);
  const id = ids[2];
  if (!party || !id) return unknownBooking;
  const arrival = { server, networkId: network.id, party, id, fields: {} };
  if (method === 'GET') {
    const json = (await bookedToken(arrival))?.booking?.json;
    return json ? accepted(JSON.parse(json)) : unknownBooking;
  }
  if (method !== 'PUT' && method !== 'PATCH') return notAllowed;
  if (!isFields(body)) return invalid('The body must be an object');
  // We keep no copy of these: they are read afresh for each booking.
  if (id === 'booking_locations') return accepted();
  return takeBooking({ ...arrival, fields: body }, method === 'PATCH');
};
