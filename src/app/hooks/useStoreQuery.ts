/** @file Reads the local store through TanStack Query. A hidden screen reloads when it reappears. */

import { useEffect } from 'react';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { reloadInvalidatedQueries } from '../../services/queries/queryInvalidation';
import { createQueryOptions, type StoreQuery } from '../../services/queries/storeQuery';
import { useUserServices } from '../context/ServicesContext';
import { useScreenVisibility } from './useScreenVisibility';

/** `dependencies` are the values that `query` reads outside the store, such as the time or the language. */
export function useStoreQuery<Data>(
  query: StoreQuery<Data>,
  dependencies: unknown[] = [],
): UseQueryResult<Data> {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const { isVisible, onVisible } = useScreenVisibility();

  useEffect(
    () => onVisible(() => void reloadInvalidatedQueries(queryClient)),
    [onVisible, queryClient],
  );

  const key = [...query.key, ...dependencies];
  return useQuery(createQueryOptions({ ...query, key }, services, isVisible));
}
