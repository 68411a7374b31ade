import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { planFromFeed } from '@urjapath/dev-server/network/index';
import { sampleNetworks, showcase, syntheticNetwork } from '@urjapath/dev-server/sample/index';
import { HOUR, MINUTE, SECOND } from '@urjapath/domain/time';
import { describe, expect, it } from 'vitest';
import { realData } from '../../../../test/support/data';
import { officialSchemas } from '../../../../test/support/ocpi-schemas';
import { at, meetNetwork, party, tokenOf } from '../../../../test/support/emsp';

const folder = realData('ocpi');
const iso = (instant: number) => new Date(instant).toISOString();
const ACCEPTED = ['ACCEPTED', 'ACCEPTED'];

async function pull(ask: (path: string) => Promise<any>, path: string | undefined) {
  const rows = [];
  while (path) {
    const { data, headers } = await ask(path);
    rows.push(...data);
    path = /<(.+)>; rel="next"/.exec(headers.get('Link') ?? '')?.[1];
  }
  return rows;
}

describe.each(sampleNetworks())('a network on OCPI $version', (plan) => {
  const charger = showcase[plan.version];

  async function charging() {
    const met = await meetNetwork(plan);
    expect(await met.command('START_SESSION', at(charger))).toEqual(ACCEPTED);
    return { ...met, id: met.network.sessions()[0]!.id };
  }

  it.each([false, true])('registers once and rotates (plain tokens: %s)', async (plainTokens) => {
    const { ask, register, network, invitation, credentials } = await meetNetwork({
      ...plan,
      plainTokens,
    });
    const opens = async (path: string, token: string) =>
      (await ask(path, undefined, { token })).http;
    expect(await opens('../versions', invitation)).toBe(401);
    expect(await opens('../versions', network.invitation().token)).toBe(200);
    expect(await opens('locations', network.invitation().token)).toBe(401);
    expect((await register('POST', 'token-b')).http).toBe(405);
    expect((await register('PUT', 'token-b2')).headers.get('X-Request-ID')).toBe('r1');
    expect(await opens('locations', credentials.token)).toBe(401);
    await network.setEvse(charger.locationId, charger.evseUid, 'REMOVED');
    expect(network.sent.at(-1)).toMatchObject({ statusCode: 1000, body: { status: 'REMOVED' } });
  });

  it('pages its lists, from an inclusive date until an exclusive one', async () => {
    const { ask, network, clock } = await meetNetwork({ ...plan, pageSize: 40 });
    expect(await pull(ask, 'locations?limit=1000')).toEqual(plan.locations);
    await network.setEvse(charger.locationId, charger.evseUid, 'OUTOFORDER');
    const now = iso(clock.now()).slice(0, 19);
    expect(await pull(ask, `locations?date_from=${now}`)).toMatchObject([
      { id: charger.locationId },
    ]);
    expect(await pull(ask, `locations?date_to=${now}`)).toEqual(plan.locations.slice(1));
    network.dropLocation(charger.locationId);
    expect(await pull(ask, 'locations')).toEqual(plan.locations.slice(1));
    expect((await ask('sessions')).status_code).toBe(2001);
    network.setFaults({ badPage: true });
    expect((await ask('locations')).status_code).toBe(1000);
    expect((await ask(`locations?offset=${plan.locations.length - 2}`)).status_code).toBe(3000);
  });

  it('charges, stops, bills ₹118 for 5 kWh, and can correct the bill', async () => {
    const { network, command, pushed, id } = await charging();
    expect(await command('START_SESSION', at(charger, 'two'))).toEqual([
      'ACCEPTED',
      'EVSE_OCCUPIED',
    ]);
    await network.deliver(id, 2);
    await network.deliver(id, 3);
    expect(await command('STOP_SESSION', { session_id: id })).toEqual(ACCEPTED);
    expect(await command('STOP_SESSION', { session_id: 'other' })).toEqual(['UNKNOWN_SESSION']);
    await network.creditCdr(id);
    await network.sendCdr(id, 1);

    expect(pushed('sessions')).toMatchObject([
      { status: 'ACTIVE', kwh: 0, authorization_reference: 'for-one' },
      { kwh: 2 },
      { kwh: 5 },
      { status: 'COMPLETED', kwh: 5 },
    ]);
    expect(pushed('locations')).toMatchObject([{ status: 'CHARGING' }, { status: 'AVAILABLE' }]);
    const owed = ({ incl_vat, before_taxes, taxes }: any) =>
      incl_vat ?? before_taxes + 2 * taxes[0].amount;
    expect(pushed('cdrs').map((cdr) => [cdr.total_energy, owed(cdr.total_cost)])).toEqual([
      [5, 118],
      [5, -118],
      [1, 23.6],
    ]);
  });

  it('keeps a reserved charger for its driver until the hold ends', async () => {
    const { network, command, pushed, clock } = await meetNetwork(plan);
    const reserve = () =>
      command('RESERVE_NOW', {
        ...at(charger),
        reservation_id: 'r',
        expiry_date: iso(clock.now() + HOUR),
      });
    expect(await reserve()).toEqual(ACCEPTED);
    expect(await command('START_SESSION', at(charger, 'two'))).toEqual([
      'ACCEPTED',
      'EVSE_OCCUPIED',
    ]);
    expect(await command('CANCEL_RESERVATION', { reservation_id: 'R' })).toEqual(ACCEPTED);
    await reserve();
    clock.advance(HOUR);
    await network.tick();
    expect(pushed('locations').at(-1).status).toBe('AVAILABLE');
    await reserve();
    await network.cancelHolds(charger.locationId, charger.evseUid);
    expect(pushed('commands').at(-1).result).toBe('CANCELED_RESERVATION');
    await reserve();
    expect(await command('START_SESSION', at(charger))).toEqual(ACCEPTED);
  });

  it.skipIf(!folder)('sends only what passes the official schemas', async () => {
    const { network, clock, ask, pushed, credentials, id } = await charging();
    await network.deliver(id, 5);
    await network.idle(id);
    clock.advance(10 * MINUTE);
    await network.unplug(id);
    await network.creditCdr(id);
    await network.presentToken(charger.locationId, charger.evseUid, 'card');

    const check = officialSchemas(folder!, plan.version);
    const unofficialPlugs: unknown[] = ['IS_17017_2_2', 'IEC_62196_6', 'IS_17017_2_7'];
    const inLocations = check('locations-sender', 'Location', await pull(ask, 'locations'));
    expect([
      ...inLocations.filter(({ data }) => !unofficialPlugs.includes(data)),
      ...check('versions', 'Version', (await ask('../versions')).data),
      ...check('versions', 'VersionDetails', [(await ask(`../${plan.version}`)).data]),
      ...check('versions', 'OCPIResponse', [await ask('sessions')]),
      ...check('credentials', 'Credentials', [credentials]),
      ...check('tariffs-sender', 'Tariff', await pull(ask, 'tariffs')),
      ...check('commands-sender', 'CommandResult', pushed('commands')),
      ...check('sessions-receiver', 'Session', pushed('sessions', 'PUT')),
      ...check(
        'sessions-receiver',
        'Session',
        pushed('sessions', 'PATCH').map((patch) => ({ ...pushed('sessions')[0], ...patch })),
      ),
      ...check('cdrs-receiver', 'CDR', pushed('cdrs')),
      ...check('tokens-sender', 'LocationReferences', pushed('tokens')),
    ]).toEqual([]);
  });
});

