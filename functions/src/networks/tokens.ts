import { Refusal } from '@urjapath/domain/errors';
import {
  sameId,
  writeDateTime,
  type CdrEntry,
  type HoldStatus,
  type TokenClaim,
} from '@urjapath/domain/ocpi';
import type { Connector, Span } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import { collection, readAll } from '../core/collection';
import { digest, newReadableCode } from '../core/ids';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { OUR_NAME, ourParty } from './identity';

export interface Hold {
  /** Our reservation id or booking request id. It lasts through changes to the hold. */
  id: string;
  /** Renewed with each request, so that a task or result for an earlier one changes nothing. */
  commandId: string;
  status: HoldStatus | 'asked' | 'released';
  until: Instant;
}

export interface AdvanceBooking extends Hold, Span {
  bookingLocationId: string | null;
  /** What the network may call it in a path: our request id, or its own id. */
  names: string[];
  /** The network's Booking object. */
  json: string | null;
}

/** `chargeTokens/{authorizationReference}`: one purchase's dealings with a network. */
export interface ChargeToken {
  id: string;
  purchaseId: string;
  uid: string;
  contractId: string;
  charger: NonNullable<Connector['ocpi']>;
  issuedAt: Instant;
  blocked: boolean;
  start: { commandId: string; at: Instant; refusal: string | null } | null;
  stopCommandId: string | null;
  /** The network's session that this purchase pays for. It is fixed once it has `begun`. */
  session: { key: string; id: string; begun: boolean; ended: boolean } | null;
  /** The sessions of earlier attempts to start, whose ends say nothing about this attempt. */
  abandonedSessionIds?: string[];
  cdrs: (CdrEntry & { key: string })[];
  reservation: Hold | null;
  booking: AdvanceBooking | null;
}

export const chargeTokens = collection<ChargeToken>('chargeTokens');

/** A guest's view is keyed by the purchase id, so networks get only this one-way image of it. */
export function referenceOf(purchaseId: string): string {
  return digest('authorization', purchaseId).slice(0, 32).toUpperCase();
}

export interface TokenOrder {
  purchaseId: string;
  connector: Connector;
  userId: string | null;
}

/** The purchase's one token, pointed at this connector. The caller stores it. */
export async function tokenFor(work: Work, order: TokenOrder): Promise<ChargeToken> {
  const { purchaseId, connector, userId } = order;
  if (!connector.ocpi) throw new Refusal('wrong_state');
  const id = referenceOf(purchaseId);
  const known = await work.get(chargeTokens, id);
  if (known) return { ...known, charger: connector.ocpi };

  const { country_code, party_id } = ourParty(work.server);
  const contract = digest('contract', userId ?? purchaseId)
    .slice(0, 8)
    .toUpperCase();
  return {
    id,
    purchaseId,
    // Chargers on OCPP 1.6 take at most 20 characters.
    uid: newReadableCode(20),
    contractId: `${country_code}-${party_id}-C${contract}`,
    charger: connector.ocpi,
    issuedAt: work.now,
    blocked: false,
    start: null,
    stopCommandId: null,
    session: null,
    cdrs: [],
    reservation: null,
    booking: null,
  };
}

/** It has been withdrawn, or has had its one charge. */
export const isSpent = ({ blocked, session }: ChargeToken) => blocked || session?.ended === true;

export function isAbandonedSession(token: ChargeToken, sessionId: string): boolean {
  return token.abandonedSessionIds?.some((id) => sameId(id, sessionId)) ?? false;
}

/** The fields by which other objects name a token. */
export function tokenName(server: Server, { uid, contractId }: ChargeToken) {
  return { ...ourParty(server), uid, type: 'AD_HOC_USER', contract_id: contractId };
}

export function tokenObject(server: Server, token: ChargeToken) {
  return {
    ...tokenName(server, token),
    issuer: OUR_NAME,
    valid: !isSpent(token),
    whitelist: 'NEVER',
    last_updated: writeDateTime(token.issuedAt),
  };
}

/** To a network, a token that was issued for another does not exist. */
function ownedBy(networkId: string, token?: ChargeToken | null): ChargeToken | null {
  return token?.charger.networkId === networkId ? token : null;
}

export async function tokenByReference(server: Server, networkId: string, reference: string) {
  if (!/^[0-9a-f]{32}$/i.test(reference)) return null;
  return ownedBy(networkId, await chargeTokens.read(server.db, reference.toUpperCase()));
}

export async function tokenByUid(server: Server, networkId: string, uid: string) {
  if (!/^[0-9a-z]{20}$/i.test(uid)) return null;
  const matching = chargeTokens.in(server.db).where('uid', '==', uid.toUpperCase());
  return ownedBy(networkId, (await readAll(matching.limit(1)))[0]);
}

/** Our reference should come back on a session or CDR. Where it does not, the uid does. */
export async function claimedToken(server: Server, networkId: string, claim: TokenClaim) {
  const referenced = await tokenByReference(server, networkId, claim.reference ?? '');
  return referenced ?? tokenByUid(server, networkId, claim.tokenUid ?? '');
}

export function isClaimOn({ id, uid }: ChargeToken, { reference, tokenUid }: TokenClaim): boolean {
  return sameId(id, reference ?? '') || sameId(uid, tokenUid ?? '');
}
