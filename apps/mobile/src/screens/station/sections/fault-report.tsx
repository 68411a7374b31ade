import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { useAction } from '@/hooks/use-action';
import { describeFailure } from '@/i18n';
import type { SectionProps } from './props';

export function FaultReport({ station, selected }: SectionProps) {
  const { t } = useTranslation();
  const { run, busy, error } = useAction('station.reportFault');
  const [reported, setReported] = useState<string[]>([]);
  if (!selected) return null;
  const { id: connectorId, label: charger } = selected.connector;
  if (reported.includes(connectorId)) {
    return <Note tone="green" message={t('faultReport.thanks', { charger })} />;
  }

  async function report() {
    const outcome = await run({ stationId: station.id, connectorId });
    if ('result' in outcome) setReported([...reported, connectorId]);
  }

  return (
    <>
      <Button
        kind="outline"
        icon="flag-outline"
        label={t('faultReport.action', { charger })}
        busy={busy}
        onPress={report}
      />
      {error && <Note tone="amber" message={describeFailure(error)} />}
    </>
  );
}
