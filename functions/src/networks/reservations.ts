import { objectKey } from '@urjapath/domain/ocpi';
import type { Connector, Span } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import type { Work } from '../core/work';
import { book } from './booking-requests';
import { cancelBooking } from './bookings';
import { networks } from './records';
import { cancelReservation, reserve } from './reserve-now';
import { chargeTokens, referenceOf, tokenFor, type ChargeToken, type TokenOrder } from './tokens';

// What a booking asks of a network. What comes of it is told through `holdChanged`.

export { holdChanged } from './reports';

export function readPurchaseToken(work: Work, purchaseId: string): Promise<ChargeToken | null> {
  return work.get(chargeTokens, referenceOf(purchaseId));
}

/** It takes no lock, so that bookings do not queue on the network's document. */
export async function readConnectorNetwork(work: Work, { ocpi }: Pick<Connector, 'ocpi'>) {
  return ocpi && work.getUnlocked(networks, ocpi.networkId);
}

/** Cancels the purchase's reservation and its advance booking, unless a charge has used them. */
export async function releaseHold(work: Work, purchaseId: string): Promise<void> {
  const token = await readPurchaseToken(work, purchaseId);
  if (!token || token.session?.begun) return;
  await cancelReservation(work, token);
  await cancelBooking(work, token);
}

const evseOf = ({ charger }: ChargeToken) =>
  objectKey(charger.networkId, charger, charger.locationId, charger.evseUid);

/** A booking that moves to another EVSE lets go of the first. */
async function tokenToHold(work: Work, order: TokenOrder): Promise<ChargeToken> {
  const token = await tokenFor(work, order);
  const before = await work.get(chargeTokens, token.id);
  if (!before || evseOf(before) === evseOf(token)) return token;
  await releaseHold(work, order.purchaseId);
  return tokenFor(work, order);
}

/** Holds the charger from now, with RESERVE_NOW. One that an advance booking holds needs none. */
export async function requestReservation(
  work: Work,
  order: TokenOrder & { until: Instant },
): Promise<void> {
  const token = await tokenToHold(work, order);
  if (token.booking?.status !== 'held') reserve(work, token, order.until);
}

/** Books a future period, or moves it. Returns false where the network has no Bookings module. */
export async function requestAdvanceBooking(
  work: Work,
  order: TokenOrder & Span,
): Promise<boolean> {
  const network = await readConnectorNetwork(work, order.connector);
  if (network?.status !== 'connected' || !network.modules.includes('bookings')) return false;
  book(work, await tokenToHold(work, order), order);
  return true;
}
