import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import type { RoleChange } from '@urjapath/domain/access';
import { newOperator } from '@urjapath/domain/flags';
import { MINUTE } from '@urjapath/domain/time';
import { changeRole } from '@urjapath/functions/access/roles';
import { identify, verifyToken } from '@urjapath/functions/core/caller';
import { createReader } from '@urjapath/functions/core/document-loader';
import { Work } from '@urjapath/functions/core/work';
import { afterAll, expect, test, vi } from 'vitest';
import { appointment, changeRoleOf } from '../../../ops/src/roles';
import type { TestCaller, TestUser } from '../../support/callers';
import { stationFacts } from '../../support/stations';
import { startWorld } from '../../support/world';

const world = await startWorld();
const { server } = world;
afterAll(world.close);

for (const operatorId of ['ours', 'theirs']) {
  const { station } = stationFacts({ id: `${operatorId}-hub`, kind: 'hub', operatorId });
  await world.db.doc(`operators/${operatorId}`).set(newOperator(operatorId, operatorId));
  await world.db.doc(`stations/${station.id}`).set(station);
}
const operator = await world.staff('operator', { operatorId: 'ours' });
const asCrew = { grant: 'crew', operatorId: 'ours', hubId: 'ours-hub' } as const;

async function identifyCaller({ headers }: TestCaller) {
  const request: any = { headers };
  return identify(request, await verifyToken(server, request), createReader(server.db));
}

const renewed = async ({ userId }: TestUser) =>
  world.signIn(await server.auth.createCustomToken(userId));

async function change(by: TestUser, { userId }: TestUser, what: RoleChange) {
  const caller = await identifyCaller(by);
  return Work.run(server, (work) => changeRole(work, caller, userId, what));
}

test('a granted role comes with the next token, and a revoked one goes at once', async () => {
  const driver = await world.driver();
  await change(operator, driver, asCrew);
  const crew = await renewed(driver);
  expect(await identifyCaller(crew)).toMatchObject({ roles: ['crew'], hubId: 'ours-hub' });

  await change(operator, driver, { revoke: 'crew' });
  expect(await identifyCaller(crew)).toMatchObject({ roles: [], hubId: null, operatorId: null });
  expect((await server.auth.getUser(driver.userId)).customClaims).toEqual({ roles: [] });
});

test('claims catch up after Auth was unreachable', async () => {
  const driver = await world.driver();
  vi.spyOn(server.auth, 'setCustomUserClaims').mockRejectedValueOnce(new Error('unreachable'));
  await change(operator, driver, asCrew);
  expect((await identifyCaller(await renewed(driver))).roles).toEqual([]);
  await world.advance(MINUTE);
  expect((await identifyCaller(await renewed(driver))).roles).toEqual(['crew']);
});

test.each<[RoleChange, string]>([
  [{ grant: 'admin' }, 'forbidden'],
  [{ ...asCrew, operatorId: 'theirs', hubId: 'theirs-hub' }, 'forbidden'],
  [{ ...asCrew, hubId: 'theirs-hub' }, 'invalid_input'],
  [
    { grant: 'attendant', operatorId: 'ours', stationIds: ['ours-hub', 'theirs-hub'] },
    'invalid_input',
  ],
])('an operator is refused %j', async (what, code) => {
  await expect(change(operator, await world.driver(), what)).rejects.toThrow(code);
});

test('an admin cannot dismiss themself, nor revive a deleted account', async () => {
  const [admin, gone] = [await world.staff('admin'), await world.staff('crew')];
  await world.db.doc(`access/${gone.userId}`).update({ erased: true });
  await expect(change(admin, admin, { revoke: 'admin' })).rejects.toThrow('forbidden');
  await expect(change(admin, gone, { grant: 'admin' })).rejects.toThrow('not_found');
});

test('ops grant makes the first admin', async () => {
  const owner = await world.driver({ email: 'owner@example.com' });
  const command = ['grant', 'Owner@Example.com', 'admin', '--json', '--project', world.projectId];
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', 'ops', '--', ...command],
    {
      cwd: inRepository('.'),
    },
  );
  expect(JSON.parse(stdout)).toMatchObject({ id: owner.userId, roles: ['admin'] });
  expect((await identifyCaller(await renewed(owner))).roles).toEqual(['admin']);
});

test('ops finds an account by its number, and says what is wrong', async () => {
  await world.driver({ phone: '+919876543210' });
  expect(await changeRoleOf(server, '098765 43210', asCrew)).toMatchObject({ roles: ['crew'] });
  await expect(
    changeRoleOf(server, '9876543210', { grant: 'operator', operatorId: 'theirs' }),
  ).rejects.toThrow('works for another operator');
  await expect(changeRoleOf(server, 'nobody@example.com', asCrew)).rejects.toThrow('Sign up');
  expect(() => appointment('crew', { operator: 'ours' })).toThrow('needs --hub');
  expect(() => appointment('admin', { operator: 'ours' })).toThrow('cannot be limited');
});

const appointCrew = (contact: string) =>
  operator.call('staff.member.grant', { contact, appointment: asCrew, reason: 'Hired' });

test('the back office appoints an e-mail address only once it is verified', async () => {
  const email = 'colleague@example.com';
  const { userId } = await world.driver({ phone: null, email, isEmailVerified: false });
  await expect(appointCrew(email)).rejects.toThrow('email_unverified');
  await server.auth.updateUser(userId, { emailVerified: true });
  expect(await appointCrew(email)).toMatchObject({ id: userId });
});

test('a verified number does not vouch for its account’s e-mail address', async () => {
  await world.driver({ email: 'borrowed@example.com', isEmailVerified: false });
  await expect(appointCrew('borrowed@example.com')).rejects.toThrow('email_unverified');
});

test('an address verified after a number was added does not appoint that number', async () => {
  const [email, phone, attempt] = ['reclaimed@example.com', '+919876500001', randomUUID()];
  const unverifiedUser = await world.driver({ phone: null, email, isEmailVerified: false });
  await unverifiedUser.call('account.sendCode', { phone, attempt, language: 'en' });
  await unverifiedUser.call('account.addPhone', {
    phone,
    attempt,
    code: world.sms.codesFor(phone)[0]!,
  });
  await server.auth.updateUser(unverifiedUser.userId, { emailVerified: true });
  await expect(appointCrew(email)).rejects.toThrow('appoint_by_phone');
});

test('ops grant refuses an unverified account, by address or by id', async () => {
  const email = 'unverified@example.com';
  const { userId } = await world.driver({ phone: null, email, isEmailVerified: false });
  await expect(changeRoleOf(server, email, { grant: 'admin' })).rejects.toThrow('not verified');
  await expect(changeRoleOf(server, userId, { grant: 'admin' })).rejects.toThrow('not verified');
});
