import { useIsFocused } from '@react-navigation/native';
import type { Purchase } from '@urjapath/domain/purchases';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Centered } from '@/components/centered';
import { formatPaidBy } from '@/components/fleet-payer-text';
import { Footer } from '@/components/footer';
import { Outcome } from '@/components/outcome';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { RefundList } from '@/components/refund-list';
import { GetHelp } from '@/components/support/get-help';
import { purchaseScreen } from '@/hooks/use-open-purchase';
import { usePurchase } from '@/hooks/use-purchase';
import type { ScreenProps } from '@/types/navigation';
import { buzz } from '@/utils/haptics';
import { PaymentSummary } from './payment-summary';
import { UnpaidPage } from './unpaid-page';
import { useResumePoint } from './use-resume-purchase';

const SUCCESS_SHOWN_MS = 1200;

function getVoidCause({ status, voidReason }: Purchase) {
  return voidReason ?? (status === 'expired' ? status : 'cancelled');
}

export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>) {
  const { t } = useTranslation();
  const { purchaseId } = route.params;
  const query = usePurchase(purchaseId);
  const focused = useIsFocused();
  useResumePoint(purchaseId);

  const { data } = query;
  const paid = data?.state === 'paid' || data?.state === 'settled';
  const next = paid && focused ? purchaseScreen(data, true) : null;
  useEffect(() => {
    if (!next) return;
    buzz('success');
    const timer = setTimeout(() => {
      // Back from what was bought leads home, never to a form that would buy it again.
      navigation.popTo('Tabs');
      navigation.navigate(next, { purchaseId });
    }, SUCCESS_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [navigation, next, purchaseId]);

  if (data?.state === 'unpaid') return <UnpaidPage purchase={data} unreachable={query.stale} />;
  return (
    <Page
      title={t('payment.title')}
      action={!paid && <GetHelp purchaseId={purchaseId} />}
      onBack={paid ? null : undefined}
      footer={
        data?.state === 'void' && (
          <Footer>
            <Button label={t('payment.startAgain')} onPress={navigation.goBack} />
          </Footer>
        )
      }
    >
      <QueryView query={query}>
        {(purchase) => (
          <Centered>
            {paid ? (
              <Outcome
                tone="green"
                icon="checkmark"
                title={formatPaidBy(purchase) ?? t('payment.received')}
              />
            ) : (
              <Outcome
                tone="grey"
                icon="hourglass-outline"
                title={t(`payment.${getVoidCause(purchase)}`)}
                message={t('payment.lateMoney')}
              />
            )}
            <PaymentSummary purchase={purchase} />
            {!paid && <RefundList refunds={purchase.refunds} />}
          </Centered>
        )}
      </QueryView>
    </Page>
  );
}
