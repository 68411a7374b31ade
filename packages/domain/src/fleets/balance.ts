import { sumBy } from '../groups';
import type { Paise } from '../money';
import { fleetPolicy } from '../policy';
import { addMonths, monthOf, monthStart } from '../spending';
import type { Instant } from '../time';
import type { Fleet } from './model';

type Balance = Pick<Fleet, 'owedPaise' | 'months'>;

export type CreditStatus = 'active' | 'overdue' | 'suspended';

/** `closingPaise` = `openingPaise` + `chargedPaise` - `paidPaise` */
export interface StatementSummary {
  month: string;
  openingPaise: Paise;
  chargedPaise: Paise;
  paidPaise: Paise;
  closingPaise: Paise;
  /** The first instant at which it is overdue. */
  dueAt: Instant;
}

function getStatementDueAt(month: string): Instant {
  return monthStart(addMonths(month, 1)) + fleetPolicy.paymentTerm;
}

export function summarizeStatement({ months }: Balance, month: string): StatementSummary {
  const { chargedPaise = 0, paidPaise = 0 } = months[month] ?? {};
  const openingPaise = sumBy(Object.entries(months), ([earlierMonth, change]) =>
    earlierMonth < month ? (change.chargedPaise ?? 0) - (change.paidPaise ?? 0) : 0,
  );
  const closingPaise = openingPaise + chargedPaise - paidPaise;
  const dueAt = getStatementDueAt(month);
  return { month, openingPaise, chargedPaise, paidPaise, closingPaise, dueAt };
}

/** What is still owed of the statements that were due by `at`. Payments clear the oldest first. */
export function calculateOverdue({ owedPaise, months }: Balance, at: Instant): Paise {
  const notYetDuePaise = sumBy(Object.entries(months), ([month, { chargedPaise = 0 }]) =>
    getStatementDueAt(month) > at ? Math.max(0, chargedPaise) : 0,
  );
  return Math.max(0, owedPaise - notYetDuePaise);
}

export function getCreditStatus(
  fleet: Balance & Pick<Fleet, 'isSuspended'>,
  now: Instant,
): CreditStatus {
  if (fleet.isSuspended) return 'suspended';
  const longOverduePaise = calculateOverdue(fleet, now - fleetPolicy.overdueGrace);
  return longOverduePaise >= fleetPolicy.minPaymentPaise ? 'overdue' : 'active';
}

/** A surplus is about to be refunded, so it adds no credit. */
export function calculateAvailableCredit(
  fleet: Pick<Fleet, 'creditLimitPaise' | 'owedPaise' | 'reservedPaise'>,
): Paise {
  return Math.max(0, fleet.creditLimitPaise - Math.max(0, fleet.owedPaise) - fleet.reservedPaise);
}

/** The next instant at which a statement closes, or an unpaid one stops credit. */
export function getNextReviewAt(now: Instant): Instant {
  const month = monthOf(now);
  const creditStopAt = getStatementDueAt(addMonths(month, -1)) + fleetPolicy.overdueGrace;
  return creditStopAt > now ? creditStopAt : monthStart(addMonths(month, 1));
}
