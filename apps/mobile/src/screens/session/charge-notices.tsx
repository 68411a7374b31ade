import { getIdleFee, getSessionPrices, type Session } from '@urjapath/domain/charging';
import { chargingPolicy } from '@urjapath/domain/policy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { HelplineButton } from '@/components/helpline-button';
import { Note } from '@/components/note';
import { formatDuration, sentence } from '@/i18n';

export type ChargeFault = 'awaitingClosingRecord' | 'awaitingRecord' | 'stopUnanswered' | 'silent';

export function FaultNotice({ session, fault }: { session: Session; fault: ChargeFault }) {
  const { t } = useTranslation();
  const { closingRecordTimeout, settleAfterStop } = chargingPolicy;
  const timeout = fault === 'awaitingClosingRecord' ? closingRecordTimeout : settleAfterStop;
  return (
    <Note
      tone="amber"
      title={t(`session.${fault}.title`)}
      message={sentence(`session.${fault}.message`, {
        prepaidPaise: session.prepaidPaise,
        wait: formatDuration(timeout),
      })}
    >
      <HelplineButton operatorId={session.operatorId} />
    </Note>
  );
}

export function IdleNotice({ session }: { session: Session }) {
  const { t } = useTranslation();
  const fee = useMemo(() => getIdleFee(session), [session]);
  if (!fee) return <Note tone="amber" message={t('session.idleNote')} />;
  return (
    <Note
      tone="amber"
      title={sentence('session.idleFee.title', fee)}
      message={sentence('session.idleFee.message', fee)}
    />
  );
}

/** What happens to the charge and the money if the driver does nothing. */
export function PromiseNotice({ session }: { session: Session }) {
  const isFree = useMemo(() => getSessionPrices(session).free, [session]);
  const { prepaidPaise, target } = session;
  const autoStop = target?.percent
    ? sentence('session.autoStopAtLevel', { prepaidPaise, percent: target.percent })
    : sentence('session.autoStop', { prepaidPaise });
  return (
    <Note
      icon="shield-checkmark-outline"
      message={isFree ? sentence('charge.freeDeposit', { depositPaise: prepaidPaise }) : autoStop}
    />
  );
}
