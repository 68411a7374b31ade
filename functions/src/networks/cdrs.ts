import { objectKey, readCdr, sameId, standingCdr, type Cdr } from '@urjapath/domain/ocpi';
import { networkPolicy } from '@urjapath/domain/policy';
import { collection } from '../core/collection';
import { digest } from '../core/ids';
import { Work } from '../core/work';
import { arrivalOf, type Arrival } from './arrival';
import { ourUrl } from './identity';
import { storable } from './json';
import {
  accepted,
  invalid,
  notAllowed,
  notOurToken,
  unknownObject,
  type Answer,
  type Receiver,
} from './receiver';
import { cdrStored, chargeRecorded } from './reports';
import { chargeTokens, claimedToken, isAbandonedSession, type ChargeToken } from './tokens';

/** `networkCdrs/{id}`: what we owe a network, as it said it. It never changes. */
export interface StoredCdr {
  id: string;
  networkId: string;
  purchaseId: string;
  json: string;
}

export const networkCdrs = collection<StoredCdr>('networkCdrs');

/** A network may also bill us for a hold, or for a second charge that the driver did not buy. */
function concernsDriver(token: ChargeToken, cdr: Cdr): boolean {
  const { start, session } = token;
  if (cdr.credits) return true;
  const otherSession =
    cdr.sessionId &&
    (session ? !sameId(session.id, cdr.sessionId) : isAbandonedSession(token, cdr.sessionId));
  return start !== null && !cdr.holdOnly && !otherSession;
}

/** A null `cdrKey` means that every CDR of the charge is credited. */
async function emitChargeRecorded(work: Work, purchaseId: string, cdrKey: string | null) {
  const stored = cdrKey === null ? null : await work.need(networkCdrs, cdrKey);
  const usage = stored && readCdr(JSON.parse(stored.json))?.usage;
  await work.emit(chargeRecorded, { purchaseId, usage: usage ?? null });
}

async function reconcile(work: Work, token: ChargeToken, entry: ChargeToken['cdrs'][number]) {
  const { cdrs, purchaseId } = work.put(chargeTokens, {
    ...token,
    blocked: true,
    cdrs: [...token.cdrs, entry],
  });
  const standing = standingCdr(cdrs);
  if (standing?.key !== standingCdr(token.cdrs)?.key) {
    await emitChargeRecorded(work, purchaseId, standing?.key ?? null);
  } else if (!standing && !entry.credits) {
    // The credit overtook this CDR. Applying both in their true order gives the same outcome.
    await emitChargeRecorded(work, purchaseId, entry.key);
    await emitChargeRecorded(work, purchaseId, null);
  }
}

/** Takes a pushed or pulled CDR, once. */
export async function takeCdr({ server, networkId, party, id, fields }: Arrival): Promise<Answer> {
  const cdr = readCdr(fields);
  const json = storable(fields);
  if (!cdr) return invalid('A CDR needs its times and energy, and a credit its reference');
  if (!json) return invalid('The CDR is too large');
  const key = digest(objectKey(networkId, party, id));
  const taken = { ...accepted(), headers: { location: ourUrl(server, 'receiver', 'cdrs', key) } };

  const claimed = await claimedToken(server, networkId, cdr);
  if (!claimed) return notOurToken;

  const take = async (work: Work) => {
    if (await work.get(networkCdrs, key)) return taken;
    const token = await work.need(chargeTokens, claimed.id);
    if (token.cdrs.length >= networkPolicy.maxCdrsPerCharge) {
      return invalid('This charge has too many CDRs');
    }
    work.put(networkCdrs, { id: key, networkId, purchaseId: token.purchaseId, json });
    if (concernsDriver(token, cdr)) {
      await reconcile(work, token, { key, id, credits: cdr.credits, energyWh: cdr.usage.energyWh });
    }
    await work.emit(cdrStored, { purchaseId: token.purchaseId, json });
    return taken;
  };
  return Work.run(server, take, claimed.purchaseId);
}

export const cdrsReceiver: Receiver = async ({
  server,
  network,
  method,
  ids: [key = ''],
  body,
}) => {
  if (method === 'GET') {
    const stored = /^[0-9a-f]{40}$/.test(key) ? await networkCdrs.read(server.db, key) : null;
    const isOwn = stored?.networkId === network.id;
    return isOwn ? accepted(JSON.parse(stored.json)) : unknownObject('Unknown CDR');
  }
  if (method !== 'POST') return notAllowed;
  const arrival = arrivalOf(server, network, body);
  return arrival ? takeCdr(arrival) : invalid('A CDR needs its id');
};
