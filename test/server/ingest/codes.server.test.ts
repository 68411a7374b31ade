import type { Position } from '@urjapath/domain/geo';
import { findChargers } from '@urjapath/functions/stations/chargers';
import { expect, test } from 'vitest';
import { aConnector, aLocation, anEvse } from '../../support/locations';
import { metered } from '../../support/meter';
import type { World } from '../../support/world';
import { startIngest } from './partner';

const HERE = { lat: 18.5204, lng: 73.8567 };

const lookUp = (world: World, code: string, near?: Position) =>
  findChargers(world.server, code, near).then(
    ({ station, connectors }) => `${station.name}: ${connectors.map(({ id }) => id).join(' ')}`,
    (refusal) => refusal.code,
  );

test('every form of a code finds its guns, until the EVSE is removed', async () => {
  const { world, connect } = await startIngest();
  const connectors = [aConnector(), aConnector({ id: '2', qr_code: 'https://q.example/xYz' })];
  const partner = await connect([
    aLocation('7', {
      evses: [anEvse('E100', { physical_reference: 'PN-042', connectors }), anEvse('E101')],
    }),
  ]);
  await partner.pull();

  for (const code of [
    'IN*ABC*E100',
    ' inabce100\n',
    'pn 042',
    'urjapath://charger/IN%2AABC%2AE100',
    'https://abc.example/v2/start?evse=IN-ABC-E100&utm=qr',
    'beckn://discover?message.catalogs.items.id=IND*ABC*100',
  ]) {
    expect(await lookUp(world, code), code).toBe('Site 7: E100~1 E100~2');
  }
  for (const code of [
    'IN*ABC*E100*2',
    'https://q.example/xYz',
    'beckn://discover?&message.catalogs.items.id=IND*ABC*7*E100*2&version=1.0',
  ]) {
    expect(await lookUp(world, code), code).toBe('Site 7: E100~2');
  }
  expect(await lookUp(world, 'upi://pay?pa=shop@bank&tn=IN*ABC*E100')).toBe(
    'code_is_payment_sticker',
  );
  expect(await lookUp(world, '../..')).toBe('charger_not_registered');

  await partner.cpo.setEvse('7', 'E100', 'REMOVED');
  expect(await lookUp(world, 'PN-042')).toBe('charger_not_registered');
  expect(await world.list('chargerCodes/PN042/claims')).toEqual([]);
});

test('a reference that many sites print is settled by position, in a few reads', async () => {
  const { world, connect } = await startIngest();
  const sites = Array.from({ length: 40 }, (_, at) =>
    aLocation(`${at}`, {
      coordinates: { latitude: HERE.lat + at / 10, longitude: HERE.lng },
      evses: [anEvse(`E${at}`, { physical_reference: at === 0 ? '2' : 'Bay 1' })],
    }),
  );
  await (await connect(sites)).pull();
  const atSite30 = { lat: HERE.lat + 3.001, lng: HERE.lng };

  const { result, reads } = await metered(() => lookUp(world, 'bay1', atSite30));
  expect(result).toBe('Site 30: E30~1');
  expect(reads).toBe(5);
  expect(await lookUp(world, 'bay1')).toBe('code_ambiguous');
  expect(await lookUp(world, 'bay1', HERE)).toBe('code_ambiguous');
  expect(await lookUp(world, '2', HERE)).toBe('Site 0: E0~1');
  expect(await lookUp(world, '2', atSite30)).toBe('charger_not_registered');
});

test('a network that repeats another’s codes wins none of them', async () => {
  const { world, connect } = await startIngest();
  const evses = [anEvse('E100', { physical_reference: 'PN-042' })];
  const rival = await connect([aLocation('rival', { party_id: 'XYZ', evses })], {
    id: 'beta',
    partyId: 'XYZ',
  });
  rival.cpo.plan.locations.push(aLocation('unregistered', { evses }));
  await rival.pull();
  const coordinates = { latitude: HERE.lat + 0.001, longitude: HERE.lng };
  await (await connect([aLocation('owner', { evses, coordinates })])).pull();

  expect(await lookUp(world, 'IN*ABC*E100', HERE)).toBe('Site owner: E100~1');
  expect(await lookUp(world, 'PN-042', HERE)).toBe('code_ambiguous');
});
