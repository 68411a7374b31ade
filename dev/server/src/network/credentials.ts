import { Hono, type Context } from 'hono';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Cpo } from './cpo';
import { HUB_PARTY } from './plan';
import { address, authorization, OcpiError, partyFields, readBody, success } from './transport';

const credentials = z.object({
  token: z.string().regex(/^[\x21-\x7e]{1,64}$/),
  url: address,
  roles: z.array(
    partyFields.extend({ role: z.string(), business_details: z.object({ name: z.string() }) }),
  ),
});
const versions = z.array(z.object({ version: z.string(), url: address }));
const details = z.object({
  endpoints: z.array(z.object({ identifier: z.string(), role: z.string(), url: address })),
});

/** Whether a request carries token C, token A or neither. */
export function standingOf(cpo: Cpo, c: Context): 'registered' | 'invited' | null {
  const carries = (token?: string | null) =>
    token && c.req.header('Authorization') === authorization(cpo.plan, token);
  if (carries(cpo.state.link?.accepts)) return 'registered';
  return carries(cpo.state.invitation) ? 'invited' : null;
}

export function credentialsModule(cpo: Cpo): Hono {
  const { routing, version } = cpo.plan;
  const hubRole = { ...HUB_PARTY, role: 'HUB', business_details: { name: cpo.plan.name } };
  const hubRoles = routing === 'hub' && version === '2.2.1' ? [hubRole] : [];
  const ours = (token?: string | null) => ({
    token,
    url: `${cpo.baseUrl}/versions`,
    ...(routing === 'hub' &&
      version === '2.3.0' && { hub_party_id: HUB_PARTY.country_code + HUB_PARTY.party_id }),
    roles: cpo.catalogue.parties
      .map(({ name, ...party }) => ({
        ...party,
        role: 'CPO',
        business_details: { name },
      }))
      .concat(hubRoles),
  });

  async function ask<Shape>(url: string, token: string, schema: z.ZodType<Shape>): Promise<Shape> {
    const answer = await cpo.sender.call({ module: 'versions', method: 'GET', url }, token);
    const parsed = schema.safeParse(answer.data);
    if (answer.statusCode === 1000 && parsed.success) return parsed.data;
    throw new OcpiError(3001, `${url} gave no usable answer (HTTP ${answer.httpStatus})`);
  }

  /** Reads the eMSP's endpoints with its new token while its request is still open. */
  async function register(c: Context): Promise<Response> {
    const { token, url, roles } = await readBody(c, credentials);
    const emsp = roles.find(({ role }) => role === 'EMSP');
    if (!emsp) throw new OcpiError(2001, 'The credentials name no EMSP role');
    const offered = await ask(url, token, versions);
    const shared = offered.find(({ version }) => version === cpo.plan.version);
    if (!shared) throw new OcpiError(3002, `Version ${cpo.plan.version} is not offered`);
    const { endpoints } = await ask(shared.url, token, details);
    const accepts = randomUUID();
    cpo.state.link = { accepts, sends: token, party: partyFields.parse(emsp), endpoints };
    cpo.state.invitation = null;
    return success(cpo, c, ours(accepts));
  }

  return new Hono()
    .get('/', (c) => {
      const { link, invitation } = cpo.state;
      return success(cpo, c, ours(standingOf(cpo, c) === 'invited' ? invitation : link?.accepts));
    })
    .use(async (c, next) => {
      const needed = c.req.method === 'POST' ? 'invited' : 'registered';
      if (standingOf(cpo, c) === needed) return next();
      throw new OcpiError(2000, 'POST registers once; PUT and DELETE need a registration', 405);
    })
    .on(['POST', 'PUT'], '/', register)
    .delete('/', (c) => {
      cpo.state.link = null;
      return success(cpo, c);
    });
}
