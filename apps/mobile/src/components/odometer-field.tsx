import { useTranslation } from 'react-i18next';
import type { PayChoiceForm } from '@/hooks/use-pay-choice';
import { FormField } from './form-field';

/** Renders nothing unless the paying fleet asks for the reading. */
export function OdometerField({ choice: { fleet, control } }: { choice: PayChoiceForm }) {
  const { t } = useTranslation();
  if (!fleet?.asksOdometer) return null;
  return (
    <FormField
      control={control}
      name="odometerKm"
      icon="speedometer-outline"
      label={t('fleets.odometer')}
      suffix={t('fleets.kilometres')}
      invalid={t('errors.fleet_odometer_needed')}
      inputMode="decimal"
      maxLength={12}
    />
  );
}
