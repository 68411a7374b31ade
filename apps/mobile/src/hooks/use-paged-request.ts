import { useIsFocused } from '@react-navigation/native';
import type { InputOf, ResultOf } from '@urjapath/domain/requests';
import { SECOND } from '@urjapath/domain/time';
import { useMemo } from 'react';
import { pagedApi, type PagedRequest } from '@/services/pages';
import { useNewestAlertId } from './use-alerts';
import { useRefreshOnChange, useRefreshOnReturn } from './use-refresh';
import { answerState } from './use-request';
import { useUser } from './use-user';

const GUEST_POLL_INTERVAL = 15 * SECOND;

/**
 * A list that the server hands out a page at a time. While open, it is fetched again with each new
 * alert. A guest gets no alerts, so their own records (`isPersonal`) are polled.
 */
export function usePagedRequest<Name extends PagedRequest>(
  name: Name,
  input: InputOf<Name>,
  { isPersonal = false } = {},
) {
  const userId = useUser()?.id ?? null;
  const isPolled = useIsFocused() && !userId && isPersonal;
  const query = pagedApi.usePagesInfiniteQuery(
    { name, input, userId },
    { pollingInterval: isPolled ? GUEST_POLL_INTERVAL : 0 },
  );
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const list = answerState(query, items as ResultOf<Name>['items'] | undefined);
  useRefreshOnReturn(list.retry);
  useRefreshOnChange(useNewestAlertId(), list.retry);

  return {
    ...list,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => void query.fetchNextPage(),
  };
}
