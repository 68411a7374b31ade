import { typedEmail } from '@urjapath/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../components/button';
import { FilterChips } from '../components/controls';
import { Notice } from '../components/notice';
import { Form } from '../forms/form';
import { RequestForm } from '../forms/request-form';
import { TextField } from '../forms/text-fields';
import { useRequestQuery } from '../hooks/requests';
import { requestPasswordReset, signInUser } from '../services/auth';

const METHODS = ['email', 'phone'] as const;
const resetSchema = z.object({ email: typedEmail });
const signInSchema = resetSchema.extend({ password: z.string().min(1) });

interface SignInProps {
  /** Whether the session survives closing the page. */
  isPersistent: boolean;
}

function EmailSignIn({ isPersistent }: SignInProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'password' | 'reset' | 'resetSent'>('password');
  const isResetting = step === 'reset';
  const toggleReset = () => setStep(isResetting ? 'password' : 'reset');
  const emailField = (
    <TextField
      name="email"
      type="email"
      autoComplete="username"
      label={t('signIn.email')}
      error={t('signIn.emailError')}
    />
  );

  async function submitReset(values: z.input<typeof resetSchema>): Promise<void> {
    await requestPasswordReset(resetSchema.parse(values).email);
    setStep('resetSent');
  }

  return (
    <>
      {step === 'resetSent' && <Notice tone="green">{t('signIn.resetSent')}</Notice>}
      {isResetting ? (
        <Form
          key="reset"
          schema={resetSchema}
          submitLabel={t('signIn.sendReset')}
          onSubmit={submitReset}
        >
          {emailField}
        </Form>
      ) : (
        <Form
          key="password"
          schema={signInSchema}
          submitLabel={t('signIn.submit')}
          onSubmit={(values) => signInUser(signInSchema.parse(values), isPersistent)}
        >
          {emailField}
          <TextField
            name="password"
            type="password"
            autoComplete="current-password"
            label={t('signIn.password')}
            error={t('signIn.passwordError')}
          />
        </Form>
      )}
      <Button variant="text" className="w-full" onClick={toggleReset}>
        {isResetting ? t('signIn.back') : t('signIn.forgot')}
      </Button>
    </>
  );
}

function PhoneSignIn({ isPersistent }: SignInProps) {
  const { t } = useTranslation();
  const [attempt] = useState(() => crypto.randomUUID());
  const [phone, setPhone] = useState<string | null>(null);
  if (!phone) {
    return (
      <RequestForm
        key="phone"
        request="account.sendCode"
        defaultValues={{ attempt, language: 'en' }}
        submitLabel={t('signIn.sendCode')}
        onSuccess={(_result, input) => setPhone(input.phone)}
      >
        <TextField
          name="phone"
          type="tel"
          autoComplete="tel"
          label={t('signIn.phone')}
          error={t('signIn.phoneError')}
        />
      </RequestForm>
    );
  }
  return (
    <>
      <RequestForm
        key="code"
        request="account.signIn"
        defaultValues={{ attempt, phone }}
        submitLabel={t('signIn.submit')}
        onSuccess={(credentials) => signInUser(credentials, isPersistent)}
      >
        <TextField
          name="code"
          inputMode="numeric"
          autoComplete="one-time-code"
          label={t('signIn.code')}
          hint={t('signIn.codeHint', { phone })}
          error={t('signIn.codeError')}
        />
      </RequestForm>
      <Button variant="text" className="w-full" onClick={() => setPhone(null)}>
        {t('signIn.newCode')}
      </Button>
    </>
  );
}

export function SignIn(props: SignInProps) {
  const { t } = useTranslation();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('email');
  const isPhoneAvailable =
    useRequestQuery('account.methods', {}, { staleTime: 'static' }).data?.phone ?? true;
  return (
    <>
      {isPhoneAvailable && (
        <FilterChips
          label={t('signIn.method')}
          options={METHODS}
          value={method}
          getLabel={(option) => t(`signIn.methods.${option}`)}
          onChange={setMethod}
        />
      )}
      {isPhoneAvailable && method === 'phone' ? (
        <PhoneSignIn {...props} />
      ) : (
        <EmailSignIn {...props} />
      )}
    </>
  );
}
