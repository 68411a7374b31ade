import { isDeepStrictEqual } from 'node:util';
import {
  isFields,
  isOlder,
  objectKey,
  patchSession,
  readEnum,
  readSession,
  readTokenClaim,
  type Fields,
  type NetworkSession,
} from '@urjapath/domain/ocpi';
import { runOptimistically } from '../core/optimistic-work';
import { Work } from '../core/work';
import type { Arrival } from './arrival';
import { storable } from './json';
import {
  accepted,
  contradictsPath,
  invalid,
  notAllowed,
  notOurToken,
  ownParty,
  unknownObject,
  unknownToken,
  type Answer,
  type Receiver,
} from './receiver';
import { sessionReported } from './reports';
import { authorizeSessionPush } from './revocation';
import { findPurchaseId, meterPatches, readStoredSession, storeSession } from './session-records';
import { stopSession } from './stop';
import {
  chargeTokens,
  claimedToken,
  isAbandonedSession,
  referenceOf,
  type ChargeToken,
} from './tokens';

/**
 * Decides whether this is the session that the token pays for. A token buys one charge, after our
 * start: a hold's own session, or a second charge, is not the driver's.
 */
function bind(
  work: Work,
  token: ChargeToken,
  key: string,
  session: NetworkSession,
  passedOver: boolean,
): boolean {
  const ended = session.status === 'completed' || session.status === 'invalid';
  const isBound = token.session?.key === key;
  const hadBegun = token.session?.begun ?? false;
  const begun = session.status === 'active' || session.usage.energyWh > 0;
  if (!token.start || session.status === 'reservation') return false;
  if (!isBound && (hadBegun || (passedOver && ended && !begun))) return false;
  if (!isBound && ended && isAbandonedSession(token, session.id)) return false;
  const bound = { key, id: session.id, begun: begun || hadBegun, ended };
  work.put(chargeTokens, { ...token, session: bound });
  return true;
}

/** When a long session's periods outgrow a document, its meter must still get through. */
function merge(before: Fields, update: Fields, partial: boolean): string | null {
  const merged = partial ? patchSession(before, update) : update;
  return storable(merged) ?? storable({ ...merged, charging_periods: before.charging_periods });
}

async function report(
  work: Work,
  purchaseId: string,
  session: NetworkSession,
  before: NetworkSession | null,
  isPulled: boolean,
) {
  const { id, status, usage, powerKw, batteryPercent } = session;
  if (status === 'reservation') return;
  // Some networks close a session that nobody plugged in for as COMPLETED. It earns no fee.
  const neverBegan = before?.status === 'pending' && status === 'completed' && usage.energyWh === 0;
  await work.emit(sessionReported, {
    purchaseId,
    networkSessionId: id,
    status: neverBegan ? 'invalid' : status,
    usage,
    powerKw,
    batteryPercent,
    isPulled,
  });
}

/** `tokenHash` is that of a push's token. */
async function takeSession(
  arrival: Arrival,
  source: 'PUT' | 'PATCH' | 'pull',
  tokenHash?: string,
): Promise<Answer> {
  const partial = source === 'PATCH';
  const { server, networkId, party, id, fields } = arrival;
  const key = objectKey(networkId, party, id);
  const storedPurchaseId = await findPurchaseId(server, key);
  if (!storedPurchaseId && partial) return unknownObject('Unknown session: send it with PUT');
  const purchaseId =
    storedPurchaseId ?? (await claimedToken(server, networkId, readTokenClaim(fields)))?.purchaseId;
  if (!purchaseId) return notOurToken;
  const tokenId = referenceOf(purchaseId);

  const take = async (work: Work) => {
    const stored = await readStoredSession(work, key);
    const storedFields = stored?.fields ?? {};
    // Some networks leave the total out of a closing session.
    const update = partial ? fields : { id, ...fields, kwh: fields.kwh ?? storedFields.kwh };
    const json = merge(storedFields, update, partial);
    if (!json) return invalid('The session is too large');
    const mergedFields = patchSession(JSON.parse(json) as Fields, {});
    const session = readSession(mergedFields);
    if (!session) return invalid('A session needs its id, status, kwh and last_updated');
    const before = readSession(storedFields);
    const isRepeat = isDeepStrictEqual(mergedFields, storedFields);
    if (isRepeat || (before && isOlder(session, before))) return accepted();

    const { status } = session;
    const push = tokenHash && { networkId, tokenHash, purchaseId, isActive: status === 'active' };
    if (push && !(await authorizeSessionPush(work, push))) return unknownToken;

    let paid = stored?.checkpoint.paid ?? false;
    if (status !== before?.status || !paid) {
      const token = await work.need(chargeTokens, tokenId);
      paid = bind(work, token, key, session, stored?.checkpoint.paid === false);
      const unwanted = !paid || (token.stopCommandId !== null && !token.session?.begun);
      if (status === 'active' && unwanted) await stopSession(work, tokenId, session.id);
    }
    await storeSession(work, stored, { id: key, purchaseId, paid, json });
    // A pull may spell an old reading differently, and that must not make a silent meter look alive.
    if (paid && !isDeepStrictEqual(session, before))
      await report(work, purchaseId, session, before, source === 'pull');
    return accepted();
  };
  const isMeterReading = storedPurchaseId && readEnum(fields.status ?? 'ACTIVE') === 'ACTIVE';
  // A pull usually repeats the stored reading, and so has no write to verify a cached session with.
  return isMeterReading && source !== 'pull'
    ? runOptimistically(server, `${meterPatches.path}/${purchaseId}`, take, purchaseId)
    : Work.run(server, take, purchaseId);
}

export function takePulledSession(arrival: Arrival): Promise<Answer> {
  return takeSession(arrival, 'pull');
}

export const sessionsReceiver: Receiver = async (push) => {
  const { server, network, tokenHash, method, ids, body } = push;
  const party = ownParty(push);
  const id = ids[2];
  if (!party || !id || ids.length > 3) return unknownObject('Unknown session');
  if (method === 'GET') {
    const key = objectKey(network.id, party, id);
    const stored = await Work.run(server, (work) => readStoredSession(work, key));
    return stored ? accepted(stored.fields) : unknownObject('Unknown session');
  }
  if (method !== 'PUT' && method !== 'PATCH') return notAllowed;
  if (!isFields(body) || contradictsPath(push)) {
    return invalid('The body must be the session that the path names');
  }
  return takeSession({ server, networkId: network.id, party, id, fields: body }, method, tokenHash);
};
