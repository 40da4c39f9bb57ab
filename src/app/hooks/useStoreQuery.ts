/** @file Reads the local store through TanStack Query. */

import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { UserServices } from '../../services/createUserServices';
import { useUserServices } from '../context/ServicesContext';

type Options<Data> = {
  key: QueryKey;
  /** The collections and values that `load` reads. A write to one of them runs it again. */
  sources: readonly { name: string }[];
  load: (services: UserServices) => Promise<Data>;
};

export function useStoreQuery<Data>({ key, sources, load }: Options<Data>): UseQueryResult<Data> {
  const services = useUserServices();
  return useQuery({
    queryKey: key,
    queryFn: () => load(services),
    placeholderData: keepPreviousData,
    meta: { sources },
  });
}
