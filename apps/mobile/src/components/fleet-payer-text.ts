import type { Purchase } from '@urjapath/domain/purchases';
import type { FleetPayer } from '@/hooks/use-fleet-payer';
import { describeFailure, i18n, joinFacts, sentence } from '@/i18n';

/** What the driver needs to know before the fleet pays: an obstacle, or the remaining limit. */
export function describeFleetPayer(payer: FleetPayer): string {
  const { blocker, creditRefusal, remainingPaise, isForToday } = payer;
  if (blocker) return i18n.t(`errors.${blocker}`);
  if (creditRefusal) return describeFailure(creditRefusal);
  if (remainingPaise === null) return i18n.t('fleets.pay.noCheckout');
  return isForToday
    ? sentence('fleets.pay.leftToday', { remainingPaise })
    : sentence('errors.fleet_day_limit', { maxPaise: remainingPaise });
}

/** For the pay footer, where the vehicle and the list of payers may be out of view. */
export function summarizeFleetPayer(payer: FleetPayer): string {
  const { firm, vehicle, creditRefusal, remainingPaise } = payer;
  if (creditRefusal) return describeFleetPayer(payer);
  return joinFacts([
    i18n.t('fleets.pay.paidBy', { firm }),
    vehicle?.plate || vehicle?.label,
    remainingPaise !== null && describeFleetPayer(payer),
  ]);
}

/** "Paid by FIRM", or null unless a fleet has paid. */
export function formatPaidBy({ funding, state }: Purchase): string | null {
  const isPaid = state === 'paid' || state === 'settled';
  return funding && isPaid ? i18n.t('fleets.pay.paidBy', { firm: funding.billing.name }) : null;
}
