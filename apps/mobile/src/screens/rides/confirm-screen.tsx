import { formatRupees } from '@urjapath/domain/money';
import { minutesCovered } from '@urjapath/domain/rides';
import { MINUTE } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { IconLine } from '@/components/icon-line';
import { Page } from '@/components/page';
import { PayFooter } from '@/components/pay-footer';
import { ProviderChoice } from '@/components/provider-choice';
import { DebtNote } from '@/components/rides/debt-note';
import { VehicleRow } from '@/components/rides/vehicle-row';
import { AccountGate } from '@/components/sign-in/account-gate';
import { useBuy } from '@/hooks/use-buy';
import { usePayChoice } from '@/hooks/use-pay-choice';
import { formatDuration, sentence } from '@/i18n';
import type { ScreenProps, StackParams } from '@/types/navigation';

export function RideConfirmScreen({ route }: ScreenProps<'RideConfirm'>) {
  return (
    <AccountGate phone>
      <ConfirmPage {...route.params} />
    </AccountGate>
  );
}

function ConfirmPage({ vehicle, hub }: StackParams['RideConfirm']) {
  const { t } = useTranslation();
  const payChoice = usePayChoice();
  const buying = useBuy('ride.buy');
  const { code, ratePaise, depositPaise } = vehicle;
  return (
    <Page
      title={t('rides.confirm.title')}
      subtitle={hub.name}
      footer={
        <PayFooter
          amountPaise={depositPaise}
          action={sentence('rides.confirm.pay', { depositPaise })}
          choice={payChoice}
          buying={buying}
          onPay={(pay) =>
            buying.buy({ code, hubId: hub.id, shown: { ratePaise, depositPaise }, pay })
          }
        />
      }
    >
      <DebtNote />
      <Card>
        <VehicleRow vehicle={vehicle} />
      </Card>
      <FigureGrid>
        <FigureTile
          icon="shield-checkmark-outline"
          label={t('components.bill.lines.deposit')}
          value={formatRupees(depositPaise)}
        />
        <FigureTile
          icon="time-outline"
          tone="blue"
          label={t('rides.confirm.depositCovers')}
          value={formatDuration(minutesCovered(vehicle) * MINUTE)}
        />
      </FigureGrid>
      <Card>
        <IconLine icon="return-down-back-outline" text={t('rides.confirm.refundTerms')} />
        <IconLine icon="flag-outline" text={t('rides.confirm.returnTerms')} />
        <IconLine icon="hourglass-outline" text={t('rides.confirm.overrunTerms')} />
      </Card>
      <ProviderChoice choice={payChoice} />
    </Page>
  );
}
