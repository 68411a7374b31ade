import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mayAppoint, noScope, roles, scopeAfter, type Role, type RoleChange, type Scope } from '.';

const grants = (operatorId: string): Record<Role, RoleChange> => ({
  crew: { grant: 'crew', operatorId, hubId: 'hub' },
  attendant: { grant: 'attendant', operatorId, stationIds: ['pump'] },
  operator: { grant: 'operator', operatorId },
  admin: { grant: 'admin' },
});
const holder = (role: Role, operatorId = 'ours') => scopeAfter(noScope, grants(operatorId)[role]);
const grantable = (by: Scope, at: string, to = noScope) =>
  roles.filter((role) => mayAppoint(by, grants(at)[role], to));
const revocable = (by: Scope, at: string) =>
  roles.filter((role) => mayAppoint(by, { revoke: role }, holder(role, at)));

test.each([
  ['admin', roles, roles],
  ['operator', ['crew', 'attendant'], []],
  ['attendant', [], []],
  ['crew', [], []],
] as const)('an %s appoints and dismisses %j at home, and %j elsewhere', (role, home, away) => {
  const by = holder(role);
  expect([grantable(by, 'ours'), revocable(by, 'ours')]).toEqual([home, home]);
  expect([grantable(by, 'theirs'), revocable(by, 'theirs')]).toEqual([away, away]);
});

test('an operator cannot take over another’s staff', () => {
  expect(grantable(holder('operator'), 'ours', holder('crew', 'theirs'))).toEqual([]);
});

test('a new role elsewhere never carries an old one along', () => {
  expect(() => scopeAfter(holder('operator'), grants('theirs').crew)).toThrow('works_elsewhere');
  expect(scopeAfter(holder('crew'), grants('theirs').crew)).toEqual(holder('crew', 'theirs'));
});

test('after any changes, an operator, stations and a hub are held only with their role', () => {
  const change = fc.constantFrom<RoleChange>(
    ...Object.values(grants('ours')),
    ...roles.map((revoke) => ({ revoke })),
  );
  const property = fc.property(fc.array(change), (changes) => {
    const scope = changes.reduce(scopeAfter, noScope);
    expect(scope.hubId !== null).toBe(scope.roles.includes('crew'));
    expect(scope.stationIds.length > 0).toBe(scope.roles.includes('attendant'));
    expect(scope.operatorId !== null).toBe(scope.roles.some((role) => role !== 'admin'));
  });
  fc.assert(property, { seed: 3 });
});
