import type { ChargerOffer } from '@urjapath/domain/charging';
import { toRupees } from '@urjapath/domain/money';
import type { PayChoice } from '@urjapath/domain/pay-choice';
import { chargingPolicy } from '@urjapath/domain/policy';
import type { Station } from '@urjapath/domain/stations';
import { priceSummary, type Tariff } from '@urjapath/domain/tariffs';
import { takesPlug } from '@urjapath/domain/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BillView } from '@/components/bill';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChoiceRow } from '@/components/choice-row';
import { IconLine } from '@/components/icon-line';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { PayFooter } from '@/components/pay-footer';
import { ProviderChoice } from '@/components/provider-choice';
import { VehicleChooser } from '@/components/vehicle-chooser';
import { useBuy } from '@/hooks/use-buy';
import { useNow } from '@/hooks/use-now';
import { usePayChoice } from '@/hooks/use-pay-choice';
import { useVehicles } from '@/hooks/use-vehicles';
import { formatEnergy, formatTime, sentence } from '@/i18n';
import { AmountFields } from './amount-fields';
import { ChargerCard } from './charger-card';
import { ProblemNote } from './problem-note';
import { readAmount, type AmountDraft } from './read-amount';

const initialDraft: AmountDraft = {
  unit: 'rupees',
  rupees: toRupees(chargingPolicy.defaultPrepaidPaise).toFixed(),
  kwh: '10',
  level: String(chargingPolicy.defaultTargetPercent),
  presentLevel: '',
  batteryKwh: '',
};

interface Props {
  station: Station;
  offer: ChargerOffer;
  tariff: Tariff;
  /** Asks again for the charger's status and price. */
  onRecheck: () => void;
}

export function AmountPage({ station, offer, tariff, onRecheck }: Props) {
  const { t } = useTranslation();
  const buying = useBuy('charge.buy');
  const [draft, setDraft] = useState(initialDraft);
  const [pluggedIn, setPluggedIn] = useState(false);

  const { connector, problem, needsPlugConfirmation, bookedFrom } = offer;
  const vehicles = useVehicles((vehicle) => takesPlug(vehicle, connector.standard));
  const vehicleBatteryKwh = vehicles.chosen?.batteryKwh;
  const batteryKwh = vehicleBatteryKwh ? String(vehicleBatteryKwh) : draft.batteryKwh;
  const plan = { startAt: useNow(), powerKw: connector.powerKw };
  const prices = priceSummary(tariff, plan, station.timeZone);
  const reading = readAmount({ ...draft, batteryKwh }, tariff, plan, station.timeZone);
  const { order } = reading;
  const choice = usePayChoice({
    order: { kind: 'charge', vehicle: vehicles.chosen, amountPaise: order?.bill.totalPaise },
  });

  function getBlocker(): string | null {
    if (problem && !needsPlugConfirmation) return t('scan.unusable');
    if (needsPlugConfirmation && !pluggedIn) return t('charge.confirmPlugFirst');
    if (order) return null;
    const isBatteryMissing = draft.unit === 'level' && !(draft.presentLevel && batteryKwh);
    return t(isBatteryMissing ? 'charge.enterBatteryFirst' : 'charge.fixAmount');
  }

  async function pay(how: PayChoice) {
    if (!order) return;
    const outcome = await buying.buy({
      stationId: station.id,
      connectorId: connector.id,
      vehicleId: vehicles.chosen?.id,
      amount: order.amount,
      shownPerKwhPaise: prices.perKwhPaise,
      shownBookedFrom: bookedFrom,
      pluggedIn,
      pay: how,
    });
    if ('error' in outcome) onRecheck();
  }

  return (
    <Page
      title={t('charge.title')}
      footer={
        <PayFooter
          {...(order?.energyWh && { label: t('charge.buys'), value: formatEnergy(order.energyWh) })}
          amountPaise={order?.bill.totalPaise ?? null}
          blocker={getBlocker()}
          choice={choice}
          buying={buying}
          onPay={pay}
        />
      }
    >
      <ProblemNote offer={offer}>
        <Button kind="outline" small label={t('charge.recheck')} onPress={onRecheck} />
      </ProblemNote>
      {needsPlugConfirmation && (
        <ChoiceRow
          multiple
          icon="car-outline"
          title={t('charge.pluggedIn', { charger: connector.label })}
          selected={pluggedIn}
          onPress={() => setPluggedIn(!pluggedIn)}
        />
      )}
      {!!bookedFrom && (!problem || needsPlugConfirmation) && (
        <Note tone="amber" message={t('charge.bookedFrom', { time: formatTime(bookedFrom) })} />
      )}
      <ChargerCard station={station} offer={offer} />
      <AmountFields
        draft={draft}
        reading={reading}
        isFree={prices.free}
        isBatteryKnown={!!vehicleBatteryKwh}
        editable={!buying.busy && !buying.checking}
        onChange={(changes) => setDraft({ ...draft, ...changes })}
      />
      {prices.free ? (
        <Note
          tone="green"
          icon="shield-checkmark-outline"
          message={sentence('charge.freeDeposit', { depositPaise: chargingPolicy.minPrepaidPaise })}
        />
      ) : (
        <IconLine icon="shield-checkmark-outline" text={t('charge.promise')} />
      )}
      {vehicles.chosen && <VehicleChooser vehicles={vehicles} />}
      <ProviderChoice choice={choice} />
      {order && (
        <Card>
          <BillView bill={order.bill} />
        </Card>
      )}
    </Page>
  );
}
