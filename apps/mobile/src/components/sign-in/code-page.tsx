import type { ErrorCode } from '@urjapath/domain/errors';
import { formatPhone, parseOneTimeCode } from '@urjapath/domain/input';
import { accountPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { CodeField } from '@/components/code-field';
import { Page } from '@/components/page';
import { Row } from '@/components/stack';
import { TaskFooter } from '@/components/task-footer';
import { useCountdown } from '@/hooks/use-now';
import { describeFailure, formatDuration, formatTimer } from '@/i18n';
import { Headline } from './headline';
import type { PhoneCode } from './use-phone-code';

interface Props {
  title: string;
  flow: PhoneCode;
  phone: string;
  resendAt: Instant;
}

const aboutTheCode: ErrorCode[] = ['code_wrong', 'code_spent', 'code_expired'];

export function CodePage({ title, flow, phone, resendAt }: Props) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const wait = useCountdown(resendAt);
  const { sending, checking } = flow;
  const failure = sending.error ?? checking.error;
  const mistake = failure && aboutTheCode.includes(failure.code) ? failure : null;

  async function verifyCode(enteredCode: string) {
    const outcome = await flow.check(enteredCode);
    // A full field accepts no input, so clear it. After other errors the code may still be valid.
    if (outcome && 'error' in outcome && outcome.error.code === 'code_wrong') setCode('');
  }

  return (
    <Page
      title={title}
      onBack={flow.changeNumber}
      footer={
        <TaskFooter
          label={t('signIn.code.verify')}
          task={{ busy: checking.busy, error: mistake ? null : failure }}
          blocker={parseOneTimeCode(code) ? null : t('signIn.code.incomplete')}
          onPress={() => void verifyCode(code)}
        />
      }
    >
      <Headline
        title={t('signIn.code.headline')}
        message={t(flow.sent?.isSignUpPaused ? 'signIn.code.signUpPaused' : 'signIn.code.message', {
          phone: formatPhone(phone),
        })}
      />
      <CodeField
        autoFocus
        label={t('signIn.code.label')}
        hint={t('signIn.code.hint', { duration: formatDuration(accountPolicy.codeLifetime) })}
        error={mistake ? describeFailure(mistake) : undefined}
        value={code}
        onChange={setCode}
        onComplete={(enteredCode) => void verifyCode(enteredCode)}
      />
      <Row spread wrap>
        <Button
          kind="link"
          label={
            wait > 0
              ? t('signIn.code.resendIn', { time: formatTimer(wait) })
              : t('signIn.code.resend')
          }
          disabled={wait > 0}
          busy={sending.busy}
          onPress={flow.send}
        />
        <Button kind="link" label={t('signIn.code.changeNumber')} onPress={flow.changeNumber} />
      </Row>
    </Page>
  );
}
