import { rupeeTariff } from '@urjapath/dev-server/network/index';
import { HOUR } from '@urjapath/domain/time';
import { requestAdvanceBooking } from '@urjapath/functions/networks/reservations';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { location, startPartners } from './partners';

const { world, act, partner } = await startPartners();
afterAll(world.close);

const awkwardText = fc.constantFrom(
  '',
  '#NA',
  '__x__',
  '__proto__',
  'constructor',
  'a/b',
  '\u0000',
  'चार्ज',
  'x'.repeat(3000),
);
const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  awkwardText,
  fc.constantFrom(undefined, -1, 1e308, [[1]], '\ud800', { toString: 1 }, '0000-01-01T00:00:00Z'),
);

/** A copy of a valid body, with one of its values at any depth replaced. */
function damaged(body: unknown, choice: number, value: unknown): unknown {
  const root = { body: structuredClone(body) };
  const slotsOf = (parent: any): [any, string][] =>
    typeof parent === 'object' && parent
      ? Object.keys(parent).flatMap((key) => [[parent, key], ...slotsOf(parent[key])])
      : [];
  const slots = slotsOf(root);
  const [parent, key] = slots[choice % slots.length]!;
  parent[key] = value;
  return root.body;
}

it('refuses broken, deep and huge bodies by name', async () => {
  const { push } = await partner();
  const post = (body: string) => push('POST', '/receiver/cdrs', body);
  expect(await post('{"id":')).toMatchObject({ http: 400, status_message: 'The body is not JSON' });
  expect((await post('['.repeat(50_000) + ']'.repeat(50_000))).http).toBe(400);
  expect((await post(`"${'x'.repeat(3_000_000)}"`)).http).toBe(413);
  expect(await post('{}')).toMatchObject({ http: 200, status_code: 2001 });
});

it('answers no damaged push with a 500', { timeout: 240_000 }, async () => {
  const { cpo, start, order, push } = await partner({ version: '2.3.0' });
  await cpo.putTariff(rupeeTariff({ country_code: 'IN', party_id: 'AAA' }));
  await cpo.putLocation(location as any);
  await act((work) =>
    requestAdvanceBooking(work, {
      ...order('E2'),
      from: work.now + HOUR,
      until: work.now + 2 * HOUR,
    }),
  );
  await cpo.cancelHolds('L1', 'E2');
  const { sessionId, command } = await start();
  await cpo.deliver(sessionId, 2);
  await cpo.unplug(sessionId);
  await cpo.presentToken('L1', 'E1', command.token.uid);
  const valid = cpo.sent.filter(({ module }) => module !== 'versions');
  expect(valid.filter(({ statusCode }) => statusCode !== 1000)).toEqual([]);
  expect(new Set(valid.map(({ module }) => module)).size).toBe(7);

  const seldom = <Value>(arbitrary: fc.Arbitrary<Value>) =>
    fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(null), weight: 5 });
  const attempts = fc.record({
    sample: fc.constantFrom(...valid),
    choice: fc.nat(),
    value: junk,
    otherMethod: seldom(fc.constantFrom('GET', 'POST', 'PUT', 'PATCH', 'DELETE')),
    ending: seldom(fc.oneof(awkwardText.map(encodeURIComponent), fc.constantFrom('%', 'a/b/c/d'))),
  });
  for (const [turn, attempt] of fc
    .sample(attempts, { seed: 230, numRuns: 500, unbiased: true })
    .entries()) {
    const { sample, choice, value, otherMethod, ending } = attempt;
    // A new stamp, and for a CDR a new id, so that it is not dismissed as a repeat.
    const fresh = {
      ...(sample.body as object),
      last_updated: new Date(world.clock.now() + (turn + 60) * 1000).toISOString(),
      ...(sample.module === 'cdrs' && { id: `C${turn}` }),
    };
    const method = otherMethod ?? sample.method;
    const url = ending === null ? sample.url : sample.url.replace(/[^/]+$/, ending);
    const body = method === 'GET' ? undefined : JSON.stringify(damaged(fresh, choice, value));
    expect((await push(method, url, body)).http, `${method} ${url} ${body}`).toBeLessThan(500);
  }
});
