import { getNextRevisionAt } from '@urjapath/domain/office';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { reason } from '../../support/examples/staff-example';
import { createFuelStation } from '../../support/examples/staff-setup';
import { startWorld } from '../../support/world';

const world = await startWorld();
afterAll(world.close);
const admin = await world.staff('admin');

let operatorId: string;
let stationId: string;
beforeEach(async () => {
  ({ operatorId, stationId } = await createFuelStation(world));
  await applyPrices([{ pricePaise: 100_00, previousPaise: null }]);
});

function applyPrices(overrides: object[], effectiveAt: number | null = null) {
  const defaults = { stationId, product: 'petrol', pricePaise: 102_86, previousPaise: 100_00 };
  const changes = overrides.map((fields) => ({ ...defaults, ...fields }));
  return admin.call('staff.prices.apply', { operatorId, changes, effectiveAt, reason });
}

async function readPrices() {
  const { stations } = await admin.call('staff.prices.get', { operatorId });
  return stations.map(({ prices }) => prices);
}

const getRevisionAt = () => getNextRevisionAt(world.now());
const advanceToRevision = (offsetMs = 0) => world.advance(getRevisionAt() - world.now() + offsetMs);

test('two fuels at 20 stations change in one request', async () => {
  const station = await world.read(`stations/${stationId}`);
  const ids = [stationId, ...Array.from({ length: 19 }, (_, index) => `${stationId}-${index}`)];
  await Promise.all(ids.map((id) => world.db.doc(`stations/${id}`).set({ ...station, id })));
  await applyPrices(
    ids.flatMap((id) => [
      { stationId: id },
      { stationId: id, product: 'cng', pricePaise: 80_00, previousPaise: null },
    ]),
  );
  expect(await readPrices()).toEqual(ids.map(() => ({ petrol: 102_86, cng: 80_00 })));
});

test('the change log has each station’s old and new price, without the whole batch', async () => {
  world.clock.advance(1);
  await applyPrices([{}]);
  const { items } = await admin.call('staff.audit.list', { subjectId: stationId });
  expect(items[0]).toMatchObject({
    reason,
    changes: [{ field: 'petrol.pricePaise', before: 100_00, after: 102_86 }],
    details: JSON.stringify({ operatorId, effectiveAt: null }),
  });
});

test.each([
  [
    'a price that someone else has changed',
    { product: 'cng', previousPaise: 79_00 },
    'station_price_changed',
  ],
  [
    'an implausible price',
    { product: 'cng', pricePaise: 8_00, previousPaise: null },
    'invalid_input',
  ],
  [
    'a product that the station cannot sell',
    { product: 'lfp-48v-2kwh', previousPaise: null },
    'station_not_editable',
  ],
])('%s refuses the whole batch', async (_description, change, code) => {
  await expect(applyPrices([{}, change])).rejects.toThrow(code);
  expect(await readPrices()).toEqual([{ petrol: 100_00 }]);
});

test('another operator’s station is refused', async () => {
  const other = await createFuelStation(world);
  await expect(applyPrices([{ stationId: other.stationId, previousPaise: null }])).rejects.toThrow(
    'not_found',
  );
});

test('a scheduled price applies at 6 am and not before', async () => {
  await applyPrices([{}], getRevisionAt());
  await advanceToRevision(-1);
  expect(await readPrices()).toEqual([{ petrol: 100_00 }]);
  await advanceToRevision();
  expect(await readPrices()).toEqual([{ petrol: 102_86 }]);
});

test('a second schedule replaces only the prices that it names', async () => {
  await applyPrices(
    [{}, { product: 'cng', pricePaise: 80_00, previousPaise: null }],
    getRevisionAt(),
  );
  await applyPrices([{ pricePaise: 103_00 }], getRevisionAt());
  await advanceToRevision();
  expect(await readPrices()).toEqual([{ petrol: 103_00, cng: 80_00 }]);
});

test('a cancelled schedule changes nothing', async () => {
  await applyPrices([{}], getRevisionAt());
  await admin.call('staff.prices.cancel', { operatorId, reason });
  await advanceToRevision();
  expect(await readPrices()).toEqual([{ petrol: 100_00 }]);
});

test('a schedule skips a station that has been removed', async () => {
  await applyPrices([{}], getRevisionAt());
  await admin.call('staff.station.remove', { stationId, reason });
  await advanceToRevision();
  expect(await admin.call('staff.prices.get', { operatorId })).toMatchObject({
    stations: [],
    schedule: { dueAt: null },
  });
});
