import { assertFails } from '@firebase/rules-unit-testing';
import { seedWorld } from '@urjapath/dev-server/sample/index';
import { privacyPolicy } from '@urjapath/domain/policy';
import { requests, type RequestName } from '@urjapath/domain/requests';
import { istMidnight } from '@urjapath/domain/time';
import { invoiceRetention } from '@urjapath/functions/privacy/retention';
import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { TestUser } from '../../support/callers';
import { startRules, type Rules } from '../../support/rules';
import { startWorld, type World } from '../../support/world';
import { createActiveUser, PERSONAL_DATA } from './active-user';
import { fetchExportParts } from './export-pages';

/** The start of a base64-encoded JPEG in a JSON string. */
const JPEG_PREFIX = '"/9j/';
const SEARCH_TERMS = Object.entries({ ...PERSONAL_DATA, photo: JPEG_PREFIX });
/** The law requires an invoice to stay unchanged, including these values. */
const INVOICE_FIELDS = ['name', 'street', 'gstin', 'plate', 'vehicleLabel'];

type Snapshot = Map<string, DocumentData>;

let world: World;
let rules: Rules;
let user: TestUser;
let exportedJson: string;
let beforeErasure: Snapshot;
let afterErasure: Snapshot;

/** Discovers collections recursively, including those whose parent document does not exist. */
async function readAllDocuments(
  parent: Firestore | DocumentReference,
  snapshot: Snapshot = new Map(),
) {
  for (const collection of await parent.listCollections()) {
    for (const doc of (await collection.get()).docs) snapshot.set(doc.ref.path, doc.data());
    const references = await collection.listDocuments();
    await Promise.all(references.map((reference) => readAllDocuments(reference, snapshot)));
  }
  return snapshot;
}

/** Returns the paths of the documents that contain `term` in their path or data. */
function findPaths(snapshot: Snapshot, term: string | number): string[] {
  return [...snapshot]
    .filter((entry) => JSON.stringify(entry).toLowerCase().includes(String(term).toLowerCase()))
    .map(([path]) => path);
}

function getDocuments(snapshot: Snapshot, collection: string): DocumentData[] {
  return [...snapshot]
    .filter(([path]) => path.startsWith(`${collection}/`))
    .map(([, data]) => data);
}

beforeAll(async () => {
  world = await startWorld({ networks: ['2.2.1', '2.3.0'] });
  rules = await startRules(world.projectId);
  await seedWorld(world.server, { networks: [], size: 'showcase' });
  user = await createActiveUser(world);
  exportedJson = JSON.stringify(await fetchExportParts(user));
  await user.call('privacy.requestDeletion', {});
  beforeErasure = await readAllDocuments(world.db);

  await world.advance(privacyPolicy.undoWindow);
  await world.advance(privacyPolicy.lastPassAfter);
  afterErasure = await readAllDocuments(world.db);
}, 240_000);

afterAll(async () => {
  await world.close();
  await rules.close();
});

describe('before erasure', () => {
  test('the user has bought every product that the server sells', () => {
    const purchases = getDocuments(beforeErasure, 'purchases').filter(
      ({ userId }) => userId === user.userId,
    );
    const expectedProducts = new Set(Object.keys(world.server.registry.products));
    expect(new Set(purchases.map(({ product }) => product))).toEqual(expectedProducts);
  });

  // Only Auth stores the e-mail address.
  test.each(SEARCH_TERMS.filter(([field]) => field !== 'email'))(
    'the search finds the %s',
    (_field, term) => {
      expect(findPaths(beforeErasure, term)).not.toEqual([]);
    },
  );

  test.each(SEARCH_TERMS)('the export contains the %s', (_field, term) => {
    expect(exportedJson).toContain(String(term));
  });
});

describe('after erasure', () => {
  test.each(SEARCH_TERMS.filter(([field]) => !INVOICE_FIELDS.includes(field)))(
    'no document contains the %s',
    (_field, term) => {
      expect(findPaths(afterErasure, term)).toEqual([]);
    },
  );

  test.each(SEARCH_TERMS.filter(([field]) => INVOICE_FIELDS.includes(field)))(
    'only invoices contain the %s',
    (_field, term) => {
      const collections = findPaths(afterErasure, term).map((path) => path.split('/')[0]);
      expect(new Set(collections)).toEqual(new Set(['invoices']));
    },
  );

  test('only the revoked access document contains the user id', () => {
    expect(findPaths(afterErasure, user.userId)).toEqual([`access/${user.userId}`]);
  });

  test('Auth contains none of the user’s data', async () => {
    const accountsJson = JSON.stringify(await world.server.auth.listUsers());
    for (const term of [user.userId, ...Object.values(PERSONAL_DATA)]) {
      expect(accountsJson).not.toContain(String(term));
    }
  });

  test('every invoice keeps its parties and amounts', () => {
    const expectedInvoices = getDocuments(beforeErasure, 'invoices').map(
      ({ id, seller, buyer, bill }) => ({ id, seller, buyer, bill }),
    );
    expect(getDocuments(afterErasure, 'invoices')).toMatchObject(expectedInvoices);
  });

  test('the ledger still matches the payment providers', async () => {
    await world.expectBooksToBalance();
  });

  test('other users’ documents are unchanged', () => {
    const otherProfiles = [...beforeErasure].filter(
      ([path]) => path.startsWith('users/') && !path.includes(user.userId),
    );
    expect(otherProfiles).not.toEqual([]);
    for (const [path, data] of otherProfiles) expect(afterErasure.get(path)).toEqual(data);
  });
});

describe('the erased user’s unexpired token', () => {
  test('is rejected by every request', async () => {
    for (const name of Object.keys(requests) as RequestName[]) {
      await expect(user.call(name, {}), name).rejects.toThrow('sign_in_required');
    }
  });

  test('reads none of their former documents', async () => {
    const client = rules.user(user.userId, { roles: ['crew'] });
    const retainedPaths = findPaths(beforeErasure, user.userId).filter((path) =>
      afterErasure.has(path),
    );
    for (const path of retainedPaths) await assertFails(client.doc(path).get());
  });

  test('cannot recreate the profile or a vehicle', async () => {
    const profile = rules.user(user.userId).doc(`users/${user.userId}`);
    const vehicle = user.vehicles[0]!;
    await assertFails(profile.set({ id: user.userId, name: PERSONAL_DATA.name }));
    await assertFails(profile.collection('vehicles').doc(vehicle.id).set(vehicle));
  });
});

// The invoices are from January 2030, and that year's annual return is due on 31 December 2030.
describe('the retention job', () => {
  const expiresAt = istMidnight('2037-01-01');

  async function runJobAt(now: number) {
    await invoiceRetention.run({ ...world.server, clock: { now: () => now } }, () => true);
    return JSON.stringify(await world.list('invoices'));
  }

  test('keeps the buyer for 72 months after the annual return is due', async () => {
    expect(await runJobAt(expiresAt - 1)).toContain(PERSONAL_DATA.name);
  });

  test('then removes all personal data from the invoices', async () => {
    const invoicesJson = await runJobAt(expiresAt);
    expect(SEARCH_TERMS.filter(([, term]) => invoicesJson.includes(String(term)))).toEqual([]);
  });

  test('leaves the books in balance', async () => {
    await runJobAt(expiresAt);
    await world.expectBooksToBalance();
  });
});
