import { useTranslation } from 'react-i18next';
import type { PayChoiceForm } from '@/hooks/use-pay-choice';
import { describeFailure } from '@/i18n';
import { useTheme } from '@/theme';
import { Button } from './button';
import { ChoiceRow } from './choice-row';
import { describeFleetPayer } from './fleet-payer-text';
import { FormField } from './form-field';
import { IconLine } from './icon-line';
import { LegalNotice } from './legal-notice';
import { Note } from './note';
import { OdometerField } from './odometer-field';
import { SectionHeading } from './section-heading';
import { CardSkeletons } from './skeleton';
import { Stack } from './stack';

const methodIcons = {
  upi: 'phone-portrait-outline',
  card: 'card-outline',
  netbanking: 'business-outline',
} as const;

const inputs = {
  name: { icon: 'person-outline', autoComplete: 'name', autoCapitalize: 'words' },
  phone: { icon: 'call-outline', autoComplete: 'tel', inputMode: 'tel' },
  email: {
    icon: 'mail-outline',
    autoComplete: 'email',
    inputMode: 'email',
    autoCapitalize: 'none',
  },
} as const;

/** The driver's fleet and the payment providers, and whatever the chosen one needs to know. */
export function ProviderChoice({ choice }: { choice: PayChoiceForm }) {
  const { t } = useTranslation();
  const { compact } = useTheme();
  const { providers, provider, fleetOption, choose, control } = choice;
  return (
    <Stack gap="md">
      <SectionHeading icon="shield-checkmark-outline" title={t('payment.payWith')} />
      {providers.loading && <CardSkeletons count={1} />}
      {providers.empty && <Note tone="amber" message={t('errors.payments_unavailable')} />}
      {providers.error && (
        <Note tone="amber" message={describeFailure(providers.error)}>
          <Button kind="outline" small label={t('components.retry')} onPress={providers.retry} />
        </Note>
      )}
      {(provider ?? fleetOption) && (
        <Stack gap="sm" role="radiogroup" aria-label={t('payment.payWith')}>
          {fleetOption && (
            <ChoiceRow
              icon="business-outline"
              title={t('fleets.pay.paidBy', { firm: fleetOption.firm })}
              detail={describeFleetPayer(fleetOption)}
              selected={choice.fleet !== null}
              disabled={fleetOption.blocker !== null}
              onPress={() => choose(null)}
            />
          )}
          {providers.data?.map(({ id, name, methods }) => (
            <ChoiceRow
              key={id}
              icon={methodIcons[methods[0] ?? 'card']}
              title={name}
              detail={methods.map((method) => t(`payment.methods.${method}`)).join(' · ')}
              selected={id === provider?.id}
              onPress={() => choose(id)}
            />
          ))}
        </Stack>
      )}
      {/* In the footer of a small screen, it would leave the form no room above the keyboard. */}
      {compact && <OdometerField choice={choice} />}
      {choice.fleet && (
        <IconLine icon="return-down-back-outline" text={t('fleets.pay.refundsToFleet')} />
      )}
      {provider?.requiredCustomerFields.map((field) => (
        <FormField
          key={field}
          control={control}
          name={field}
          label={t(`payment.customer.${field}.label`)}
          invalid={t(`payment.customer.${field}.invalid`)}
          hint={t('payment.customer.why', { provider: provider.name })}
          {...inputs[field]}
        />
      ))}
      <LegalNotice context="checkout" />
    </Stack>
  );
}
