import { tariffPolicy } from '../policy';
import type { Instant } from '../time';
import { chargeDimensions, type Tariff } from './model';

/** Best first. Other types are for paying at the charger, or for profiles that we never ask for. */
const usableTypes = ['REGULAR', null];

function isUsable(tariff: Tariff, at: Instant): boolean {
  return (
    tariff.currency === tariffPolicy.currency &&
    usableTypes.includes(tariff.type) &&
    at >= (tariff.validFrom ?? -Infinity) &&
    at < (tariff.validUntil ?? Infinity) &&
    // A tariff that prices only reservations does not make charging free.
    tariff.rates.some((rate) => chargeDimensions.some((code) => code === rate.dimension))
  );
}

/** The tariff that our drivers pay, among a connector's. Null means unpriced, never free. */
export function pickTariff(tariffs: readonly Tariff[], at: Instant): Tariff | null {
  const ranked = tariffs
    .filter((tariff) => isUsable(tariff, at))
    .sort(
      (a, b) =>
        usableTypes.indexOf(a.type) - usableTypes.indexOf(b.type) ||
        (b.validFrom ?? 0) - (a.validFrom ?? 0),
    );
  return ranked[0] ?? null;
}
