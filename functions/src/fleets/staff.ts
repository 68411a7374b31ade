import { Refusal } from '@urjapath/domain/errors';
import { calculateOverdue, getCreditStatus, isManager, type Fleet } from '@urjapath/domain/fleets';
import { diffFields } from '@urjapath/domain/office';
import { fleetPolicy } from '@urjapath/domain/policy';
import type { StaffFleet, staffFleetRequests } from '@urjapath/domain/requests';
import type { Instant } from '@urjapath/domain/time';
import { clearAttention, raiseAttention } from '../core/attention';
import { describeChange } from '../core/audit';
import type { Call, Handlers } from '../core/call';
import { readAll } from '../core/collection';
import { digest } from '../core/ids';
import { readPage } from '../core/paging';
import type { Work } from '../core/work';
import { memberRosters } from '../roster/records';
import { fleetPayments, fleets } from './records';
import { applyPayment } from './repayments';

function toStaffFleet(fleet: Fleet, now: Instant): StaffFleet {
  const overduePaise = calculateOverdue(fleet, now);
  return { ...fleet, status: getCreditStatus(fleet, now), overduePaise };
}

function getAuditedFields({ creditLimitPaise, isSuspended, owedPaise }: Fleet) {
  return { creditLimitPaise, suspended: isSuspended, owedPaise };
}

function commitChange(
  { commit }: Call,
  fleetId: string,
  change: (work: Work, fleet: Fleet) => Promise<Fleet>,
): Promise<{ id: string }> {
  return commit(async (work) => {
    const before = await work.need(fleets, fleetId);
    const after = await change(work, before);
    describeChange(work, {
      operatorId: null,
      subjectId: fleetId,
      subjectType: 'fleet',
      subjectName: after.billing.name,
      changes: diffFields(getAuditedFields(before), getAuditedFields(after)),
    });
    return { id: fleetId };
  }, fleetId);
}

export const staffHandlers: Handlers<keyof typeof staffFleetRequests> = {
  async 'staff.fleet.list'({ server: { db, clock } }, { sortBy, after }) {
    const { items, next } = await readPage(fleets.in(db), sortBy, 'desc', after);
    return { items: items.map((fleet) => toStaffFleet(fleet, clock.now())), next };
  },

  async 'staff.fleet.get'({ server: { db, clock } }, { fleetId }) {
    const paymentsQuery = fleetPayments
      .in(db)
      .where('fleetId', '==', fleetId)
      .orderBy('at', 'desc')
      .limit(fleetPolicy.recentPaymentCount);
    const [fleet, roster, payments] = await Promise.all([
      fleets.read(db, fleetId),
      memberRosters.read(db, fleetId),
      readAll(paymentsQuery),
    ]);
    if (!fleet || !roster) throw new Refusal('not_found');
    return {
      fleet: toStaffFleet(fleet, clock.now()),
      managers: Object.values(roster.members).filter(
        ({ role, status }) => isManager(role) && status === 'active',
      ),
      payments: payments.filter(({ amountPaise }) => amountPaise !== 0),
    };
  },

  'staff.fleet.setCredit': (call, { fleetId, creditLimitPaise }) =>
    commitChange(call, fleetId, (work) => work.patch(fleets, fleetId, { creditLimitPaise })),

  'staff.fleet.suspend': (call, { fleetId, isSuspended }) =>
    commitChange(call, fleetId, (work) => work.patch(fleets, fleetId, { isSuspended })),

  'staff.fleet.recordTransfer': (call, { fleetId, direction, ...transfer }) =>
    commitChange(call, fleetId, async (work, { owedPaise }) => {
      const reference = transfer.reference.replace(/\s/g, '').toUpperCase();
      const id = digest('fleet transfer', reference);
      if (await work.get(fleetPayments, id)) throw new Refusal('fleet_transfer_repeated');

      const isReturned = direction === 'returned';
      if (isReturned && transfer.amountPaise > -owedPaise) {
        throw new Refusal('fleet_overpayment', { maxPaise: Math.max(0, -owedPaise) });
      }
      const amountPaise = isReturned ? -transfer.amountPaise : transfer.amountPaise;
      const method = 'transfer';
      work.create(fleetPayments, { id, fleetId, method, amountPaise, reference, at: work.now });
      const fleet = await applyPayment(work, fleetId, amountPaise);

      // The bank has the money whatever was owed, so an excess is recorded, and must be sent back.
      const detail = fleet.billing.name;
      if (fleet.owedPaise < 0) raiseAttention(work, 'fleet_surplus', fleetId, { detail });
      else clearAttention(work, 'fleet_surplus', fleetId);
      return fleet;
    }),
};
