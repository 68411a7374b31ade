import { usePurchase } from '@/hooks/use-purchase';
import { sentence } from '@/i18n';
import { Centered } from './centered';
import { HelplineButton } from './helpline-button';
import { Note } from './note';
import { Outcome } from './outcome';
import { RefundList } from './refund-list';

interface Props {
  purchaseId: string;
  title: string;
  message: string;
}

/** Why a paid order was not delivered, and the progress of its full refund. */
export function FailedOrder({ purchaseId, title, message }: Props) {
  const { data: purchase } = usePurchase(purchaseId);
  return (
    <Centered>
      <Outcome tone="red" icon="close" title={title} message={message} />
      {purchase && (
        <>
          <Note
            tone="green"
            icon="shield-checkmark-outline"
            message={sentence(purchase.funding ? 'fleets.pay.notCharged' : 'receipt.allBack', {
              refundedPaise: purchase.paidPaise,
            })}
          />
          <RefundList refunds={purchase.refunds} />
          <HelplineButton operatorId={purchase.operatorId} />
        </>
      )}
    </Centered>
  );
}
