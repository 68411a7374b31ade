import type { OpeningHours } from '@urjapath/domain/stations';
import { addOutline, trashOutline } from 'ionicons/icons';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/button';
import { Notice } from '../../components/notice';
import { Checkbox } from '../../forms/choice-fields';
import { DateTimeField } from '../../forms/date-time-field';
import { formatMinuteOfDay, formatWeekday } from '../../i18n/format';

type Period = NonNullable<OpeningHours['weekly']>[number];

const DAYS = [1, 2, 3, 4, 5, 6, 7];
const BOUNDS = ['opens', 'closes'] as const;
const QUARTER_HOURS = Array.from({ length: 96 }, (_, index) => index * 15);

const createPeriod = (day: number): Period => ({ day, opens: 6 * 60, closes: 22 * 60 });

function PeriodInputs({
  period,
  onChange,
}: {
  period: Period;
  onChange(period: Period | null): void;
}) {
  const { t } = useTranslation();
  const day = formatWeekday(period.day);
  return (
    <div className="flex items-center gap-2">
      {BOUNDS.map((bound) => (
        <select
          key={bound}
          aria-label={t(`stations.hours.${bound}`, { day })}
          value={period[bound]}
          onChange={(event) => onChange({ ...period, [bound]: Number(event.target.value) })}
          className="input"
        >
          {[...new Set([...QUARTER_HOURS, period[bound]])].map((minute) => (
            <option key={minute} value={minute}>
              {formatMinuteOfDay(minute)}
            </option>
          ))}
        </select>
      ))}
      <IconButton
        icon={trashOutline}
        label={t('stations.hours.removePeriod', { day })}
        onClick={() => onChange(null)}
      />
    </div>
  );
}

export function WeeklyHoursField({ name }: { name: string }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ name });
  const periods: Period[] | null = value;
  return (
    <div className="space-y-2">
      <Checkbox
        label={t('stations.hours.always')}
        isChecked={periods === null}
        onChange={(isAlwaysOpen) => onChange(isAlwaysOpen ? null : DAYS.map(createPeriod))}
      />
      {periods &&
        DAYS.map((day) => {
          const dayPeriods = periods.filter((period) => period.day === day);
          return (
            <div key={day} className="flex items-center gap-1">
              <span className="w-10 shrink-0 font-semibold text-heading">{formatWeekday(day)}</span>
              <div className="min-w-0 grow space-y-1">
                {dayPeriods.length === 0 && t('stations.hours.closed')}
                {dayPeriods.map((period, index) => (
                  <PeriodInputs
                    key={index}
                    period={period}
                    onChange={(edited) =>
                      onChange(
                        periods.flatMap((other) => (other === period ? (edited ?? []) : other)),
                      )
                    }
                  />
                ))}
              </div>
              <IconButton
                icon={addOutline}
                label={t('stations.hours.addPeriod', { day: formatWeekday(day) })}
                onClick={() => onChange([...periods, createPeriod(day)])}
              />
            </div>
          );
        })}
      {fieldState.invalid && <Notice tone="red">{t('stations.hours.error')}</Notice>}
    </div>
  );
}

export function ReopeningField({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <DateTimeField
      name={name}
      label={t('stations.hours.reopening')}
      error={t('stations.hours.reopeningError')}
    />
  );
}
