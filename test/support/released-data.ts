import { readFileSync } from 'node:fs';
import type { HubState } from '@urjapath/dev-server/hub/index';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import type { NetworkPlan } from '@urjapath/dev-server/network/index';
import type { Addresses } from '@urjapath/dev-server/server-parts';
import type { Server } from '@urjapath/functions/core/server';
import { Timestamp } from 'firebase-admin/firestore';

// Opens what release 1.0.0 stored. test/fixtures/format-1/README.md describes the files.

function readFixtureFile(name: string): string {
  return readFileSync(inRepository('test/fixtures/format-1', name), 'utf8');
}

function reviveValue(_key: string, value: any) {
  if (value?.$timestamp) return Timestamp.fromDate(new Date(value.$timestamp));
  if (value?.$bytes) return Buffer.from(value.$bytes, 'base64');
  return value;
}

function readRows<Row = any>(name: string, addresses?: Addresses): Row[] {
  return readFixtureFile(name)
    .replace(
      /\{\{(hubUrl|publicUrl)\}\}/g,
      (match, key: keyof Addresses) => addresses?.[key] ?? match,
    )
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line, reviveValue));
}

export const manifest: {
  /** The server's time when the data was saved. */
  now: number;
  /** User ids by role. */
  users: Record<'driver' | 'admin' | 'operator' | 'attendant' | 'crew' | 'pendingDeletion', string>;
  /** Purchase ids by state, and then by a name for the order. */
  orders: Record<'closed' | 'paid' | 'unpaid', Record<string, string>>;
} = JSON.parse(readFixtureFile('manifest.json'));

/** The documents of one collection, as the release stored them. */
export function readReleasedDocuments<Doc = any>(collectionPath: string): Doc[] {
  return readRows('firestore.jsonl')
    .filter(({ path }) => path.slice(0, path.lastIndexOf('/')) === collectionPath)
    .map(({ data }) => data);
}

export function readNetworkPlans(): NetworkPlan[] {
  return readRows('networks.jsonl');
}

/** What the payment providers, networks, locks and cabinets knew of the released orders. */
export function readPartnerState(addresses: Addresses): HubState {
  const rows = readRows('partners.jsonl', addresses);
  return Object.fromEntries(rows.map(({ name, state }) => [name, state]));
}

export function readPhoneStorage(addresses?: Addresses): { name: string; value: string }[] {
  return readRows('phone.jsonl', addresses);
}

/** Writes the documents and accounts into an empty project. */
export async function importReleasedData(
  { db, auth }: Pick<Server, 'db' | 'auth'>,
  addresses: Addresses,
): Promise<void> {
  const batch = db.batch();
  for (const { path, data } of readRows('firestore.jsonl', addresses)) {
    batch.create(db.doc(path), data);
  }
  const [{ errors }] = await Promise.all([
    auth.importUsers(readRows('accounts.jsonl')),
    batch.commit(),
  ]);
  if (errors.length > 0) throw new Error(`importUsers failed: ${JSON.stringify(errors)}`);
}
