import { z } from 'zod';
import { ControlError, type Cpo, type EvseRef } from './cpo';
import { beginCharge } from './sessions';
import { cdrToken, identifier } from './transport';

const authorizationInfo = z.object({
  allowed: z.enum(['ALLOWED', 'BLOCKED', 'EXPIRED', 'NO_CREDIT', 'NOT_ALLOWED']),
  token: cdrToken,
  authorization_reference: identifier.optional(),
});

export interface Presented {
  allowed: z.output<typeof authorizationInfo>['allowed'] | 'UNKNOWN_TOKEN';
  sessionId: string | null;
}

/** Real-time authorisation. Without a `type`, OCPI takes the token for an RFID card. */
export async function presentToken(
  cpo: Cpo,
  at: EvseRef,
  uid: string,
  type?: string,
): Promise<Presented> {
  const { party, locationId, evseUid } = cpo.catalogue.needSpot(at);
  const tokens = cpo.sender.endpoint('tokens', 'SENDER');
  if (!tokens) throw new ControlError('No eMSP with a Tokens module is registered');
  const query = type ? `?${new URLSearchParams({ type })}` : '';
  const answer = await cpo.sender.call({
    module: 'tokens',
    method: 'POST',
    url: `${tokens}/${encodeURIComponent(uid)}/authorize${query}`,
    from: party,
    body: { location_id: locationId, evse_uids: [evseUid] },
  });
  if (answer.httpStatus === 404) return { allowed: 'UNKNOWN_TOKEN', sessionId: null };
  const {
    allowed,
    token,
    authorization_reference: reference,
  } = authorizationInfo.parse(answer.data);
  if (allowed !== 'ALLOWED') return { allowed, sessionId: null };
  const charge = beginCharge(cpo, { ...at, token, method: 'AUTH_REQUEST', reference });
  return { allowed, sessionId: charge?.session.id ?? null };
}
