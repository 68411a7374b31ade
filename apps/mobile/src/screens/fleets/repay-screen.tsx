import type { Fleet } from '@urjapath/domain/fleets';
import { parseRupees } from '@urjapath/domain/input';
import { formatRupees, toRupees } from '@urjapath/domain/money';
import { fleetPolicy } from '@urjapath/domain/policy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/field';
import { Page } from '@/components/page';
import { PayFooter } from '@/components/pay-footer';
import { ProviderChoice } from '@/components/provider-choice';
import { QueryView } from '@/components/query-view';
import { useBuy } from '@/hooks/use-buy';
import { usePayChoice } from '@/hooks/use-pay-choice';
import { sentence } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { useFleet } from './use-fleet';

function RepayPage({ fleet }: { fleet: Fleet }) {
  const { t } = useTranslation();
  const choice = usePayChoice();
  const buying = useBuy('fleet.repay');
  const range = { minPaise: fleetPolicy.minPaymentPaise, maxPaise: Math.max(0, fleet.owedPaise) };
  const [amountText, setAmountText] = useState(toRupees(range.maxPaise).toFixed());
  const amountPaise = parseRupees(amountText) ?? 0;
  const isValid = amountPaise >= range.minPaise && amountPaise <= range.maxPaise;
  return (
    <Page
      title={t('fleets.balance.repay')}
      footer={
        <PayFooter
          label={t('fleets.balance.owed')}
          value={formatRupees(range.maxPaise)}
          amountPaise={isValid ? amountPaise : null}
          choice={choice}
          buying={buying}
          onPay={(pay) => buying.buy({ fleetId: fleet.id, amountPaise, pay })}
        />
      }
    >
      <Field
        large
        prefix="₹"
        label={t('payment.amount')}
        hint={t('fleets.balance.repayHint')}
        error={isValid ? undefined : sentence('errors.amount_out_of_range', range)}
        value={amountText}
        onChangeText={setAmountText}
        editable={!buying.busy && !buying.checking}
        inputMode="decimal"
        selectTextOnFocus
      />
      <ProviderChoice choice={choice} />
    </Page>
  );
}

export function FleetRepayScreen({ route }: ScreenProps<'FleetRepay'>) {
  const { t } = useTranslation();
  const fleet = useFleet(route.params.fleetId);
  if (fleet.data) return <RepayPage fleet={fleet.data} />;
  return (
    <Page title={t('fleets.balance.repay')}>
      <QueryView query={fleet} />
    </Page>
  );
}
