import { chargePlan, type BookingQuote, type Slot } from '@urjapath/domain/bookings';
import { toPaise, toRupees, type Paise } from '@urjapath/domain/money';
import { estimateBill, priceSummary } from '@urjapath/domain/tariffs';
import { MINUTE } from '@urjapath/domain/time';
import type { Failure } from '@urjapath/domain/wire';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FactRows } from '@/components/fact-rows';
import { Field } from '@/components/field';
import { Segments } from '@/components/segments';
import { costWords } from '@/components/trips/words';
import { describeFailure, formatDuration, formatEnergy, formatPower, i18n, sentence } from '@/i18n';
import type { Draft } from './use-draft';

const amountInput = { inputMode: 'decimal', maxLength: 16, selectTextOnFocus: true } as const;

export function describeAmountError(draft: Draft, refusal: Failure | undefined) {
  if (draft.unreadable) return i18n.t('booking.estimate.unreadable');
  return refusal?.code.startsWith('amount_') ? describeFailure(refusal) : undefined;
}

interface Props {
  draft: Draft;
  /** What is wrong with the amount. */
  mistake: string | undefined;
}

interface ChargeProps extends Props {
  slot: Slot | null;
  quote: BookingQuote | undefined;
  zone: string;
  /** What a trip's plan says that this stop costs. It replaces the slot's own estimate. */
  plannedPaise: Paise | null;
}

function ChargeEstimate({ draft, slot, quote, zone, plannedPaise }: ChargeProps) {
  const { t } = useTranslation();
  const vehicle = draft.vehicles.chosen;
  if (quote?.service.type !== 'charge' || !vehicle || !slot) return null;
  const { connector, tariff } = quote.service;
  const plan = chargePlan(vehicle, connector, slot);
  const { perKwh, perKwhPaise, idlePerMinutePaise } = priceSummary(tariff, plan, zone);
  const { totalPaise } = estimateBill(tariff, plan, zone);
  return (
    <FactRows
      facts={[
        {
          label: t('booking.estimate.energy'),
          detail: t('booking.estimate.basis', {
            power: formatPower(plan.powerKw),
            length: formatDuration(slot.slotMinutes * MINUTE),
          }),
          value: plannedPaise === null ? formatEnergy(plan.energyWh) : null,
        },
        {
          label: t('booking.estimate.price'),
          value: sentence('booking.estimate.withGst', {
            beforePaise: toPaise(perKwh),
            perKwhPaise,
          }),
        },
        {
          label: t('components.bill.lines.idle'),
          value: idlePerMinutePaise
            ? sentence('booking.estimate.idle', { idlePerMinutePaise })
            : null,
        },
        plannedPaise === null
          ? {
              label: t('booking.estimate.cost'),
              value: sentence('booking.estimate.about', { totalPaise }),
            }
          : { label: t('booking.trip.cost'), value: costWords(plannedPaise) },
      ]}
    />
  );
}

export function ChargeAmountFields(props: ChargeProps) {
  const { t } = useTranslation();
  const { draft, quote, mistake, plannedPaise } = props;
  const { rupees } = draft.typed;
  const prepaid = quote?.service.type === 'charge' ? quote.service.prepaidPaise : null;
  return (
    <>
      <ChargeEstimate {...props} />
      <Field
        {...amountInput}
        label={t('booking.estimate.prepay')}
        hint={t(plannedPaise === null ? 'booking.estimate.chargeHint' : 'booking.trip.prepayHint')}
        prefix="₹"
        value={rupees ?? (prepaid === null ? '' : toRupees(prepaid).toFixed())}
        onChangeText={(text) => draft.retype({ rupees: text })}
        error={mistake}
      />
      {rupees !== null && plannedPaise === null && (
        <Button
          kind="link"
          label={t('booking.estimate.reset')}
          onPress={() => draft.retype({ rupees: null })}
        />
      )}
    </>
  );
}

export function FuelAmountFields({ draft: { typed, retype, fuel }, mistake }: Props) {
  const { t } = useTranslation();
  const unit = fuel?.unit ?? 'litre';
  const byRupees = typed.by === 'rupees';
  return (
    <>
      <Segments
        label={t('booking.estimate.bookBy')}
        options={[
          { value: 'rupees', label: t('booking.estimate.units.rupees') },
          { value: 'quantity', label: t(`booking.estimate.units.${unit}`) },
        ]}
        value={typed.by}
        onChange={(by) => retype({ by })}
      />
      <Field
        {...amountInput}
        label={t(byRupees ? 'booking.estimate.prepay' : `booking.estimate.quantity.${unit}`)}
        hint={t('booking.estimate.fuelHint')}
        prefix={byRupees ? '₹' : undefined}
        value={typed[typed.by] ?? ''}
        onChangeText={(text) => retype({ [typed.by]: text })}
        error={mistake}
      />
    </>
  );
}
