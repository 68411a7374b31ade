import {
  calculateOverdue,
  getCreditStatus,
  getNextReviewAt,
  summarizeStatement,
  type Fleet,
} from '@urjapath/domain/fleets';
import { fleetPolicy } from '@urjapath/domain/policy';
import { addMonths, monthOf } from '@urjapath/domain/spending';
import { raiseAttention } from '../core/attention';
import { deadline } from '../core/deadlines';
import type { Work } from '../core/work';
import { findProvider } from '../purchases/providers';
import { purchases } from '../purchases/records';
import { refundMore } from '../purchases/settle';
import { alertManagers } from './alerts';
import { fleetPayments, fleets } from './records';

/** Refunds the latest payments. What came by bank transfer is left for an admin to send back. */
async function refundSurplus(work: Work, fleet: Fleet): Promise<void> {
  let surplusPaise = -fleet.owedPaise;
  const payments = await work.find(fleetPayments, (all) =>
    all
      .where('fleetId', '==', fleet.id)
      .orderBy('at', 'desc')
      .limit(fleetPolicy.recentPaymentCount),
  );
  for (const { id, method, amountPaise } of payments) {
    const refundPaise = Math.min(surplusPaise, amountPaise);
    if (method !== 'provider' || refundPaise === 0) continue;
    const { payment } = await work.need(purchases, id);
    const provider = findProvider(work.server, payment?.providerId);
    if (!provider || refundPaise < provider.minRefundPaise) continue;
    await refundMore(work, id, refundPaise, 'unused');
    surplusPaise -= refundPaise;
  }
  if (surplusPaise >= fleetPolicy.minPaymentPaise) {
    raiseAttention(work, 'fleet_surplus', fleet.id, { detail: fleet.billing.name });
  }
}

async function announceStatement(work: Work, fleet: Fleet): Promise<void> {
  const month = addMonths(monthOf(work.now), -1);
  if (fleet.announcedMonth >= month) return;
  await work.patch(fleets, fleet.id, { announcedMonth: month });
  const { closingPaise } = summarizeStatement(fleet, month);
  if (closingPaise <= 0) return;
  const values = { firm: fleet.billing.name, amountPaise: closingPaise };
  await alertManagers(work, fleet.id, { code: 'fleet_statement_ready', values });
}

async function announceCreditStop(work: Work, fleet: Fleet): Promise<void> {
  const isCreditStopped = getCreditStatus(fleet, work.now) === 'overdue';
  await work.patch(fleets, fleet.id, { isCreditStopAnnounced: isCreditStopped });
  if (!isCreditStopped || fleet.isCreditStopAnnounced) return;
  const values = { firm: fleet.billing.name, amountPaise: calculateOverdue(fleet, work.now) };
  await alertManagers(work, fleet.id, { code: 'fleet_credit_stopped', values });
}

/** Refunds and alerts. Credit stops by the clock, whether or not this step has run. */
export const fleetReview = deadline<Fleet>(fleets, async (work, fleet) => {
  if (fleet.owedPaise < 0) await refundSurplus(work, fleet);
  await announceStatement(work, fleet);
  await announceCreditStop(work, fleet);
  await work.patch(fleets, fleet.id, { dueAt: getNextReviewAt(work.now) });
});
