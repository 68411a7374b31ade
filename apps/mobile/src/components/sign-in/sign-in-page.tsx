import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { IconLine } from '@/components/icon-line';
import { LegalNotice } from '@/components/legal-notice';
import { Page } from '@/components/page';
import { Segments } from '@/components/segments';
import { Spinner } from '@/components/spinner';
import { useRequest } from '@/hooks/use-request';
import { useEmailForm } from '@/hooks/use-sign-in';
import { EmailPage } from './email-page';
import { Headline } from './headline';
import { PhonePage } from './phone-page';
import { usePhoneCode } from './use-phone-code';

/** Holds both forms, so that switching between them loses nothing that was typed. */
export function SignInPage() {
  const { t } = useTranslation();
  const methods = useRequest('account.methods', {});
  const phone = usePhoneCode('signIn');
  const email = useEmailForm();
  const [method, setMethod] = useState<'phone' | 'email'>('phone');

  if (methods.loading) {
    return (
      <Page title={t('signIn.title')}>
        <Spinner />
      </Page>
    );
  }
  if (methods.data?.phone === false) return <EmailPage form={email} />;

  const methodSwitch = (
    <Segments
      label={t('signIn.method')}
      options={[
        { value: 'phone', label: t('signIn.phone.method'), icon: 'call-outline' },
        { value: 'email', label: t('signIn.email.method'), icon: 'mail-outline' },
      ]}
      value={method}
      onChange={setMethod}
    />
  );
  if (method === 'email') return <EmailPage form={email} methodSwitch={methodSwitch} />;
  return (
    <PhonePage
      title={t('signIn.title')}
      flow={phone}
      intro={
        <>
          <Headline title={t('signIn.phone.headline')} message={t('signIn.phone.message')} />
          {methodSwitch}
        </>
      }
    >
      <Card>
        <IconLine icon="calendar-outline" text={t('signIn.gains.book')} />
        <IconLine icon="receipt-outline" text={t('signIn.gains.history')} />
        <IconLine icon="car-outline" text={t('signIn.gains.vehicles')} />
      </Card>
      <LegalNotice context="signIn" />
    </PhonePage>
  );
}
