import { useTranslation } from 'react-i18next';
import { FleetRefundLine } from '@/components/fleet-refund-line';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Spinner } from '@/components/spinner';
import { GetHelp } from '@/components/support/get-help';
import { useCountdown } from '@/hooks/use-now';
import { useOrderDeadline, useReceiptRedirect } from '@/hooks/use-order-progress';
import { useSession } from '@/hooks/use-session';
import type { ScreenProps } from '@/types/navigation';
import { ConfirmStart } from './confirm-start';
import { FailedFooter, FailedStart } from './failed-start';
import { LiveCharge } from './live-charge';
import { StartFooter } from './start-footer';
import { Starting } from './starting';
import { StopFooter } from './stop-footer';

export function SessionScreen({ route }: ScreenProps<'Session'>) {
  const { t } = useTranslation();
  const { purchaseId } = route.params;
  const query = useSession(purchaseId);
  const { data: session } = query;
  useOrderDeadline(purchaseId, session?.dueAt);
  const left = useCountdown(session?.startBy);
  // A guest's view of a session lapses after some days, and the receipt does not.
  useReceiptRedirect(
    purchaseId,
    session?.status === 'completed' || query.error?.code === 'forbidden',
  );

  const page = {
    title: t('session.title'),
    subtitle: session?.stationName,
    stale: query.stale,
    action: <GetHelp purchaseId={purchaseId} />,
  };
  switch (session?.status) {
    case 'awaiting_confirmation':
      return (
        <Page {...page} footer={<StartFooter session={session} />}>
          <ConfirmStart session={session} left={left} />
          <FleetRefundLine purchaseId={purchaseId} />
        </Page>
      );
    case 'starting':
      return (
        <Page {...page} footer={session.awaitingPlug && <StartFooter session={session} />}>
          <Starting session={session} left={left} />
          <FleetRefundLine purchaseId={purchaseId} />
        </Page>
      );
    case 'active':
    case 'stopping':
      return (
        <Page {...page} footer={<StopFooter session={session} />}>
          <LiveCharge session={session} stale={query.stale} />
          <FleetRefundLine purchaseId={purchaseId} />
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
