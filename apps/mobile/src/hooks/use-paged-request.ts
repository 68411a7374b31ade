import type { InputOf, ResultOf } from '@urjapath/domain/requests';
import { useMemo } from 'react';
import { pagedApi, type PagedRequest } from '@/services/pages';
import { answerState } from './use-request';
import { useUser } from './use-user';

/** A list that the server hands out a page at a time. */
export function usePagedRequest<Name extends PagedRequest>(name: Name, input: InputOf<Name>) {
  const userId = useUser()?.id ?? null;
  const query = pagedApi.usePagesInfiniteQuery({ name, input, userId });
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  return {
    ...answerState(query, items as ResultOf<Name>['items'] | undefined),
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => void query.fetchNextPage(),
  };
}
