import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Spinner } from '@/components/spinner';
import { useCountdown } from '@/hooks/use-now';
import { usePurchaseRequest } from '@/hooks/use-purchase';
import { useSession } from '@/hooks/use-session';
import type { ScreenProps } from '@/navigation/types';
import { GetHelp } from '../support/get-help';
import { FailedFooter, FailedStart } from './failed-start';
import { LiveCharge } from './live-charge';
import { Starting } from './starting';
import { StopFooter } from './stop-footer';

export function SessionScreen({ navigation, route }: ScreenProps<'Session'>) {
  const { t } = useTranslation();
  const { purchaseId } = route.params;
  const query = useSession(purchaseId);
  const { data: session } = query;
  const { run } = usePurchaseRequest();
  // The sweep would get there within a minute. Asking spares the driver that wait.
  const left = useCountdown(session?.dueAt, () => void run('purchase.check', purchaseId));

  // A guest's view of a session lapses after some days, and the receipt does not.
  const over = session?.status === 'completed' || query.error?.code === 'forbidden';
  const focused = useIsFocused();
  useEffect(() => {
    if (over && focused) navigation.replace('Receipt', { purchaseId });
  }, [navigation, over, focused, purchaseId]);

  const page = {
    title: t('session.title'),
    subtitle: session?.stationName,
    stale: query.stale,
    action: <GetHelp purchaseId={purchaseId} />,
  };
  switch (session?.status) {
    case 'starting':
      return (
        <Page {...page}>
          <Starting session={session} left={left} />
        </Page>
      );
    case 'active':
    case 'stopping':
      return (
        <Page {...page} footer={<StopFooter session={session} />}>
          <LiveCharge session={session} stale={query.stale} />
        </Page>
      );
    case 'failed':
      return (
        <Page {...page} footer={<FailedFooter session={session} />}>
          <FailedStart session={session} />
        </Page>
      );
    default:
      return (
        <Page {...page}>
          <QueryView query={query}>{() => <Spinner />}</QueryView>
        </Page>
      );
  }
}
