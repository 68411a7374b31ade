import {
  objectKey,
  readFields,
  readParty,
  readText,
  sameId,
  sameParty,
} from '@urjapath/domain/ocpi';
import { newId } from '../core/ids';
import { task } from '../core/outbox';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { below } from './addresses';
import { isAlive, postBooking, saveBooking, type BookedToken } from './bookings';
import { findClient, type Client } from './client';
import { falseIfRefused } from './errors';
import { firstPageAt, routeCursor, searchPages } from './paging';
import type { CommandRef } from './send-command';
import { chargeTokens, type ChargeToken } from './tokens';
import type { Span } from '@urjapath/domain/stations';

/** The BookingLocation of this very EVSE, or else one for its whole location. */
async function findBookingLocation(client: Client, { charger }: ChargeToken) {
  const list = firstPageAt(below(client.urlOf('bookings'), 'booking_locations'));
  let forWholeLocation: string | null = null;
  for await (const item of searchPages(client, routeCursor(client, list, charger))) {
    const { id, location_id, booking_option } = readFields(item);
    if (!sameParty(readParty(item) ?? charger, charger)) continue;
    if (!sameId(readText(location_id) ?? '', charger.locationId)) continue;
    const evseUid = readText(readFields(booking_option).evse_uid);
    if (!evseUid) forWholeLocation ??= readText(id);
    else if (sameId(evseUid, charger.evseUid)) return readText(id);
  }
  return forWholeLocation;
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
  if (ready) await postBooking(server, client, ready);
  return true;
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

export function book(work: Work, token: ChargeToken, { from, until }: Span): void {
  const { charger, booking: last, purchaseId } = token;
  const [id, commandId] = [newId(), newId()];
  const names = [objectKey(charger.networkId, charger, id)];
  const base = last && isAlive(last) ? last : { id, names, bookingLocationId: null, json: null };
  work.put(chargeTokens, {
    ...token,
    booking: { ...base, commandId, status: 'asked', from, until },
  });
  bookTask.enqueue(
    work,
    { tokenId: token.id, commandId },
    { purchaseId, partnerId: token.charger.networkId },
  );
}
