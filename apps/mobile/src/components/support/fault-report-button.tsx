import { faultKinds, type FaultKind } from '@urjapath/domain/support';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChoiceRow } from '@/components/choice-row';
import { Stack } from '@/components/stack';
import { TaskSheet } from '@/components/task-sheet';
import { useAction } from '@/hooks/use-action';

interface Props {
  stationId: string;
  connectorId: string;
  /** The connector's label. */
  charger: string;
  onReported: () => void;
}

/** Reports a fault once the driver has chosen its kind and confirmed. */
export function FaultReportButton({ stationId, connectorId, charger, onReported }: Props) {
  const { t } = useTranslation();
  const report = useAction('station.reportFault');
  const [isOpen, setIsOpen] = useState(false);
  const [selectedKind, selectKind] = useState<FaultKind | null>(null);
  const title = t('faultReport.action', { charger });

  async function sendReport() {
    if (!selectedKind) return;
    const outcome = await report.run({ stationId, connectorId, kind: selectedKind });
    if ('result' in outcome) onReported();
  }

  return (
    <>
      <Button kind="outline" icon="flag-outline" label={title} onPress={() => setIsOpen(true)} />
      <TaskSheet
        open={isOpen}
        task={report}
        title={title}
        confirm={{
          label: t('faultReport.send'),
          disabled: !selectedKind,
          onPress: () => void sendReport(),
        }}
        onClose={() => setIsOpen(false)}
      >
        <Stack gap="sm" role="radiogroup" aria-label={title}>
          {faultKinds.map((kind) => (
            <ChoiceRow
              key={kind}
              title={t(`faultReport.kinds.${kind}`)}
              selected={kind === selectedKind}
              onPress={() => selectKind(kind)}
            />
          ))}
        </Stack>
      </TaskSheet>
    </>
  );
}
