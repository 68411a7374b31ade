import { useMutation, useQuery } from '@tanstack/react-query';
import { SECOND } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/button';
import { Notice } from '../components/notice';
import { formatError } from '../i18n/format';
import { fetchUnverifiedEmail, sendVerificationLink } from '../services/auth';

const POLL_INTERVAL = 5 * SECOND;

/** Renders only while the signed-in user's e-mail address is unverified. */
export function EmailVerification({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { data: email } = useQuery({
    queryKey: ['unverifiedEmail', userId],
    queryFn: fetchUnverifiedEmail,
    refetchInterval: ({ state }) => (state.data ? POLL_INTERVAL : false),
  });
  const sending = useMutation({ mutationFn: sendVerificationLink, networkMode: 'always' });
  if (!email) return null;
  return (
    <>
      {sending.isSuccess ? (
        <Notice tone="green">{t('signIn.verification.sent', { email })}</Notice>
      ) : (
        <Notice tone="amber">{t('signIn.verification.required', { email })}</Notice>
      )}
      {sending.error && <Notice tone="red">{formatError(sending.error)}</Notice>}
      <Button disabled={sending.isPending} onClick={() => sending.mutate()}>
        {t('signIn.verification.send')}
      </Button>
    </>
  );
}
