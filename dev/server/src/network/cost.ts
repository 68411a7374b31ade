import { istClock } from '@urjapath/domain/time';
import type { Charge } from './cpo';
import { instantOf, type TariffElement, type Version } from './wire';

/** OCPI numbers have four decimals. */
export function rounded(value: number): number {
  return Number(value.toFixed(4));
}

function appliesAt({ restrictions }: TariffElement, when: string): boolean {
  const { start_time: from = '00:00', end_time: until = '00:00' } = restrictions ?? {};
  const time = istClock(instantOf(when)).format('HH:mm');
  return from < until ? time >= from && time < until : time >= from || time < until;
}

/**
 * What the eMSP owes the network, as the version's Price. It follows Indian time of day, but no
 * other restriction and no step: drivers are billed by our own engine, never from this figure.
 */
export function totalCost({ session, tariff }: Charge, version: Version, sign = 1): object {
  const flat = {
    start_date_time: session.start_date_time,
    dimensions: [{ type: 'FLAT', volume: 1 }],
  };
  let beforeTax = 0;
  let tax = 0;
  for (const period of [flat, ...session.charging_periods]) {
    const components = (tariff?.elements ?? [])
      .filter((element) => appliesAt(element, period.start_date_time))
      .flatMap((element) => element.price_components);
    for (const { type, volume } of period.dimensions) {
      const { price = 0, vat = 0 } = components.find((one) => one.type === type) ?? {};
      const net = (sign * volume * price) / (tariff?.tax_included === 'YES' ? 1 + vat / 100 : 1);
      beforeTax += net;
      tax += (net * vat) / 100;
    }
  }
  if (version === '2.2.1') {
    return { excl_vat: rounded(beforeTax), incl_vat: rounded(beforeTax + tax) };
  }
  const taxes = ['CGST', 'SGST'].map((name) => ({ name, amount: rounded(tax / 2) }));
  return { before_taxes: rounded(beforeTax), taxes };
}
