import type { ChargerMatch, ChargerOffer } from '@urjapath/domain/charging';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScanner } from '@/components/scanner/code-scanner';
import { ScanProblemSheet } from '@/components/scanner/scan-problem-sheet';
import { useAction } from '@/hooks/use-action';
import { useBookingScan } from '@/hooks/use-booking-scan';
import { useFlags } from '@/hooks/use-flags';
import { useLocation } from '@/hooks/use-location';
import type { CodeSource } from '@/hooks/use-scan-gate';
import { useSetting } from '@/hooks/use-setting';
import { isUnmatchedCode, useVehicleLookup } from '@/hooks/use-vehicle-lookup';
import { describeFailure } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { canUse, MatchSheet } from './match-sheet';

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const { position } = useLocation();
  const { isOn } = useFlags();
  const [mode] = useSetting('mode');
  const chargerLookup = useAction('charge.lookUp');
  const vehicleLookup = useVehicleLookup();
  const bookingScan = useBookingScan();
  const [match, setMatch] = useState<ChargerMatch | null>(null);

  function proceed({ connector, bookingId }: ChargerOffer) {
    setMatch(null);
    if (bookingScan.openBayChange(connector)) return;
    if (bookingId) navigation.popTo('Booking', { purchaseId: bookingId, scanned: true });
    else
      navigation.navigate('ChargeAmount', {
        stationId: connector.stationId,
        connectorId: connector.id,
      });
  }

  async function lookUpNonCharger(code: string) {
    const isVehicle = isOn('sharedMobility') && (await vehicleLookup.lookUpVehicle(code));
    if (isVehicle) chargerLookup.reset();
    else await bookingScan.openCabinet(code);
  }

  function lookUp(code: string, source: CodeSource | 'link') {
    if (bookingScan.openFill(code)) return Promise.resolve();
    return chargerLookup.run({ code, near: position ?? undefined }).then(async (outcome) => {
      if ('error' in outcome) {
        if (outcome.error.code === 'charger_not_registered') await lookUpNonCharger(code);
        return;
      }
      const [only, ...others] = outcome.result.offers;
      const purchaseId = only?.ownSessionId;
      // A code for a whole site may be meant for a second vehicle.
      if (purchaseId && others.every(({ ownSessionId }) => ownSessionId === purchaseId)) {
        return navigation.navigate('Session', { purchaseId });
      }
      if (!only || others.length > 0 || !canUse(only)) return setMatch(outcome.result);
      // A camera can catch the next charger's sticker, so what it finds is confirmed first.
      if (source !== 'camera') proceed(only);
      else if (!bookingScan.openBayChange(only.connector)) setMatch(outcome.result);
    });
  }

  const linked = route.params?.code;
  const followLink = useEffectEvent((code: string) => void lookUp(code, 'link'));
  useEffect(() => {
    if (linked) followLink(linked);
  }, [linked]);

  const vehicleError = isUnmatchedCode(vehicleLookup.error) ? null : vehicleLookup.error;
  const error =
    vehicleLookup.busy || bookingScan.busy ? null : (vehicleError ?? chargerLookup.error);

  function clearErrors() {
    chargerLookup.reset();
    vehicleLookup.reset();
  }

  return (
    <>
      <CodeScanner
        title={t('scan.title')}
        hint={t(mode === 'fuel' ? 'fill.scanHint' : 'scan.hint')}
        label={t(mode === 'fuel' ? 'fill.codeLabel' : 'scan.codeLabel')}
        onCode={lookUp}
        paused={match !== null || error !== null}
      />
      {match && <MatchSheet match={match} onChoose={proceed} onClose={() => setMatch(null)} />}
      <ScanProblemSheet
        problem={error && describeFailure(error)}
        advice={
          error?.code === 'charger_not_registered' ? t('scan.notRegisteredAdvice') : undefined
        }
        onClose={clearErrors}
      />
    </>
  );
}
