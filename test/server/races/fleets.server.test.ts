import { expect, test } from 'vitest';
import { outcomesOf } from '../../support/bookings';
import { cngCab } from '../../support/fleets';
import { createFleetWorld } from '../fleets/world';

const { world, setUpFleet, pump } = createFleetWorld();

const countWinners = (outcomes: string[]) => outcomes.filter((code) => code === 'won').length;

test("fifty drivers buying at once pass neither the credit nor a vehicle's limit", async () => {
  // Each fill costs ₹500. Both limits are one paisa short of another fill.
  const fleet = await setUpFleet({ creditLimitPaise: 31 * 500_00 - 1 });
  const [limitedCabId] = await fleet.addVehicles({ ...cngCab, plate: 'KA01CN0003' });
  await fleet.setLimits(limitedCabId!, { dayPaise: 4 * 500_00 - 1 });
  const members = [];
  for (let count = 0; count < 50; count++) members.push(await fleet.addMember());
  const drivers = await world().spreadAcrossInstances(members);
  // Separate stations leave the fleet as the only thing that the drivers contend for.
  const stations = await Promise.all(drivers.map(() => pump()));

  const requests = drivers.map((driver, index) => {
    const vehicleId = index < 12 ? limitedCabId : fleet.cngCabId;
    return stations[index]!.buy({ vehicleId, pay: fleet.onCredit }, driver);
  });
  const [limitedOutcomes, outcomes] = await Promise.all([
    outcomesOf(requests.slice(0, 12)),
    outcomesOf(requests),
  ]);

  expect(countWinners(limitedOutcomes)).toBe(3);
  expect(countWinners(outcomes)).toBe(30);
  expect(new Set(outcomes)).toEqual(new Set(['won', 'fleet_day_limit', 'fleet_no_credit']));
  expect((await fleet.readFleet()).reservedPaise).toBe(30 * 500_00);
}, 180_000);

test("one driver's simultaneous orders stay within their day limit", async () => {
  const fleet = await setUpFleet();
  await fleet.setLimits(fleet.driver.memberId, { dayPaise: 1000_00 });
  const phones = await world().spreadAcrossInstances(Array(4).fill(fleet.driver));
  const stations = await Promise.all(phones.map(() => pump()));
  const order = { vehicleId: fleet.cngCabId, pay: fleet.onCredit };
  const requests = phones.map((phone, index) => stations[index]!.buy(order, phone));
  expect(await outcomesOf(requests)).toEqual(['fleet_day_limit', 'fleet_day_limit', 'won', 'won']);
});
