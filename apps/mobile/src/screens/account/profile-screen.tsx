import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@urjapath/domain/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DiscardGuard } from '@/components/discard-guard';
import { ItemRow } from '@/components/item-row';
import { MenuGroup } from '@/components/menu-group';
import { MenuRow } from '@/components/menu-row';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { AccountGate } from '@/components/sign-in/account-gate';
import { NameField } from '@/components/sign-in/name-field';
import { Row } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { TaskFooter } from '@/components/task-footer';
import { useNameForm } from '@/hooks/use-name-form';
import { useProfile } from '@/hooks/use-profile';
import { useEmailForm } from '@/hooks/use-sign-in';
import { useToast } from '@/hooks/use-toast';
import { useUser } from '@/hooks/use-user';
import { describeFailure } from '@/i18n';
import { Avatar } from './avatar';
import { EmailRow } from './email-row';

function PasswordRow({ email }: { email: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { task, linkSentTo, submit } = useEmailForm('reset', email);
  const title = t('profile.password.title');
  return (
    <>
      <MenuRow
        icon="key-outline"
        tone="amber"
        title={title}
        detail={t('profile.password.detail')}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        open={open}
        title={title}
        message={t('signIn.email.reset.message')}
        confirm={{ label: t('signIn.email.reset.action'), busy: task.busy, onPress: submit }}
        cancelLabel={t('components.close')}
        error={task.error && describeFailure(task.error)}
        onClose={() => setOpen(false)}
      >
        {linkSentTo !== null && (
          <Note tone="green" message={t('profile.password.sent', { email })} />
        )}
      </ConfirmSheet>
    </>
  );
}

function SignInMethods() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone, email } = useUser() ?? {};
  return (
    <MenuGroup icon="shield-checkmark-outline" title={t('profile.methods')}>
      {phone ? (
        <ItemRow icon="call-outline" title={t('signIn.phone.label')} detail={formatPhone(phone)}>
          <StatusPill tone="green" icon="checkmark" label={t('profile.verified')} />
        </ItemRow>
      ) : (
        <MenuRow
          icon="call-outline"
          title={t('signIn.addPhone.headline')}
          detail={t('signIn.addPhone.message')}
          onPress={() => navigation.navigate('AddPhone')}
        />
      )}
      {!!email && <EmailRow email={email} />}
      {!!email && <PasswordRow email={email} />}
    </MenuGroup>
  );
}

function ProfilePage({ name }: { name: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useNameForm(name, () => toast({ message: t('profile.saved') }));
  return (
    <Page
      title={t('profile.title')}
      footer={<TaskFooter label={t('profile.save')} task={form.task} onPress={form.submit} />}
    >
      <Row center>
        <Avatar name={name} />
      </Row>
      <NameField form={form} onSubmit={form.submit} />
      <SignInMethods />
      <DiscardGuard unsaved={form.changed} />
    </Page>
  );
}

export function ProfileScreen() {
  const name = useProfile().data?.name;
  return <AccountGate>{!!name && <ProfilePage name={name} />}</AccountGate>;
}
