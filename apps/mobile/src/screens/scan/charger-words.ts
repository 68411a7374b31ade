import { toPaise } from '@urjapath/domain/money';
import type { Connector } from '@urjapath/domain/stations';
import type { PriceSummary } from '@urjapath/domain/tariffs';
import type { Fact } from '@/components/fact-rows';
import { formatPower, i18n, sentence } from '@/i18n';

/** CCS2 · 60 kW */
export function describePlug({ standard, powerKw }: Connector): string {
  return `${i18n.t(`plugs.${standard}`)} · ${formatPower(powerKw)}`;
}

/** The price of a kWh before and with GST, then each other fee that the tariff has. */
export function priceFacts(price: PriceSummary): Fact[] {
  if (price.free) return [{ label: i18n.t('scan.price'), value: i18n.t('charge.free') }];
  const fees = [
    ['scan.price', 'charge.priceWithGst', price.perKwhPaise],
    ['components.bill.lines.start_fee', 'charge.feeOnce', price.startFeePaise],
    ['components.bill.lines.charging_time', 'charge.feePerMinute', price.perMinutePaise],
    ['components.bill.lines.idle', 'charge.feePerMinute', price.idlePerMinutePaise],
  ] as const;
  return fees.map(([label, words, grossPaise]) => ({
    label: i18n.t(label),
    value: grossPaise > 0 ? sentence(words, { grossPaise, netPaise: toPaise(price.perKwh) }) : null,
  }));
}
