import type { Purchase } from '@urjapath/domain/purchases';
import type { Instant } from '@urjapath/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import type { EmptyStateProps } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { SectionHeading } from '@/components/section-heading';
import { Stack } from '@/components/stack';
import type { OrderList } from '@/hooks/use-orders';
import { formatMonth } from '@/i18n';

interface Props {
  list: OrderList;
  empty: EmptyStateProps;
  cardOf: (purchase: Purchase) => ReactElement;
  /** The time whose month a purchase is listed under. Without it there are no month headings. */
  monthBy?: (purchase: Purchase) => Instant;
  header?: ReactElement;
}

export function PurchaseList({ list, empty, cardOf, monthBy, header }: Props) {
  const { t } = useTranslation();
  const { data = [], hasMore, loadingMore, loadMore } = list;
  const monthOf = (purchase?: Purchase) => purchase && monthBy && formatMonth(monthBy(purchase));

  return (
    <CardList
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const month = monthOf(item);
        return (
          <Stack gap="md">
            {!!month && month !== monthOf(data[index - 1]) && <SectionHeading title={month} />}
            {cardOf(item)}
          </Stack>
        );
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={list} empty={empty} skeletons={3} />}
      ListFooterComponent={
        hasMore || loadingMore ? (
          <Button kind="outline" label={t('orders.more')} busy={loadingMore} onPress={loadMore} />
        ) : null
      }
    />
  );
}
