import { runJobs } from '@urjapath/functions/core/jobs';
import { readAddress, readNamedAddress } from '@urjapath/functions/networks/addresses';
import { openClient } from '@urjapath/functions/networks/client';
import {
  disconnectNetwork,
  inviteNetwork,
  rotateCredentials,
} from '@urjapath/functions/networks/connection';
import {
  fetchPage,
  firstPage,
  firstPageAt,
  type PageCursor,
} from '@urjapath/functions/networks/paging';
import { Hono, type Handler } from 'hono';
import { afterAll, describe, expect, it } from 'vitest';
import { location, startPartners } from './partners';

const { world, send, host, partner } = await startPartners();
const { server } = world;
afterAll(world.close);

const encoded = (token: string) => `Token ${btoa(token)}`;

describe('registration', () => {
  it.each(['2.2.1', '2.3.0'] as const)(
    'answers the call-back with token B, then pulls (%s)',
    async (version) => {
      const { cpo, networkId } = await partner({ version });
      expect(cpo.sent.map(({ statusCode }) => statusCode)).toEqual([1000, 1000]);
      const network = await world.read(`networks/${networkId}`);
      expect(network).toMatchObject({
        status: 'connected',
        version,
        parties: [{ partyId: 'AAA' }],
      });
      expect(JSON.stringify(network)).not.toContain(cpo.state.link!.sends);
      expect(JSON.stringify(network)).not.toContain(cpo.state.link!.accepts);

      await runJobs(server);
      await world.advance(60_000, { jobs: true });
      expect(await world.list('stations')).toContainEqual(expect.objectContaining({ networkId }));
    },
  );

  it('accepts a token in either encoding, whatever the setting', async () => {
    const [modern, older] = [await partner(), await partner({ plainTokens: true })];
    for (const header of ['Token plain-token!', '', 'Token ', 'Token ===']) {
      expect((await send(header, 'GET', '/versions')).http).toBe(401);
    }
    for (const token of [modern.cpo.state.link!.sends, btoa(older.cpo.state.link!.sends)]) {
      expect((await send(`Token ${token}`, 'GET', '/versions')).http).toBe(200);
    }
    const { status_code, headers } = await older.push('GET', '/versions');
    expect([status_code, headers.get('x-request-id'), headers.get('x-correlation-id')]).toEqual([
      1000,
      'r1',
      'c1',
    ]);
  });

  it('names the cause of a failure, and succeeds with a token pasted among spaces', async () => {
    const { cpo, connect } = host();
    await expect(connect({ token: 'wrong' })).rejects.toMatchObject({ problem: 'refused' });
    await expect(connect({ versionsUrl: 'not a url' })).rejects.toMatchObject({
      problem: 'bad_address',
    });
    expect((await connect({ token: ` ${cpo.invitation().token}\n` })).status).toBe('connected');
  });

  it('rotates both tokens, and disconnects', async () => {
    const { cpo, networkId, header, push } = await partner();
    const first = header();
    await rotateCredentials(server, networkId);
    expect((await send(first, 'GET', '/versions')).http).toBe(401);
    expect((await push('GET', '/credentials')).data.token).toBe(cpo.state.link!.sends);

    const second = header();
    await disconnectNetwork(server, networkId);
    expect(cpo.state.link).toBeNull();
    expect((await send(second, 'GET', '/versions')).http).toBe(401);
  });

  it('lets an invited network register once, rotate and leave', async () => {
    const { cpo } = host();
    const { versionsUrl, token } = cpo.invitation();
    const theirs = {
      token,
      url: versionsUrl,
      roles: [{ role: 'CPO', country_code: 'IN', party_id: 'AAA' }],
    };
    const a = encoded((await inviteNetwork(server, { name: cpo.name, versionsUrl })).token);
    expect((await send(a, 'GET', '/receiver/tokens')).http).toBe(401);

    const c = encoded((await send(a, 'POST', '/credentials', theirs)).data.token);
    expect((await send(a, 'GET', '/versions')).http).toBe(401);
    expect((await send(c, 'POST', '/credentials', theirs)).http).toBe(405);
    expect((await send(c, 'PUT', '/credentials/2.3.0', theirs)).status_code).toBe(3002);
    expect((await send(c, 'PUT', '/credentials', { ...theirs, url: world.url })).status_code).toBe(
      2001,
    );

    const next = encoded((await send(c, 'PUT', '/credentials/2.2.1', theirs)).data.token);
    expect((await send(next, 'DELETE', '/credentials')).status_code).toBe(1000);
    expect((await send(next, 'GET', '/versions')).http).toBe(401);
  });

  it('judges addresses before it calls any', () => {
    const home = 'https://ocpi.partner.example/versions';
    expect(() => readAddress('http://ocpi.partner.example')).toThrow('https');
    expect(readNamedAddress('https://api.partner.example/x', home)).toContain('api.partner');
    for (const inside of [
      'http://127.0.0.1',
      'https://[::1]',
      'https://192.0.2.1',
      'https://db.internal',
      'https://db',
    ]) {
      expect(() => readNamedAddress(inside, home)).toThrow('may not send us');
    }
  });
});

describe('paging', () => {
  async function readToEnd(networkId: string, first?: PageCursor) {
    const client = await openClient(server, networkId);
    let page = await fetchPage(client, first ?? firstPage(client, 'locations'));
    const items = [...page.items];
    while (page.next) {
      page = await fetchPage(client, structuredClone(page.next));
      items.push(...page.items);
    }
    return { count: items.length, complete: page.complete };
  }

  async function readFrom(handler: Handler) {
    const { networkId } = await partner();
    world.hub.host(networkId, () => ({ app: new Hono().get('/:page', handler) }));
    return readToEnd(networkId, firstPageAt(`${world.hub.url}/${networkId}/0`));
  }

  const row = { status_code: 1000, data: [{}] };
  const linkTo = (url: string | number) => ({ link: `<${url}>; rel="next"` });

  it('follows links to the end, and never takes an error for a short list', async () => {
    const locations = ['L1', 'L2', 'L3', 'L4', 'L5'].map((id) => ({ ...location, id }));
    const { cpo, networkId } = await partner({ locations, pageSize: 2 });
    expect(await readToEnd(networkId)).toEqual({ count: 5, complete: true });
    cpo.setFaults({ badPage: true });
    await expect(readToEnd(networkId)).rejects.toThrow('OCPI status');
  });

  it('calls a list incomplete when its total shrinks', async () => {
    const read = await readFrom((c) =>
      c.json(
        row,
        200,
        c.req.param('page') === '0'
          ? { 'x-total-count': '3', ...linkTo(1) }
          : { 'x-total-count': '2' },
      ),
    );
    expect(read).toEqual({ count: 2, complete: false });
  });

  it('stops at links that loop, lead elsewhere or redirect', async () => {
    await expect(
      readFrom((c) => c.json(row, 200, linkTo((Number(c.req.param('page')) + 1) % 3))),
    ).rejects.toThrow('never end');
    await expect(readFrom((c) => c.json(row, 200, linkTo(world.url)))).rejects.toThrow(
      'not its own',
    );
    await expect(readFrom((c) => c.redirect(world.url))).rejects.toThrow('HTTP 302');
  });
});
