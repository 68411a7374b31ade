import type { Fleet } from '@urjapath/domain/fleets';
import { typedBilling } from '@urjapath/domain/invoices';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BillingFields } from '@/components/billing/billing-fields';
import { DiscardGuard } from '@/components/discard-guard';
import { MenuGroup } from '@/components/menu-group';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { AccountGate } from '@/components/sign-in/account-gate';
import { SwitchRow } from '@/components/switch-row';
import { TaskFooter } from '@/components/task-footer';
import { useAction } from '@/hooks/use-action';
import type { ScreenProps } from '@/types/navigation';
import { createSchemaResolver } from '@/utils/schema-resolver';
import { useFinish } from './use-finish';
import { useFleet } from './use-fleet';

const resolver = createSchemaResolver(typedBilling);
const emptyBilling = { name: '', address: '', stateCode: '' };

/** Without `fleet`, it starts one. */
function SettingsForm({ fleet }: { fleet?: Fleet }) {
  const { t } = useTranslation();
  const createTask = useAction('fleet.create');
  const updateTask = useAction('fleet.update');
  const { isFinished, finish } = useFinish();
  const storedAsksOdometer = fleet?.asksOdometer ?? false;
  const [asksOdometer, setAsksOdometer] = useState(storedAsksOdometer);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { ...emptyBilling, ...fleet?.billing, gstin: fleet?.billing.gstin ?? '' },
    resolver,
  });
  const isDirty = formState.isDirty || asksOdometer !== storedAsksOdometer;

  const submitForm = handleSubmit(async (billing) => {
    const settings = { billing, asksOdometer };
    finish(
      await (fleet ? updateTask.run({ ...settings, fleetId: fleet.id }) : createTask.run(settings)),
    );
  });

  return (
    <Page
      title={t(fleet ? 'fleets.settings.title' : 'fleets.start')}
      footer={
        <TaskFooter
          label={t('fleets.save')}
          task={fleet ? updateTask : createTask}
          onPress={() => void submitForm()}
        />
      }
    >
      <Note icon="document-text-outline" message={t('fleets.settings.intro')} />
      <BillingFields control={control} />
      <MenuGroup>
        <SwitchRow
          icon="speedometer-outline"
          title={t('fleets.settings.odometer')}
          detail={t('fleets.settings.odometerDetail')}
          value={asksOdometer}
          onChange={setAsksOdometer}
        />
      </MenuGroup>
      <DiscardGuard unsaved={isDirty && !isFinished} />
    </Page>
  );
}

export function FleetSettingsScreen({ route }: ScreenProps<'FleetSettings'>) {
  const { t } = useTranslation();
  const fleet = useFleet(route.params?.fleetId);
  if (!route.params) {
    return (
      <AccountGate phone>
        <SettingsForm />
      </AccountGate>
    );
  }
  if (fleet.data) return <SettingsForm fleet={fleet.data} />;
  return (
    <Page title={t('fleets.settings.title')}>
      <QueryView query={fleet} />
    </Page>
  );
}
