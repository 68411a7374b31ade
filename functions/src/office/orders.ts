import { forCounter } from '@urjapath/domain/bookings';
import { withUsage, type Session } from '@urjapath/domain/charging';
import { Refusal } from '@urjapath/domain/errors';
import { parsePhone } from '@urjapath/domain/input';
import { emptyBill } from '@urjapath/domain/money';
import { toStaffOrder, parseReference } from '@urjapath/domain/office';
import type { staffOrderRequests } from '@urjapath/domain/requests';
import type { Instant } from '@urjapath/domain/time';
import { scopeQuery, isAdmin, requireManaged } from '../access/scope';
import { findUser } from '../accounts/logins';
import { bookings } from '../bookings/records';
import { sessionDeadline } from '../charging/deadline';
import { askStop, completeSession } from '../charging/end';
import { sessions } from '../charging/records';
import type { Call, Handlers } from '../core/call';
import { readAll } from '../core/collection';
import { readPage } from '../core/paging';
import type { Work } from '../core/work';
import { recheck } from '../purchases/recheck';
import { ledger, payments, purchases } from '../purchases/records';
import { refundDebtFirst } from '../rides/debts';
import { contactOf } from '../support/contact';
import { logAttempt } from './audit';

/** Entries of one transaction share their time. This is the order in which money moves. */
const LEDGER_ORDER = ['paid', 'kept', 'loss', 'refunded', 'returned'];

async function readManagedOrder({ server, caller }: Call, purchaseId: string) {
  return requireManaged(caller, await purchases.read(server.db, purchaseId));
}

function changeOrder(call: Call, purchaseId: string, change: (work: Work) => Promise<unknown>) {
  return call.commit(async (work) => {
    requireManaged(call.caller, await work.get(purchases, purchaseId));
    await change(work);
    return null;
  }, purchaseId);
}

/** The field and value to look for, or null for a phone number that has no account. */
async function resolveSearchFilter({ server, caller }: Call, search: string) {
  const phoneNumber = parsePhone(search);
  if (phoneNumber) {
    if (!isAdmin(caller)) throw new Refusal('search_by_phone_forbidden');
    const user = await findUser(server.auth, { phoneNumber });
    if (user) return { field: 'userId', value: user.uid };
  }
  // Once in a million orders, a reference is all digits and looks like a phone number.
  const reference = parseReference(search);
  if (reference) return { field: 'reference', value: reference };
  if (phoneNumber) return null;
  throw new Refusal('search_invalid');
}

function applyFinalEnergy(session: Session, energyWh: number, now: Instant): Session {
  if (energyWh === 0) return { ...session, energyWh, metered: emptyBill };
  if (energyWh === session.energyWh) return session;
  const endAt = session.stopAskedAt ?? now;
  return withUsage(session, { startAt: session.startedAt ?? endAt, endAt, energyWh, periods: [] });
}

export const orderHandlers: Handlers<keyof typeof staffOrderRequests> = {
  async 'staff.order.list'(call, { operatorId, search, after }) {
    let query = scopeQuery(purchases.in(call.server.db), call.caller, operatorId);
    if (search) {
      const match = await resolveSearchFilter(call, search);
      if (!match) return { items: [], next: null };
      query = query.where(match.field, '==', match.value);
    }
    const { items, next } = await readPage(query, 'createdAt', 'desc', after);
    return { items: items.map(toStaffOrder), next };
  },

  async 'staff.order.get'(call, { purchaseId }) {
    const { db } = call.server;
    const purchase = await readManagedOrder(call, purchaseId);
    const [attempts, entries, session, booking, contact] = await Promise.all([
      readAll(payments.in(db).where('purchaseId', '==', purchaseId)),
      readAll(ledger.in(db).where('purchaseId', '==', purchaseId)),
      purchase.hasSession ? sessions.read(db, purchaseId) : null,
      purchase.product === 'booking' ? bookings.read(db, purchaseId) : null,
      isAdmin(call.caller) ? contactOf(call.server, purchase.userId) : null,
    ]);
    return {
      order: toStaffOrder(purchase),
      payments: attempts
        .map(({ checkoutUrl, checkoutForm, ...payment }) => payment)
        .sort((a, b) => a.createdAt - b.createdAt),
      ledger: entries.sort(
        (a, b) => a.at - b.at || LEDGER_ORDER.indexOf(a.kind) - LEDGER_ORDER.indexOf(b.kind),
      ),
      session: session && {
        status: session.status,
        energyWh: session.energyWh,
        costPaise: session.costPaise,
        readingAt: session.readingAt,
      },
      booking: booking && forCounter(booking, purchase),
      contact,
    };
  },

  async 'staff.order.recheck'(call, { purchaseId }) {
    const purchase = await readManagedOrder(call, purchaseId);
    await logAttempt(call);
    await recheck(call.server, purchase);
    return null;
  },

  'staff.order.refund': (call, { purchaseId, amountPaise }) =>
    changeOrder(call, purchaseId, (work) => refundDebtFirst(work, purchaseId, amountPaise)),

  'staff.session.stop': (call, { purchaseId }) =>
    changeOrder(call, purchaseId, async (work) =>
      askStop(work, await sessionDeadline.current(work, purchaseId), 'support'),
    ),

  'staff.session.close': (call, { purchaseId, energyWh }) =>
    changeOrder(call, purchaseId, async (work) => {
      const session = await sessionDeadline.current(work, purchaseId);
      // A charger that was never told to stop would carry on, unpaid.
      if (session.status !== 'stopping')
        throw new Refusal('wrong_state', { state: session.status });
      return completeSession(work, applyFinalEnergy(session, energyWh, work.now));
    }),
};
