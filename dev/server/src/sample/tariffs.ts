import { rupeeTariff } from '../network';
import type { Party, PricedDimension, TariffElement, Version, WireTariff } from '../network/wire';

export type TariffName =
  'STANDARD' | 'SLOW' | 'FAST' | 'IDLE-FEE' | 'TIME-OF-DAY' | 'ALL-IN' | 'FREE';

function priced(type: PricedDimension, price: number, step_size = 1): TariffElement {
  return { price_components: [{ type, price, vat: 18, step_size }] };
}

const energyBetween = (start_time: string, end_time: string, price: number): TariffElement => ({
  ...priced('ENERGY', price),
  restrictions: { start_time, end_time },
});

export function tariffsOf(party: Party, version: Version): WireTariff[] {
  const tariff = (id: TariffName, ...elements: TariffElement[]) => rupeeTariff(party, id, elements);
  return [
    rupeeTariff(party),
    tariff('SLOW', priced('ENERGY', 12)),
    tariff('FAST', priced('ENERGY', 22.5), priced('FLAT', 10)),
    tariff('IDLE-FEE', priced('ENERGY', 18), priced('PARKING_TIME', 120, 60)),
    tariff(
      'TIME-OF-DAY',
      energyBetween('22:00', '06:00', 14),
      energyBetween('18:00', '22:00', 24),
      priced('ENERGY', 19),
    ),
    // Only 2.3.0 can say that a price includes tax.
    version === '2.3.0'
      ? { ...tariff('ALL-IN', priced('ENERGY', 25)), tax_included: 'YES' }
      : tariff('ALL-IN', priced('ENERGY', 21.19)),
    tariff('FREE', { price_components: [{ type: 'FLAT', price: 0, step_size: 1 }] }),
  ];
}
