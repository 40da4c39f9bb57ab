/** @file Keeps the query cache consistent with the local store. */

import type { Query, QueryClient } from '@tanstack/react-query';

import type { LocalStore } from '../../data/store/localStore';
import type { Clock } from '../../platform/Clock';
import type { Unsubscribe } from '../../types/subscription';

/** The writes of a sync that fall within this delay cause one reload. */
export const INVALIDATION_DELAY_MS = 30;

async function invalidateQueries(
  queryClient: QueryClient,
  names: Set<string | null>,
): Promise<void> {
  const predicate = ({ meta }: Query): boolean =>
    (meta?.sources ?? []).some(({ name }) => names.has(name));
  // Invalidation alone would let a first load that began before the write finish with stale data.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** Includes hidden screens, which would otherwise reappear with data that a withdrawal deleted. */
async function reloadAllQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries();
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  const storeQueries = queryClient.getQueryCache().findAll({ predicate: ({ meta }) => !!meta });
  await Promise.allSettled([
    queryClient.invalidateQueries({ predicate: ({ meta }) => !meta }),
    ...storeQueries.map((query) => query.fetch()),
  ]);
}

export function invalidateOnChange(
  queryClient: QueryClient,
  store: LocalStore,
  clock: Clock,
): Unsubscribe {
  let changedNames = new Set<string | null>();
  let cancelTimer: Unsubscribe | undefined;

  function flushChanges(): void {
    const names = changedNames;
    changedNames = new Set();
    void (names.has(null) ? reloadAllQueries(queryClient) : invalidateQueries(queryClient, names));
  }

  const unsubscribe = store.onChange((name) => {
    if (changedNames.size === 0) cancelTimer = clock.setTimer(flushChanges, INVALIDATION_DELAY_MS);
    changedNames.add(name);
  });
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}

/** Runs the reloads that were deferred while the screens that are now visible were hidden. */
export function reloadInvalidatedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({
    fetchStatus: 'idle',
    predicate: (query) => query.state.isInvalidated && query.isActive(),
  });
}
