import type { Paise } from '@urjapath/domain/money';
import type { FleetFunding, Purchase } from '@urjapath/domain/purchases';
import { monthOf } from '@urjapath/domain/spending';
import { FieldValue } from 'firebase-admin/firestore';
import type { Work } from '../core/work';
import { purchaseCredited, purchaseSettled } from '../purchases/records';
import { fleets, getUsageCollection, getUsageId } from './records';

// Only a reservation can pass a limit, and its transaction has locked these documents to check
// them. Every other change is a blind increment, so settlements never contend for the fleet.

function addUsage(work: Work, { vehicle }: Purchase, funding: FleetFunding, amountPaise: Paise) {
  const { fleetId, memberId, usageDate } = funding;
  for (const subjectId of vehicle ? [memberId, vehicle.id] : [memberId]) {
    work.merge(getUsageCollection(fleetId), getUsageId(usageDate, subjectId), {
      days: { [usageDate]: FieldValue.increment(amountPaise) },
    });
  }
}

function getChargeIncrements(work: Work, amountPaise: Paise) {
  return {
    owedPaise: FieldValue.increment(amountPaise),
    months: { [monthOf(work.now)]: { chargedPaise: FieldValue.increment(amountPaise) } },
  };
}

export function reserveCredit(work: Work, purchase: Purchase, funding: FleetFunding): void {
  const { totalPaise } = purchase.quote;
  work.merge(fleets, funding.fleetId, { reservedPaise: FieldValue.increment(totalPaise) });
  addUsage(work, purchase, funding, totalPaise);
}

export const chargeBill = purchaseSettled.listen((work, purchase) => {
  const { funding, quote, keptPaise } = purchase;
  if (funding?.source !== 'credit') return;
  work.merge(fleets, funding.fleetId, {
    reservedPaise: FieldValue.increment(-quote.totalPaise),
    ...getChargeIncrements(work, keptPaise),
  });
  if (keptPaise < quote.totalPaise) addUsage(work, purchase, funding, keptPaise - quote.totalPaise);
});

export const creditCorrection = purchaseCredited.listen((work, { purchase, refund }) => {
  const { funding } = purchase;
  if (funding?.source !== 'credit') return;
  // If the fleet has already paid for this order, its deadline finds and refunds the surplus.
  work.merge(fleets, funding.fleetId, {
    ...getChargeIncrements(work, -refund.amountPaise),
    dueAt: work.now,
  });
  addUsage(work, purchase, funding, -refund.amountPaise);
});
