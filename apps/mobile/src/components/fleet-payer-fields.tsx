import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { FormField } from './form-field';
import { Note } from './note';
import type { PayChoiceForm } from '@/hooks/use-pay-choice';
import { describeFailure } from '@/i18n';

/** What the pay footer needs when the fleet pays. It draws nothing otherwise. */
export function FleetPayerFields({ choice: { fleet, control } }: { choice: PayChoiceForm }) {
  const { t } = useTranslation();
  if (fleet?.allowance.error) {
    return (
      <Note tone="amber" message={describeFailure(fleet.allowance.error)}>
        <Button
          kind="outline"
          small
          label={t('components.retry')}
          onPress={fleet.allowance.retry}
        />
      </Note>
    );
  }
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
