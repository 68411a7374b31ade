import type { CounterBooking } from '@urjapath/domain/bookings';
import { formatRupees, type Paise } from '@urjapath/domain/money';
import { requests } from '@urjapath/domain/requests';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../forms/action';
import { SelectField } from '../../forms/choice-fields';
import { FieldRow } from '../../forms/field';
import { NumberField, RupeesField, TextField } from '../../forms/text-fields';

const FAILURES = requests['staff.booking.fail'].input.shape.failure.options;
const PACK_LISTS = ['oldPacks', 'newPacks'] as const;

export function isBookingOpen({ state }: CounterBooking): boolean {
  return state === 'confirmed' || state === 'checked_in';
}

/** Previews the refund, so that a mistyped amount is noticed before it is settled. */
export function FillField({ limitPaise }: { limitPaise: Paise }) {
  const { t } = useTranslation();
  const finalPaise: unknown = useWatch({ name: 'finalPaise' });

  function formatPreview(): string | undefined {
    if (typeof finalPaise !== 'number' || finalPaise === limitPaise) return undefined;
    const amount = formatRupees(Math.abs(limitPaise - finalPaise));
    return t(finalPaise < limitPaise ? 'counter.refundPreview' : 'counter.duePreview', { amount });
  }

  return (
    <RupeesField
      name="finalPaise"
      className="text-xl! font-bold"
      label={t('counter.pumpAmount')}
      hint={formatPreview()}
      error={t('counter.pumpAmountError')}
    />
  );
}

export function SwapFields({ packCount }: { packCount: number }) {
  const { t } = useTranslation();
  return PACK_LISTS.map((list) => (
    <fieldset key={list} className="space-y-3">
      <legend className="caption">{t(`counter.packLists.${list}`)}</legend>
      {Array.from({ length: packCount }, (_, index) => (
        <FieldRow key={index}>
          <TextField
            name={`${list}.${index}.packId`}
            autoCapitalize="characters"
            label={t('counter.packId', { number: index + 1 })}
            error={t('counter.packIdError')}
          />
          <NumberField
            name={`${list}.${index}.chargePercent`}
            label={t('counter.packCharge')}
            error={t('common.percentError')}
          />
        </FieldRow>
      ))}
    </fieldset>
  ));
}

export function FailBookingButton({
  purchaseId,
  onSuccess,
}: {
  purchaseId: string;
  onSuccess?(booking: CounterBooking): void;
}) {
  const { t } = useTranslation();
  return (
    <ActionButton
      request="staff.booking.fail"
      isDestructive
      isRoutine
      title={t('counter.fail.title')}
      description={t('counter.fail.description')}
      submitLabel={t('counter.fail.submit')}
      successMessage={t('common.refundStarted')}
      defaultValues={{ purchaseId }}
      onSuccess={onSuccess}
    >
      <SelectField
        name="failure"
        label={t('counter.fail.cause')}
        options={FAILURES}
        getLabel={(failure) => t(`counter.failures.${failure}`)}
      />
    </ActionButton>
  );
}
