import type { Page } from '@fault-tracker/contract';
import {
  type QueryKey,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useCore } from '../../core-context';
import type { Failure, Outcome } from '../../failures';

interface ReadOptions {
  enabled?: boolean;
  staleTime?: number;
}

async function valueOf<Value>(outcome: Outcome<Value>): Promise<Value> {
  const result = await outcome;
  if (result.isErr()) throw result.error;
  return result.value;
}

/** Reads what only the server has. It is read again on reconnecting. */
export function useServerQuery<Value>(
  queryKey: QueryKey,
  read: () => Outcome<Value>,
  options: ReadOptions = {},
) {
  const { data, error, isLoading, isFetching, refetch } = useQuery<
    Value,
    Failure
  >({ queryKey, queryFn: () => valueOf(read()), ...options });
  return { data, failure: error, isLoading, isFetching, refetch };
}

/** As `useServerQuery`, for a list that comes in pages. */
export function useServerPages<Item>(
  queryKey: QueryKey,
  read: (cursor: string | undefined) => Outcome<Page<Item>>,
  options: ReadOptions = {},
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => valueOf(read(pageParam)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const { data, isLoading, isFetching, hasNextPage, refetch } = query;
  return {
    items: useMemo(
      () => data?.pages.flatMap((page) => page.items) ?? [],
      [data],
    ),
    failure: query.error as Failure | null,
    isLoading,
    isFetching,
    hasMore: hasNextPage,
    loadMore() {
      if (hasNextPage && !isFetching) void query.fetchNextPage();
    },
    refetch,
  };
}

/** Well within the life of a signed link. */
const LINK_FRESH_MS = 60_000;

/** Turns a stored address or a queued photo into something that can be shown. */
export function useMediaUri(photoOrUrl: string | null | undefined) {
  const { media } = useCore();
  const { data, failure } = useServerQuery(
    ['media', photoOrUrl],
    () => media.resolve(photoOrUrl ?? ''),
    { enabled: Boolean(photoOrUrl), staleTime: LINK_FRESH_MS },
  );
  return { uri: data, failure: data ? null : failure };
}
