import { sameParty } from '@urjapath/domain/ocpi';
import { networkPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import type { HttpRequest } from '../core/http';
import type { Server } from '../core/server';
import { accepted, type Answer } from './receiver';
import { connectedNetworks, modules, networks, type Network } from './records';

/** With an unknown token the sender can only be guessed, from the party that the request names. */
async function findClaimedSenders(server: Server, { path, headers }: HttpRequest) {
  const [pathCountryCode, pathPartyId] = path.split('/').slice(3);
  const party = {
    countryCode: headers['ocpi-from-country-code'] ?? pathCountryCode ?? '',
    partyId: headers['ocpi-from-party-id'] ?? pathPartyId ?? '',
  };
  const connected = await connectedNetworks(server);
  return connected.filter(({ parties }) => parties.some((own) => sameParty(own, party)));
}

/** Networks do not retry a refused push or tell anyone, so their health must show it. */
export function createRefusalRecorder(server: Server) {
  const nextWriteAt = new Map<string | undefined, Instant>();

  return async function recordRefusal(request: HttpRequest, response: Answer, sender?: Network) {
    const [area, name] = request.path.split('/').slice(1);
    const module = modules.find((known) => area === 'receiver' && known === name);
    // A query about another provider's token is routinely refused.
    const isPush = request.method !== 'GET' && module !== undefined && module !== 'tokens';
    const at = server.clock.now();
    if (!isPush || response.statusCode === accepted().statusCode) return;
    if (at < (nextWriteAt.get(sender?.id) ?? 0)) return;

    nextWriteAt.set(sender?.id, at + networkPolicy.refusedPushWriteInterval);
    const detail = `${request.method} ${module}: ${response.message.slice(0, 200)}`;
    for (const { id } of sender ? [sender] : await findClaimedSenders(server, request)) {
      await networks.in(server.db).doc(id).update({ lastRefusedPush: { at, detail } });
    }
  };
}
