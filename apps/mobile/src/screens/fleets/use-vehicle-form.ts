import { fleetVehicleSchema, type FleetVehicle } from '@urjapath/domain/fleets';
import { parseDecimal } from '@urjapath/domain/input';
import {
  asTyped,
  plainVehicle,
  typedVehicle,
  type Vehicle,
  type VehiclePreset,
} from '@urjapath/domain/vehicles';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAction } from '@/hooks/use-action';
import { createSchemaResolver } from '@/utils/schema-resolver';
import { useFinish } from './use-finish';

const resolver = createSchemaResolver(typedVehicle);
const blankVehicle: Vehicle = { ...plainVehicle('', 'ev', 'car'), id: '', plate: '' };
const actionOptions = { refreshes: ['fleet.myVehicles'] } as const;

function parseTankCapacity(text: string) {
  return fleetVehicleSchema.shape.tankCapacity.safeParse(
    text.trim() ? (parseDecimal(text) ?? NaN) : null,
  );
}

/** The personal vehicle form, with a tank size and a driver beside it. */
export function useFleetVehicleForm(fleetId: string, existing: FleetVehicle | undefined) {
  const addTask = useAction('fleet.addVehicles', actionOptions);
  const updateTask = useAction('fleet.updateVehicle', actionOptions);
  const removeTask = useAction('fleet.removeVehicle', actionOptions);
  const { isFinished, finish } = useFinish();
  const { control, handleSubmit, getValues, reset, formState } = useForm({
    defaultValues: asTyped<Vehicle>(existing ?? blankVehicle),
    resolver,
  });
  const storedTankText = String(existing?.tankCapacity ?? '');
  const storedMemberId = existing?.memberId ?? null;
  const [tankText, setTankText] = useState(storedTankText);
  const [memberId, setMemberId] = useState(storedMemberId);
  const kind = useWatch({ control, name: 'kind' });
  const tank = parseTankCapacity(kind === 'ev' ? '' : tankText);
  const isDirty = formState.isDirty || tankText !== storedTankText || memberId !== storedMemberId;

  const submitForm = handleSubmit(async ({ id: vehicleId, ...details }) => {
    if (!tank.success) return;
    const vehicle = { ...details, tankCapacity: tank.data, memberId };
    if (existing) finish(await updateTask.run({ fleetId, vehicleId, vehicle }));
    else finish(await addTask.run({ fleetId, vehicles: [vehicle] }));
  });

  return {
    control,
    kind,
    tankText,
    setTankText,
    isTankValid: tank.success,
    memberId,
    setMemberId,
    hasErrors: !tank.success || Object.keys(formState.errors).length > 0,
    hasUnsavedChanges: isDirty && !isFinished,
    isFinished,
    saveTask: existing ? updateTask : addTask,
    removeTask,
    applyPreset: (preset: VehiclePreset) =>
      reset({ ...getValues(), ...asTyped(preset) }, { keepDefaultValues: true }),
    saveVehicle: () => void submitForm(),
    removeVehicle: () => void removeTask.run({ fleetId, vehicleId: getValues('id') }).then(finish),
  };
}
