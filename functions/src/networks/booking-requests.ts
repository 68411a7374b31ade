import {
  objectKey,
  readFields,
  readParty,
  readText,
  sameId,
  sameParty,
  writeDateTime,
} from '@urjapath/domain/ocpi';
import { newId } from '../core/ids';
import { task } from '../core/outbox';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { below } from './addresses';
import { saveBooking, takeBooking } from './bookings';
import { findClient, type Client } from './client';
import { wasRefused } from './errors';
import { ourParty } from './identity';
import { firstPageAt, searchPages } from './paging';
import type { CommandRef } from './send-command';
import { chargeTokens, tokenName, type AdvanceBooking, type ChargeToken } from './tokens';
import type { Span } from '@urjapath/domain/stations';

/** The BookingLocation of this very EVSE, or else one for its whole location. */
async function findBookingLocation(client: Client, { charger }: ChargeToken) {
  const list = firstPageAt(below(client.urlOf('bookings'), 'booking_locations'));
  let forWholeLocation: string | null = null;
  for await (const item of searchPages(client, list)) {
    const { id, location_id, booking_option } = readFields(item);
    if (!sameParty(readParty(item) ?? charger, charger)) continue;
    if (!sameId(readText(location_id) ?? '', charger.locationId)) continue;
    const evseUid = readText(readFields(booking_option).evse_uid);
    if (!evseUid) forWholeLocation ??= readText(id);
    else if (sameId(evseUid, charger.evseUid)) return readText(id);
  }
  return forWholeLocation;
}

type BookedToken = ChargeToken & { booking: AdvanceBooking };

async function post(server: Server, client: Client, token: BookedToken, extra: object = {}) {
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

/** The token, as long as this request for its booking is still the one that awaits an answer. */
async function stillAsking(work: Work, command: CommandRef): Promise<BookedToken | null> {
  const { booking, ...token } = await work.need(chargeTokens, command.tokenId);
  if (booking?.commandId !== command.commandId) return null;
  return booking.status === 'asked' && booking.until > work.now ? { ...token, booking } : null;
}

/** Returns false when the network has nothing to book for this charger. */
async function ask(server: Server, command: CommandRef, token: BookedToken): Promise<boolean> {
  const client = await findClient(server, token.charger.networkId);
  if (!client) return false;
  const bookingLocationId =
    token.booking.bookingLocationId ?? (await findBookingLocation(client, token));
  if (!bookingLocationId) return false;
  // Stored before the request, so that it can be cancelled even if the reply is lost.
  const ready = await Work.run(server, async (work) => {
    const latest = await stillAsking(work, command);
    const located = latest && { ...latest, booking: { ...latest.booking, bookingLocationId } };
    if (located) work.put(chargeTokens, located);
    return located;
  });
  if (ready) await post(server, client, ready);
  return true;
}

function falseIfRefused(error: unknown): false {
  if (wasRefused(error)) return false;
  throw error;
}

/** Safe to repeat: the same request id amends the booking. */
export const bookTask = task<CommandRef>({
  name: 'network.book',
  retry: true,
  async run(server, command) {
    const token = await Work.run(server, (work) => stillAsking(work, command));
    if (!token || (await ask(server, command, token).catch(falseIfRefused))) return 'done';
    await Work.run(server, async (work) => {
      const latest = await stillAsking(work, command);
      if (latest) await saveBooking(work, latest, latest.booking, 'refused');
    });
    return 'done';
  },
});

/** It carries the token as it was, since that may have moved to another charger. */
export const cancelBookingTask = task<BookedToken>({
  name: 'network.cancelBooking',
  retry: true,
  async run(server, token) {
    const client = await findClient(server, token.charger.networkId);
    if (!client || token.booking.until <= server.clock.now()) return 'done';
    const canceled = { cancellation_reason: 'NO_CANCELED', who_canceled: 'EMSP' };
    await post(server, client, token, { canceled }).catch(falseIfRefused);
    return 'done';
  },
});

/** Whether the network may have it. */
function isAlive({ status, json }: AdvanceBooking): boolean {
  if (status !== 'refused') return status === 'asked' || status === 'held';
  return readFields(JSON.parse(json ?? '{}')).reservation_status === 'RESERVED';
}

export function book(work: Work, token: ChargeToken, { from, until }: Span): void {
  const { charger, booking: last, purchaseId } = token;
  const [id, commandId] = [newId(), newId()];
  const names = [objectKey(charger.networkId, charger, id)];
  const base = last && isAlive(last) ? last : { id, names, bookingLocationId: null, json: null };
  work.put(chargeTokens, {
    ...token,
    booking: { ...base, commandId, status: 'asked', from, until },
  });
  bookTask.enqueue(work, { tokenId: token.id, commandId }, { purchaseId });
}

export async function cancelBooking(work: Work, token: ChargeToken): Promise<void> {
  const { booking, purchaseId } = token;
  if (!booking || !isAlive(booking)) return;
  await work.patch(chargeTokens, token.id, { booking: { ...booking, status: 'released' } });
  if (booking.bookingLocationId) {
    cancelBookingTask.enqueue(work, { ...token, booking }, { purchaseId });
  }
}
