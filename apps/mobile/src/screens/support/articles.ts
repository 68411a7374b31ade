import {
  bookingPolicy,
  chargingPolicy,
  hubPolicy,
  mobilityPolicy,
  paymentPolicy,
  rewardPolicy,
  shopPolicy,
} from '@urjapath/domain/policy';
import { isOn, type FlagName } from '@urjapath/domain/flags';
import { formatRupees } from '@urjapath/domain/money';
import type { HelpArticle, TicketCategory } from '@urjapath/domain/support';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFlags } from '@/hooks/use-flags';
import { formatDistance, formatDuration, sentence } from '@/i18n';
import type { English } from '@urjapath/strings';

type ArticleId = keyof English['help']['articles'];

const contents: { id: ArticleId; category: TicketCategory; flag?: FlagName }[] = [
  { id: 'gunStuck', category: 'charging' },
  { id: 'noStart', category: 'charging' },
  { id: 'powerCut', category: 'charging' },
  { id: 'noStop', category: 'charging' },
  { id: 'chargeCost', category: 'charging' },
  { id: 'scanning', category: 'charging' },
  { id: 'debited', category: 'payment' },
  { id: 'refundTime', category: 'payment' },
  { id: 'paidTwice', category: 'payment' },
  { id: 'cancelBooking', category: 'booking' },
  { id: 'late', category: 'booking' },
  { id: 'stationFailed', category: 'booking' },
  { id: 'fuelAmount', category: 'booking' },
  { id: 'cabinet', category: 'booking' },
  { id: 'crew', category: 'mobility', flag: 'crew' },
  { id: 'ride', category: 'mobility', flag: 'sharedMobility' },
  { id: 'goods', category: 'shop', flag: 'marketplace' },
  { id: 'care', category: 'shop', flag: 'batteryCare' },
  { id: 'points', category: 'account', flag: 'rewards' },
  { id: 'guest', category: 'account' },
  { id: 'deletion', category: 'account' },
];

/** Answers take every number from the policy, so they cannot drift from what the server does. */
function policyWords() {
  return {
    startTimeout: formatDuration(chargingPolicy.startTimeout),
    settleAfter: formatDuration(chargingPolicy.settleAfterStop),
    gstPercent: chargingPolicy.gstPercent,
    leastPrepaid: formatRupees(chargingPolicy.minPrepaidPaise),
    mostPrepaid: formatRupees(chargingPolicy.maxPrepaidPaise),
    unpaidWindow: formatDuration(paymentPolicy.unpaidWindow),
    freeCancel: formatDuration(bookingPolicy.freeCancelBefore),
    lateFeePercent: bookingPolicy.lateCancelFeePercent,
    noShowPercent: bookingPolicy.noShowFeePercent,
    checkInOpens: formatDuration(bookingPolicy.checkInOpensBefore),
    checkInCloses: formatDuration(bookingPolicy.checkInClosesAfter),
    cabinetWait: formatDuration(bookingPolicy.cabinetWait),
    crewReach: formatDistance(hubPolicy.reachKm),
    crewWait: formatDuration(mobilityPolicy.acceptWithin),
    deliveryFee: formatRupees(shopPolicy.deliveryPaise),
    freeDeliveryFrom: formatRupees(shopPolicy.freeDeliveryFromPaise),
    perPoint: formatRupees(rewardPolicy.paisePerPoint),
  };
}

export type Article = HelpArticle & { category: TicketCategory };

/** Help in the driver's language, for the services that are on. It ships with the app. */
export function useArticles(): Article[] {
  const { t } = useTranslation();
  const { settings } = useFlags();
  return useMemo(() => {
    const numbers = policyWords();
    return contents
      .filter(({ flag }) => !flag || isOn(settings, flag))
      .map(({ id, category }) => ({
        id,
        category,
        question: t(`help.articles.${id}.question`),
        answer: sentence(`help.articles.${id}.answer`, numbers),
        keywords: t(`help.articles.${id}.keywords`),
      }));
  }, [settings, t]);
}
