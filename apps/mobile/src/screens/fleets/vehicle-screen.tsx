import { useNavigation } from '@react-navigation/native';
import { getTankUnit, tankCapacityRange, type FleetVehicle } from '@urjapath/domain/fleets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { MenuGroup } from '@/components/menu-group';
import { MenuRow } from '@/components/menu-row';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { RoundControl } from '@/components/round-control';
import { TaskFooter } from '@/components/task-footer';
import { TaskSheet } from '@/components/task-sheet';
import { vehicleName } from '@/components/vehicle-words';
import { BasicFields } from '@/components/vehicles/basic-fields';
import { ElectricFields } from '@/components/vehicles/electric-fields';
import { PresetPicker } from '@/components/vehicles/preset-picker';
import type { ScreenProps } from '@/types/navigation';
import { DriverField } from './driver-field';
import { formatLimits } from './format';
import { useMembers, useVehicleRoster } from './use-fleet';
import { useFleetVehicleForm } from './use-vehicle-form';

function VehicleForm({ fleetId, vehicle }: { fleetId: string; vehicle?: FleetVehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useMembers(fleetId);
  const form = useFleetVehicleForm(fleetId, vehicle);
  const [isRemoving, setRemoving] = useState(false);

  function openLimits({ id: subjectId, limits, ...details }: FleetVehicle) {
    const name = vehicleName({ ...details, id: subjectId });
    navigation.navigate('FleetLimits', { fleetId, subjectId, name, limits });
  }

  return (
    <Page
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.new')}
      action={
        vehicle && (
          <RoundControl
            icon="trash-outline"
            label={t('vehicles.remove.action')}
            onPress={() => setRemoving(true)}
          />
        )
      }
      footer={
        <TaskFooter
          label={t('vehicles.save')}
          task={form.saveTask}
          hint={form.hasErrors ? t('vehicles.fixFields') : null}
          onPress={form.saveVehicle}
        />
      }
    >
      <MenuGroup>
        <DriverField members={members} memberId={form.memberId} onChange={form.setMemberId} />
        {vehicle && (
          <MenuRow
            icon="options-outline"
            tone="amber"
            title={t('fleets.limits.title')}
            detail={formatLimits(vehicle.limits)}
            onPress={() => openLimits(vehicle)}
          />
        )}
      </MenuGroup>
      {!vehicle && <PresetPicker onPick={form.applyPreset} />}
      <BasicFields control={form.control} />
      {form.kind !== 'ev' && (
        <Field
          label={t(`fleets.vehicles.tank.${getTankUnit(form.kind)}`)}
          hint={t('fleets.vehicles.tank.hint')}
          error={form.isTankValid ? undefined : t('vehicles.outOfRange', tankCapacityRange)}
          value={form.tankText}
          onChangeText={form.setTankText}
          inputMode="decimal"
        />
      )}
      <ElectricFields control={form.control} />
      <DiscardGuard unsaved={form.hasUnsavedChanges} />
      <TaskSheet
        open={isRemoving && !form.isFinished}
        title={t('fleets.vehicles.removeTitle')}
        message={t('fleets.vehicles.removeMessage')}
        task={form.removeTask}
        confirm={{
          kind: 'danger',
          label: t('vehicles.remove.confirm'),
          onPress: form.removeVehicle,
        }}
        onClose={() => setRemoving(false)}
      />
    </Page>
  );
}

export function FleetVehicleScreen({ route }: ScreenProps<'FleetVehicle'>) {
  const { t } = useTranslation();
  const { fleetId, vehicleId } = route.params;
  const roster = useVehicleRoster(fleetId);
  const storedVehicle = roster.data?.find(({ id }) => id === vehicleId);
  // Removing a vehicle takes it from the roster while its form is still showing.
  const [vehicle, setVehicle] = useState(storedVehicle);
  if (storedVehicle && storedVehicle !== vehicle) setVehicle(storedVehicle);

  if (!vehicleId || vehicle) return <VehicleForm fleetId={fleetId} vehicle={vehicle} />;
  return (
    <Page title={t('vehicles.edit')}>
      <QueryView query={{ ...roster, data: roster.data && null }} />
    </Page>
  );
}
