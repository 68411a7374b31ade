import { getRecentDays } from '@urjapath/domain/office';
import { officePolicy } from '@urjapath/domain/policy';
import { afterAll, describe, expect, test } from 'vitest';
import { bookFuel, completeCharge } from '../../support/examples/fixtures';
import { reason } from '../../support/examples/staff-example';
import { reportFault } from '../../support/examples/staff-orders';
import { createCrewMember, createFuelStation } from '../../support/examples/staff-setup';
import { startExampleWorld } from '../../support/examples/world';

const world = await startExampleWorld();
afterAll(world.close);

const own = await bookFuel(world);
const operator = await world.staff('operator', { operatorId: own.operatorId });

const other = await completeCharge(world);
const otherOperator = await world.staff('operator', { operatorId: other.operatorId });
await otherOperator.call('staff.order.refund', {
  purchaseId: other.purchaseId,
  amountPaise: 18_00,
  reason,
});
await reportFault(world);
await world.advance(officePolicy.aggregationLag, { jobs: true });

const getIds = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);

describe('an operator who names no operator', () => {
  test.each([
    ['staff.order.list', [own.purchaseId]],
    ['staff.station.list', [own.stationId]],
    ['staff.member.list', [operator.userId]],
    ['staff.attention.list', []],
    ['staff.audit.list', []],
  ] as const)('gets only their own rows from %s', async (name, expectedIds) => {
    expect(getIds(await otherOperator.call(name, {}))).not.toEqual([]);
    expect(getIds(await operator.call(name, {}))).toEqual(expectedIds);
  });

  test('gets only their own totals', async () => {
    const getRevenue = async (caller: typeof operator) =>
      (await caller.call('staff.totals', { range: getRecentDays(7, world.now()) })).days.at(-1)!
        .revenuePaise;
    expect(await getRevenue(otherOperator)).toBe(100_00);
    expect(await getRevenue(operator)).toBe(0);
  });
});

describe('an operator cannot', () => {
  test('find another’s order by its reference', async () => {
    const { reference: search } = await world.read(`purchases/${other.purchaseId}`);
    expect(getIds(await otherOperator.call('staff.order.list', { search }))).toEqual([
      other.purchaseId,
    ]);
    expect(getIds(await operator.call('staff.order.list', { search }))).toEqual([]);
  });

  test('find another’s station by its name', async () => {
    const search = 'Richmond Town Depot';
    expect(getIds(await otherOperator.call('staff.station.list', { search }))).not.toEqual([]);
    expect(getIds(await operator.call('staff.station.list', { search }))).toEqual([]);
  });

  test('read the log of another’s record', async () => {
    expect(
      getIds(await operator.call('staff.audit.list', { subjectId: other.purchaseId })),
    ).toEqual([]);
  });

  test('search by phone number', async () => {
    await expect(operator.call('staff.order.list', { search: own.driver.phone! })).rejects.toThrow(
      'search_by_phone_forbidden',
    );
  });

  test('see who placed their own order', async () => {
    const detail = await operator.call('staff.order.get', { purchaseId: own.purchaseId });
    expect(detail.contact).toBeNull();
    expect(JSON.stringify(detail)).not.toContain(own.driver.userId);
  });

  test('appoint another’s crew member', async () => {
    const { phone: contact } = await createCrewMember(world);
    const appointment = {
      grant: 'attendant' as const,
      operatorId: own.operatorId,
      stationIds: [own.stationId],
    };
    await expect(
      operator.call('staff.member.grant', { contact, appointment, reason }),
    ).rejects.toThrow('forbidden');
  });

  test('appoint an attendant to another’s station', async () => {
    const appointment = {
      grant: 'attendant' as const,
      operatorId: own.operatorId,
      stationIds: [other.stationId],
    };
    await expect(
      operator.call('staff.member.grant', { contact: operator.phone!, appointment, reason }),
    ).rejects.toThrow('invalid_input');
  });

  test('appoint an admin', async () => {
    await expect(
      operator.call('staff.member.grant', {
        contact: operator.phone!,
        appointment: { grant: 'admin' },
        reason,
      }),
    ).rejects.toThrow('forbidden');
  });
});

test('an attendant lists only their named stations', async () => {
  const attendant = await world.staff('attendant', {
    operatorId: other.operatorId,
    stationIds: [other.stationId],
  });
  expect(getIds(await attendant.call('staff.station.list', {}))).toEqual([other.stationId]);
});

test('a revoked operator is refused while their token is still valid', async () => {
  const { operatorId } = await createFuelStation(world);
  const [revoked, admin] = [
    await world.staff('operator', { operatorId }),
    await world.staff('admin'),
  ];
  await admin.call('staff.member.revoke', { userId: revoked.userId, role: 'operator', reason });
  await expect(revoked.call('staff.order.list', {})).rejects.toThrow('forbidden');
});
