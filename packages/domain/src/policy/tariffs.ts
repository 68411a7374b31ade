import { DAY, HOUR } from '../time';

export const tariffPolicy = {
  currency: 'INR',
  /** Lists compare prices on a charge that ends at whichever of these comes first. */
  typicalCharge: { energyWh: 20_000, duration: 2 * HOUR },
  /** Money that buys this much never runs out. */
  endlessEnergyWh: 10_000_000,
  /** How far ahead the cost of a running charge is forecast. */
  forecastFor: DAY,
  /** Prices follow the clock this far into a period, which bounds the work of an absurd one. */
  followClockFor: 62 * DAY,
  /** Keeps a tariff small enough to freeze inside a purchase. */
  maxRates: 1000,
} as const;
