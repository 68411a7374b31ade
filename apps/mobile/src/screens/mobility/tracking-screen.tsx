import { isOpenRequest } from '@urjapath/domain/mobility';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FailedOrder } from '@/components/failed-order';
import { Footer } from '@/components/footer';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Spinner } from '@/components/spinner';
import { GetHelp } from '@/components/support/get-help';
import { useFlags } from '@/hooks/use-flags';
import { useMobilityRequest } from '@/hooks/use-mobility';
import { useReceiptRedirect } from '@/hooks/use-order-progress';
import type { ScreenProps } from '@/types/navigation';
import { CancelFooter } from './cancel-footer';
import { LiveRequest } from './live-request';

export function MobilityTrackingScreen({ navigation, route }: ScreenProps<'MobilityTracking'>) {
  const { t } = useTranslation();
  const { isOn } = useFlags();
  const { purchaseId } = route.params;
  const query = useMobilityRequest(purchaseId);
  const request = query.data;
  useReceiptRedirect(
    purchaseId,
    request?.status === 'completed' || request?.status === 'cancelled',
  );

  const pageProps = {
    title: t('mobility.order.title'),
    subtitle: request?.hub.name,
    stale: query.stale,
    action: <GetHelp purchaseId={purchaseId} />,
  };

  if (request && isOpenRequest(request)) {
    return (
      <Page
        {...pageProps}
        footer={request.status !== 'charging' && <CancelFooter request={request} />}
      >
        <LiveRequest request={request} />
      </Page>
    );
  }
  if (request?.status === 'failed') {
    return (
      <Page
        {...pageProps}
        footer={
          <Footer>
            {isOn('crew') && (
              <Button
                label={t('mobility.tracking.requestAgain')}
                onPress={() => navigation.replace('MobilityLocation')}
              />
            )}
            <Button
              kind="link"
              label={t('session.viewReceipt')}
              onPress={() => navigation.navigate('Receipt', { purchaseId })}
            />
          </Footer>
        }
      >
        <FailedOrder
          purchaseId={purchaseId}
          title={t('mobility.tracking.failed')}
          message={t(`mobility.failures.${request.failure ?? 'other'}`)}
        />
      </Page>
    );
  }
  return (
    <Page {...pageProps}>
      <QueryView query={query}>{() => <Spinner />}</QueryView>
    </Page>
  );
}
