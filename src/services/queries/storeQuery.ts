/** @file Describes a read of the local store as a TanStack query. */

import { keepPreviousData, type QueryKey, type QueryObserverOptions } from '@tanstack/react-query';

import type { UserServices } from '../createUserServices';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: Pick<StoreQuery<unknown>, 'sources'>;
  }
}

export type StoreQuery<Data> = {
  key: QueryKey;
  /** The collections and values that `load` reads. A write to one of them runs it again. */
  sources: readonly { name: string }[];
  load: (services: UserServices) => Promise<Data>;
};

/** Returns a function that builds the query for the arguments of `load`, which become part of its key. */
export function defineQuery<Arguments extends unknown[], Data>(
  name: string,
  sources: StoreQuery<Data>['sources'],
  load: (services: UserServices, ...args: Arguments) => Promise<Data>,
): (...args: Arguments) => StoreQuery<Data> {
  return (...args) => ({
    key: [name, ...args],
    sources,
    load: (services) => load(services, ...args),
  });
}

/** Queries read the phone, so they neither wait for a network nor expire. */
export const DEFAULT_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
} as const;

/** While `isVisible` returns false, a write marks loaded data as invalid and does not reload it. */
export function createQueryOptions<Data>(
  { key, sources, load }: StoreQuery<Data>,
  services: UserServices,
  isVisible: () => boolean,
): QueryObserverOptions<Data> {
  return {
    queryKey: key,
    queryFn: () => load(services),
    enabled: ({ state }) => state.data === undefined || isVisible(),
    placeholderData: keepPreviousData,
    meta: { sources },
  };
}
