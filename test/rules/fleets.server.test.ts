import { afterAll, expect, test } from 'vitest';
import { isAllowed, startRules } from '../support/rules';

const rules = await startRules();
afterAll(rules.close);

const INVITED_PHONE = '+919876500001';
const MANAGER_PATHS = [
  'fleets/cabs',
  'fleets/cabs/reports/2030-01',
  'fleetMembers/cabs',
  'fleetVehicles/cabs',
];
const documents = {
  ...Object.fromEntries(MANAGER_PATHS.map((path) => [path, {}])),
  'fleets/cabs/usage/2030-01_member': {},
  'fleetPayments/payment': { fleetId: 'cabs' },
  'fleetMemberships/cabs_owner': { userId: 'owner', role: 'owner' },
  'fleetMemberships/cabs_manager': { userId: 'manager', role: 'manager' },
  'fleetMemberships/cabs_driver': { userId: 'driver', role: 'driver' },
  'fleetMemberships/cabs_former': { userId: 'former', role: null },
  'fleetMemberships/autos_otherOwner': { userId: 'otherOwner', role: 'owner' },
  'fleetInvitations/member': { fleetId: 'cabs', phone: INVITED_PHONE },
  'purchases/funded': { userId: 'driver', funding: { fleetId: 'cabs' } },
  'purchases/personal': { userId: 'driver' },
  'mobilityRequests/funded': { userId: 'driver', crewId: null, status: 'en_route' },
  'users/driver/vehicles/own': {},
};
await rules.seed(documents);

const clients = {
  guest: rules.guest(),
  owner: rules.user('owner'),
  manager: rules.user('manager'),
  driver: rules.user('driver', { phone_number: '+919876500002' }),
  former: rules.user('former'),
  otherOwner: rules.user('otherOwner'),
  invitee: rules.user('invitee', { phone_number: INVITED_PHONE }),
};

async function listAllowedClients(send: (db: typeof clients.owner) => Promise<unknown>) {
  const results = await Promise.all(Object.values(clients).map((db) => isAllowed(send(db))));
  return Object.keys(clients).filter((_, index) => results[index]);
}

test.each([
  ...MANAGER_PATHS.map((path): [string, string[]] => [path, ['owner', 'manager']]),
  ['purchases/funded', ['owner', 'manager', 'driver']],
  ['purchases/personal', ['driver']],
  ['mobilityRequests/funded', ['driver']],
  ['users/driver/vehicles/own', ['driver']],
  ['fleetMemberships/cabs_driver', ['driver']],
  ['fleetInvitations/member', ['invitee']],
  ['fleetPayments/payment', []],
  ['fleets/cabs/usage/2030-01_member', []],
])('%s is readable by %j', async (path, expected) => {
  expect(await listAllowedClients((db) => db.doc(path).get())).toEqual(expected);
});

test("only managers can list the fleet's orders", async () => {
  const allowed = await listAllowedClients((db) =>
    db.collection('purchases').where('funding.fleetId', '==', 'cabs').get(),
  );
  expect(allowed).toEqual(['owner', 'manager']);
});

test('only the holder of a number can list its invitations', async () => {
  const allowed = await listAllowedClients((db) =>
    db.collection('fleetInvitations').where('phone', '==', INVITED_PHONE).get(),
  );
  expect(allowed).toEqual(['invitee']);
});

const fleetPaths = Object.keys(documents).filter((path) => path.startsWith('fleet'));

test.each([...fleetPaths, 'fleetMemberships/cabs_invitee'])('no client writes %s', async (path) => {
  const changes = { role: 'owner', creditLimitPaise: 1 };
  expect(await listAllowedClients((db) => db.doc(path).set(changes, { merge: true }))).toEqual([]);
  expect(await listAllowedClients((db) => db.doc(path).delete())).toEqual([]);
});
