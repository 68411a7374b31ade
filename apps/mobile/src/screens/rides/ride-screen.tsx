import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Centered } from '@/components/centered';
import { FailedOrder } from '@/components/failed-order';
import { Footer } from '@/components/footer';
import { Outcome } from '@/components/outcome';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Spinner } from '@/components/spinner';
import { GetHelp } from '@/components/support/get-help';
import { TaskFooter } from '@/components/task-footer';
import { useAction } from '@/hooks/use-action';
import { useFlags } from '@/hooks/use-flags';
import { useOrderDeadline, useReceiptRedirect } from '@/hooks/use-order-progress';
import { useRide } from '@/hooks/use-rides';
import { sentence } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { LiveRide } from './live-ride';

export function RideScreen({ navigation, route }: ScreenProps<'Ride'>) {
  const { t } = useTranslation();
  const { isOn } = useFlags();
  const { purchaseId } = route.params;
  const query = useRide(purchaseId);
  const ride = query.data;
  const ending = useAction('ride.end');
  useOrderDeadline(purchaseId, ride?.dueAt);
  useReceiptRedirect(purchaseId, ride?.status === 'completed');

  const pageProps = {
    title: t('rides.live.title'),
    stale: query.stale,
    action: <GetHelp purchaseId={purchaseId} />,
  };

  switch (ride?.status) {
    case 'unlocking':
      return (
        <Page {...pageProps}>
          <Centered>
            <Outcome
              tone="blue"
              title={t('rides.live.unlocking')}
              message={sentence('rides.live.unlockingMessage', { depositPaise: ride.depositPaise })}
            />
          </Centered>
        </Page>
      );
    case 'riding':
    case 'locking':
      return (
        <Page
          {...pageProps}
          footer={
            <TaskFooter
              label={t('rides.live.end')}
              hint={t('rides.live.endHint')}
              task={{ busy: ending.busy || ride.status === 'locking', error: ending.error }}
              onPress={() => void ending.run({ purchaseId })}
            />
          }
        >
          <LiveRide ride={ride} />
        </Page>
      );
    case 'failed':
      return (
        <Page
          {...pageProps}
          footer={
            <Footer>
              {isOn('sharedMobility') && (
                <Button
                  icon="scan-outline"
                  label={t('rides.live.scanAnother')}
                  onPress={() => navigation.replace('RideScan')}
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
            title={t('rides.live.failed')}
            message={t('rides.live.failedMessage')}
          />
        </Page>
      );
    default:
      return (
        <Page {...pageProps}>
          <QueryView query={query}>{() => <Spinner />}</QueryView>
        </Page>
      );
  }
}
