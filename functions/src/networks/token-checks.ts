import { readFields, readList, readText, sameId } from '@urjapath/domain/ocpi';
import { networkPolicy } from '@urjapath/domain/policy';
import { accepted, notAllowed, notOurToken, type Receiver } from './receiver';
import { isSpent, tokenByUid, tokenObject, type ChargeToken } from './tokens';

/** A token opens only the charger that was paid for, and only once we have sent its start. */
function verdictOn(token: ChargeToken, locationReferences: unknown) {
  if (isSpent(token)) return 'BLOCKED';
  const { locationId, evseUid } = token.charger;
  const { location_id, evse_uids } = readFields(locationReferences);
  const evses = readList(evse_uids).map((uid) => readText(uid) ?? '');
  const here =
    sameId(readText(location_id) ?? locationId, locationId) &&
    (evses.length === 0 || evses.some((uid) => sameId(uid, evseUid)));
  return here && token.start ? 'ALLOWED' : 'NOT_ALLOWED';
}

/** Real-time authorisation. Our uids are unique across token types, so `type` is not needed. */
export const tokensReceiver: Receiver = async ({ server, network, method, ids, body }) => {
  const [uid, action] = ids;
  if (method === 'GET' && !uid) {
    // No token of ours may be whitelisted, so there is nothing for a network to copy.
    const headers = { 'x-total-count': '0', 'x-limit': String(networkPolicy.pageSize) };
    return { ...accepted([]), headers };
  }
  if (method !== 'POST') return notAllowed;
  const token = uid && action === 'authorize' && (await tokenByUid(server, network.id, uid));
  if (!token) return { ...notOurToken, httpStatus: 404 };

  const allowed = verdictOn(token, body);
  const { locationId, evseUid } = token.charger;
  return accepted({
    allowed,
    token: tokenObject(server, token),
    ...(allowed === 'ALLOWED' && {
      location: { location_id: locationId, evse_uids: [evseUid] },
      authorization_reference: token.id,
    }),
  });
};
