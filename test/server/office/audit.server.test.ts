import { afterAll, expect, test } from 'vitest';
import { completeCharge } from '../../support/examples/fixtures';
import { reason } from '../../support/examples/staff-example';
import { createCrewMember, createFuelStation } from '../../support/examples/staff-setup';
import { startExampleWorld } from '../../support/examples/world';
import { runOpsCommand } from '../../support/ops';

const world = await startExampleWorld();
afterAll(world.close);
const admin = await world.staff('admin');

/** The entries of one request that the operator's own manager can read. */
async function listEntries(operatorId: string, request: string) {
  const manager = await world.staff('operator', { operatorId });
  const { items } = await manager.call('staff.audit.list', {});
  return items.filter((entry) => entry.request === request);
}

test('an admin’s refund is filed under the order’s operator, with amounts before and after', async () => {
  const { purchaseId, operatorId, purchase } = await completeCharge(world);
  await admin.call('staff.order.refund', { purchaseId, amountPaise: 40_00, reason });
  expect(await listEntries(operatorId, 'staff.order.refund')).toMatchObject([
    {
      logins: [admin.phone],
      subjectType: 'order',
      subjectName: purchase.reference,
      changes: [
        { field: 'keptPaise', before: 118_00, after: 78_00 },
        { field: 'refundedPaise', before: 82_00, after: 122_00 },
      ],
    },
  ]);
});

test('a station’s entry lists only the fields that changed', async () => {
  const { operatorId, stationId } = await createFuelStation(world);
  const parking = { feePaise: 30_00, capacity: 2 };
  await admin.call('staff.station.update', { stationId, changes: { parking }, reason });
  expect(await listEntries(operatorId, 'staff.station.update')).toMatchObject([
    {
      subjectName: 'Example Fuels',
      changes: [
        { field: 'parking.feePaise', before: null, after: 30_00 },
        { field: 'parking.capacity', before: null, after: 2 },
      ],
    },
  ]);
});

test('a removed station is still named', async () => {
  const { operatorId, stationId } = await createFuelStation(world);
  await admin.call('staff.station.remove', { stationId, reason });
  expect(await listEntries(operatorId, 'staff.station.remove')).toMatchObject([
    { subjectName: 'Example Fuels' },
  ]);
});

test('a revoked role is filed under the former employer, and names the person', async () => {
  const { operatorId, userId, phone } = await createCrewMember(world);
  await admin.call('staff.member.revoke', { userId, role: 'crew', reason });
  const [entry] = await listEntries(operatorId, 'staff.member.revoke');
  expect(entry).toMatchObject({ subjectType: 'member', subjectName: phone });
  expect(entry!.changes).toContainEqual({ field: 'roles', before: ['crew'], after: null });
});

test('migration files an admin’s entry of release 1.0.0 under its record’s operator', async () => {
  const { operatorId, stationId } = await createFuelStation(world);
  await world.db.doc('audit/released').set({
    id: 'released',
    at: world.now(),
    request: 'staff.station.confirm',
    actorId: admin.userId,
    roles: ['admin'],
    operatorId: null,
    subjectId: stationId,
    reason: null,
    details: JSON.stringify({ stationId }),
  });
  await runOpsCommand(world.server, 'migrate', '--rescan');
  expect(await listEntries(operatorId, 'staff.station.confirm')).toMatchObject([
    { subjectType: 'station', subjectName: 'Example Fuels', changes: [] },
  ]);
});
