import type { Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { FactRows } from '@/components/fact-rows';
import { connectorWords } from '@/components/station/words';
import { useSession } from '@/hooks/use-session';
import { formatDuration } from '@/i18n';

/** What a receipt says about its charging session. */
export function SessionFacts({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const { data: session } = useSession(purchase.hasSession ? purchase.id : null);
  if (!session) return null;
  const { connector, startedAt, endedAt, stopReason } = session;
  return (
    <FactRows
      facts={[
        { label: t('scan.charger'), value: connector.label },
        { label: t('scan.connector'), value: connectorWords(connector) },
        {
          label: t('session.time'),
          value: startedAt && endedAt ? formatDuration(endedAt - startedAt) : null,
        },
        {
          label: t('session.endedBecause'),
          value: stopReason && t(`session.stopReasons.${stopReason}`),
        },
      ]}
    />
  );
}
