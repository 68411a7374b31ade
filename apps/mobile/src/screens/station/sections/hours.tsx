import {
  isOpenAt,
  nextClosing,
  nextOpening,
  weeklySummary,
  type DayRun,
} from '@urjapath/domain/hours';
import type { Station } from '@urjapath/domain/stations';
import { DAY, type Instant } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { FactRows, type Fact } from '@/components/fact-rows';
import { Section } from '@/components/station/section';
import { clockWords, weekdayName } from '@/components/station/words';
import { formatDateTime, formatTime, i18n } from '@/i18n';
import type { SectionProps } from './props';

const range = (from: string, to: string) => i18n.t('format.range', { from, to });

export function openWords({ hours, timeZone }: Station, now: Instant): string {
  if (!hours) return i18n.t('station.hours.unknown');
  const open = isOpenAt(hours, now, timeZone);
  const turn = (open ? nextClosing : nextOpening)(hours, now, timeZone);
  if (turn === null) return i18n.t(open ? 'station.hours.all_day' : 'station.hours.closed');
  const time = turn - now < DAY ? formatTime(turn) : formatDateTime(turn);
  return i18n.t(open ? 'station.hours.openUntil' : 'station.hours.closedUntil', { time });
}

function runFact({ firstDay, lastDay, state, periods }: DayRun): Fact {
  const days =
    firstDay === lastDay
      ? weekdayName(firstDay)
      : range(weekdayName(firstDay), weekdayName(lastDay));
  const times = periods.map(({ opens, closes }) => range(clockWords(opens), clockWords(closes)));
  return {
    label: lastDay - firstDay === 6 ? i18n.t('station.hours.everyDay') : days,
    value: state === 'periods' ? times.join('\n') : i18n.t(`station.hours.${state}`),
  };
}

export function Hours({ station: { hours }, now }: SectionProps) {
  const { t } = useTranslation();
  if (!hours) return null;
  const closures = hours.closings
    .filter(({ from, until }) => until > now && from < now + 7 * DAY)
    .map(({ from, until }): Fact => ({
      label: range(formatDateTime(from), formatDateTime(until)),
      value: t('station.hours.closed'),
      color: 'amber',
    }));
  return (
    <Section icon="time-outline" title={t('station.hours.title')}>
      <FactRows facts={[...weeklySummary(hours).map(runFact), ...closures]} />
    </Section>
  );
}
