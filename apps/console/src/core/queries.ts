import type { Endpoint } from '@fault-tracker/contract';
import {
  hashKey,
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type * as z from 'zod';

import { call, callAll, callPage, type CallRequest } from './api';
import { showDone, showFailure } from './notice';
import { session } from './session';

const PAGE_SIZE = 50;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

let cachedFor = session.get()?.user.id;
session.subscribe(() => {
  const userId = session.get()?.user.id;
  if (userId !== cachedFor) queryClient.clear();
  cachedFor = userId;
});

interface ReadOptions {
  gcTime?: number;
  refetchInterval?: number;
  staleTime?: number;
}

export const useCall = <Call extends Endpoint>(
  endpoint: Call,
  request: CallRequest<Call>,
  options?: ReadOptions,
) =>
  useQuery({
    queryKey: [endpoint.path, request],
    queryFn: () => call(endpoint, request),
    ...options,
  });

/** A whole list, for those that stay in the hundreds. */
export const useAll = <Call extends Endpoint>(endpoint: Call) =>
  useQuery({
    queryKey: [endpoint.path, 'all'],
    queryFn: () => callAll(endpoint),
  });

/** A list that grows on demand, and stays visible while its filter changes. */
export const usePages = <Call extends Endpoint>(
  endpoint: Call,
  query: z.input<Call['query']> & object,
  options?: ReadOptions,
) =>
  useInfiniteQuery({
    queryKey: [endpoint.path, 'pages', query],
    queryFn: ({ pageParam }) =>
      callPage(endpoint, { ...query, cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    ...options,
  });

interface WriteOptions<Output> {
  /** The notice to show once it has worked. */
  done?: string;
  onSuccess?: (output: Output) => void;
  /** The caller shows `error` itself, for as long as it is on screen. */
  inlineError?: boolean;
}

/** A change. It counts as finished once what is on screen has been reloaded. */
export function useWrite<Output, Input = void>(
  write: (input: Input) => Promise<Output>,
  { done, onSuccess, inlineError }: WriteOptions<Output> = {},
) {
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);
  const running = useRef(new Set<string>());
  const mutation = useMutation({
    mutationFn: write,
    onSettled: (_output, _error, input) =>
      void running.current.delete(hashKey([input])),
    async onSuccess(output) {
      await queryClient.invalidateQueries();
      if (done) showDone(done);
      onSuccess?.(output);
    },
    onError(error) {
      if (!inlineError || !isShown.current) showFailure(error);
    },
  });
  // The second click of a double click comes before the button is disabled.
  const mutate: typeof mutation.mutate = (...call) => {
    const key = hashKey([call[0]]);
    if (running.current.has(key)) return;
    running.current.add(key);
    mutation.mutate(...call);
  };
  return { ...mutation, mutate };
}
