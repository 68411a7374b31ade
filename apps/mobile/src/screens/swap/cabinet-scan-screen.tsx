import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serviceItem } from '@/components/booking/words';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ItemRow } from '@/components/item-row';
import { Note } from '@/components/note';
import { CodeScanner } from '@/components/scanner/code-scanner';
import { ScanProblemSheet } from '@/components/scanner/scan-problem-sheet';
import { useAction } from '@/hooks/use-action';
import { useBooking } from '@/hooks/use-booking';
import { describeFailure } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';

export function CabinetScanScreen({ navigation, route }: ScreenProps<'CabinetScan'>) {
  const { t } = useTranslation();
  const { purchaseId, code: scanned } = route.params;
  const booking = useBooking(purchaseId).data;
  const lookUp = useAction('swap.lookUp');
  const start = useAction('swap.start');
  const [found, setFound] = useState<{ code: string; label: string } | null>(null);

  function identify(code: string) {
    return lookUp.run({ purchaseId, code }).then((outcome) => {
      start.reset();
      if ('result' in outcome) setFound({ code, ...outcome.result });
    });
  }

  const takeScanned = useEffectEvent((code: string) => void identify(code));
  useEffect(() => {
    if (scanned) takeScanned(scanned);
  }, [scanned]);

  async function open(code: string) {
    const outcome = await start.run({ purchaseId, code });
    if ('result' in outcome) navigation.popTo('Booking', { purchaseId });
  }

  return (
    <>
      <CodeScanner
        title={t('swap.scan.title')}
        hint={t('swap.scan.hint')}
        label={t('swap.scan.codeLabel')}
        onCode={identify}
        paused={found !== null || lookUp.error !== null}
      />
      {found && (
        <ConfirmSheet
          open
          title={t('swap.scan.found')}
          onClose={() => setFound(null)}
          error={start.error && describeFailure(start.error)}
          confirm={{
            label: t('swap.scan.open'),
            busy: start.busy,
            onPress: () => open(found.code),
          }}
        >
          <Card>
            <ItemRow icon="grid-outline" title={found.label} detail={booking?.place.name} />
            {booking && <ItemRow {...serviceItem(booking)} />}
          </Card>
          <Note message={t('swap.scan.ready')} />
        </ConfirmSheet>
      )}
      <ScanProblemSheet
        problem={lookUp.error && describeFailure(lookUp.error)}
        onClose={lookUp.reset}
      />
    </>
  );
}
