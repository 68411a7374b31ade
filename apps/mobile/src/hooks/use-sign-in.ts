import { newPassword, typedEmail } from '@urjapath/domain/accounts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { leaveAccount, submitEmail, type EmailStep } from '@/services/sign-in';
import { createSchemaResolver } from '@/utils/schema-resolver';
import { useLanguage } from './use-language';
import { useTask } from './use-task';

const passwords = { signIn: z.string().min(1), signUp: newPassword, reset: z.string() };

/** One form for signing in, signing up and resetting, so that the address is typed once. */
export function useEmailForm(first: EmailStep = 'signIn', email = '') {
  const [language] = useLanguage();
  const [step, setStep] = useState(first);
  const [linkSentTo, setLinkSentTo] = useState<string | null>(null);
  const task = useTask(submitEmail);
  const { control, handleSubmit, clearErrors } = useForm({
    defaultValues: { email, password: '' },
    resolver: createSchemaResolver(z.object({ email: typedEmail, password: passwords[step] })),
  });

  const submit = handleSubmit(async (typed) => {
    const outcome = await task.run(step, typed, language);
    setLinkSentTo(step === 'reset' && 'result' in outcome ? typed.email : null);
  });

  return {
    control,
    step,
    task,
    linkSentTo,
    submit: () => void submit(),
    goTo(next: EmailStep) {
      clearErrors();
      task.reset();
      setLinkSentTo(null);
      setStep(next);
    },
  };
}

export type EmailForm = ReturnType<typeof useEmailForm>;

export function useSignOut() {
  return useTask(leaveAccount);
}
