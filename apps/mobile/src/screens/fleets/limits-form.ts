import { creditPaise, energyKinds, type FleetLimits } from '@urjapath/domain/fleets';
import { parseRupees } from '@urjapath/domain/input';
import { toRupees, type Paise } from '@urjapath/domain/money';
import { z } from 'zod';

const DEFAULT_HOURS = { from: 6, to: 22 };

const typedAmount = z
  .string()
  .transform((text) => (text.trim() ? (parseRupees(text) ?? NaN) : undefined))
  .pipe(creditPaise.optional());

/** An empty amount, or no kind of energy, sets no limit. */
export const typedLimits = z
  .object({
    orderPaise: typedAmount,
    dayPaise: typedAmount,
    monthPaise: typedAmount,
    energyKinds: z.array(z.enum(energyKinds)),
    hasHours: z.boolean(),
    hours: z.object({ from: z.number(), to: z.number() }),
  })
  .transform(({ hasHours, hours, ...limits }): FleetLimits => ({
    ...limits,
    energyKinds: limits.energyKinds.length > 0 ? limits.energyKinds : undefined,
    // From one hour until the same hour is the whole day.
    hours: hasHours && hours.from !== hours.to ? hours : undefined,
  }));

function formatAmount(amountPaise: Paise | undefined): string {
  return amountPaise === undefined ? '' : toRupees(amountPaise).toFixed();
}

export function toFormValues(limits: FleetLimits): z.input<typeof typedLimits> {
  return {
    orderPaise: formatAmount(limits.orderPaise),
    dayPaise: formatAmount(limits.dayPaise),
    monthPaise: formatAmount(limits.monthPaise),
    energyKinds: limits.energyKinds ?? [],
    hasHours: limits.hours !== undefined,
    hours: limits.hours ?? DEFAULT_HOURS,
  };
}
