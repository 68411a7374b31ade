import type { ChargerMatch, ChargerOffer } from '@urjapath/domain/charging';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScanner } from '@/components/scanner/code-scanner';
import { ScanProblemSheet } from '@/components/scanner/scan-problem-sheet';
import { useAction } from '@/hooks/use-action';
import { useLocation } from '@/hooks/use-location';
import type { CodeSource } from '@/hooks/use-scan-gate';
import { describeFailure } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { useCabinetHandover } from '../swap/use-cabinet-handover';
import { canUse, MatchSheet } from './match-sheet';

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const { position } = useLocation();
  const { run, error, reset } = useAction('charge.lookUp');
  const tryAsCabinet = useCabinetHandover();
  const [match, setMatch] = useState<ChargerMatch | null>(null);

  function proceed({ connector, bookingId }: ChargerOffer) {
    setMatch(null);
    if (bookingId) navigation.popTo('Booking', { purchaseId: bookingId, scanned: true });
    else
      navigation.navigate('ChargeAmount', {
        stationId: connector.stationId,
        connectorId: connector.id,
      });
  }

  function lookUp(code: string, source: CodeSource | 'link') {
    return run({ code, near: position ?? undefined }).then((outcome) => {
      if ('error' in outcome) {
        if (outcome.error.code === 'charger_not_registered') tryAsCabinet(code);
        return;
      }
      const [only, ...others] = outcome.result.offers;
      // A camera can catch the next charger's sticker, so what it finds is confirmed first.
      if (only && others.length === 0 && canUse(only) && source !== 'camera') proceed(only);
      else setMatch(outcome.result);
    });
  }

  const linked = route.params?.code;
  const followLink = useEffectEvent((code: string) => void lookUp(code, 'link'));
  useEffect(() => {
    if (linked) followLink(linked);
  }, [linked]);

  return (
    <>
      <CodeScanner
        title={t('scan.title')}
        hint={t('scan.hint')}
        label={t('scan.codeLabel')}
        onCode={lookUp}
        paused={match !== null || error !== null}
      />
      {match && <MatchSheet match={match} onChoose={proceed} onClose={() => setMatch(null)} />}
      <ScanProblemSheet
        problem={error && describeFailure(error)}
        advice={
          error?.code === 'charger_not_registered' ? t('scan.notRegisteredAdvice') : undefined
        }
        onClose={reset}
      />
    </>
  );
}
