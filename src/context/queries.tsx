import { focusManager, useIsRestoring } from '@tanstack/react-query';
import { type Persister, PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { createCachePersister, dehydrateOptions } from '../services/cache/persistence';
import { createQueryClient } from '../services/cache/queryClient';
import { useIsAppActive } from './appState';
import { useAuthentication } from './authentication';
import { useConnectivityControl } from './connectivity';

function AfterRestore({ children }: PropsWithChildren): ReactNode {
  return useIsRestoring() ? null : children;
}

interface ScopedQueryProviderProps extends PropsWithChildren {
  cacheScope: string;
  persister: Persister;
}

function ScopedQueryProvider(props: ScopedQueryProviderProps): ReactNode {
  const { cacheScope, persister, children } = props;
  const { monitor } = useConnectivityControl();
  const [queryClient] = useState(createQueryClient);
  // Another app version may expect other response shapes.
  const buster = `${Constants.expoConfig?.version}:${cacheScope}`;

  function reportCacheAge(): void {
    const queries = queryClient.getQueryCache().getAll();
    if (queries.length === 0) return;
    monitor.recordCachedResponse(Math.max(...queries.map(({ state }) => state.dataUpdatedAt)));
  }

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{ persister, buster, dehydrateOptions, maxAge: Infinity }}
      onSuccess={reportCacheAge}
    >
      <AfterRestore>{children}</AfterRestore>
    </PersistQueryClientProvider>
  );
}

/**
 * Provides a query cache that belongs to one user, role and company. When any of them changes, the
 * children remount with an empty cache, so no data or screen of the previous scope remains.
 */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { user } = useAuthentication();
  const isAppActive = useIsAppActive();
  const [persister] = useState(createCachePersister);
  const cacheScope = user ? `${user.id}:${user.role}:${user.companyId}` : 'signedOut';

  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);

  useEffect(() => {
    if (!user) Promise.all([persister.removeClient(), Image.clearDiskCache()]).catch(console.warn);
  }, [persister, user]);

  return (
    <ScopedQueryProvider key={cacheScope} cacheScope={cacheScope} persister={persister}>
      {children}
    </ScopedQueryProvider>
  );
}
