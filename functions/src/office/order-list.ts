import { parseBookingCode } from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import { parsePhone, parsePlate } from '@urjapath/domain/input';
import { parseReference, toOrderCsvRow, toStaffOrder } from '@urjapath/domain/office';
import { getRangeBounds } from '@urjapath/domain/periods';
import { officePolicy } from '@urjapath/domain/policy';
import type { Purchase } from '@urjapath/domain/purchases';
import type { orderListRequests, ParsedInputOf } from '@urjapath/domain/requests';
import type { Query } from 'firebase-admin/firestore';
import { isAdmin, scopeQuery } from '../access/scope';
import { findUser } from '../accounts/logins';
import { bookings } from '../bookings/records';
import type { Call, Handlers } from '../core/call';
import { readAll } from '../core/collection';
import { readPage } from '../core/paging';
import type { Server } from '../core/server';
import { purchases } from '../purchases/records';

/** The most values that Firestore takes in an `in` filter. */
const MAX_IN_VALUES = 30;

async function findReferencesByCode({ db }: Server, code: string): Promise<string[]> {
  const found = await readAll(bookings.in(db).where('code', '==', code).limit(MAX_IN_VALUES));
  const orders = await Promise.all(found.map(({ id }) => purchases.read(db, id)));
  return orders.flatMap((order) => order?.reference ?? []);
}

/** A plate can have the shape of a reference or a code, so those apply only if such an order exists. */
async function filterBySearch({ server, caller }: Call, query: Query<Purchase>, search: string) {
  const reference = parseReference(search);
  if (reference) {
    const matches = query.where('reference', '==', reference);
    if ((await readPage(matches, 'createdAt', 'desc')).items.length > 0) return matches;
  }
  const phoneNumber = parsePhone(search);
  if (phoneNumber) {
    if (!isAdmin(caller)) throw new Refusal('search_by_phone_forbidden');
    const user = await findUser(server.auth, { phoneNumber });
    return user ? query.where('userId', '==', user.uid) : null;
  }
  const code = parseBookingCode(search);
  const references = code ? await findReferencesByCode(server, code) : [];
  if (references.length > 0) return query.where('reference', 'in', references);

  const plate = parsePlate(search) ?? reference;
  if (!plate) throw new Refusal('search_invalid');
  return query.where('vehicle.plate', '==', plate);
}

/** Null when the search is a phone number that has no account. */
async function buildOrderQuery(call: Call, filter: ParsedInputOf<'staff.order.list'>) {
  const { operatorId, stationId, status, range, search } = filter;
  let query = scopeQuery(purchases.in(call.server.db), call.caller, operatorId);
  if (stationId) query = query.where('stationId', '==', stationId);
  if (status) query = query.where('status', '==', status);
  if (range) {
    const { startAt, endAt } = getRangeBounds(range);
    query = query.where('createdAt', '>=', startAt).where('createdAt', '<', endAt);
  }
  return search ? filterBySearch(call, query, search) : query;
}

export const orderListHandlers: Handlers<keyof typeof orderListRequests> = {
  async 'staff.order.list'(call, filter) {
    const query = await buildOrderQuery(call, filter);
    if (!query) return { items: [], next: null };
    const { items, next } = await readPage(query, 'createdAt', 'desc', filter.after);
    return { items: items.map(toStaffOrder), next };
  },

  async 'staff.order.export'(call, filter) {
    const { exportPageSize, maxExportRows: maxCount } = officePolicy;
    const query = await buildOrderQuery(call, filter);
    if (!query) return { items: [], next: null };
    if (!filter.after) {
      const counted = await query
        .orderBy('createdAt', 'desc')
        .limit(maxCount + 1)
        .count()
        .get();
      if (counted.data().count > maxCount) throw new Refusal('too_many_orders', { maxCount });
    }
    const page = await readPage(query, 'createdAt', 'desc', filter.after, exportPageSize);
    return { items: page.items.map(toOrderCsvRow), next: page.next };
  },
};
