import type { CounterBooking } from '@urjapath/domain/bookings';
import { requests } from '@urjapath/domain/requests';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../forms/action';
import { SelectField } from '../../forms/choice-fields';
import { FieldRow } from '../../forms/field';
import { NumberField, TextField } from '../../forms/text-fields';

const FAILURES = requests['staff.booking.fail'].input.shape.failure.options;
const PACK_LISTS = ['oldPacks', 'newPacks'] as const;

export function isBookingOpen({ state }: CounterBooking): boolean {
  return state === 'confirmed' || state === 'checked_in';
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
