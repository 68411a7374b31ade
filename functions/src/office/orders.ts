import { forCounter } from '@urjapath/domain/bookings';
import { withUsage, type Session } from '@urjapath/domain/charging';
import { Refusal } from '@urjapath/domain/errors';
import { emptyBill } from '@urjapath/domain/money';
import { toStaffOrder } from '@urjapath/domain/office';
import type { staffOrderRequests } from '@urjapath/domain/requests';
import type { Instant } from '@urjapath/domain/time';
import { isAdmin, requireManaged } from '../access/scope';
import { bookings } from '../bookings/records';
import { sessionDeadline } from '../charging/deadline';
import { askStop, completeSession } from '../charging/end';
import { sessions } from '../charging/records';
import type { Call, Handlers } from '../core/call';
import { readAll } from '../core/collection';
import type { Work } from '../core/work';
import { recheck } from '../purchases/recheck';
import { ledger, payments, purchases } from '../purchases/records';
import { refundDebtFirst } from '../rides/debts';
import { contactOf } from '../support/contact';
import { runLogged } from './audit';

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

function applyFinalEnergy(session: Session, energyWh: number, now: Instant): Session {
  if (energyWh === 0) return { ...session, energyWh, metered: emptyBill };
  if (energyWh === session.energyWh) return session;
  const endAt = session.stopAskedAt ?? now;
  return withUsage(session, { startAt: session.startedAt ?? endAt, endAt, energyWh, periods: [] });
}

export const orderHandlers: Handlers<keyof typeof staffOrderRequests> = {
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
    const { funding, state } = purchase;
    const isPaid = state === 'paid' || state === 'settled';
    return {
      order: toStaffOrder(purchase),
      fleetPayer: funding && isPaid ? { name: funding.billing.name, source: funding.source } : null,
      payments: attempts
        .map(({ checkoutUrl, checkoutForm, funding, userId, ...payment }) => payment)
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
    await runLogged(call, () => recheck(call.server, purchase));
    return null;
  },

  'staff.order.refund': (call, { purchaseId, amountPaise, shown }) =>
    changeOrder(call, purchaseId, async (work) => {
      const { refundedPaise, lossPaise } = await work.need(purchases, purchaseId);
      // A refund that reduces a ride's debt is recorded as a loss.
      if (shown && (shown.refundedPaise !== refundedPaise || shown.lossPaise !== lossPaise)) {
        throw new Refusal('order_changed', { refundedPaise });
      }
      return refundDebtFirst(work, purchaseId, amountPaise);
    }),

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
