/** @file Reads the local store through TanStack Query. A hidden screen reloads when it reappears. */

import { useEffect } from 'react';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { reloadInvalidatedQueries } from '../../services/queries/queryInvalidation';
import { createQueryOptions, type StoreQuery } from '../../services/queries/storeQuery';
import { useUserServices } from '../context/ServicesContext';
import { useScreenVisibility } from './useScreenVisibility';

export function useStoreQuery<Data>(query: StoreQuery<Data>): UseQueryResult<Data> {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const { isVisible, onVisible } = useScreenVisibility();

  useEffect(
    () => onVisible(() => void reloadInvalidatedQueries(queryClient)),
    [onVisible, queryClient],
  );

  return useQuery(createQueryOptions(query, services, isVisible));
}
