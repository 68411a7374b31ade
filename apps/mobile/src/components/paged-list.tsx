import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { CardList } from './card-list';
import type { EmptyStateProps } from './empty-state';
import { QueryView, type Query } from './query-view';

interface Props<Item> {
  /** From `usePagedRequest` or `useLivePages`. */
  list: Query<Item[]> & { hasMore: boolean; loadingMore: boolean; loadMore: () => void };
  empty: EmptyStateProps;
  cardOf: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
}

/** A `CardList` with its loading, empty and error states, and "Show more". */
export function PagedList<Item extends { id: string }>({
  list,
  empty,
  cardOf,
  header,
}: Props<Item>) {
  const { t } = useTranslation();
  const { data, hasMore, loadingMore, loadMore } = list;
  return (
    <CardList
      data={data ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => cardOf(item, index)}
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
