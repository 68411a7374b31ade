import { isOn, offers, PLATFORM } from '@urjapath/domain/flags';
import type { Purchase } from '@urjapath/domain/purchases';
import type { rewardRequests } from '@urjapath/domain/requests';
import { pointsEarned, pointsFor, type RewardEntry } from '@urjapath/domain/rewards';
import { FieldValue } from 'firebase-admin/firestore';
import { users } from '../accounts/records';
import { sendAlert } from '../alerts/send';
import type { Handlers } from '../core/call';
import { collection } from '../core/collection';
import type { Feature } from '../core/feature';
import { readPage } from '../core/paging';
import { settings } from '../core/settings';
import type { Work } from '../core/work';
import { purchaseCredited, purchaseSettled } from '../purchases/records';
import { operators } from '../settings/flags';

export const rewardsOf = (userId: string) => collection<RewardEntry>(`users/${userId}/rewards`);

/** The only way that a balance changes, so it always equals the sum of its entries. */
function enter(
  work: Work,
  { id: purchaseId, kind, title }: Purchase,
  entry: Pick<RewardEntry, 'id' | 'userId' | 'points' | 'reason'>,
): void {
  work.create(rewardsOf(entry.userId), { ...entry, purchaseId, kind, title, createdAt: work.now });
  work.merge(users, entry.userId, { rewardPoints: FieldValue.increment(entry.points) });
}

export async function areRewardsEnabled(work: Work, operatorId: string): Promise<boolean> {
  const [platform, operator] = await Promise.all([
    work.getUnlocked(settings, PLATFORM),
    work.getUnlocked(operators, operatorId),
  ]);
  return isOn(platform, 'rewards') && offers(operator, 'rewards');
}

const earn = purchaseSettled.listen(async (work, purchase) => {
  const { id, userId, operatorId, title } = purchase;
  const points = pointsEarned(purchase);
  if (userId && points > 0 && (await areRewardsEnabled(work, operatorId))) {
    enter(work, purchase, { id, userId, points, reason: 'completed' });
    await sendAlert(work, userId, {
      type: 'promo',
      code: 'points_earned',
      values: { points, title },
      purchaseId: id,
    });
  }
});

/** Whether the purchase earned decides this, and not whether rewards are on today. */
const takeBack = purchaseCredited.listen(async (work, { purchase, refund }) => {
  const { userId, keptPaise } = purchase;
  const points = pointsFor(keptPaise) - pointsFor(keptPaise + refund.amountPaise);
  if (userId && points < 0 && (await work.get(rewardsOf(userId), purchase.id))) {
    enter(work, purchase, { id: refund.id, userId, points, reason: 'refunded' });
  }
});

const handlers: Handlers<keyof typeof rewardRequests> = {
  'rewards.ledger': ({ server, caller }, { after }) =>
    readPage(rewardsOf(caller.userId).in(server.db), 'createdAt', 'desc', after),
};

export const rewards: Feature = { handlers, listeners: [earn, takeBack] };