describe('the controls', () => {
  const [plan, newerPlan] = sampleNetworks('showcase');
  const charger = showcase['2.2.1'];

  it.each([
    ['rejectStart', ['REJECTED'], 0, 0],
    ['failStart', ['ACCEPTED', 'FAILED'], 0, 0],
    ['neverStart', ACCEPTED, 0, 0],
    ['startLate', ACCEPTED, 0, 1],
    ['noReply', [504], 0, 0],
    ['lostReply', [504, 'ACCEPTED'], 1, 1],
    ['dropPushes', ['ACCEPTED'], 1, 1],
    ['down', [503], 0, 0],
  ])('%s answers a start with %j', async (fault, answers, atOnce, later) => {
    const { network, command, clock } = await meetNetwork(plan!);
    network.setFaults({ [fault]: true });
    expect(await command('START_SESSION', at(charger))).toEqual(answers);
    expect(network.sessions()).toHaveLength(atOnce);
    clock.advance(90 * SECOND);
    await network.tick();
    expect(network.sessions()).toHaveLength(later);
  });

  it('keeps a silent meter and an ignored stop to itself until the driver unplugs', async () => {
    const { network, command, pushed } = await meetNetwork(plan!);
    network.setFaults({ silentMeter: true, ignoreStop: true, holdCdrs: true });
    await command('START_SESSION', at(charger));
    const { id } = network.sessions()[0]!;
    await network.deliver(id, 4);
    expect(await command('STOP_SESSION', { session_id: id })).toEqual(ACCEPTED);
    expect(network.sessions()).toMatchObject([{ status: 'ACTIVE', kwh: 0 }]);
    await network.unplug(id);
    expect(pushed('sessions')).toMatchObject([{ kwh: 0 }, { status: 'COMPLETED', kwh: 4 }]);
    expect(pushed('cdrs')).toEqual([]);
  });

  it('holds a demo meter at exactly 5 kWh, across a restart, until it is let run', async () => {
    const { network, command, clock } = await meetNetwork(plan!);
    network.meter = 'demo';
    await command('START_SESSION', at(charger));
    const { id } = network.sessions()[0]!;
    async function kwhAfter(duration: number) {
      clock.advance(duration);
      await network.tick();
      return network.sessions()[0]!.kwh;
    }
    expect([await kwhAfter(15 * SECOND), await kwhAfter(15 * SECOND)]).toEqual([2.5, 5]);
    const saved = JSON.stringify(network.save());
    await network.unplug(id);
    network.restore(JSON.parse(saved));
    expect(await kwhAfter(HOUR)).toBe(5);
    expect(network.sessions()[0]!.last_updated).toBe(iso(clock.now()));
    await network.setMeter(id, 'running');
    expect(await kwhAfter(2 * MINUTE)).toBe(7);
    await network.idle(id);
    expect(await kwhAfter(30 * MINUTE)).toBe(7);
    await network.end(id);
    expect(network.sent.at(-1)!.body).toMatchObject({ total_energy: 7, total_parking_time: 0.5 });
  });

  it('lets a running charge go idle when the battery is full', async () => {
    const { network, command, clock, pushed } = await meetNetwork(plan!);
    network.meter = 'running';
    await command('START_SESSION', at(charger));
    clock.advance(5 * HOUR);
    await network.tick();
    const { kwh, charging_periods } = pushed('sessions').at(-1);
    expect(kwh).toBe(48);
    expect(charging_periods[0].dimensions.slice(1)).toEqual([
      { type: 'PARKING_TIME', volume: 0 },
      { type: 'POWER', volume: 0 },
      { type: 'STATE_OF_CHARGE', volume: 100 },
    ]);
  });

  it('passes every push through the courier', async () => {
    const { network, pushed } = await meetNetwork(plan!);
    const held: (() => unknown)[] = [];
    network.courier = (_push, send) => held.unshift(send);
    await network.setEvse(charger.locationId, charger.evseUid, 'BLOCKED');
    await network.setEvse(charger.locationId, charger.evseUid, 'UNKNOWN');
    expect(pushed('locations')).toEqual([]);
    for (const send of [...held, held[0]!]) await send();
    expect(pushed('locations').map(({ status }) => status)).toEqual([
      'UNKNOWN',
      'BLOCKED',
      'UNKNOWN',
    ]);
  });

  it('charges for a token shown at the charger only if the eMSP allows it', async () => {
    const { network } = await meetNetwork(plan!);
    const show = (uid: string) => network.presentToken(charger.locationId, charger.evseUid, uid);
    expect(await show('spent')).toEqual({ allowed: 'NO_CREDIT', sessionId: null });
    const { sessionId } = await show('card');
    expect(network.sessions()).toMatchObject([{ id: sessionId, auth_method: 'AUTH_REQUEST' }]);
  });

  it('books a future period once, and follows each booking to its end', async () => {
    const { network, ask, command, clock, pushed } = await meetNetwork(newerPlan!);
    const [place] = (await ask('bookings/booking_locations')).data;
    const morning = clock.now();
    const book = async (request_id: string, hour: number, more = {}) => {
      const period = {
        start_date_time: iso(morning + hour * HOUR),
        end_date_time: iso(morning + (hour + 1) * HOUR),
      };
      const ids = {
        request_id,
        authorization_reference: request_id,
        location_id: place.location_id,
        booking_location_id: place.id,
      };
      return (
        await ask('bookings', { ...party, ...ids, period, tokens: [tokenOf('one')], ...more })
      ).data.reservation_status;
    };
    const canceled = { cancellation_reason: 'TRAFFIC', who_canceled: 'EMSP' };
    expect([
      await book('a', 1),
      await book('b', 1.5),
      await book('a', 1, { canceled }),
      await book('c', 1),
      await book('d', 2),
    ]).toEqual(['RESERVED', 'REJECTED', 'CANCELED', 'RESERVED', 'RESERVED']);
    const calendar = (await ask(`bookings/booking_locations/${place.id}/main`)).data;
    expect(calendar.available_timeslots).toMatchObject([
      { end_date_time: iso(morning + HOUR) },
      { start_date_time: iso(morning + 3 * HOUR) },
    ]);

    clock.advance(2 * HOUR);
    await network.tick();
    expect(await command('START_SESSION', at(showcase['2.3.0'], 'two'))).toContain('EVSE_OCCUPIED');
    expect(await command('START_SESSION', at(showcase['2.3.0']))).toEqual(ACCEPTED);
    expect(pushed('bookings')).toMatchObject([
      { reservation_status: 'NO_SHOW' },
      { reservation_status: 'FULFILLED' },
    ]);
    if (!folder) return;
    const check = officialSchemas(folder, '2.3.0');
    expect(check('bookings-sender', 'BookingLocation', [place])).toEqual([]);
    expect(check('bookings-sender', 'Booking', await pull(ask, 'bookings'))).toEqual([]);
  });
});

