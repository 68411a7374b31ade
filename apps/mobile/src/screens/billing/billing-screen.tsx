import type { BillingDetails } from '@urjapath/domain/invoices';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BillingFields } from '@/components/billing/billing-fields';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DiscardGuard } from '@/components/discard-guard';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { AccountGate } from '@/components/sign-in/account-gate';
import { TaskFooter } from '@/components/task-footer';
import { useRequest } from '@/hooks/use-request';
import { useToast } from '@/hooks/use-toast';
import { describeFailure } from '@/i18n';
import { useBillingForm } from './use-billing-form';

function BillingForm({ storedDetails }: { storedDetails: BillingDetails | null }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [isConfirmOpen, setConfirmOpen] = useState(false);
  const { control, saveTask, isDirty, submitForm, removeDetails } = useBillingForm(
    storedDetails,
    (details) => {
      setConfirmOpen(false);
      toast({ message: t(details ? 'billing.saved' : 'billing.remove.done') });
    },
  );

  return (
    <Page
      title={t('billing.title')}
      footer={<TaskFooter label={t('billing.save')} task={saveTask} onPress={submitForm} />}
    >
      <Note icon="document-text-outline" message={t('billing.intro')} />
      <BillingFields control={control} />
      {storedDetails && (
        <Button
          kind="dangerOutline"
          icon="trash-outline"
          label={t('billing.remove.action')}
          onPress={() => setConfirmOpen(true)}
        />
      )}
      <ConfirmSheet
        open={isConfirmOpen}
        title={t('billing.remove.title')}
        message={t('billing.remove.message')}
        confirm={{
          kind: 'danger',
          label: t('billing.remove.confirm'),
          busy: saveTask.busy,
          onPress: removeDetails,
        }}
        error={saveTask.error && describeFailure(saveTask.error)}
        onClose={() => setConfirmOpen(false)}
      />
      <DiscardGuard unsaved={isDirty} />
    </Page>
  );
}

function BillingFormLoader() {
  const { t } = useTranslation();
  const query = useRequest('billing.get', {});
  if (query.data) return <BillingForm storedDetails={query.data.details} />;
  return (
    <Page title={t('billing.title')}>
      <QueryView query={query} />
    </Page>
  );
}

export function BillingScreen() {
  return (
    <AccountGate>
      <BillingFormLoader />
    </AccountGate>
  );
}
