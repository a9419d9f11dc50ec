import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { serverQueries } from '../state/serverQueries';

function toResource({ error, isFetching, fulfilledTimeStamp, isUninitialized, refetch }, data) {
  return {
    data,
    error: isFetching ? null : (error ?? null),
    isStale: Boolean(error),
    updatedAt: fulfilledTimeStamp ?? null,
    retry: () => (isUninitialized ? null : refetch()),
  };
}

/** The result of a server query as a resource. It reloads after each command. A null `input` runs nothing. */
export function useServerQuery(queryName, input = {}) {
  const queryState = serverQueries.useResultQuery(input ? { queryName, input } : skipToken);
  return toResource(queryState, queryState.currentData);
}

/** For a query that takes `cursor` and returns `{ items, nextCursor }`. `data` holds the items of all loaded pages. */
export function usePagedServerQuery(queryName, input = {}) {
  const queryState = serverQueries.usePagesInfiniteQuery(input ? { queryName, input } : skipToken);
  const pages = queryState.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  return {
    ...toResource(queryState, items),
    firstPage: pages?.[0],
    hasMore: queryState.hasNextPage,
    loadMore: queryState.fetchNextPage,
  };
}
