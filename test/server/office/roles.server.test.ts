import { requests } from '@urjapath/domain/requests';
import { afterAll, expect, test } from 'vitest';
import { getExample, requestNames } from '../../support/examples';
import { startExampleWorld } from '../../support/examples/world';
import { metered } from '../../support/meter';

// The access matrix covers every refused caller, and the least privileged role that is accepted.
// This file pins which role that is, and covers the roles above it.

const ATTENDANT_REQUESTS =
  /^staff\.(me|shift\.totals|fuel\.\w+|station\.(list|get|confirm)|booking\.(lookUp|today|redeem|recordFill|recordSwap|fail))$/;
const OPERATOR_REQUESTS =
  /^staff\.(totals(\.\w+)?|platform\.get|operator\.(get|update)|(announcement|prices|attention|audit|booking|hub|job|member|order|ride|session|station)\.\w+)$/;
const OPERATOR_BOOKS_REQUESTS =
  /^staff\.(account\.get|books\.withholdings|difference\.list|(gstin|invoice|statement)\.\w+)$/;

function getExpectedRoles(name: string): string[] {
  if (ATTENDANT_REQUESTS.test(name)) return ['attendant', 'operator', 'admin'];
  if (OPERATOR_BOOKS_REQUESTS.test(name)) return ['operator', 'admin'];
  return OPERATOR_REQUESTS.test(name) ? ['operator', 'admin'] : ['admin'];
}

const staffRequestNames = requestNames.filter((name) => name.startsWith('staff.'));
const world = await startExampleWorld();
afterAll(world.close);

test.each(staffRequestNames)('%s admits only the intended roles', (name) => {
  expect(requests[name].who).toEqual(getExpectedRoles(name));
});

test.each(staffRequestNames.filter((name) => ATTENDANT_REQUESTS.test(name)))(
  '%s accepts the operator of the attendant',
  async (name) => {
    const { caller: attendant, input } = await getExample(name).prepare(world);
    const profile = await attendant.call('staff.me', {});
    const operator = await world.staff('operator', { operatorId: profile.operator!.id });
    await expect(operator.call(name, input)).resolves.toBeDefined();
  },
);

test.each(staffRequestNames)('%s from an admin is logged exactly when it writes', async (name) => {
  const { input } = await getExample(name).prepare(world);
  const admin = await world.staff('admin');
  await world.hub.settled();

  const { writes } = await metered(() => admin.call(name, input));

  const entries = await world.db.collection('audit').where('actorId', '==', admin.userId).get();
  const expectedEntry = { request: name, reason: (input as any).reason ?? null };
  expect(entries.docs.map((doc) => doc.data())).toMatchObject(writes > 0 ? [expectedEntry] : []);
});
