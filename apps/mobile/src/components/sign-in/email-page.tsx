import { accountPolicy } from '@urjapath/domain/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { LegalNotice } from '@/components/legal-notice';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { Row } from '@/components/stack';
import { TaskFooter } from '@/components/task-footer';
import type { EmailForm } from '@/hooks/use-sign-in';
import { Headline } from './headline';

export function EmailPage({ form, methodSwitch }: { form: EmailForm; methodSwitch?: ReactNode }) {
  const { t } = useTranslation();
  const { control, step, task, linkSentTo, submit, goTo } = form;
  const isSignUp = step === 'signUp';
  const passwordRule = t('signIn.email.passwordRule', { count: accountPolicy.shortestPassword });
  const backToSignIn = () => goTo('signIn');

  return (
    <Page
      title={t('signIn.title')}
      onBack={step === 'signIn' ? undefined : backToSignIn}
      footer={<TaskFooter label={t(`signIn.email.${step}.action`)} task={task} onPress={submit} />}
    >
      <Headline
        title={t(`signIn.email.${step}.headline`)}
        message={t(`signIn.email.${step}.message`)}
      />
      {step === 'signIn' && methodSwitch}
      <FormField
        control={control}
        name="email"
        label={t('signIn.email.label')}
        invalid={t('signIn.email.invalid')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {step !== 'reset' && (
        <FormField
          control={control}
          name="password"
          label={t('signIn.email.password')}
          icon="lock-closed-outline"
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submit}
          autoComplete={isSignUp ? 'new-password' : 'current-password'}
          hint={isSignUp ? passwordRule : undefined}
          invalid={isSignUp ? passwordRule : t('signIn.email.passwordMissing')}
        />
      )}
      {linkSentTo !== null && (
        <Note tone="green" message={t('signIn.email.linkSent', { email: linkSentTo })} />
      )}
      <Row spread wrap>
        {step === 'signIn' ? (
          <>
            <Button kind="link" label={t('signIn.email.forgot')} onPress={() => goTo('reset')} />
            <Button kind="link" label={t('signIn.email.new')} onPress={() => goTo('signUp')} />
          </>
        ) : (
          <Button kind="link" label={t('signIn.email.return')} onPress={backToSignIn} />
        )}
      </Row>
      <LegalNotice context="signIn" />
    </Page>
  );
}
