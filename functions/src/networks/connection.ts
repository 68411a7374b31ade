import { ocpiVersions } from '@urjapath/domain/ocpi';
import { networkPolicy } from '@urjapath/domain/policy';
import { digest } from '../core/ids';
import { describeError, type Server } from '../core/server';
import { Work } from '../core/work';
import { readAddress, sharesOrigin } from './addresses';
import {
  discover,
  readIntroduction,
  readToken,
  type Discovery,
  type Introduction,
} from './discovery';
import { NetworkError, wasRefused } from './errors';
import { clearFailing } from './health';
import { hashOfToken, newAccessToken, ourCredentials, ourUrl } from './identity';
import {
  modules,
  networkConnected,
  networkCredentials,
  networkDisconnected,
  networks,
  type Network,
} from './records';
import { exchange, type Login } from './transport';

interface NetworkDetails {
  name: string;
  versionsUrl: string;
  plainToken?: boolean;
}

/** A network's id follows from its name, so one that is connected again keeps its stations. */
export function networkIdOf(name: string): string {
  return digest('network', name.trim().toLowerCase()).slice(0, 10);
}

function draftOf({ name, versionsUrl, plainToken = false }: NetworkDetails): Network {
  return {
    id: networkIdOf(name),
    name: name.trim(),
    versionsUrl: readAddress(versionsUrl).href,
    version: ocpiVersions[0],
    shownVersions: [...ocpiVersions],
    status: 'connecting',
    plainToken,
    acceptedTokens: [],
    parties: [],
    hub: false,
    modules: [],
    health: {},
    connectedAt: null,
  };
}

/** Makes a token that the network may call us with. A working connection stays as it is. */
async function issueToken(server: Server, draft: Network): Promise<string> {
  const token = newAccessToken();
  await Work.run(server, async (work) => {
    const known = await work.get(networks, draft.id);
    const network = known?.status === 'connected' ? known : draft;
    if (!sharesOrigin(draft.versionsUrl, [network.versionsUrl])) {
      throw new NetworkError('name_taken', 'Another network is connected under this name');
    }
    const acceptedTokens = [...network.acceptedTokens, hashOfToken(token)];
    work.put(networks, { ...network, acceptedTokens, shownVersions: draft.shownVersions });
  });
  return token;
}

type Agreement = Discovery & Introduction & { ourToken: string; plainToken: boolean };

/** Ends a handshake, whichever side began it. Every earlier token stops working. */
export function saveConnection(server: Server, networkId: string, agreement: Agreement) {
  const { token, endpoints, ourToken, ...facts } = agreement;
  return Work.run(server, async (work) => {
    const { connectedAt } = await work.need(networks, networkId);
    work.put(networkCredentials, { id: networkId, token, endpoints });
    const network = await work.patch(networks, networkId, {
      ...facts,
      status: 'connected',
      acceptedTokens: [hashOfToken(ourToken)],
      modules: modules.filter((module) => endpoints[module]),
      connectedAt: connectedAt ?? work.now,
    });
    await work.emit(networkConnected, { networkId });
    return network;
  });
}

async function handshake(server: Server, draft: Network, token: string, method: 'POST' | 'PUT') {
  const login: Login = { token, plainToken: draft.plainToken };
  const discovery = await discover(login, draft.versionsUrl);
  // Stored first: the network calls us back with it before it answers.
  const ourToken = await issueToken(server, { ...draft, shownVersions: discovery.shownVersions });
  let introduction: Introduction;
  try {
    const { data } = await exchange(login, {
      method,
      url: discovery.endpoints.credentials,
      body: ourCredentials(server, ourToken),
      timeout: networkPolicy.handshakeTimeout,
    });
    introduction = readIntroduction(data);
  } catch (error) {
    await Work.run(server, async (work) => {
      const { status, acceptedTokens } = await work.need(networks, draft.id);
      // With no clear refusal the network may have taken the new token, and its pushes must get in.
      if (status === 'connected' && !wasRefused(error)) return;
      await work.patch(networks, draft.id, {
        status: status === 'connected' ? status : 'disconnected',
        acceptedTokens: acceptedTokens.filter((hash) => hash !== hashOfToken(ourToken)),
      });
    });
    throw error;
  }
  return saveConnection(server, draft.id, { ...login, ...discovery, ...introduction, ourToken });
}

/** Registers with a network from its versions URL and token A. Throws a `NetworkError`. */
export async function connectNetwork(
  server: Server,
  details: NetworkDetails & { token: string },
): Promise<Network> {
  return handshake(server, draftOf(details), readToken(details.token), 'POST');
}

/** For a network that begins the handshake itself: our versions URL and a token A to give it. */
export async function inviteNetwork(server: Server, details: NetworkDetails) {
  const draft: Network = { ...draftOf(details), status: 'invited' };
  if ((await networks.read(server.db, draft.id))?.status === 'connected') {
    throw new NetworkError('name_taken', 'A network is already connected under this name');
  }
  const token = await issueToken(server, draft);
  return { networkId: draft.id, versionsUrl: ourUrl(server, 'versions'), token };
}

/** Replaces both tokens, and picks up new endpoints, parties or a newer version. */
export async function rotateCredentials(server: Server, networkId: string): Promise<Network> {
  const network = await networks.read(server.db, networkId);
  const credentials = await networkCredentials.read(server.db, networkId);
  if (network && credentials) return handshake(server, network, credentials.token, 'PUT');
  throw new NetworkError('not_connected', 'The network is not connected');
}

export async function forgetConnection(work: Work, networkId: string): Promise<Network> {
  const network = await work.patch(networks, networkId, {
    status: 'disconnected',
    acceptedTokens: [],
    health: {},
  });
  work.remove(networkCredentials, networkId);
  for (const module of network.modules) clearFailing(work, networkId, module);
  await work.emit(networkDisconnected, { networkId });
  return network;
}

/** Ends the connection on our side, whether or not the network can be told. */
export async function disconnectNetwork(server: Server, networkId: string): Promise<void> {
  const credentials = await networkCredentials.read(server.db, networkId);
  const { plainToken } = await Work.run(server, (work) => forgetConnection(work, networkId));
  if (!credentials) return;
  const { token, endpoints } = credentials;
  try {
    await exchange({ token, plainToken }, { method: 'DELETE', url: endpoints.credentials });
  } catch (error) {
    const detail = describeError(error);
    server.log.warn('A network was not told of its disconnection', { networkId, detail });
  }
}
