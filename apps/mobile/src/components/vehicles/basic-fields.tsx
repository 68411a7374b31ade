import { isUnusualPlate, parsePlate } from '@urjapath/domain/input';
import { LONGEST_VEHICLE_LABEL, vehicleBodies, vehicleKinds } from '@urjapath/domain/vehicles';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/form-field';
import { ChipField } from './chip-field';
import type { VehicleControl } from './use-vehicle-form';

export function BasicFields({ control }: { control: VehicleControl }) {
  const { t } = useTranslation();
  const { field: body } = useController({ control, name: 'body' });
  const { field: kind } = useController({
    control,
    name: 'kind',
    rules: { deps: 'connectorTypes' },
  });
  const { field: typedPlate, fieldState } = useController({ control, name: 'plate' });
  const plate = parsePlate(typedPlate.value);
  const unusual = fieldState.isTouched && plate !== null && isUnusualPlate(plate);

  return (
    <>
      <FormField
        control={control}
        name="label"
        label={t('vehicles.label.label')}
        invalid={t('vehicles.label.invalid')}
        icon="pricetag-outline"
        maxLength={LONGEST_VEHICLE_LABEL}
      />
      <FormField
        control={control}
        name="plate"
        label={t('vehicles.plate.label')}
        hint={t(unusual ? 'vehicles.plate.unusual' : 'vehicles.plate.hint')}
        invalid={t('vehicles.plate.invalid')}
        icon="card-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChipField
        label={t('vehicles.body')}
        options={vehicleBodies}
        nameOf={(option) => t(`vehicles.bodies.${option}`)}
        chosen={[body.value]}
        onPress={body.onChange}
      />
      <ChipField
        label={t('vehicles.kind')}
        options={vehicleKinds}
        nameOf={(option) => t(`vehicles.kinds.${option}`)}
        chosen={[kind.value]}
        onPress={kind.onChange}
      />
    </>
  );
}
