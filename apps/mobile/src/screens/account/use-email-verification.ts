import { toOutcome } from '@urjapath/api';
import { SECOND } from '@urjapath/domain/time';
import { useState } from 'react';
import { useLanguage } from '@/hooks/use-language';
import { usePoll } from '@/hooks/use-poll';
import { useTask } from '@/hooks/use-task';
import { isEmailVerified, reloadUser, sendVerificationLink } from '@/services/sign-in';

const POLL_INTERVAL = 5 * SECOND;

export function useEmailVerification() {
  const [language] = useLanguage();
  const [isVerified, setIsVerified] = useState(isEmailVerified);
  const [isLinkSent, setIsLinkSent] = useState(false);
  const task = useTask(sendVerificationLink);

  async function refreshStatus() {
    await toOutcome(reloadUser());
    setIsVerified(isEmailVerified());
  }
  usePoll(refreshStatus, isVerified ? null : POLL_INTERVAL);

  async function sendLink() {
    setIsLinkSent('result' in (await task.run(language)));
  }

  return { isVerified, isLinkSent, task, sendLink };
}
