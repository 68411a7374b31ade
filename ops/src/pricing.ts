import { formatRupees, type Decimal } from '@urjapath/domain/money';
import { readCdr, readFields } from '@urjapath/domain/ocpi';
import { tariffPolicy } from '@urjapath/domain/policy';
import { chargeBill, networkCost, readTariff } from '@urjapath/domain/tariffs';
import { isZone } from '@urjapath/domain/zones';
import { readJsonFile } from './files';

/** The one object in a file, saved bare or inside a network's reply. */
async function readObject(file: string): Promise<unknown> {
  const saved = await readJsonFile(file);
  const objects = [readFields(saved).data ?? saved].flat();
  if (objects.length !== 1) throw new Error(`${file} holds ${objects.length} objects, not one.`);
  return objects[0];
}

/** Far finer than any coin, so that the reader can round by the network's own rule. */
function figure(exact: Decimal | number, decimals = 8): number {
  return Number(Number(exact).toFixed(decimals));
}

export async function priceFiles(tariffFile: string, cdrFile: string, zone: string) {
  if (!isZone(zone)) throw new Error(`${zone} is not a time zone. Use a name like Asia/Kolkata.`);
  const read = readTariff(await readObject(tariffFile));
  if ('reason' in read) throw new Error(`${tariffFile} is not a usable tariff (${read.reason}).`);
  const cdr = readCdr(await readObject(cdrFile));
  if (!cdr) {
    throw new Error(
      `${cdrFile} is not a usable CDR. It needs start_date_time, end_date_time, and total_energy or charging_periods.`,
    );
  }

  const { tariff } = read;
  const cost = networkCost(tariff, cdr.usage, zone);
  const inRupees = tariff.currency === tariffPolicy.currency;
  return {
    currency: tariff.currency,
    zone,
    taxIncluded: tariff.taxIncluded,
    lines: cost.lines.map((line) => ({
      ...line,
      quantity: figure(line.quantity),
      unitPrice: figure(line.unitPrice),
      beforeTax: figure(line.beforeTax),
      afterTax: figure(line.afterTax),
    })),
    beforeTax: figure(cost.beforeTax),
    afterTax: figure(cost.afterTax),
    driverPaise: inRupees ? chargeBill(tariff, cdr.usage, zone).totalPaise : null,
  };
}

export function describePricing(pricing: Awaited<ReturnType<typeof priceFiles>>): string {
  const { currency, taxIncluded, driverPaise } = pricing;
  const row = (label: string, amount: number) =>
    `${label.padEnd(48)}${amount.toFixed(4).padStart(12)} ${currency}`;
  return [
    ...pricing.lines.map(({ code, quantity, unit, unitPrice, beforeTax, afterTax }) =>
      row(
        `${code.replaceAll('_', ' ')}: ${figure(quantity, 4)} ${unit} × ${figure(unitPrice, 4)}`,
        taxIncluded ? afterTax : beforeTax,
      ),
    ),
    row('Before tax', pricing.beforeTax),
    row('With the tariff’s own tax', pricing.afterTax),
    driverPaise === null ? '' : `The driver’s price with GST is ${formatRupees(driverPaise)}.`,
  ].join('\n');
}
