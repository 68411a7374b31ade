import { typedPhone } from '@urjapath/domain/accounts';
import { accountPolicy } from '@urjapath/domain/policy';
import type { SentCode } from '@urjapath/domain/requests';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useTask } from '@/hooks/use-task';
import { newRequestId } from '@/services/ids';
import { addDeviceKey, addPhone, signInWithCode } from '@/services/sign-in';
import { createSchemaResolver } from '@/utils/schema-resolver';

const resolver = createSchemaResolver(z.object({ phone: typedPhone }));

/** Asks for a number, sends it a one-time code, and checks the answer. */
export function usePhoneCode(purpose: 'signIn' | 'addPhone') {
  const [language] = useLanguage();
  const [attempt] = useState(newRequestId);
  const now = useNow();
  const [lastSent, setLastSent] = useState<(SentCode & { phone: string }) | null>(null);
  const [isEditingNumber, setIsEditingNumber] = useState(true);
  const sent = isEditingNumber ? null : lastSent;
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' }, resolver });
  const sending = useAction('account.sendCode');
  const checking = useTask(purpose === 'signIn' ? signInWithCode : addPhone);

  async function sendTo({ phone }: { phone: string }): Promise<void> {
    const outcome = await sending.run(await addDeviceKey({ phone, attempt, language }));
    if ('error' in outcome) return;
    checking.reset();
    setLastSent({ phone, ...outcome.result });
    setIsEditingNumber(false);
  }

  /** After Back, the same number returns to its code for as long as that is valid. */
  async function submitNumber({ phone }: { phone: string }): Promise<void> {
    const { resendWait, codeLifetime } = accountPolicy;
    const hasValidCode =
      lastSent?.phone === phone && now < lastSent.resendAt - resendWait + codeLifetime;
    if (!hasValidCode) return sendTo({ phone });
    sending.reset();
    setIsEditingNumber(false);
  }

  return {
    control,
    sent,
    sending,
    checking,
    send: () => void (sent ? sendTo(sent) : handleSubmit(submitNumber)()),
    async check(code: string) {
      sending.reset();
      return sent && checking.run({ phone: sent.phone, attempt, code });
    },
    changeNumber: () => setIsEditingNumber(true),
  };
}

export type PhoneCode = ReturnType<typeof usePhoneCode>;
