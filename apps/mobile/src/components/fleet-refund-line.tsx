import { useTranslation } from 'react-i18next';
import { usePurchase } from '@/hooks/use-purchase';
import { useUser } from '@/hooks/use-user';
import { IconLine } from './icon-line';

/** For a screen that states an open order's refund terms. It draws nothing unless a fleet paid. */
export function FleetRefundLine({ purchaseId }: { purchaseId: string }) {
  const { t } = useTranslation();
  // A guest has no fleet, and following their purchase would poll the server.
  const isSignedIn = useUser() !== null;
  const purchase = usePurchase(isSignedIn ? purchaseId : null).data;
  if (!purchase?.funding) return null;
  return <IconLine icon="return-down-back-outline" text={t('fleets.pay.refundsToFleet')} />;
}
