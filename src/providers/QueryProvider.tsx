/** @file One user's query cache, invalidated by writes to the local store. */

import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  QueryClientProvider,
  type Query,
} from '@tanstack/react-query';

import { showToast } from '../app/components/Toast';
import { UserServicesContext, useServices } from '../app/context/ServicesContext';
import type { LocalStore } from '../data/store/localStore';
import { isStorageFullError } from '../data/store/storageFull';
import type { Services } from '../services/createServices';
import type { Unsubscribe } from '../types/subscription';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { sources: readonly { name: string }[] };
    /** Without `hasOwnErrorMessage`, a failed mutation shows a toast. */
    mutationMeta: { hasOwnErrorMessage: boolean };
  }
}

/** The writes of a sync that fall within this delay cause one reload. */
const INVALIDATION_DELAY_MS = 30;

function createQueryClient({ platform, language }: Services): QueryClient {
  return new QueryClient({
    // Queries read the phone, so they neither wait for a network nor expire.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: (error) => platform.logError('run query', error) }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        platform.logError('run mutation', error);
        if (mutation.meta?.hasOwnErrorMessage) return;
        const messageKey = isStorageFullError(error) ? 'storage.full.title' : 'common.actionFailed';
        showToast('error', language.i18n.t(messageKey));
      },
    }),
  });
}

function invalidateOnChange(queryClient: QueryClient, store: LocalStore): Unsubscribe {
  let changedNames = new Set<string | null>();

  async function invalidateQueries(): Promise<void> {
    const names = changedNames;
    changedNames = new Set();
    const predicate = ({ meta }: Query): boolean =>
      names.has(null) || (meta?.sources ?? []).some(({ name }) => names.has(name));
    // Invalidation alone would let a first load that began before the write finish with stale data.
    await queryClient.cancelQueries({ predicate });
    // A screen shows cached data while it reloads, which must not be data that a withdrawal deleted.
    if (names.has(null)) queryClient.removeQueries({ type: 'inactive' });
    await queryClient.invalidateQueries({ predicate });
  }

  return store.onChange((name) => {
    if (changedNames.size === 0) setTimeout(() => void invalidateQueries(), INVALIDATION_DELAY_MS);
    changedNames.add(name);
  });
}

type Props = { children: ReactNode };

export function QueryProvider({ children }: Props): ReactElement {
  const services = useServices();
  const store = use(UserServicesContext)?.store;
  const [queryClient] = useState(() => createQueryClient(services));

  useEffect(() => store && invalidateOnChange(queryClient, store), [queryClient, store]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
