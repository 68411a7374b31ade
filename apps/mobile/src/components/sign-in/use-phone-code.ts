import { zodResolver } from '@hookform/resolvers/zod';
import { typedPhone } from '@urjapath/domain/accounts';
import type { Instant } from '@urjapath/domain/time';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useTask } from '@/hooks/use-task';
import { newRequestId } from '@/services/ids';
import { addPhone, signInWithCode } from '@/services/sign-in';

const resolver = zodResolver(z.object({ phone: typedPhone }));

/** Asks for a number, sends it a one-time code, and checks the answer. */
export function usePhoneCode(purpose: 'signIn' | 'addPhone') {
  const [language] = useLanguage();
  const [attempt] = useState(newRequestId);
  const [sent, setSent] = useState<{ phone: string; resendAt: Instant } | null>(null);
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' }, resolver });
  const sending = useAction('account.sendCode');
  const checking = useTask(purpose === 'signIn' ? signInWithCode : addPhone);

  async function sendTo({ phone }: { phone: string }): Promise<void> {
    const outcome = await sending.run({ phone, attempt, language });
    if ('error' in outcome) return;
    checking.reset();
    setSent({ phone, ...outcome.result });
  }

  return {
    control,
    sent,
    sending,
    checking,
    send: () => void (sent ? sendTo(sent) : handleSubmit(sendTo)()),
    async check(code: string) {
      sending.reset();
      return sent && checking.run({ phone: sent.phone, attempt, code });
    },
    changeNumber: () => setSent(null),
  };
}

export type PhoneCode = ReturnType<typeof usePhoneCode>;
