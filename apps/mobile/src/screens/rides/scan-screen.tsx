import { useTranslation } from 'react-i18next';
import { CodeScanner } from '@/components/scanner/code-scanner';
import { ScanProblemSheet } from '@/components/scanner/scan-problem-sheet';
import { useVehicleLookup } from '@/hooks/use-vehicle-lookup';
import { describeFailure } from '@/i18n';

export function RideScanScreen() {
  const { t } = useTranslation();
  const { lookUpVehicle, error, reset } = useVehicleLookup();
  return (
    <>
      <CodeScanner
        title={t('rides.map.scan')}
        hint={t('rides.scan.hint')}
        label={t('rides.scan.codeLabel')}
        onCode={lookUpVehicle}
        paused={error !== null}
      />
      <ScanProblemSheet problem={error && describeFailure(error)} onClose={reset} />
    </>
  );
}
