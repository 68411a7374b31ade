import { Refusal } from '../errors';
import { sumBy } from '../groups';
import type { Paise } from '../money';
import type { OrderKind } from '../purchases';
import { monthOf } from '../spending';
import type { Fuel } from '../stations';
import { istClock, istDate, type Instant } from '../time';
import type { CreditStatus } from './balance';
import type { CreditUsage, EnergyKind, FleetLimits } from './model';

/** The limits of a member or a vehicle, and the credit that already counts towards them. */
export interface Budget {
  limits: FleetLimits;
  usedDayPaise: Paise;
  usedMonthPaise: Paise;
}

/** All that decides whether one member can put an order for one vehicle on credit, on one date. */
export interface Allowance {
  status: CreditStatus;
  availablePaise: Paise;
  budgets: Budget[];
  asksOdometer: boolean;
}

export interface CreditOrder {
  kind: OrderKind;
  fuel?: Fuel;
  amountPaise: Paise;
  serviceAt: Instant;
}

const energyKindByOrderKind: Partial<Record<OrderKind, EnergyKind>> = {
  charge: 'charging',
  charge_booking: 'charging',
  mobility_charge: 'charging',
  swap: 'swap',
  mobility_swap: 'swap',
};

export function createBudget(limits: FleetLimits, usage: CreditUsage | null, date: string): Budget {
  const days = usage?.days ?? {};
  return {
    limits,
    usedDayPaise: days[date] ?? 0,
    usedMonthPaise: sumBy(Object.values(days), (amountPaise) => amountPaise),
  };
}

function calculateRemaining(limitPaise: Paise | undefined, usedPaise: Paise): Paise {
  return Math.max(0, (limitPaise ?? Infinity) - usedPaise);
}

/** What the day and month limits leave for the allowance's date. Null if there are none. */
export function calculateRemainingToday({ budgets }: Allowance): Paise | null {
  const remainingPaise = Math.min(
    ...budgets.flatMap(({ limits, usedDayPaise, usedMonthPaise }) => [
      calculateRemaining(limits.dayPaise, usedDayPaise),
      calculateRemaining(limits.monthPaise, usedMonthPaise),
    ]),
  );
  return remainingPaise === Infinity ? null : remainingPaise;
}

function isWithinHours({ from, to }: NonNullable<FleetLimits['hours']>, at: Instant): boolean {
  const hour = istClock(at).hour();
  return from < to ? hour >= from && hour < to : hour >= from || hour < to;
}

function findLimitRefusal(budget: Budget, order: CreditOrder): Refusal | null {
  const { limits, usedDayPaise, usedMonthPaise } = budget;
  const energyKind = order.fuel ?? energyKindByOrderKind[order.kind];
  if (energyKind && limits.energyKinds && !limits.energyKinds.includes(energyKind)) {
    return new Refusal('fleet_energy_limit');
  }
  if (limits.hours && !isWithinHours(limits.hours, order.serviceAt)) {
    return new Refusal('fleet_hours_limit');
  }
  const maximums = [
    ['fleet_order_limit', calculateRemaining(limits.orderPaise, 0)],
    ['fleet_day_limit', calculateRemaining(limits.dayPaise, usedDayPaise)],
    ['fleet_month_limit', calculateRemaining(limits.monthPaise, usedMonthPaise)],
  ] as const;
  for (const [code, maxPaise] of maximums) {
    if (order.amountPaise > maxPaise) return new Refusal(code, { maxPaise });
  }
  return null;
}

/** Why an order that counts towards `previousDate` cannot move to `order.serviceAt`, or null. */
export function findMoveRefusal(
  budget: Budget,
  order: CreditOrder,
  previousDate: string,
): Refusal | null {
  const { hours, dayPaise, monthPaise } = budget.limits;
  const date = istDate(order.serviceAt);
  const limits = {
    hours,
    dayPaise: date === previousDate ? undefined : dayPaise,
    monthPaise: previousDate.startsWith(monthOf(order.serviceAt)) ? undefined : monthPaise,
  };
  return findLimitRefusal({ ...budget, limits }, order);
}

/** Why `order` cannot go on credit, or null. The phone shows this, and the server enforces it. */
export function findCreditRefusal(allowance: Allowance, order: CreditOrder): Refusal | null {
  if (allowance.status !== 'active') return new Refusal(`fleet_${allowance.status}`);
  for (const budget of allowance.budgets) {
    const refusal = findLimitRefusal(budget, order);
    if (refusal) return refusal;
  }
  return order.amountPaise > allowance.availablePaise ? new Refusal('fleet_no_credit') : null;
}
