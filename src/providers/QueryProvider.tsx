/** @file One user's query cache, invalidated by writes to the local store. */

import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { showToast } from '../app/components/Toast';
import { UserServicesContext, useServices } from '../app/context/ServicesContext';
import { isStorageFullError } from '../data/store/storageFull';
import type { Services } from '../services/createServices';
import { invalidateOnChange } from '../services/queries/queryInvalidation';
import { DEFAULT_QUERY_OPTIONS } from '../services/queries/storeQuery';

declare module '@tanstack/react-query' {
  interface Register {
    /** Without `hasOwnErrorMessage`, a failed mutation shows a toast. */
    mutationMeta: { hasOwnErrorMessage: boolean };
  }
}

function createQueryClient({ platform, language }: Services): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: DEFAULT_QUERY_OPTIONS, mutations: { networkMode: 'always' } },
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

type Props = { children: ReactNode };

export function QueryProvider({ children }: Props): ReactElement {
  const services = useServices();
  const { clock } = services.platform;
  const store = use(UserServicesContext)?.store;
  const [queryClient] = useState(() => createQueryClient(services));

  useEffect(
    () => store && invalidateOnChange(queryClient, store, clock),
    [clock, queryClient, store],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
