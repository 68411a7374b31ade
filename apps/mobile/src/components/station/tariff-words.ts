import { formatRupees } from '@urjapath/domain/money';
import {
  explainTariff,
  type Condition,
  type Tariff,
  type TariffRule,
} from '@urjapath/domain/tariffs';
import { DAY, istMidnight, SECOND } from '@urjapath/domain/time';
import type { Fact } from '@/components/fact-rows';
import { formatDuration, formatEnergy, formatFullDate, formatPower, i18n, joinFacts } from '@/i18n';
import { clockWords, weekdayName } from './words';

/** Under a rupee a minute, rounding to paise would misstate the price. */
const LEAST_PER_MINUTE = 100;

const amounts = {
  kwh: (kwh: number) => formatEnergy(kwh * 1000),
  seconds: (seconds: number) => formatDuration(seconds * SECOND),
  kw: formatPower,
  amps: (amps: number) => i18n.t('station.tariff.amps', { amps }),
};

function rangeWords(
  sort: 'dates' | 'progress' | 'level',
  from: string | null,
  until: string | null,
) {
  if (!from && !until) return null;
  const ends = from && until ? 'between' : from ? 'from' : 'until';
  return i18n.t(`station.tariff.${sort}.${ends}`, { from, until });
}

function conditionWords(condition: Condition): string | null {
  switch (condition.kind) {
    case 'weekdays':
      return condition.days.map(weekdayName).join(', ');
    case 'time_of_day':
      return i18n.t('format.range', {
        from: clockWords(condition.from),
        to: clockWords(condition.until),
      });
    case 'dates': {
      const { from, until } = condition;
      return rangeWords(
        'dates',
        from && formatFullDate(istMidnight(from)),
        until && formatFullDate(istMidnight(until) - DAY),
      );
    }
    default: {
      const { kind, from, until } = condition;
      const words = (amount: number | null) => (amount ? amounts[kind](amount) : null);
      return rangeWords(
        kind === 'kw' || kind === 'amps' ? 'level' : 'progress',
        words(from),
        words(until),
      );
    }
  }
}

function rateWords({ code, paise, perHourPaise }: TariffRule): string {
  const price = formatRupees(paise);
  if (!paise && !perHourPaise) return i18n.t('station.price.free');
  if (code === 'energy') return i18n.t('station.price.kwh', { price });
  if (perHourPaise === null) return price;
  if (paise >= LEAST_PER_MINUTE) return i18n.t('station.price.minute', { price });
  return i18n.t('station.price.hour', { price: formatRupees(perHourPaise) });
}

function stepWords({ code, step }: TariffRule): string | null {
  if (step === null) return null;
  return i18n.t('station.tariff.step', {
    step: code === 'energy' ? formatEnergy(step) : amounts.seconds(step),
  });
}

/** A tariff in plain words, a row for each rule. Prices include GST. */
export function tariffFacts(tariff: Tariff): Fact[] {
  return explainTariff(tariff).map((rule) => ({
    label: i18n.t(`station.tariff.rules.${rule.code}`),
    detail: joinFacts([
      ...rule.conditions.map(conditionWords),
      rule.otherwise && i18n.t('station.tariff.otherwise'),
      stepWords(rule),
    ]),
    value: rateWords(rule),
  }));
}
