import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/note';
import { FaultReportButton } from '@/components/support/fault-report-button';
import type { SectionProps } from './props';

export function FaultReport({ station, selected }: SectionProps) {
  const { t } = useTranslation();
  const [reported, setReported] = useState<string[]>([]);
  if (!selected) return null;
  const { id: connectorId, label: charger } = selected.connector;
  if (reported.includes(connectorId)) {
    return <Note tone="green" message={t('faultReport.thanks', { charger })} />;
  }
  return (
    <FaultReportButton
      key={connectorId}
      stationId={station.id}
      connectorId={connectorId}
      charger={charger}
      onReported={() => setReported([...reported, connectorId])}
    />
  );
}
