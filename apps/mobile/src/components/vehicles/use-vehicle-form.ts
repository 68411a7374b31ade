import type { Outcome } from '@urjapath/api';
import {
  asTyped,
  plainVehicle,
  typedVehicle,
  vehiclePresets,
  type Vehicle,
  type VehiclePreset,
} from '@urjapath/domain/vehicles';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSetting } from '@/hooks/use-setting';
import { useTask } from '@/hooks/use-task';
import { newRequestId } from '@/services/ids';
import { removeVehicle, saveVehicle } from '@/services/vehicles';
import { createSchemaResolver } from '@/utils/schema-resolver';

const resolver = createSchemaResolver(typedVehicle);

/** Edits a vehicle, or starts a new one of the current mode's kind. */
export function useVehicleForm(existing?: Vehicle) {
  const [mode] = useSetting('mode');
  // Saving again after a lost reply must not add a second vehicle.
  const [id] = useState(() => existing?.id ?? newRequestId());
  const [done, setDone] = useState(false);
  const blank = { ...plainVehicle('', mode === 'fuel' ? 'petrol' : 'ev', 'car'), id, plate: '' };
  const { control, handleSubmit, getValues, reset, formState } = useForm({
    defaultValues: asTyped(existing ?? blank),
    resolver,
  });
  const saving = useTask(saveVehicle);
  const removing = useTask(removeVehicle);
  const finish = (outcome: Outcome<void>) => setDone('result' in outcome);

  /** A name that the driver typed is kept. One that came from another preset is replaced. */
  function applyPreset(preset: VehiclePreset): void {
    const values = getValues();
    const isOwnName =
      values.label.trim() !== '' && !vehiclePresets.some(({ label }) => label === values.label);
    const label = isOwnName ? values.label : preset.label;
    reset({ ...values, ...asTyped(preset), label }, { keepDefaultValues: true });
  }

  return {
    control,
    saving,
    removing,
    done,
    changed: formState.isDirty,
    invalid: Object.keys(formState.errors).length > 0,
    applyPreset,
    save: () => void handleSubmit((vehicle) => saving.run(vehicle).then(finish))(),
    remove: () => void removing.run(id).then(finish),
  };
}

export type VehicleControl = ReturnType<typeof useVehicleForm>['control'];
