import { showcase } from '@urjapath/dev-server/sample/showcase';
import { locationFrom } from '@urjapath/dev-server/sample/locations';
import { MINUTE } from '@urjapath/domain/time';
import { layerPins } from '@urjapath/functions/tiles/pins';
import { writeTiles } from '@urjapath/functions/tiles/writer';
import { describe, expect, it } from 'vitest';
import { bookingWorld, refusalOf } from '../../support/bookings';

const sites = bookingWorld({ networks: ['2.2.1'] });

const NEARBY_POSITION = { lat: 12.971, lng: 77.59 };
const DISTANT_POSITION = { lat: 13, lng: 77.59 };

async function readPin(layer: 'electric' | 'fuel', stationId: string) {
  await writeTiles(sites.world().server);
  return (await layerPins(sites.world().db, layer)).find(({ id }) => id === stationId)!;
}

async function createPump() {
  const pump = await sites.pump();
  const [driver, attendant] = await Promise.all([pump.newDriver(), pump.attendant()]);
  const { stationId } = pump;
  const getInput = (value) =>
    ({ stationId, fuel: 'cng', report: { type: 'queue', value } }) as const;
  return {
    ...pump,
    driver,
    attendant,
    readQueue: async () => (await pump.station()).fuelReports?.cng?.queue,
    reportAsStaff: (minutes) => attendant.call('staff.fuel.report', getInput(minutes)),
    reportAsDriver: (minutes, position = NEARBY_POSITION) =>
      driver.call('station.reportFuel', { ...getInput(minutes), position }),
    async completeFill(customer = driver) {
      const { purchaseId, code } = await pump.book({ slotStart: 'now', slotMinutes: 15 }, customer);
      await attendant.call('staff.booking.redeem', { stationId, code });
      await attendant.call('staff.booking.recordFill', { purchaseId, finalPaise: 500_00 });
      return purchaseId;
    },
  };
}

describe('a queue report', () => {
  it("reaches the pin with its source and time, and without the driver's identity", async () => {
    const pump = await createPump();
    await pump.reportAsDriver(20);
    const expected = { value: 20, source: 'driver', reportedAt: sites.world().now() };
    expect(await pump.readQueue()).toEqual(expected);
    expect((await readPin('fuel', pump.stationId)).fuels[1]!.queue).toEqual(expected);
  });

  it.each([DISTANT_POSITION, null])('is refused from position %o', async (position) => {
    const pump = await createPump();
    expect(await refusalOf(pump.reportAsDriver(20, position))).toBe('not_at_station');
  });

  it('is accepted from anywhere for 30 minutes after a fill', async () => {
    const pump = await createPump();
    await pump.completeFill();
    expect(await pump.reportAsDriver(20, null)).toEqual({ isShown: true });
    sites.world().clock.advance(30 * MINUTE);
    expect(await refusalOf(pump.reportAsDriver(20, null))).toBe('not_at_station');
  });

  it("by staff beats a driver's until it lapses", async () => {
    const pump = await createPump();
    await pump.reportAsStaff(40);
    expect(await pump.reportAsDriver(0)).toEqual({ isShown: false });
    expect(await pump.readQueue()).toMatchObject({ value: 40, source: 'staff' });
    sites.world().clock.advance(45 * MINUTE);
    await pump.reportAsDriver(0);
    expect(await pump.readQueue()).toMatchObject({ value: 0, source: 'driver' });
  });

  it.each([
    { fuel: 'h2', report: { type: 'queue', value: 10 } },
    { fuel: 'petrol', report: { type: 'pressure', value: 'low' } },
    { fuel: 'cng', report: { type: 'queue', value: 999 } },
  ])('is refused for $fuel with $report', async (input) => {
    const { attendant, stationId } = await createPump();
    expect(await refusalOf(attendant.call('staff.fuel.report', { stationId, ...input }))).toBe(
      'invalid_input',
    );
  });
});

describe('tags', () => {
  it("reach the pin's amenities after a paid visit", async () => {
    const pump = await createPump();
    await pump.driver.call('station.tag', {
      purchaseId: await pump.completeFill(),
      tags: ['restroom', 'lighting'],
    });
    expect((await readPin('fuel', pump.stationId)).amenities).toEqual(['restroom', 'lighting']);
  });

  it("replace the same driver's earlier tags", async () => {
    const pump = await createPump();
    const purchaseId = await pump.completeFill();
    await pump.driver.call('station.tag', { purchaseId, tags: ['restroom'] });
    await pump.driver.call('station.tag', { purchaseId, tags: ['food'] });
    expect((await pump.station()).taggedAmenities).toEqual(['food']);
  });

  it('are refused for a booking that has not been served', async () => {
    const { driver, purchaseId } = await (await createPump()).book();
    expect(await refusalOf(driver.call('station.tag', { purchaseId, tags: ['food'] }))).toBe(
      'visit_not_taggable',
    );
  });
});

it("keeps the staff's amenities and directions when the network updates its site", async () => {
  const world = sites.world();
  const { stationId, operatorId, sketches } = showcase['2.2.1'];
  const operator = await world.staff('operator', { operatorId });
  const guide = { addedAmenities: ['restroom'], directions: { en: 'Basement 2' } };
  await operator.call('staff.station.describe', { stationId, ...guide });

  world.clock.advance(MINUTE);
  await world.networks['2.2.1'].putLocation(
    locationFrom({ ...sketches[0]!, name: 'Renamed Plaza' }),
  );

  expect(await world.read(`stations/${stationId}`)).toMatchObject({
    name: 'Renamed Plaza',
    ...guide,
  });
  expect((await readPin('electric', stationId)).amenities).toEqual(['restroom', 'food', 'wifi']);
});
