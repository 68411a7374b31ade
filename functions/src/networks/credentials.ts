import { ocpiVersions, readFields, readText } from '@urjapath/domain/ocpi';
import { Work } from '../core/work';
import { readAddress, sharesOrigin } from './addresses';
import { forgetConnection, saveConnection } from './connection';
import { discover, readIntroduction } from './discovery';
import { NetworkError, type NetworkProblem } from './errors';
import { newAccessToken, ourCredentials } from './identity';
import { accepted, invalid, notAllowed, type Answer, type Push } from './receiver';

const UNUSABLE_API = 3001;

const statusCodes: Partial<Record<NetworkProblem, number>> = {
  bad_address: 2001,
  bad_token: 2001,
  no_common_version: 3002,
  missing_module: 3003,
};

async function register({ server, network, ids, body }: Push): Promise<Answer> {
  const versionsUrl = readAddress(readText(readFields(body).url) ?? '').href;
  // Only an operator can move a network to another origin.
  if (!sharesOrigin(versionsUrl, [network.versionsUrl])) {
    return invalid('The url must be on the origin that was agreed with us');
  }
  const introduction = readIntroduction(body);
  const login = { token: introduction.token, plainToken: network.plainToken };
  const version = ocpiVersions.find((known) => known === ids[0]);
  const discovery = await discover(login, versionsUrl, version && [version]);
  const ourToken = newAccessToken();
  await saveConnection(server, network.id, { ...login, ...discovery, ...introduction, ourToken });
  return accepted(ourCredentials(server, ourToken));
}

/** Our credentials module. `token` is the one that the caller used, since we keep only its hash. */
export async function answerCredentials(push: Push, token: string): Promise<Answer> {
  const { server, network, method } = push;
  if (method === 'GET') return accepted(ourCredentials(server, token));
  const allowed = {
    invited: ['POST'],
    connected: ['PUT', 'DELETE'],
    connecting: [],
    disconnected: [],
  };
  if (!allowed[network.status].some((open) => open === method)) return notAllowed;
  if (method === 'DELETE') {
    await Work.run(server, (work) => forgetConnection(work, network.id));
    return accepted();
  }
  return register(push).catch((error: unknown) => {
    if (!(error instanceof NetworkError)) throw error;
    return { ...invalid(error.message), statusCode: statusCodes[error.problem] ?? UNUSABLE_API };
  });
}
