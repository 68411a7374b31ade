import { MINUTE } from '@urjapath/domain/time';
import { catchUpJob } from '@urjapath/functions/networks/catch-up';
import { blockToken, pullSession, requestStop } from '@urjapath/functions/networks/commands';
import { afterAll, describe, expect, it } from 'vitest';
import { startPartners } from './partners';

const { world, act, partner } = await startPartners();
afterAll(world.close);

describe('commands', () => {
  it.each(['2.2.1', '2.3.0'] as const)(
    'starts, meters, stops and records a charge (%s)',
    async (version) => {
      const { cpo, start } = await partner({ version });
      const charge = await start();
      expect(JSON.stringify(charge.command)).not.toContain(charge.purchaseId);
      await cpo.deliver(charge.sessionId, 5);
      await act((work) => requestStop(work, charge));

      expect(charge.told('sessionReported').slice(-2)).toMatchObject([
        { status: 'active', usage: { energyWh: 5000 } },
        { status: 'completed', usage: { energyWh: 5000 }, networkSessionId: charge.sessionId },
      ]);
      expect(charge.told('chargeRecorded')).toMatchObject([{ usage: { energyWh: 5000 } }]);
      expect((await cpo.presentToken('L1', 'E1', charge.command.token.uid)).allowed).toBe(
        'BLOCKED',
      );
    },
  );

  it('tells why a start was refused, once', async () => {
    const { cpo, start, order, push } = await partner();
    await cpo.setEvse('L1', 'E1', 'OUTOFORDER');
    const broken = await start();
    await push('POST', broken.command.response_url, { result: 'FAILED' });
    expect(broken.told('startRefused')).toMatchObject([{ failure: 'inoperative' }]);
    cpo.setFaults({ rejectStart: true });
    expect((await start(order('E2'))).told('startRefused')).toMatchObject([
      { failure: 'rejected' },
    ]);
  });

  it('never resends a start whose fate is unknown', async () => {
    const { cpo, start, got } = await partner();
    cpo.setFaults({ noReply: true });
    const charge = await start();
    await start(charge);
    await world.advance(5 * MINUTE);
    expect(got('START_SESSION')).toHaveLength(1);
    expect(charge.told('startRefused')).toEqual([]);
  });

  it('reports a session that starts after its token was blocked, and sends the waiting stop', async () => {
    const { cpo, start } = await partner();
    cpo.setFaults({ startLate: true });
    const charge = await start();
    await act((work) => blockToken(work, charge.purchaseId).then(() => requestStop(work, charge)));
    await world.advance(2 * MINUTE);
    expect(charge.told('sessionReported').slice(-2)).toMatchObject([
      { status: 'active' },
      { status: 'completed' },
    ]);
  });

  it('retries only the newest of several undelivered stops', async () => {
    const { cpo, start, got } = await partner();
    const charge = await start();
    cpo.setFaults({ noReply: true });
    for (let asked = 0; asked < 3; asked += 1) await act((work) => requestStop(work, charge));
    cpo.setFaults({});
    await world.advance(MINUTE);
    expect(got('STOP_SESSION')).toHaveLength(4);
    expect(cpo.sessions()).toMatchObject([{ status: 'COMPLETED' }]);
  });

  it('authorises a token only at its own charger, and stops a second charge on it', async () => {
    const { cpo, start, push, got } = await partner();
    cpo.setFaults({ neverStart: true });
    const { command, told } = await start();
    expect((await cpo.presentToken('L1', 'E1', 'nobody')).allowed).toBe('UNKNOWN_TOKEN');
    expect((await cpo.presentToken('L1', 'E2', command.token.uid)).allowed).toBe('NOT_ALLOWED');
    const { sessionId } = await cpo.presentToken('L1', 'E1', command.token.uid.toLowerCase());

    await push('PUT', '/receiver/sessions/IN/AAA/second', {
      ...cpo.sessions()[0],
      id: 'second',
      kwh: 9,
    });
    expect(got('STOP_SESSION')).toMatchObject([{ session_id: 'second' }]);
    expect(told('sessionReported').at(-1)).toMatchObject({
      networkSessionId: sessionId,
      status: 'active',
    });
  });
});

