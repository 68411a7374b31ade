import { noScope } from '@urjapath/domain/access';
import { HOUR } from '@urjapath/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { findRuleCollections, findServerCollections } from '../support/collections';
import { isAllowed, startRules } from '../support/rules';
import { validDocuments } from './documents';

const rules = await startRules();
afterAll(rules.close);

const OWNER_PHONE = '+919876543210';
const scope = { operatorId: 'operator', stationIds: ['station'], hubId: 'hub' };
const clients = {
  guest: rules.guest(),
  otherDriver: rules.user('other'),
  crew: await rules.staff('crew', 'crew', scope),
  attendant: await rules.staff('attendant', 'attendant', scope),
  operator: await rules.staff('operator', 'operator', scope),
  admin: await rules.staff('admin', 'admin'),
  owner: rules.user('owner', { phone_number: OWNER_PHONE }),
};
type ClientName = keyof typeof clients;
const everyone = Object.keys(clients) as ClientName[];

/** `list` has no filter, and `query` filters by the owner's `userId`. */
type Operation = 'get' | 'list' | 'query' | 'create' | 'update' | 'delete';
type Permissions = Partial<Record<Operation, ClientName[]>>;

interface Case {
  collection: string;
  /** Whatever is not listed must be denied. */
  allowed: Permissions;
  id?: string;
  data?: object;
  changes?: object;
}

/** Related to the owner, and to the operator, station and hub of every staff client. */
const record = { userId: 'owner', crewId: 'crew', stationId: 'station', ...scope };

const owner: ClientName[] = ['owner'];
const publicById = { get: everyone };
const ownerById = { get: owner };
const ownerByQuery = { get: owner, query: owner };
const ownerReads = { ...ownerByQuery, list: owner };
const ownerWrites = { ...ownerReads, create: owner, update: owner, delete: owner };

const clientCases: Case[] = [
  { collection: 'stations', allowed: publicById },
  { collection: 'stations/*/slots', allowed: publicById },
  {
    collection: 'stations/*/connectors',
    allowed: { get: everyone, list: everyone, query: everyone },
  },
  { collection: 'tariffs', allowed: publicById },
  { collection: 'tiles', allowed: publicById },
  { collection: 'feeds', allowed: publicById },
  { collection: 'operators', allowed: publicById },
  { collection: 'hubs', allowed: publicById },
  { collection: 'settings', id: 'platform', allowed: publicById },
  { collection: 'settings', id: 'other', allowed: {} },

  { collection: 'access', data: { ...noScope, erased: false }, allowed: ownerById },
  {
    collection: 'users',
    data: validDocuments.profile,
    allowed: { get: owner, create: owner, update: owner },
  },
  { collection: 'users/*/vehicles', data: validDocuments.vehicle, allowed: ownerWrites },
  {
    collection: 'users/*/vehicles',
    id: 'scooter',
    data: { ...validDocuments.vehicle, swapPackType: 'lfp-48v-2kwh', swapPackCount: 1 },
    allowed: ownerWrites,
  },
  { collection: 'users/*/favourites', data: validDocuments.favourite, allowed: ownerWrites },
  { collection: 'users/*/trips', data: validDocuments.trip, allowed: ownerWrites },
  {
    collection: 'users/*/alerts',
    changes: { read: true },
    allowed: { ...ownerReads, update: owner },
  },
  { collection: 'users/*/rewards', allowed: ownerById },
  { collection: 'stationWatches', allowed: ownerByQuery },
  { collection: 'stationTags', allowed: ownerByQuery },

  { collection: 'purchases', allowed: ownerByQuery },
  { collection: 'purchases', id: 'guest', data: { userId: null }, allowed: {} },
  {
    collection: 'fleetMemberships',
    id: 'owner_owner',
    data: { userId: 'owner', role: 'owner' },
    allowed: ownerByQuery,
  },
  {
    collection: 'purchases',
    id: 'funded',
    data: { userId: null, funding: { fleetId: 'owner' } },
    allowed: ownerById,
  },
  { collection: 'fleets', allowed: ownerById },
  { collection: 'fleets/*/reports', allowed: ownerById },
  { collection: 'fleetMembers', allowed: ownerById },
  { collection: 'fleetVehicles', allowed: ownerById },
  { collection: 'fleetInvitations', data: { phone: OWNER_PHONE }, allowed: ownerById },
  { collection: 'bookings', allowed: ownerByQuery },
  { collection: 'swaps', allowed: ownerByQuery },
  { collection: 'rides', allowed: ownerByQuery },
  { collection: 'rideDebts', allowed: ownerByQuery },
  { collection: 'goodsOrders', allowed: ownerById },
  { collection: 'careRequests', allowed: ownerById },
  { collection: 'tickets', allowed: ownerById },
  { collection: 'tickets', id: 'guest', data: { userId: null }, allowed: {} },
  { collection: 'sessions', allowed: ownerByQuery },
  {
    collection: 'sessions',
    id: 'guest',
    data: { userId: null, guestViewUntil: Date.now() + HOUR },
    allowed: publicById,
  },
  { collection: 'sessions', id: 'expired', data: { userId: null, guestViewUntil: 1 }, allowed: {} },

  { collection: 'mobilityRequests', allowed: { get: ['crew', 'owner'], query: owner } },
  {
    collection: 'mobilityRequests',
    id: 'unassigned',
    data: { ...record, crewId: null, status: 'requested' },
    allowed: { get: ['crew', 'owner'], query: owner },
  },
  { collection: 'jobContacts', allowed: { get: ['crew'] } },
  {
    collection: 'crewPositions',
    id: 'crew',
    data: { customerId: 'owner' },
    changes: { lat: 13, lng: 77, at: 1 },
    allowed: { get: owner, update: ['crew'] },
  },
];

