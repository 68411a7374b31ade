import {
  bookingStatusOf,
  isFields,
  objectKey,
  readDateTime,
  readText,
  type Fields,
  type HoldStatus,
} from '@urjapath/domain/ocpi';
import { readAll } from '../core/collection';
import { topic } from '../core/feature';
import { Work } from '../core/work';
import type { Arrival } from './arrival';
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
import { chargeTokens, type AdvanceBooking, type ChargeToken } from './tokens';

// What networks say about our advance bookings. The text lets a path name one by either side's id.

export const bookingRefused = topic<ChargeToken>('network.bookingRefused');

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
  if (status === 'refused') await work.emit(bookingRefused, saved);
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
