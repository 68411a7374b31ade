import type { ChargerOffer } from '@urjapath/domain/charging';
import { flatBill, formatRupees, toPaise, toRupees } from '@urjapath/domain/money';
import { chargingPolicy } from '@urjapath/domain/policy';
import type { PayChoice } from '@urjapath/domain/requests';
import type { Station } from '@urjapath/domain/stations';
import { priceSummary, type Tariff } from '@urjapath/domain/tariffs';
import { takesPlug } from '@urjapath/domain/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BillView } from '@/components/bill';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chip, ChipRow } from '@/components/chips';
import { Field } from '@/components/field';
import { IconLine } from '@/components/icon-line';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { PayFooter } from '@/components/pay-footer';
import { ProviderChoice } from '@/components/provider-choice';
import { Segments } from '@/components/segments';
import { Stack } from '@/components/stack';
import { VehicleChooser } from '@/components/vehicle-chooser';
import { useBuy } from '@/hooks/use-buy';
import { useNow } from '@/hooks/use-now';
import { usePayChoice } from '@/hooks/use-pay-choice';
import { useVehicles } from '@/hooks/use-vehicles';
import { describeFailure, formatEnergy } from '@/i18n';
import { ChargerCard } from './charger-card';
import { readAmount, type AmountUnit } from './read-amount';

const units = ['rupees', 'kwh'] as const;

const quickAmounts = {
  rupees: {
    values: [100, 200, 500, 1000],
    name: (rupees: number) => formatRupees(toPaise(rupees)),
  },
  kwh: { values: [5, 10, 20, 30], name: (kwh: number) => formatEnergy(kwh * 1000) },
};

const firstAmounts = { rupees: toRupees(chargingPolicy.defaultPrepaidPaise).toFixed(), kwh: '10' };

interface Props {
  station: Station;
  offer: ChargerOffer;
  tariff: Tariff;
  /** Asks again for the charger's status and price. */
  onRecheck: () => void;
}

export function AmountPage({ station, offer, tariff, onRecheck }: Props) {
  const { t } = useTranslation();
  const choice = usePayChoice();
  const buying = useBuy('charge.buy');
  const [unit, setUnit] = useState<AmountUnit>('rupees');
  const [typed, setTyped] = useState(firstAmounts);
  const type = (text: string) => setTyped({ ...typed, [unit]: text });

  const { connector, problem } = offer;
  const vehicles = useVehicles((vehicle) => takesPlug(vehicle, connector.standard));
  const plan = { startAt: useNow(), powerKw: connector.powerKw };
  const { order, refusal } = readAmount(unit, typed[unit], tariff, plan, station.timeZone);
  const mistake = refusal ? describeFailure(refusal) : t(`charge.units.${unit}.invalid`);
  const unfinished = order ? null : t('charge.fixAmount');

  async function pay(how: PayChoice) {
    if (!order) return;
    const outcome = await buying.buy({
      stationId: station.id,
      connectorId: connector.id,
      vehicleId: vehicles.chosen?.id,
      amount: order.amount,
      shownPerKwhPaise: priceSummary(tariff, plan, station.timeZone).perKwhPaise,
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
          amountPaise={order?.prepaidPaise ?? null}
          blocker={problem ? t('scan.unusable') : unfinished}
          choice={choice}
          buying={buying}
          onPay={pay}
        />
      }
    >
      {problem && (
        <Note tone="red" message={t(`errors.${problem}`)}>
          <Button kind="outline" small label={t('charge.recheck')} onPress={onRecheck} />
        </Note>
      )}
      <ChargerCard station={station} offer={offer} />
      <Segments
        label={t('charge.payBy')}
        options={units.map((value) => ({ value, label: t(`charge.units.${value}.name`) }))}
        value={unit}
        onChange={setUnit}
      />
      <Stack gap="xs">
        <Field
          large
          label={t(`charge.units.${unit}.label`)}
          {...(unit === 'rupees' ? { prefix: '₹' } : { suffix: t('charge.kwh') })}
          value={typed[unit]}
          onChangeText={type}
          editable={!buying.busy && !buying.checking}
          error={order ? undefined : mistake}
          inputMode="decimal"
          maxLength={unit === 'rupees' ? 16 : 6}
          selectTextOnFocus
        />
        <ChipRow>
          {quickAmounts[unit].values.map((value) => (
            <Chip
              key={value}
              label={quickAmounts[unit].name(value)}
              selected={typed[unit] === String(value)}
              onPress={() => type(String(value))}
            />
          ))}
        </ChipRow>
        <IconLine icon="shield-checkmark-outline" text={t('charge.promise')} />
      </Stack>
      {vehicles.chosen && <VehicleChooser vehicles={vehicles} />}
      <ProviderChoice choice={choice} />
      {order && (
        <Card>
          <BillView
            bill={flatBill('prepaid_charging', order.prepaidPaise, chargingPolicy.gstPercent)}
          />
        </Card>
      )}
    </Page>
  );
}
