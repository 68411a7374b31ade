import type { Vehicle } from '@urjapath/domain/vehicles';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DiscardGuard } from '@/components/discard-guard';
import { Page } from '@/components/page';
import { RoundControl } from '@/components/round-control';
import { TaskFooter } from '@/components/task-footer';
import { describeFailure } from '@/i18n';
import { BasicFields } from './basic-fields';
import { ElectricFields } from './electric-fields';
import { PresetPicker } from './preset-picker';
import { useVehicleForm } from './use-vehicle-form';

interface Props {
  /** The one to edit. Without it, the page adds one. */
  vehicle?: Vehicle;
  onDone?: () => void;
  /** Offers "Add a vehicle later". */
  onPutOff?: () => void;
}

export function VehiclePage({ vehicle, onDone, onPutOff }: Props) {
  const { t } = useTranslation();
  const form = useVehicleForm(vehicle);
  const [confirming, setConfirming] = useState(false);
  const { control, saving, removing, done, changed } = form;

  useEffect(() => {
    if (done) onDone?.();
  }, [done, onDone]);

  return (
    <Page
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.new')}
      action={
        vehicle && (
          <RoundControl
            icon="trash-outline"
            label={t('vehicles.remove.action')}
            onPress={() => setConfirming(true)}
          />
        )
      }
      footer={
        <TaskFooter
          label={t('vehicles.save')}
          task={{ ...saving, busy: saving.busy || done }}
          hint={form.invalid ? t('vehicles.fixFields') : null}
          onPress={form.save}
        >
          {onPutOff && !changed && (
            <Button kind="link" label={t('vehicles.later')} onPress={onPutOff} />
          )}
        </TaskFooter>
      }
    >
      {!vehicle && <PresetPicker onPick={form.applyPreset} />}
      <BasicFields control={control} />
      <ElectricFields control={control} />
      <DiscardGuard unsaved={changed && !done} />
      <ConfirmSheet
        open={confirming && !done}
        title={t('vehicles.remove.title', { label: vehicle?.label })}
        message={t('vehicles.remove.message')}
        confirm={{
          kind: 'danger',
          label: t('vehicles.remove.confirm'),
          busy: removing.busy,
          onPress: form.remove,
        }}
        error={removing.error && describeFailure(removing.error)}
        onClose={() => setConfirming(false)}
      />
    </Page>
  );
}
