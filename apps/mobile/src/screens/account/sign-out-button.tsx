import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Note } from '@/components/note';
import { useActiveJob } from '@/hooks/use-mobility';
import { useGuestPurchases } from '@/hooks/use-purchase';
import { useSignOut } from '@/hooks/use-sign-in';
import { describeFailure } from '@/i18n';

export function SignOutButton() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { run, busy, error } = useSignOut();
  const unadopted = useGuestPurchases().length > 0;
  const navigation = useNavigation();
  const activeJob = useActiveJob();

  function openJob(jobId: string) {
    setAsking(false);
    navigation.navigate('CrewJob', { jobId });
  }

  return (
    <>
      <Button
        kind="dangerOutline"
        icon="log-out-outline"
        label={t('account.signOut.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirm={{
          kind: 'danger',
          label: t('account.signOut.confirm'),
          busy,
          onPress: () => void run(),
        }}
        error={error && describeFailure(error)}
        onClose={() => setAsking(false)}
      >
        {activeJob && (
          <Note tone="amber" message={t('account.signOut.activeJob')}>
            <Button
              kind="outline"
              small
              label={t('account.signOut.openJob')}
              onPress={() => openJob(activeJob.id)}
            />
          </Note>
        )}
        {unadopted && <Note tone="amber" message={t('account.signOut.unadopted')} />}
      </ConfirmSheet>
    </>
  );
}
