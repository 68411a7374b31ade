import { createBudget, findMoveRefusal } from '@urjapath/domain/fleets';
import type { Paise } from '@urjapath/domain/money';
import { istDate } from '@urjapath/domain/time';
import type { Work } from '../core/work';
import { purchaseRescheduling } from '../purchases/funding';
import { purchases } from '../purchases/records';
import { readFleetVehicle, readMember } from '../roster/records';
import { getUsageCollection, getUsageId } from './records';

function readUsage(work: Work, fleetId: string, subjectId: string, date: string) {
  return work.get(getUsageCollection(fleetId), getUsageId(date, subjectId));
}

/** Not a blind increment, so that the next move of the same trip sees it. */
async function adjustUsage(
  work: Work,
  fleetId: string,
  subjectId: string,
  date: string,
  amountPaise: Paise,
): Promise<void> {
  const days = (await readUsage(work, fleetId, subjectId, date))?.days ?? {};
  work.put(getUsageCollection(fleetId), {
    id: getUsageId(date, subjectId),
    days: { ...days, [date]: (days[date] ?? 0) + amountPaise },
  });
}

/** An order on credit must fit the limits at its new time, and then counts towards that date. */
export const moveUsage = purchaseRescheduling.listen(async (work, { purchase, serviceAt }) => {
  const { id, kind, funding, vehicle } = purchase;
  if (funding?.source !== 'credit' || !vehicle) return;
  const { fleetId, memberId, usageDate: previousDate } = funding;
  const amountPaise = purchase.quote.totalPaise;
  const usageDate = istDate(serviceAt);

  const subjects = await Promise.all([
    readMember(work.server.db, fleetId, memberId),
    readFleetVehicle(work.server.db, fleetId, vehicle.id),
  ]);
  for (const subject of subjects) {
    if (!subject) continue;
    const usage = await readUsage(work, fleetId, subject.id, usageDate);
    const budget = createBudget(subject.limits, usage, usageDate);
    const refusal = findMoveRefusal(budget, { kind, amountPaise, serviceAt }, previousDate);
    if (refusal) throw refusal;
  }
  if (usageDate === previousDate) return;

  for (const subjectId of [memberId, vehicle.id]) {
    await adjustUsage(work, fleetId, subjectId, previousDate, -amountPaise);
    await adjustUsage(work, fleetId, subjectId, usageDate, amountPaise);
  }
  await work.patch(purchases, id, { funding: { ...funding, usageDate } });
});
