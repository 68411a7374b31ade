import { roles } from '@urjapath/domain/access';
import { requests, type RequestName } from '@urjapath/domain/requests';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/bookings';
import type { TestCaller } from '../../support/callers';
import { getExample, requestNames } from '../../support/examples';
import type { Example } from '../../support/examples/example';
import { createHub } from '../../support/examples/fixtures';
import { startExampleWorld } from '../../support/examples/world';
import { metered } from '../../support/meter';

// Listed here, not read from the request table, so that widening a request's `who` fails a test.
const PUBLIC_REQUESTS: RequestName[] = [
  'account.methods',
  'account.signIn',
  'charge.lookUp',
  'charge.offer',
  'purchase.providers',
  'push.forget',
  'ride.hubs',
  'ride.lookUp',
  'search.localities',
  'search.stations',
  'station.outlook',
  'swap.findCabinet',
];
const GUEST_REQUESTS: RequestName[] = [
  'account.sendCode',
  'charge.buy',
  'charge.confirmStart',
  'charge.get',
  'charge.stop',
  'invoice.ofPurchase',
  'photo.get',
  'purchase.abandon',
  'purchase.check',
  'purchase.get',
  'purchase.ofGuest',
  'purchase.pay',
  'station.reportFault',
  'ticket.close',
  'ticket.get',
  'ticket.list',
  'ticket.open',
  'ticket.reply',
];

const callerKinds = ['anonymous', 'guest', 'deleted user', 'driver', ...roles] as const;
type CallerKind = (typeof callerKinds)[number];

const world = await startExampleWorld();
afterAll(world.close);

const { operatorId, hubId } = await createHub(world);
const deletedUser = await world.staff('admin');
await world.db.doc(`access/${deletedUser.userId}`).update({ erased: true });

/** None of them owns the record that an example names, or works for its operator. */
const otherCallers: Record<CallerKind, TestCaller> = {
  anonymous: world.caller(),
  guest: world.guest(),
  'deleted user': deletedUser,
  driver: await world.driver({ vehicles: [{}], guestSecret: world.guest().secret }),
  crew: await world.staff('crew', { operatorId, hubId }),
  attendant: await world.staff('attendant', { operatorId, stationIds: [hubId] }),
  operator: await world.staff('operator', { operatorId }),
  admin: await world.staff('admin'),
};

function hasRequiredRole(name: RequestName, kind: CallerKind): boolean {
  if (name.startsWith('crew.')) return kind === 'crew';
  if (!name.startsWith('staff.')) return true;
  return kind !== 'driver' && kind !== 'crew' && requests[name].who.includes(kind as never);
}

/** The error codes with which `kind` may be refused. Empty where the call is allowed. */
function getExpectedRefusals(name: RequestName, kind: CallerKind): string[] {
  if (kind === 'deleted user') return ['sign_in_required'];
  if (PUBLIC_REQUESTS.includes(name)) return [];
  if (kind === 'anonymous') return ['sign_in_required'];
  if (kind === 'guest' && !GUEST_REQUESTS.includes(name)) return ['sign_in_required'];
  if (!hasRequiredRole(name, kind)) return ['forbidden'];
  if (kind === 'admin' && name.startsWith('staff.')) return [];
  return getExample(name).isScoped ? ['not_found', 'forbidden'] : [];
}

describe.each(requestNames)('%s', (name) => {
  let example: Awaited<ReturnType<Example['prepare']>>;
  beforeAll(async () => {
    example = await getExample(name).prepare(world);
    await world.hub.settled();
  });

  test('refuses every other caller without writing', async () => {
    for (const kind of callerKinds) {
      const expectedCodes = getExpectedRefusals(name, kind);
      if (expectedCodes.length === 0) continue;
      const { result: code, writes } = await metered(() =>
        refusalOf(otherCallers[kind].call(name, example.input)),
      );
      expect.soft(code, kind).toBeOneOf(expectedCodes);
      expect.soft(writes, `writes by ${kind}`).toBe(0);
    }
  });

  test('accepts its authorised caller', async () => {
    await expect(example.caller.call(name, example.input)).resolves.toBeDefined();
  });
});
