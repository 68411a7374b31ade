import { formatRupees, toPaise } from '@urjapath/domain/money';
import { chargingPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/chips';
import { Field } from '@/components/field';
import { Segments } from '@/components/segments';
import { Stack } from '@/components/stack';
import { describeFailure, formatEnergy } from '@/i18n';
import {
  amountUnits,
  parseBatteryKwh,
  parsePercent,
  type AmountDraft,
  type AmountReading,
} from './read-amount';

const presets = {
  rupees: {
    values: [100, 200, 500, 1000],
    format: (rupees: number) => formatRupees(toPaise(rupees)),
  },
  kwh: { values: [5, 10, 20, 30], format: (kwh: number) => formatEnergy(kwh * 1000) },
  level: { values: [60, 80, 90, 100], format: (percent: number) => `${percent}%` },
};

interface Props {
  draft: AmountDraft;
  reading: AmountReading;
  /** At a free charger, an amount in rupees limits nothing. */
  isFree: boolean;
  /** The chosen vehicle gives the battery's size. */
  isBatteryKnown: boolean;
  editable: boolean;
  onChange: (changes: Partial<AmountDraft>) => void;
}

function BatteryFields({ draft, isBatteryKnown, editable, onChange }: Props) {
  const { t } = useTranslation();
  const isLevelInvalid = !!draft.presentLevel && parsePercent(draft.presentLevel) === null;
  const isSizeInvalid = !!draft.batteryKwh && parseBatteryKwh(draft.batteryKwh) === null;
  const shared = { editable, inputMode: 'decimal', maxLength: 6 } as const;
  return (
    <>
      <Field
        {...shared}
        label={t('charge.presentLevel')}
        suffix="%"
        value={draft.presentLevel}
        onChangeText={(presentLevel) => onChange({ presentLevel })}
        error={isLevelInvalid ? t('charge.units.level.invalid') : undefined}
      />
      {!isBatteryKnown && (
        <Field
          {...shared}
          label={t('charge.batterySize.label')}
          suffix={t('charge.kwh')}
          value={draft.batteryKwh}
          onChangeText={(batteryKwh) => onChange({ batteryKwh })}
          error={isSizeInvalid ? t('charge.batterySize.invalid') : undefined}
        />
      )}
    </>
  );
}

function AmountField({ draft, reading: { order, refusal }, editable, onChange }: Props) {
  const { t } = useTranslation();
  const { unit } = draft;
  const affixes = {
    rupees: { prefix: '₹' },
    kwh: { suffix: t('charge.kwh') },
    level: { suffix: '%' },
  };
  const isInvalid = unit === 'level' ? parsePercent(draft.level) === null : !order;
  const syntaxError = isInvalid ? t(`charge.units.${unit}.invalid`) : undefined;
  return (
    <Stack gap="xs">
      <Field
        large
        label={t(`charge.units.${unit}.label`)}
        {...affixes[unit]}
        value={draft[unit]}
        onChangeText={(text) => onChange({ [unit]: text })}
        editable={editable}
        error={refusal ? describeFailure(refusal) : syntaxError}
        inputMode="decimal"
        maxLength={unit === 'rupees' ? 16 : 6}
        selectTextOnFocus
      />
      <ChipRow>
        {presets[unit].values.map((value) => (
          <Chip
            key={value}
            label={presets[unit].format(value)}
            selected={draft[unit] === String(value)}
            onPress={() => onChange({ [unit]: String(value) })}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

/** Asks how much to charge: in rupees, in kWh, or to a battery level. */
export function AmountFields(props: Props) {
  const { t } = useTranslation();
  const { draft, isFree, onChange } = props;
  const percent = parsePercent(draft.level) ?? chargingPolicy.defaultTargetPercent;
  const labels = {
    rupees: t(isFree ? 'charge.noLimit' : 'charge.units.rupees.name'),
    kwh: t('charge.units.kwh.name'),
    level: t('charge.units.level.name', { percent }),
  };
  return (
    <>
      <Segments
        label={t('charge.payBy')}
        options={amountUnits.map((value) => ({ value, label: labels[value] }))}
        value={draft.unit}
        onChange={(unit) => onChange({ unit })}
      />
      {draft.unit === 'level' && <BatteryFields {...props} />}
      {!(isFree && draft.unit === 'rupees') && <AmountField {...props} />}
    </>
  );
}
