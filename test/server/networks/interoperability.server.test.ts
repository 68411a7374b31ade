import type { NetworkPlan } from '@urjapath/dev-server/network/index';
import { MINUTE } from '@urjapath/domain/time';
import { syncNetwork } from '@urjapath/functions/ingest/sync';
import { afterAll, describe, expect, it } from 'vitest';
import { location, startPartners } from './partners';

const { world, send, partner } = await startPartners();
afterAll(world.close);

async function connectAndSync(plan: Partial<NetworkPlan>) {
  const network = await partner(plan);
  await syncNetwork(world.server, network.networkId);
  const all = await world.list('stations');
  return { ...network, stations: all.filter(({ networkId }) => networkId === network.networkId) };
}

describe('a list of two parties’ locations', () => {
  const locations = [location, { ...location, party_id: 'BBB', id: 'L2' }];

  it.each([
    [{ routing: 'hub', version: '2.3.0' }, ['HUB']],
    [{ routing: 'hub', version: '2.2.1' }, ['HUB']],
    [{ routing: 'party' }, ['AAA', 'BBB']],
    [{ routing: undefined }, ['AAA', 'BBB']],
  ] as const)('from %o is addressed to %j', async (plan, expectedParties) => {
    const { cpo, stations } = await connectAndSync({ ...plan, locations });
    const requests = cpo.received.filter(({ path }) => path.endsWith('/locations'));
    expect(requests.map(({ headers }) => headers['ocpi-to-party-id'])).toEqual(expectedParties);
    expect(stations).toHaveLength(2);
  });
});

describe('a charger that we cannot start', () => {
  const evses = location.evses.map((evse) => ({ ...evse, capabilities: ['RFID_READER'] }));

  it.each([
    ['charger_not_startable', { withoutCommands: true }],
    ['charger_needs_card', { locations: [{ ...location, evses }] }],
  ])('is shown but not sold: %s', async (problem, plan) => {
    const { stations } = await connectAndSync(plan);
    const ids = { stationId: stations[0].id, connectorId: 'E1~1' };
    const order = { ...ids, amount: { paise: 200_00 }, pay: { providerId: world.upi.id } };
    expect((await world.guest().call('charge.offer', ids)).offers).toMatchObject([{ problem }]);
    await expect(world.guest().call('charge.buy', order)).rejects.toThrow(problem);
  });
});

describe('a network’s health', () => {
  async function getPushError(networkId: string) {
    const { network } = await (await world.staff('admin')).call('staff.network.get', { networkId });
    return network.health.find(({ module }) => module === 'pushes')?.error;
  }

  it('shows a push with invalid content, for an hour', async () => {
    const { networkId, push } = await partner();
    await push('POST', '/receiver/cdrs', {});
    expect(await getPushError(networkId)).toBe('POST cdrs: A CDR needs its id');
    world.clock.advance(60 * MINUTE);
    expect(await getPushError(networkId)).toBeUndefined();
  });

  it('shows a push for its party with an unknown token', async () => {
    const { networkId } = await partner();
    await send('Token outdated', 'PUT', '/receiver/locations/IN/AAA/L1', location);
    expect(await getPushError(networkId)).toBe('PUT locations: Unknown token');
  });
});
