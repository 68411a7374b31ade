import type { ErrorCode } from '@urjapath/domain/errors';
import { formatPhone } from '@urjapath/domain/input';
import { meetingSchema } from '@urjapath/domain/mobility';
import type { PayChoice } from '@urjapath/domain/pay-choice';
import { hubPolicy, mobilityPolicy } from '@urjapath/domain/policy';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BillView } from '@/components/bill';
import { Card } from '@/components/card';
import { FormField } from '@/components/form-field';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { PayFooter } from '@/components/pay-footer';
import { ProviderChoice } from '@/components/provider-choice';
import { QueryView } from '@/components/query-view';
import { SectionHeading } from '@/components/section-heading';
import { VehicleChooser } from '@/components/vehicle-chooser';
import { useBuy } from '@/hooks/use-buy';
import { usePayChoice } from '@/hooks/use-pay-choice';
import { useUser } from '@/hooks/use-user';
import { describeFailure, formatDuration } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { createSchemaResolver } from '@/utils/schema-resolver';
import { HubChoice } from './hub-choice';
import { ServiceFields } from './service-fields';
import { useMobilityQuote } from './use-mobility-quote';

const STALE_QUOTE_ERRORS: ErrorCode[] = ['help_price_changed', 'no_crew_on_duty'];
const resolver = createSchemaResolver(meetingSchema);

export function MobilityOrderScreen({ route: { params } }: ScreenProps<'MobilityOrder'>) {
  const { t } = useTranslation();
  const user = useUser();
  const { sites, vehicles, order, serviceFields, hubChoice, refusal, quote } =
    useMobilityQuote(params);
  const payChoice = usePayChoice({
    order: {
      kind: `mobility_${order.wanted.type}`,
      vehicle: vehicles.chosen,
      amountPaise: quote?.bill.totalPaise,
    },
  });
  const buying = useBuy('mobility.buy');
  const { control, handleSubmit } = useForm({
    defaultValues: { landmark: '', phone: formatPhone(user?.phone ?? '') },
    resolver,
  });

  const submitOrder = (pay: PayChoice) =>
    handleSubmit(async (contact) => {
      if (!quote || !vehicles.chosen) return;
      const outcome = await buying.buy({
        ...order,
        ...contact,
        hubId: quote.hub.id,
        vehicleId: vehicles.chosen.id,
        shownPaise: quote.bill.totalPaise,
        pay,
      });
      if ('error' in outcome && STALE_QUOTE_ERRORS.includes(outcome.error.code)) sites.retry();
    })();

  function describeMissingQuote(): string {
    if (sites.empty) return t('mobility.noCrewInReach', { km: hubPolicy.reachKm });
    return refusal ? describeFailure(refusal) : t('mobility.order.noQuote');
  }

  return (
    <Page
      title={t('mobility.order.title')}
      subtitle={t(`mobility.modes.${params.mode}`)}
      footer={
        <PayFooter
          label={quote?.hub.name}
          amountPaise={quote?.bill.totalPaise ?? null}
          blocker={quote ? null : describeMissingQuote()}
          choice={payChoice}
          buying={buying}
          onPay={submitOrder}
        />
      }
    >
      <QueryView query={sites}>
        {() => (
          <>
            <SectionHeading icon="car-outline" title={t('mobility.order.vehicle')} />
            <VehicleChooser vehicles={vehicles} />
            <ServiceFields {...serviceFields} />
            <HubChoice pin={params.near} {...hubChoice} />
            <SectionHeading icon="call-outline" title={t('mobility.order.contact')} />
            <FormField
              control={control}
              name="phone"
              label={t('mobility.order.phone')}
              hint={t('mobility.order.phoneHint')}
              invalid={t('mobility.order.phoneInvalid')}
              autoComplete="tel"
              inputMode="tel"
            />
            {params.mode === 'on_call' && (
              <FormField
                control={control}
                name="landmark"
                label={t('mobility.order.landmark')}
                hint={t('mobility.order.landmarkHint')}
                maxLength={mobilityPolicy.maxLandmarkLength}
              />
            )}
            {quote && (
              <>
                <SectionHeading icon="receipt-outline" title={t('mobility.order.quote')} />
                <Card>
                  <BillView bill={quote.bill} />
                </Card>
              </>
            )}
            <Note
              tone="green"
              icon="shield-checkmark-outline"
              message={t(`mobility.order.policy.${params.mode}`, {
                wait: formatDuration(mobilityPolicy.acceptWithin),
              })}
            />
            <ProviderChoice choice={payChoice} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
