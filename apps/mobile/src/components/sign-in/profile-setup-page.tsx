import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { TaskFooter } from '@/components/task-footer';
import { useNameForm } from '@/hooks/use-name-form';
import { Headline } from './headline';
import { NameField } from './name-field';

export function ProfileSetupPage({ onChoice }: { onChoice: (addVehicle: boolean) => void }) {
  const { t } = useTranslation();
  const form = useNameForm('');

  function save(addVehicle: boolean) {
    // The saved name may be heard, and this page replaced, before the save itself returns.
    onChoice(addVehicle);
    form.submit();
  }

  return (
    <Page
      title={t('profile.setup.title')}
      footer={
        <TaskFooter label={t('profile.setup.continue')} task={form.task} onPress={() => save(true)}>
          <Button
            kind="link"
            label={t('vehicles.later')}
            disabled={form.task.busy}
            onPress={() => save(false)}
          />
        </TaskFooter>
      }
    >
      <Headline title={t('profile.setup.headline')} message={t('profile.setup.message')} />
      <NameField form={form} onSubmit={() => save(true)} />
      <EmptyState drawing="vehicle" title={t('profile.setup.next')} message={t('vehicles.why')} />
    </Page>
  );
}
