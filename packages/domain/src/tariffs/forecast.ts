import type { Paise } from '../money';
import { tariffPolicy } from '../policy';
import { SECOND, type Instant } from '../time';
import { billOf, estimateBill } from './bill';
import type { Tariff } from './model';
import { steadyFor, stretchesOf } from './stretches';
import { tallyUp } from './tally';
import type { ChargePlan, Usage } from './usage';

const FIRST_GUESS = 512;

/** The whole number, from 0 to `most`, at which a test turns true. Null if it never does. */
function turningPoint(most: number, test: (value: number) => boolean): number | null {
  if (test(0)) return 0;
  let below = 0;
  let above = FIRST_GUESS;
  while (!test(above)) {
    if (above >= most) return null;
    below = above;
    above = Math.min(above * 4, most);
  }
  while (above - below > 1) {
    const middle = Math.floor((below + above) / 2);
    if (test(middle)) above = middle;
    else below = middle;
  }
  return above;
}

/** The whole Wh that some money buys: 0 when fees exceed it, null when it never runs out. */
export function affordableEnergyWh(
  tariff: Tariff,
  paise: Paise,
  plan: ChargePlan,
  zone: string,
): number | null {
  const tooMuch = turningPoint(
    tariffPolicy.endlessEnergyWh,
    (energyWh) => estimateBill(tariff, { ...plan, energyWh }, zone).totalPaise > paise,
  );
  return tooMuch === null ? null : Math.max(0, tooMuch - 1);
}

/**
 * When the bill would reach an amount, to the second, if the charge went on at a power (zero for
 * idling). Null if that is more than 24 hours away.
 */
export function whenCostReaches(
  tariff: Tariff,
  usage: Usage,
  powerKw: number,
  paise: Paise,
  zone: string,
): Instant | null {
  const soFar = tallyUp(tariff, stretchesOf(usage), zone);
  const wait = turningPoint(tariffPolicy.forecastFor / SECOND, (seconds) => {
    const more = steadyFor({ startAt: usage.endAt, powerKw }, seconds * SECOND);
    return billOf(tariff, tallyUp(tariff, [more], zone, soFar)).totalPaise >= paise;
  });
  return wait === null ? null : usage.endAt + wait * SECOND;
}
