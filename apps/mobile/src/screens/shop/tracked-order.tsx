import type { Purchase } from '@urjapath/domain/purchases';
import type { ReactNode } from 'react';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { useLiveDoc } from '@/hooks/use-live';
import { usePurchase } from '@/hooks/use-purchase';
import { GetHelp } from '../support/get-help';

interface Props<Doc> {
  title: string;
  /** Where the record that shares the purchase's id is kept. */
  collection: 'goodsOrders' | 'careRequests';
  purchaseId: string;
  children: (record: Doc, purchase: Purchase) => ReactNode;
}

/** The page of an order that staff move along. It stays reachable when its flag is off. */
export function TrackedOrder<Doc>({ title, collection, purchaseId, children }: Props<Doc>) {
  const record = useLiveDoc<Doc>(`${collection}/${purchaseId}`, { keep: 'personal' });
  const purchase = usePurchase(purchaseId);
  return (
    <Page
      inset
      title={title}
      subtitle={purchase.data?.reference}
      stale={record.stale}
      action={<GetHelp purchaseId={purchaseId} />}
    >
      <QueryView<Doc> query={record} skeletons={3}>
        {(doc) => (
          <QueryView query={purchase} skeletons={3}>
            {(paid) => children(doc, paid)}
          </QueryView>
        )}
      </QueryView>
    </Page>
  );
}
