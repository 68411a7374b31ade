import { plugs, type Plug } from '@urjapath/domain/stations';
import { mayPlugIn, packTypes, vehicleFigures, vehicleRanges } from '@urjapath/domain/vehicles';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/divider';
import { FieldFrame } from '@/components/field-frame';
import { FormField } from '@/components/form-field';
import { SectionHeading } from '@/components/section-heading';
import { Stepper } from '@/components/stepper';
import { packName } from '@/components/vehicle-words';
import { ChipField } from './chip-field';
import type { VehicleControl } from './use-vehicle-form';

function PackFields({ control }: { control: VehicleControl }) {
  const { t } = useTranslation();
  const { field: type } = useController({
    control,
    name: 'swapPackType',
    rules: { deps: 'connectorTypes' },
  });
  const { field: count } = useController({ control, name: 'swapPackCount' });
  return (
    <>
      <ChipField<string>
        label={t('vehicles.pack.label')}
        hint={t('vehicles.pack.hint')}
        options={packTypes}
        nameOf={packName}
        chosen={[type.value]}
        onPress={(pack) => type.onChange(pack === type.value ? null : pack)}
      />
      {type.value !== null && (
        <FieldFrame label={t('vehicles.pack.count')}>
          <Stepper
            label={t('vehicles.pack.count')}
            {...vehicleRanges.swapPackCount}
            value={count.value ?? 1}
            onChange={count.onChange}
          />
        </FieldFrame>
      )}
    </>
  );
}

export function ElectricFields({ control }: { control: VehicleControl }) {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'kind' });
  const { field, fieldState } = useController({ control, name: 'connectorTypes' });
  if (!mayPlugIn(kind)) return null;

  const toggle = (pressed: Plug) =>
    field.onChange(plugs.filter((plug) => field.value.includes(plug) !== (plug === pressed)));

  return (
    <>
      <Divider />
      <SectionHeading icon="flash-outline" title={t('vehicles.charging')} />
      <ChipField
        label={t('vehicles.connectors.label')}
        hint={t(kind === 'ev' ? 'vehicles.connectors.hint' : 'vehicles.connectors.hybridHint')}
        error={fieldState.error && t('vehicles.connectors.invalid')}
        options={plugs}
        nameOf={(plug) => t(`plugs.${plug}`)}
        chosen={field.value}
        onPress={toggle}
      />
      {kind === 'ev' && <PackFields control={control} />}
      {vehicleFigures.map((figure) => (
        <FormField
          key={figure}
          control={control}
          name={figure}
          label={t(`vehicles.figures.${figure}.label`)}
          hint={t(`vehicles.figures.${figure}.hint`)}
          suffix={t(`vehicles.figures.${figure}.unit`)}
          invalid={t('vehicles.outOfRange', vehicleRanges[figure])}
          inputMode="decimal"
        />
      ))}
    </>
  );
}
