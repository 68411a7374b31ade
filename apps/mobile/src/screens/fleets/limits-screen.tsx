import { energyKinds, type EnergyKind } from '@urjapath/domain/fleets';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/discard-guard';
import { FieldFrame } from '@/components/field-frame';
import { FormField } from '@/components/form-field';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { Stepper } from '@/components/stepper';
import { SwitchRow } from '@/components/switch-row';
import { TaskFooter } from '@/components/task-footer';
import { ChipField } from '@/components/vehicles/chip-field';
import { useAction } from '@/hooks/use-action';
import type { ScreenProps } from '@/types/navigation';
import { createSchemaResolver } from '@/utils/schema-resolver';
import { amountLimits, formatEnergyKind, formatHour } from './format';
import { toFormValues, typedLimits } from './limits-form';
import { useFinish } from './use-finish';

const resolver = createSchemaResolver(typedLimits);
const hourFields = ['from', 'to'] as const;

export function FleetLimitsScreen({ route }: ScreenProps<'FleetLimits'>) {
  const { t } = useTranslation();
  const { fleetId, subjectId, name } = route.params;
  const task = useAction('fleet.setLimits');
  const { isFinished, finish } = useFinish();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toFormValues(route.params.limits),
    resolver,
  });
  const { field: kinds } = useController({ control, name: 'energyKinds' });
  const { field: hasHours } = useController({ control, name: 'hasHours' });
  const { field: hours } = useController({ control, name: 'hours' });
  const submitForm = handleSubmit(async (limits) =>
    finish(await task.run({ fleetId, subjectId, limits })),
  );

  function toggleKind(kind: EnergyKind) {
    const otherKinds = kinds.value.filter((other) => other !== kind);
    kinds.onChange(kinds.value.includes(kind) ? otherKinds : [...otherKinds, kind]);
  }

  return (
    <Page
      title={t('fleets.limits.title')}
      footer={<TaskFooter label={t('fleets.save')} task={task} onPress={() => void submitForm()} />}
    >
      <Note title={name} message={t('fleets.limits.intro')} />
      {amountLimits.map((field) => (
        <FormField
          key={field}
          control={control}
          name={field}
          label={t(`fleets.limits.${field}`)}
          invalid={t('fleets.limits.invalid')}
          placeholder={t('fleets.limits.none')}
          prefix="₹"
          inputMode="decimal"
        />
      ))}
      <ChipField
        label={t('fleets.limits.energy')}
        hint={t('fleets.limits.energyHint')}
        options={energyKinds}
        nameOf={formatEnergyKind}
        chosen={kinds.value}
        onPress={toggleKind}
      />
      <Card>
        <SwitchRow
          icon="time-outline"
          title={t('fleets.limits.hours')}
          value={hasHours.value}
          onChange={hasHours.onChange}
        />
        {hasHours.value &&
          hourFields.map((end) => (
            <FieldFrame key={end} label={t(`fleets.limits.${end}`)}>
              <Stepper
                label={t(`fleets.limits.${end}`)}
                value={hours.value[end]}
                // One past each end, so that it wraps around midnight.
                min={-1}
                max={24}
                format={formatHour}
                onChange={(hour) => hours.onChange({ ...hours.value, [end]: (hour + 24) % 24 })}
              />
            </FieldFrame>
          ))}
      </Card>
      <DiscardGuard unsaved={formState.isDirty && !isFinished} />
    </Page>
  );
}
