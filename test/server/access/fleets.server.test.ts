import { fleetRequests } from '@urjapath/domain/requests';
import { afterAll, expect, test } from 'vitest';
import { refusalOf } from '../../support/bookings';
import { fleetExamples } from '../../support/examples/fleets';
import { startExampleWorld } from '../../support/examples/world';
import { createFleet } from '../../support/fleets';
import { metered } from '../../support/meter';

// The fleet roles' part of the access matrix. requests.server.test.ts covers every other caller.

type ScopedRequest = Exclude<keyof typeof fleetRequests, 'fleet.create' | 'fleet.myVehicles'>;

/** The least role that may send each request. Null admits only its example's own caller. */
const minimumRoles: Record<ScopedRequest, 'driver' | 'manager' | null> = {
  'fleet.update': null,
  'fleet.respond': null,
  'fleet.invite': 'manager',
  'fleet.removeMember': 'manager',
  'fleet.addVehicles': 'manager',
  'fleet.updateVehicle': 'manager',
  'fleet.removeVehicle': 'manager',
  'fleet.setLimits': 'manager',
  'fleet.payOrder': 'manager',
  'fleet.declineOrder': 'manager',
  'fleet.reviewOrder': 'manager',
  'fleet.repay': 'manager',
  'fleet.invoices': 'manager',
  'fleet.allowance': 'driver',
  'fleet.leave': 'driver',
};

const world = await startExampleWorld();
afterAll(world.close);
const otherFleet = await createFleet(world);

test('the matrix lists every request that names a fleet record', () => {
  expect([...Object.keys(minimumRoles), 'fleet.create', 'fleet.myVehicles'].sort()).toEqual(
    Object.keys(fleetRequests).sort(),
  );
});

test.each(Object.entries(minimumRoles))('%s needs the role %s', async (requestName, role) => {
  const name = requestName as ScopedRequest;
  const { input, fleet } = await fleetExamples[name].prepare(world);
  const [manager, driver, formerDriver] = [
    await fleet.addMember('manager'),
    await fleet.addMember(),
    await fleet.addMember(),
  ];
  await formerDriver.call('fleet.leave', { fleetId: fleet.fleetId });
  await world.hub.settled();

  const refusedCallers = {
    otherOwner: otherFleet.owner,
    formerDriver,
    ...(role !== 'driver' && { driver }),
    ...(role === null && { manager }),
  };
  for (const [kind, caller] of Object.entries(refusedCallers)) {
    const { result, writes } = await metered(() => refusalOf(caller.call(name, input)));
    expect.soft(result, kind).toBeOneOf(['not_found', 'forbidden']);
    expect.soft(writes, `writes by ${kind}`).toBe(0);
  }
  if (role) await expect({ manager, driver }[role].call(name, input)).resolves.toBeDefined();
});
