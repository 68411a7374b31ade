import { deletionDates } from '@urjapath/domain/privacy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Footer } from '@/components/footer';
import { Note } from '@/components/note';
import { Outcome } from '@/components/outcome';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { DebtNote } from '@/components/rides/debt-note';
import { SignInPage } from '@/components/sign-in/sign-in-page';
import { TaskFooter } from '@/components/task-footer';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { useRequest } from '@/hooks/use-request';
import { useUser } from '@/hooks/use-user';
import { describeFailure, formatFullDate } from '@/i18n';
import { DataCards } from './data-cards';

const refreshes = ['privacy.status'] as const;

function DeleteFooter() {
  const { t } = useTranslation();
  const online = useOnline();
  const [isConfirmOpen, setConfirmOpen] = useState(false);
  const { run, busy, error } = useAction('privacy.requestDeletion', { refreshes });
  const date = formatFullDate(deletionDates(useNow()).eraseAt);

  async function requestDeletion() {
    const outcome = await run({});
    if ('result' in outcome) setConfirmOpen(false);
  }

  return (
    <Footer reason={online ? t('deletion.when', { date }) : t('components.needsConnection')}>
      <Button
        kind="dangerOutline"
        icon="trash-outline"
        label={t('deletion.title')}
        disabled={!online}
        onPress={() => setConfirmOpen(true)}
      />
      <ConfirmSheet
        open={isConfirmOpen}
        title={t('deletion.confirm.title', { date })}
        message={t('deletion.confirm.message')}
        confirm={{
          kind: 'danger',
          label: t('deletion.confirm.action'),
          busy,
          onPress: () => void requestDeletion(),
        }}
        error={error && describeFailure(error)}
        onClose={() => setConfirmOpen(false)}
      />
    </Footer>
  );
}

function UndoFooter() {
  const { t } = useTranslation();
  const undoTask = useAction('privacy.undoDeletion', { refreshes });
  return (
    <TaskFooter label={t('deletion.undo')} task={undoTask} onPress={() => void undoTask.run({})} />
  );
}

/** Not behind `AccountGate`, which requires a profile name: a user without one can also request deletion. */
export function DeletionScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const query = useRequest('privacy.status', user && {});
  if (!user) return <SignInPage />;
  return (
    <Page
      inset
      title={t('deletion.title')}
      stale={query.stale}
      footer={query.data && (query.data.deletion ? <UndoFooter /> : <DeleteFooter />)}
    >
      <QueryView query={query} skeletons={3}>
        {({ deletion, openOrders }) => (
          <>
            {deletion && (
              <Outcome
                tone="amber"
                icon="hourglass-outline"
                title={t('deletion.pending.heading')}
                message={t('deletion.pending.message', {
                  date: formatFullDate(deletion.eraseAt),
                  latest: formatFullDate(deletion.latestAt),
                })}
              />
            )}
            <DebtNote messageKey="deletion.debt" />
            {openOrders > 0 && <Note message={t('deletion.openOrders', { count: openOrders })} />}
            <DataCards />
          </>
        )}
      </QueryView>
    </Page>
  );
}
