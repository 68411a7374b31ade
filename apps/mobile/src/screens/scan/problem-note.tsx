import type { ChargerOffer } from '@urjapath/domain/charging';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/note';
import { useNow } from '@/hooks/use-now';
import { formatTime } from '@/i18n';

/** Says why a charger cannot be bought as it is. `children` is an action that may help. */
export function ProblemNote({ offer, children }: { offer: ChargerOffer; children?: ReactNode }) {
  const { t } = useTranslation();
  const now = useNow();
  const { problem, needsPlugConfirmation, busyUntil } = offer;
  if (!problem) return null;
  if (needsPlugConfirmation) return <Note tone="amber" message={t('scan.reportedBusy')} />;
  const reason = t(`errors.${problem}`);
  const text =
    problem === 'charger_busy' && busyUntil && busyUntil > now
      ? { title: reason, message: t('scan.busyUntil', { time: formatTime(busyUntil) }) }
      : { message: reason };
  return (
    <Note tone="red" {...text}>
      {children}
    </Note>
  );
}
