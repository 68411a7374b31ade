import { createAccount, type OperatorAccount } from '@urjapath/domain/books';
import type { Session } from '@urjapath/domain/charging';
import type { Operator } from '@urjapath/domain/flags';
import { getRangeBounds, getWeekRange } from '@urjapath/domain/periods';
import { DAY, HOUR, istDate, MINUTE, type Instant } from '@urjapath/domain/time';
import { compareCdr } from '@urjapath/functions/books/differences';
import { createBankFile, markPayoutPaid } from '@urjapath/functions/books/payouts';
import { ledgerPosting } from '@urjapath/functions/books/posting';
import { payouts } from '@urjapath/functions/books/records';
import { readAll } from '@urjapath/functions/core/collection';
import { newReadableCode } from '@urjapath/functions/core/ids';
import type { Server } from '@urjapath/functions/core/server';
import { Work } from '@urjapath/functions/core/work';
import { diceFor } from '../dice';

const WEEK = 7 * DAY;
const CLOSING_DELAY = 10 * MINUTE;
const PAYOUT_DELAY = DAY + 11 * HOUR;

const withFixedClock = (server: Server, now: Instant): Server => ({
  ...server,
  clock: { now: () => now },
});

/** The bank code ZZZZ is made up. */
export function buildAccount({ id, name, legal }: Operator, since: Instant): OperatorAccount {
  const random = diceFor(`account ${id}`);
  return {
    ...createAccount(id),
    cycle: legal ? 'week' : 'month',
    commissionRates: [{ from: since, percent: random.between(2, 6) }],
    bank: {
      holderName: legal?.name ?? name,
      accountNumber: `0000${random.between(10_000_000, 99_999_999)}`,
      ifsc: 'ZZZZ0000001',
    },
  };
}

async function payDuePayouts(server: Server): Promise<void> {
  const due = await readAll(payouts.in(server.db).where('status', '==', 'due'));
  const payoutIds = due.map(({ id }) => id);
  if (payoutIds.length === 0) return;
  await Work.run(server, async (work) => {
    await createBankFile(work, payoutIds);
    for (const id of payoutIds) {
      await markPayoutPaid(work, await work.need(payouts, id), `ZZZZN${newReadableCode(11)}`);
    }
  });
}

/** Runs the product's own posting and payouts week by week. The latest statements stay due. */
export async function replayStatements(server: Server, startAt: Instant): Promise<void> {
  const now = server.clock.now();
  const postAt = (at: Instant) => ledgerPosting.run(withFixedClock(server, at), () => true);
  await postAt(startAt);
  const firstWeekEnd = getRangeBounds(getWeekRange(istDate(startAt))).endAt;
  for (let weekEnd = firstWeekEnd; weekEnd + CLOSING_DELAY < now; weekEnd += WEEK) {
    await postAt(weekEnd + CLOSING_DELAY);
    const isLatest = weekEnd + CLOSING_DELAY + WEEK >= now;
    if (!isLatest) await payDuePayouts(withFixedClock(server, weekEnd + PAYOUT_DELAY));
  }
  await postAt(now);
}

/** The networks' CDRs claim the whole of each charge that overshot its prepayment. */
export async function claimOvershoots(server: Server, sessions: Session[]): Promise<void> {
  for (const { id, startedAt, endedAt, energyWh, metered, prepaidPaise } of sessions) {
    if (!startedAt || !endedAt || metered.totalPaise <= prepaidPaise) continue;
    const json = JSON.stringify({
      id,
      start_date_time: new Date(startedAt),
      end_date_time: new Date(endedAt),
      total_energy: energyWh / 1000,
      total_cost: { incl_vat: metered.totalPaise / 100 },
    });
    await Work.run(withFixedClock(server, endedAt), (work) =>
      compareCdr(work, { purchaseId: id, json }),
    );
  }
}