describe('any locations file', () => {
  const identity = { id: 'feed', name: 'Feed', partyId: 'FED', version: '2.2.1' } as const;
  const withoutTariffs = (rows: unknown) =>
    JSON.stringify(rows, (key, value) => (key === 'tariff_ids' ? undefined : value));

  it('is served whole, rubbish included', async () => {
    const rows = [
      null,
      7,
      { id: 3, evses: null },
      { id: 'x', evses: [null, { connectors: 'none' }] },
    ];
    const { ask } = await meetNetwork(planFromFeed(identity, rows));
    expect(await pull(ask, 'locations')).toEqual(rows);
    expect(() => planFromFeed(identity, { data: null })).toThrow('holds a list');
  });

  it('can be made up in any number', async () => {
    const { ask } = await meetNetwork(syntheticNetwork(2500));
    expect(new Set((await pull(ask, 'locations')).map(({ id }) => id)).size).toBe(2500);
  });

  it.skipIf(!folder)('can be charged at for rupees, for every recorded feed', async () => {
    for (const file of readdirSync(join(folder!, 'feeds'))) {
      const plan = planFromFeed(
        identity,
        JSON.parse(readFileSync(join(folder!, 'feeds', file), 'utf8')),
      );
      const { network, ask, command, pushed } = await meetNetwork(plan);
      expect(withoutTariffs(await pull(ask, 'locations')), file).toBe(
        withoutTariffs(plan.locations),
      );
      const spot = network.catalogue.spots().find(({ evse }) => evse.status === 'AVAILABLE')!;
      expect(await command('START_SESSION', at(spot)), file).toEqual(ACCEPTED);
      const { id } = network.sessions()[0]!;
      await network.deliver(id, 5);
      await network.unplug(id);
      expect(pushed('cdrs'), file).toMatchObject([
        { currency: 'INR', total_cost: { incl_vat: 118 } },
      ]);
    }
  });
});