describe('sessions and CDRs', () => {
  /** A start with no session, so that the test can speak for the network. */
  async function silentStart() {
    const network = await partner();
    network.cpo.setFaults({ neverStart: true });
    const charge = await network.start();
    const at = (minute: number) => new Date(world.clock.now() + minute * MINUTE).toISOString();
    const common = { cdr_token: charge.command.token, start_date_time: at(0), last_updated: at(1) };
    return { ...network, ...charge, at, common };
  }

  it('merges patches, and ignores repeats and older updates', async () => {
    const { push, told, at, common } = await silentStart();
    const path = '/receiver/sessions/in/aaa/s%2F1';
    const [p1, p2] = [2, 3].map((volume, minute) => ({
      start_date_time: at(minute),
      dimensions: [{ type: 'ENERGY', volume }],
    }));
    const first = { ...common, id: 'S/1', status: 'ACTIVE', kwh: 2, charging_periods: [p1] };
    expect((await push('PATCH', path, { kwh: 1, last_updated: at(0) })).http).toBe(404);
    await push('PUT', path, first);
    await push('PATCH', path, { kwh: 5, charging_periods: [p2], last_updated: at(2) });
    await push('PATCH', path, { charging_periods: [p1, p2], last_updated: at(2) });
    await push('PUT', path, first);
    await push('PATCH', path, { currency: 'INR', last_updated: at(2) });

    expect(told('sessionReported').map(({ usage }) => usage.energyWh)).toEqual([2000, 5000]);
    expect((await push('GET', path)).data.charging_periods).toEqual([p1, p2]);
  });

  it('does not take the end of a hold’s own session for the end of the charge', async () => {
    const { push, told, common } = await silentStart();
    await push('PUT', '/receiver/sessions/IN/AAA/hold', {
      ...common,
      status: 'RESERVATION',
      kwh: 0,
    });
    await push('PATCH', '/receiver/sessions/IN/AAA/hold', { status: 'COMPLETED' });
    await push('PUT', '/receiver/sessions/IN/AAA/charge', { ...common, status: 'ACTIVE', kwh: 0 });
    expect(told('sessionReported')).toMatchObject([
      { networkSessionId: 'charge', status: 'active' },
    ]);
  });

  it('reports a session that ends without having begun as invalid', async () => {
    const { push, told, common } = await silentStart();
    for (const status of ['PENDING', 'COMPLETED']) {
      await push('PUT', '/receiver/sessions/IN/AAA/unused', { ...common, status, kwh: 0 });
    }
    expect(told('sessionReported')).toMatchObject([{ status: 'pending' }, { status: 'invalid' }]);
  });

  it.each(['012', '021', '102', '120', '201', '210'])(
    'leaves 5 kWh of CDRs for 10, −10 and 5 in order %s',
    async (order) => {
      const { push, told, at, common } = await silentStart();
      const cdrs = [
        { id: 'A', total_energy: 10 },
        { id: 'A-C', total_energy: 10, credit: true, credit_reference_id: 'a' },
        { id: 'B', total_energy: 5 },
      ].map((cdr) => ({ ...common, end_date_time: at(1), ...cdr }));
      for (const cdr of [...order, order[0]].map((index) => cdrs[Number(index)])) {
        const { headers } = await push('POST', '/receiver/cdrs', cdr);
        expect((await push('GET', headers.get('location'))).data).toEqual(cdr);
      }
      expect(told('chargeRecorded').at(-1).usage.energyWh).toBe(5000);
    },
  );

  it('pulls one session and its CDR when asked', async () => {
    const { cpo, start } = await partner();
    cpo.setFaults({ dropPushes: true });
    const charge = await start();
    await cpo.deliver(charge.sessionId, 3);
    await cpo.unplug(charge.sessionId);
    await pullSession(world.server, charge);
    expect(charge.told('sessionReported')).toMatchObject([{ status: 'completed' }]);
    expect(charge.told('chargeRecorded')).toMatchObject([{ usage: { energyWh: 3000 } }]);
  });

  it('catches up on lost pushes a page at a time, while another network is down', async () => {
    const [down, up] = [await partner(), await partner({ pageSize: 1 })];
    down.cpo.setFaults({ down: true });
    up.cpo.setFaults({ dropPushes: true });
    const charges = [await up.start(), await up.start(up.order('E2'))];
    const reports = () => charges.flatMap(({ told }) => told('sessionReported'));
    const failing = async () =>
      (await world.list('attention'))
        .filter(({ kind }) => kind === 'network_failing')
        .map(({ subjectId }) => subjectId);

    expect(await catchUpJob.run(world.server, () => false)).toBe('later');
    expect(reports()).toHaveLength(1);
    world.clock.advance(15 * MINUTE);
    expect(await catchUpJob.run(world.server, () => true)).toBe('done');
    expect(reports()).toHaveLength(2);
    expect(await failing()).toEqual([`${down.networkId}~cdrs`, `${down.networkId}~sessions`]);

    down.cpo.setFaults({});
    await catchUpJob.run(world.server, () => true);
    expect(await failing()).toEqual([]);
  });
});

it('lets no network touch another’s objects', async () => {
  const [owner, other] = [await partner(), await partner()];
  const { command, sessionId, told } = await owner.start();
  const reported = told('sessionReported');
  const path = `/receiver/sessions/IN/AAA/${sessionId}`;
  const session = { ...owner.cpo.sessions()[0]!, kwh: 50 };
  const cdr = { ...session, total_energy: 0, end_date_time: session.start_date_time };

  expect((await other.push('GET', path)).http).toBe(404);
  expect((await other.push('PATCH', path, session)).http).toBe(404);
  expect((await other.push('PUT', path, session)).status_code).toBe(2004);
  expect((await other.push('POST', '/receiver/cdrs', cdr)).status_code).toBe(2004);
  expect((await other.push('POST', command.response_url, { result: 'FAILED' })).http).toBe(404);
  expect((await other.push('POST', `/receiver/tokens/${command.token.uid}/authorize`)).http).toBe(
    404,
  );
  expect((await owner.push('PUT', path.replace('AAA', 'BBB'), session)).http).toBe(404);
  expect([told('sessionReported'), told('chargeRecorded')]).toEqual([reported, []]);

  const { headers } = await owner.push('POST', '/receiver/cdrs', cdr);
  expect((await other.push('GET', headers.get('location'))).http).toBe(404);
});
