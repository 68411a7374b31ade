import { DevClock } from '@urjapath/dev-server/clock';
import { listen } from '@urjapath/dev-server/hub/listen';
import { SimulatedNetwork, type NetworkPlan } from '@urjapath/dev-server/network/index';
import { Hono } from 'hono';
import { onTestFinished } from 'vitest';

export const party = { country_code: 'IN', party_id: 'MSP' };
const receivers = ['locations', 'tariffs', 'sessions', 'cdrs', 'bookings'];

export const tokenOf = (uid: string) => ({
  ...party,
  uid,
  type: 'AD_HOC_USER',
  contract_id: uid,
  issuer: 'Test',
  valid: true,
  whitelist: 'NEVER',
  last_updated: '2030-01-01T00:00:00Z',
});

/** A network, registered with the least eMSP that can be: one that accepts everything. */
export async function meetNetwork(plan: NetworkPlan) {
  const clock = new DevClock(() => Date.parse('2030-01-07T10:00:00+05:30'));
  const app = new Hono();
  const { url, close } = await listen(app);
  const network = new SimulatedNetwork({ ...plan, clock, baseUrl: `${url}/cpo` });
  onTestFinished(() => network.settled().then(close));

  const header = (token: string) => `Token ${plan.plainTokens ? token : btoa(token)}`;
  const answers: Record<string, unknown> = {
    '/emsp/versions': [{ version: plan.version, url: `${url}/emsp/details` }],
    '/emsp/details': {
      endpoints: [...receivers, 'tokens'].map((identifier) => ({
        identifier,
        role: identifier === 'tokens' ? 'SENDER' : 'RECEIVER',
        url: `${url}/emsp/${identifier}`,
      })),
    },
    '/emsp/tokens/card/authorize': { allowed: 'ALLOWED', token: tokenOf('card') },
    '/emsp/tokens/spent/authorize': { allowed: 'NO_CREDIT', token: tokenOf('spent') },
  };
  let ours = '';
  let theirs = network.invitation().token;
  app
    .route('/cpo', network.app)
    .all('/emsp/*', (c) =>
      c.req.header('Authorization') === header(ours)
        ? c.json({ status_code: 1000, data: answers[c.req.path] })
        : c.json({ status_code: 2000 }, 401),
    );

  async function ask(
    path: string,
    body?: unknown,
    { method = body ? 'POST' : 'GET', token = theirs } = {},
  ) {
    const response = await fetch(new URL(path, `${url}/cpo/${plan.version}/`), {
      method,
      body: JSON.stringify(body),
      headers: { Authorization: header(token), 'X-Request-ID': 'r1' },
    });
    const reply: any = await response.json().catch(() => ({}));
    return { http: response.status, headers: response.headers, ...reply };
  }

  async function register(method: string, token: string) {
    ours = token;
    const roles = [{ ...party, role: 'EMSP', business_details: { name: 'Test' } }];
    const reply = await ask(
      'credentials',
      { token, url: `${url}/emsp/versions`, roles },
      { method },
    );
    theirs = reply.data?.token ?? theirs;
    return reply;
  }

  const pushed = (module: string, method?: string): any[] =>
    network.sent
      .filter((push) => push.module === module && push.method === (method ?? push.method))
      .map(({ body }) => body);

  /** The command's response, then its result if one came. */
  async function command(name: string, body: object) {
    const before = pushed('commands').length;
    const reply = await ask(`commands/${name}`, { response_url: `${url}/emsp/results`, ...body });
    await network.settled();
    const results = pushed('commands')
      .slice(before)
      .map(({ result }) => result);
    return [reply.data?.result ?? reply.status_code ?? reply.http, ...results];
  }

  const invitation = theirs;
  const credentials = (await register('POST', 'token-b')).data;
  return { network, clock, invitation, credentials, ask, register, command, pushed };
}

export function at(
  { locationId, evseUid }: { locationId: string; evseUid: string },
  driver = 'one',
) {
  return {
    location_id: locationId,
    evse_uid: evseUid,
    token: tokenOf(driver),
    authorization_reference: `for-${driver}`,
  };
}
