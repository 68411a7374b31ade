import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/form-field';
import { Page } from '@/components/page';
import { TaskFooter } from '@/components/task-footer';
import { CodePage } from './code-page';
import { Headline } from './headline';
import { usePhoneCode, type PhoneCode } from './use-phone-code';

interface Props {
  title: string;
  flow: PhoneCode;
  intro: ReactNode;
  children?: ReactNode;
}

/** Asks for a mobile number, and then for the code that was sent to it. */
export function PhonePage({ title, flow, intro, children }: Props) {
  const { t } = useTranslation();
  const { sent } = flow;
  if (sent) return <CodePage key={sent.resendAt} title={title} flow={flow} {...sent} />;
  return (
    <Page
      title={title}
      footer={<TaskFooter label={t('signIn.phone.send')} task={flow.sending} onPress={flow.send} />}
    >
      {intro}
      <FormField
        control={flow.control}
        name="phone"
        label={t('signIn.phone.label')}
        hint={t('signIn.phone.hint')}
        invalid={t('signIn.phone.invalid')}
        prefix="+91"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={flow.send}
      />
      {children}
    </Page>
  );
}

export function AddPhonePage() {
  const { t } = useTranslation();
  const flow = usePhoneCode('addPhone');
  return (
    <PhonePage
      title={t('signIn.addPhone.title')}
      flow={flow}
      intro={
        <Headline title={t('signIn.addPhone.headline')} message={t('signIn.addPhone.message')} />
      }
    />
  );
}
