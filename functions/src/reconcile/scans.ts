import type { SlotDay } from '@urjapath/domain/bookings';
import { financialYear } from '@urjapath/domain/invoices';
import { reconcilePolicy } from '@urjapath/domain/policy';
import type { Purchase, Refund } from '@urjapath/domain/purchases';
import type { Instant } from '@urjapath/domain/time';
import type {
  CollectionGroup,
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { operatorAccounts, platformBooks, statements } from '../books/records';
import { chargerHolds, sessions } from '../charging/records';
import type { Stored } from '../core/collection';
import { fleets } from '../fleets/records';
import { hubs } from '../hubs/records';
import { invoiceSeries } from '../invoices/records';
import { purchases, refunds } from '../purchases/records';
import { products } from '../shop/records';
import { stations } from '../stations/records';
import { checkAccount, checkPlatformBooks, checkStatement } from './books';
import type { Discrepancy } from './discrepancy';
import { checkFleet } from './fleets';
import {
  checkChargerHold,
  checkPacks,
  checkRunningSession,
  checkSlots,
  checkStock,
  checkVehicles,
} from './inventory';
import { checkInvoiceSeries } from './invoices';
import { checkPurchases } from './purchases';
import type { Snapshot } from './snapshot';

/** Selects closed purchases and refunds. Open ones and the inventory are always checked. */
export interface Period {
  /** Null selects the whole history. */
  since: Instant | null;
  until: Instant;
}

export interface Findings {
  purchaseCount: number;
  discrepancies: Discrepancy[];
}

/** A query that is read in pages, and the check of each page. */
export interface Scan<Doc extends Stored = Stored> {
  name: string;
  query: Query<Doc>;
  /** The numeric field of the query's range filter, which Firestore must sort by first. */
  rangeField?: string;
  checkPage(snapshot: Snapshot, page: QueryDocumentSnapshot<Doc>[]): Promise<Findings>;
}

type ScanSource<Doc extends Stored> = Omit<Scan<Doc>, 'checkPage'>;

function createPurchaseScan(source: ScanSource<Purchase>): Scan<Purchase> {
  return {
    ...source,
    async checkPage(snapshot, page) {
      const pagePurchases = page.map((document) => document.data());
      const discrepancies = await checkPurchases(snapshot, pagePurchases);
      return { purchaseCount: page.length, discrepancies };
    },
  };
}

/** Checks the purchases of refunds, if they closed before `since` and so are in no other scan. */
function createRefundScan(source: ScanSource<Refund>, since: Instant): Scan<Refund> {
  return {
    ...source,
    async checkPage(snapshot, page) {
      const ids = new Set(page.map((document) => document.data().purchaseId));
      const owners = await Promise.all([...ids].map((id) => snapshot.getDocument(purchases, id)));
      const older = owners
        .filter((purchase) => purchase !== null)
        .filter(({ closedAt }) => closedAt !== null && closedAt < since);
      return { purchaseCount: older.length, discrepancies: await checkPurchases(snapshot, older) };
    },
  };
}

function createDocumentScan<Doc extends Stored>(
  source: ScanSource<Doc>,
  checkDocument: (snapshot: Snapshot, document: Doc, parentId: string) => Promise<Discrepancy[]>,
): Scan<Doc> {
  return {
    ...source,
    async checkPage(snapshot, page) {
      const results = page.map((document) =>
        checkDocument(snapshot, document.data(), document.ref.parent.parent?.id ?? ''),
      );
      return { purchaseCount: 0, discrepancies: (await Promise.all(results)).flat() };
    },
  };
}

function selectRange<Doc>(query: Query<Doc>, rangeField: string, from: Instant, until: Instant) {
  return { query: query.where(rangeField, '>=', from).where(rangeField, '<=', until), rangeField };
}

/** The purchases that closed before `since` and can still have changed, here or at a provider. */
function listOlderPurchaseScans(db: Firestore, since: Instant, until: Instant): Scan[] {
  const { recheckDelay } = reconcilePolicy;
  const recheckUntil = Math.min(until - recheckDelay, since - 1);
  return [
    createPurchaseScan({
      name: 'recheckedPurchases',
      ...selectRange(purchases.in(db), 'closedAt', since - recheckDelay, recheckUntil),
    }),
    createRefundScan(
      { name: 'openRefunds', query: refunds.in(db).where('completedAt', '==', null) },
      since,
    ),
    createRefundScan(
      { name: 'completedRefunds', ...selectRange(refunds.in(db), 'completedAt', since, until) },
      since,
    ),
  ];
}

function listInventoryScans(db: Firestore): Scan[] {
  const runningSessions = sessions.in(db).where('status', 'in', ['starting', 'active', 'stopping']);
  const bookableStations = stations.in(db).where('slotCapacity', '>', 0);
  return [
    createDocumentScan({ name: 'runningSessions', query: runningSessions }, checkRunningSession),
    createDocumentScan({ name: 'chargerHolds', query: chargerHolds.in(db) }, checkChargerHold),
    createDocumentScan(
      { name: 'slots', query: db.collectionGroup('slots') as CollectionGroup<SlotDay> },
      (snapshot, day, stationId) => checkSlots(snapshot, stationId, day),
    ),
    createDocumentScan(
      { name: 'packs', query: bookableStations, rangeField: 'slotCapacity' },
      checkPacks,
    ),
    createDocumentScan({ name: 'vehicles', query: hubs.in(db) }, checkVehicles),
    createDocumentScan({ name: 'stock', query: products.in(db) }, async (_snapshot, product) =>
      checkStock(product),
    ),
  ];
}

function createInvoiceSeriesScan(db: Firestore, { since }: Period): Scan {
  // A series' id ends with its financial year.
  const isInPeriod = (id: string) => since === null || id.slice(-4) >= financialYear(since);
  return createDocumentScan(
    { name: 'invoiceSeries', query: invoiceSeries.in(db) },
    async (snapshot, series) => (isInPeriod(series.id) ? checkInvoiceSeries(snapshot, series) : []),
  );
}

function listBookScans(db: Firestore, { since, until }: Period): Scan[] {
  const closed = selectRange(statements.in(db), 'closedAt', since ?? 0, until);
  return [
    createDocumentScan({ name: 'platformBooks', query: platformBooks.in(db) }, checkPlatformBooks),
    createDocumentScan({ name: 'accounts', query: operatorAccounts.in(db) }, checkAccount),
    createDocumentScan({ name: 'statements', ...closed }, checkStatement),
  ];
}

export function listScans(db: Firestore, period: Period): Scan[] {
  const { since, until } = period;
  return [
    createPurchaseScan({
      name: 'openPurchases',
      query: purchases.in(db).where('closedAt', '==', null),
    }),
    createPurchaseScan({
      name: 'closedPurchases',
      ...selectRange(purchases.in(db), 'closedAt', since ?? 0, until),
    }),
    ...(since === null ? [] : listOlderPurchaseScans(db, since, until)),
    ...listInventoryScans(db),
    createInvoiceSeriesScan(db, period),
    createDocumentScan({ name: 'fleets', query: fleets.in(db) }, checkFleet),
    ...listBookScans(db, period),
  ];
}
