import { boundedRangeSchema, getRecentDays } from '@urjapath/domain/office';
import type { DateRange } from '@urjapath/domain/periods';
import { officePolicy } from '@urjapath/domain/policy';
import { useState, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../i18n/format';
import { getServerTime } from '../services/api';
import { Button } from './button';
import { FilterChips } from './controls';
import { Modal } from './modal';
import { Notice } from './notice';

const PRESET_DAY_COUNTS = [1, 7, 30, 90];
const RANGE_ENDS = ['from', 'to'] as const;

interface DateRangeFormProps {
  initialRange: DateRange;
  onSubmit(range: DateRange): void;
}

function DateRangeForm({ initialRange, onSubmit }: DateRangeFormProps) {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  const [invalidEnd, setInvalidEnd] = useState<keyof DateRange>();

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    const { error } = boundedRangeSchema.safeParse(range);
    if (error) setInvalidEnd(error.issues[0]?.path[0] === 'from' ? 'from' : 'to');
    else onSubmit(range);
  }

  return (
    <form noValidate onSubmit={handleSubmit} className="space-y-4">
      <div className="grid grid-cols-2 gap-3">
        {RANGE_ENDS.map((end) => (
          <label key={end} className="flex min-w-0 flex-col gap-1.5 font-semibold text-heading">
            {t(`common.dateRange.${end}`)}
            <input
              type="date"
              value={range[end]}
              aria-invalid={invalidEnd === end}
              onChange={(event) => setRange({ ...range, [end]: event.target.value })}
              className="input font-normal"
            />
          </label>
        ))}
      </div>
      {invalidEnd && (
        <Notice tone="red">
          {t(`common.dateRange.${invalidEnd}Error`, { limit: officePolicy.maxRangeDays })}
        </Notice>
      )}
      <Button type="submit" variant="primary" className="w-full">
        {t('common.dateRange.apply')}
      </Button>
    </form>
  );
}

interface DateRangeControlProps {
  value: DateRange | undefined;
  onChange(range: DateRange): void;
  /** Adds an "Any date" option, which is selected while `value` is undefined. */
  onClear?(): void;
}

type RangeOption = number | 'any' | 'custom';

/** Presets that end today, and a dialog for any other dates. */
export function DateRangeControl({ value, onChange, onClear }: DateRangeControlProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const getPreset = (dayCount: number) => getRecentDays(dayCount, getServerTime());
  const selectedPreset = PRESET_DAY_COUNTS.find((dayCount) => {
    const { from, to } = getPreset(dayCount);
    return from === value?.from && to === value.to;
  });
  const options: RangeOption[] = [...PRESET_DAY_COUNTS, 'custom'];

  function getLabel(option: RangeOption): string {
    if (option === 1) return t('common.dateRange.today');
    if (typeof option === 'number') return t('common.units.days', { value: option });
    if (option === 'custom' && value && !selectedPreset) return formatDateRange(value);
    return t(`common.dateRange.${option}`);
  }

  function handleSelect(option: RangeOption): void {
    if (option === 'custom') setIsOpen(true);
    else if (option === 'any') onClear?.();
    else onChange(getPreset(option));
  }

  return (
    <>
      <FilterChips<RangeOption>
        label={t('common.dateRange.label')}
        options={onClear ? ['any', ...options] : options}
        value={value ? (selectedPreset ?? 'custom') : 'any'}
        getLabel={getLabel}
        onChange={handleSelect}
      />
      {isOpen && (
        <Modal title={t('common.dateRange.custom')} onClose={() => setIsOpen(false)}>
          <DateRangeForm
            initialRange={value ?? getPreset(1)}
            onSubmit={(range) => {
              setIsOpen(false);
              onChange(range);
            }}
          />
        </Modal>
      )}
    </>
  );
}