const allCollections = new Set([
  ...findServerCollections().map(({ path }) => path),
  ...findRuleCollections(),
]);
const serverOnlyCases = [...allCollections]
  .filter((path) => !clientCases.some(({ collection }) => collection === path))
  .map((collection): Case => ({ collection, allowed: {} }));
const cases = [...clientCases, ...serverOnlyCases].map((testCase) => ({
  id: 'owner',
  ...testCase,
}));

/** Tries every operation as every client, and leaves the case's document in the database. */
async function probePermissions({ collection, id, data = record, changes }: Case) {
  const collectionPath = collection.replaceAll('*', 'owner');
  const path = `${collectionPath}/${id}`;
  const content: Record<string, unknown> = { ...data, id };
  const { userId = 'owner' } = content;
  const permissions: Permissions = {};

  async function probe(operation: Operation, send: (db: typeof clients.owner) => Promise<unknown>) {
    // The owner goes last, so that their write cannot change what the others are tested against.
    for (const name of everyone) {
      if (await isAllowed(send(clients[name]))) (permissions[operation] ??= []).push(name);
    }
  }

  await probe('create', (db) => db.doc(path).set(content));
  await rules.seed({ [path]: content });
  await Promise.all([
    probe('get', (db) => db.doc(path).get()),
    probe('list', (db) => db.collection(collectionPath).get()),
    probe('query', (db) => db.collection(collectionPath).where('userId', '==', userId).get()),
  ]);
  await probe('update', (db) => db.doc(path).update(changes ?? content));
  await probe('delete', (db) => db.doc(path).delete());
  if (permissions.delete) await rules.seed({ [path]: content });
  return permissions;
}

const actualPermissions = new Map<Case, Permissions>();
let canGetMissingSwap: boolean;
beforeAll(async () => {
  canGetMissingSwap = await isAllowed(clients.owner.doc('swaps/missing').get());
  for (const testCase of cases) actualPermissions.set(testCase, await probePermissions(testCase));
});

test.each(cases)('$collection, document $id, allows only the listed operations', (testCase) => {
  expect(actualPermissions.get(testCase)).toEqual(testCase.allowed);
});

test('a driver can listen for a swap record that does not exist yet', () => {
  expect(canGetMissingSwap).toBe(true);
});

test('collection discovery finds server-only collections and subcollections', () => {
  expect(serverOnlyCases.map(({ collection }) => collection)).toEqual(
    expect.arrayContaining(['ledger', 'networkCredentials', 'chargerCodes/*/claims']),
  );
});

test('the matrix covers every rule and expression in firestore.rules', async () => {
  expect(await rules.findUncoveredLines()).toEqual([]);
});
