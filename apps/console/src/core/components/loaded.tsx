import { Alert, Button, Center, Group, Loader, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { BLOCK } from '../theme';

interface Props<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    refetch(): unknown;
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?(): unknown;
  };
  children: (data: Data) => ReactNode;
}

/** A query's data, with its loading and failure states and its next page. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const { data, error } = query;
  return (
    <>
      {error && (
        <Alert color="red" title="Could not load">
          <Group justify="space-between">
            {error.message}
            <Button variant="default" onClick={() => query.refetch()}>
              Try again
            </Button>
          </Group>
        </Alert>
      )}
      {data !== undefined && children(data)}
      {data === undefined && !error && (
        <Center p="xl">
          <Loader role="status" aria-label="Loading" />
        </Center>
      )}
      {query.hasNextPage && (
        <Button
          variant="default"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage?.()}
        >
          Show more
        </Button>
      )}
    </>
  );
}

export const Empty = ({ children }: { children: ReactNode }) => (
  <Text c="dimmed" ta="center" p="xl" bd={`1px solid ${BLOCK}`} bdrs="lg">
    {children}
  </Text>
);

export const Failure = ({ error }: { error: Error | null }) =>
  error && (
    <Alert color="red" style={{ whiteSpace: 'pre-line' }}>
      {error.message}
    </Alert>
  );
