import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { CoreContext, useCore } from '@/core/core-context';
import { type Failure, isTemporary } from '@/core/failures';

import { deviceServices } from './device-services';
import type { Services } from './services';

const FAILED_READ_RETRY_MS = 15_000;

// The sync, not the system, says whether the server can be reached.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchInterval: ({ state: { error } }) =>
          !!error &&
          isTemporary(error as unknown as Failure) &&
          FAILED_READ_RETRY_MS,
        refetchOnWindowFocus: false,
      },
    },
  });

/** Runs the services for as long as it is mounted. */
export function ServicesProvider({ children }: { children: ReactNode }) {
  const [services] = useState(deviceServices);
  const [queries] = useState(createQueryClient);

  useEffect(() => {
    const running = services.start();
    const stopWatching = services.sync.view.subscribe((view, before) => {
      if (before.user && !view.user) queries.clear();
      if (before.connection === 'offline' && view.connection === 'online') {
        void queries.invalidateQueries({}, { cancelRefetch: false });
      }
    });
    return () => {
      stopWatching();
      queries.clear();
      void running.stop();
    };
  }, [services, queries]);

  return (
    <CoreContext value={services}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </CoreContext>
  );
}

export const useServices = () => useCore() as Services;
