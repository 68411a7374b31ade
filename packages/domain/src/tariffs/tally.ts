import Big from 'big.js';
import { HOUR, MINUTE, SECOND } from '../time';
import { cutsIn, momentIn, rateAt, thresholdsOf, type Progress } from './conditions';
import type { Dimension, Tariff, TariffRate } from './model';
import { KWH, WH, type Stretch } from './stretches';

/** How much of a charge fell under each rate, before steps. */
export interface Tally extends Progress {
  used: Map<TariffRate, number>;
  latest: Partial<Record<Dimension, TariffRate>>;
}

export const emptyTally: Tally = { energy: 0, elapsed: 0, used: new Map(), latest: {} };

/** Each of the fees is due once. Time is priced by the first of its dimensions that has a rate. */
const dueFor: Record<Stretch['activity'], { fees: Dimension[]; time: Dimension[] }> = {
  charging: { fees: ['start_fee'], time: ['charging_time'] },
  idle: { fees: ['start_fee'], time: ['idle'] },
  held: { fees: ['hold_fee'], time: ['hold_time'] },
  lapsed: { fees: ['hold_fee', 'lapsed_hold_fee'], time: ['lapsed_hold_time', 'hold_time'] },
};

/** Follows a charge through a tariff, from its start or on from an earlier tally. */
export function tallyUp(
  tariff: Tariff,
  stretches: Stretch[],
  zone: string,
  earlier = emptyTally,
): Tally {
  const tally = { ...earlier, used: new Map(earlier.used), latest: { ...earlier.latest } };
  const thresholds = thresholdsOf(tariff);
  const add = (rate: TariffRate | undefined, amount: number) => {
    if (!rate || amount <= 0) return;
    tally.used.set(rate, (tally.used.get(rate) ?? 0) + amount);
    tally.latest[rate.dimension] = rate;
  };

  for (const stretch of stretches) {
    const { fees, time } = dueFor[stretch.activity];
    cutsIn(stretch, thresholds, tally, zone).forEach((until, i, cuts) => {
      const from = cuts[i - 1] ?? 0;
      const moment = momentIn(stretch, (from + until) / 2, tally, zone);
      const rateFor = (dimension: Dimension) => rateAt(tariff, dimension, moment);
      const partOf = (whole: number) => Math.round(whole * until) - Math.round(whole * from);
      for (const fee of fees) if (!tally.latest[fee]) add(rateFor(fee), 1);
      add(rateFor('energy'), partOf(stretch.energy));
      add(time.map(rateFor).find(Boolean), partOf(stretch.duration));
    });
    tally.energy += stretch.energy;
    if (stretch.activity !== 'held') tally.elapsed += stretch.duration;
  }
  return tally;
}

/** The size, in tallied units, of what is shown, of what is priced, and of one unit of step. */
const scales = {
  kWh: { shown: KWH, priced: KWH, step: WH },
  minute: { shown: MINUTE, priced: HOUR, step: SECOND },
  item: { shown: 1, priced: 1, step: 0 },
};

type Unit = keyof typeof scales;

function unitOf({ dimension }: TariffRate): Unit {
  if (dimension === 'energy') return 'kWh';
  return dimension.endsWith('_fee') ? 'item' : 'minute';
}

/** A rate's price per kWh, minute or charge. */
export function unitPriceOf(rate: TariffRate): Big {
  const { shown, priced } = scales[unitOf(rate)];
  return new Big(rate.price).div(priced / shown);
}

export interface Item {
  rate: TariffRate;
  quantity: number;
  unit: Unit;
  /** With or without tax, as the tariff quotes it. */
  amount: Big;
}

/** What the last rate of a dimension adds, to bring the dimension's total to a whole step. */
function stepUp({ used, latest }: Tally, rate: TariffRate): number {
  const step = Math.round(rate.step * scales[unitOf(rate)].step);
  if (step === 0 || latest[rate.dimension] !== rate) return 0;
  // Time is rounded once: where idling is billed, charging time stands as measured.
  if (rate.dimension === 'charging_time' && latest.idle) return 0;
  let total = 0;
  for (const [other, amount] of used) if (other.dimension === rate.dimension) total += amount;
  return (step - (total % step)) % step;
}

export function itemsOf(tally: Tally): Item[] {
  return [...tally.used].map(([rate, used]) => {
    const unit = unitOf(rate);
    const billed = used + stepUp(tally, rate);
    const amount = new Big(rate.price).times(billed).div(scales[unit].priced);
    return { rate, unit, quantity: billed / scales[unit].shown, amount };
  });
}
