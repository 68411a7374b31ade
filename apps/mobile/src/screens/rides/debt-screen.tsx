import { ridePartBill } from '@urjapath/domain/rides';
import { useTranslation } from 'react-i18next';
import { BillView } from '@/components/bill';
import { Card } from '@/components/card';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { PayFooter } from '@/components/pay-footer';
import { ProviderChoice } from '@/components/provider-choice';
import { QueryView } from '@/components/query-view';
import { useBuy } from '@/hooks/use-buy';
import { usePayChoice } from '@/hooks/use-pay-choice';
import { useRideDebt } from '@/hooks/use-rides';
import { sentence } from '@/i18n';

export function RideDebtScreen() {
  const { t } = useTranslation();
  const query = useRideDebt();
  const payChoice = usePayChoice();
  const buying = useBuy('ride.payDebt');
  const debt = query.data;
  return (
    <Page
      title={t('purchase.kinds.ride_debt')}
      subtitle={debt?.hubName}
      stale={query.stale}
      footer={
        debt && (
          <PayFooter
            amountPaise={debt.amountPaise}
            choice={payChoice}
            buying={buying}
            onPay={(pay) => buying.buy({ rideId: debt.id, pay })}
          />
        )
      }
    >
      <QueryView
        query={query}
        empty={{
          drawing: 'pay',
          title: t('rides.debt.none'),
          message: t('rides.debt.noneMessage'),
        }}
      >
        {({ amountPaise }) => (
          <>
            <Note tone="amber" message={sentence('rides.debt.message', { amountPaise })} />
            <Card>
              <BillView bill={ridePartBill(amountPaise)} />
            </Card>
            <ProviderChoice choice={payChoice} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
