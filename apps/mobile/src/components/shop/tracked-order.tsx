import type { Purchase } from '@urjapath/domain/purchases';
import type { ReactNode } from 'react';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { GetHelp } from '@/components/support/get-help';
import { usePurchase } from '@/hooks/use-purchase';
import { useOrderRecord, type TrackedKind } from './use-order-record';

interface Props<Doc> {
  title: string;
  kind: TrackedKind;
  purchaseId: string;
  children: (record: Doc, purchase: Purchase) => ReactNode;
}

/** The page of an order that staff move along. It stays reachable when its flag is off. */
export function TrackedOrder<Doc>({ title, kind, purchaseId, children }: Props<Doc>) {
  const record = useOrderRecord<Doc>(kind, purchaseId);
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
