import { getFillPaise, isUnusualFill, type CounterBooking } from '@urjapath/domain/bookings';
import { formatRupees } from '@urjapath/domain/money';
import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/controls';
import { Notice } from '../../components/notice';
import { CheckboxField } from '../../forms/choice-fields';
import { NumberField, RupeesField } from '../../forms/text-fields';
import { formatQuantity, joinParts } from '../../i18n/format';

const FIELD_NAMES = ['finalPaise', 'quantity'] as const;
type FieldName = (typeof FIELD_NAMES)[number];

/** Takes rupees or a quantity and previews the other, so that a mix-up is noticed before it is settled. */
export function FillFields({ fill }: { fill: NonNullable<CounterBooking['fill']> }) {
  const { t } = useTranslation();
  const { setValue, unregister } = useFormContext();
  const [fieldName, setFieldName] = useState<FieldName>('finalPaise');
  const value: unknown = useWatch({ name: fieldName });
  const { unit, limitPaise, pricePaise } = fill;
  const totalPaise =
    typeof value === 'number' ? getFillPaise({ [fieldName]: value }, pricePaise) : 0;

  // A confirmation applies only to the amount for which it was given.
  useEffect(() => setValue('isConfirmed', undefined), [setValue, totalPaise]);

  function selectField(nextName: FieldName): void {
    if (nextName !== fieldName) unregister(fieldName);
    setFieldName(nextName);
  }

  function formatPreview(): string | undefined {
    if (totalPaise <= 0) return undefined;
    const amount = formatRupees(Math.abs(limitPaise - totalPaise));
    return joinParts(
      fieldName === 'quantity'
        ? formatRupees(totalPaise)
        : formatQuantity(totalPaise / pricePaise, unit),
      totalPaise < limitPaise && t('counter.refundPreview', { amount }),
      totalPaise > limitPaise && t('counter.duePreview', { amount }),
    );
  }

  const fieldProps = { name: fieldName, className: 'text-xl! font-bold', hint: formatPreview() };
  return (
    <>
      <FilterChips
        label={t('counter.enterAs')}
        options={FIELD_NAMES}
        value={fieldName}
        getLabel={(name) => t(name === 'quantity' ? `counter.units.${unit}` : 'counter.rupees')}
        onChange={selectField}
      />
      {fieldName === 'quantity' ? (
        <NumberField
          {...fieldProps}
          label={t(`counter.pumpQuantity.${unit}`)}
          error={t('counter.pumpQuantityError')}
        />
      ) : (
        <RupeesField
          {...fieldProps}
          label={t('counter.pumpAmount')}
          error={t('counter.pumpAmountError')}
        />
      )}
      {totalPaise > 0 && isUnusualFill(totalPaise, limitPaise) && (
        <div>
          <Notice tone="amber">
            {t('counter.unusualFill', { amount: formatRupees(limitPaise) })}
          </Notice>
          <CheckboxField
            name="isConfirmed"
            label={t('counter.confirmFill', {
              amount: formatRupees(totalPaise),
              quantity: formatQuantity(totalPaise / pricePaise, unit),
            })}
          />
        </div>
      )}
    </>
  );
}
